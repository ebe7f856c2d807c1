/** On a phone, gesture-handler itself stops a list from scrolling under a held card. */
export const holdScrollingWhile = () => () => {};
