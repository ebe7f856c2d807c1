/** On a phone the app runs once, so nothing else writes to its store. */
export const takeOutsideChange = () => false;
export const markChange = () => {};
export const onOutsideChange = () => () => {};
