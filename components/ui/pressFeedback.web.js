/** The page's style sheet dims a pressed button. */
export const pressFeedback = (style) => ({ style });
