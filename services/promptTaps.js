/** A phone's buttons already act as the finger lifts. */
export const pressOnRelease = () => {};
