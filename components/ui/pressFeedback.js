const DIMMED = { opacity: 0.55 };

export const pressFeedback = (style) => ({
  style: ({ pressed }) => (pressed ? [style, DIMMED] : style),
});
