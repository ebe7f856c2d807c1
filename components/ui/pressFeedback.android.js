// Clipping keeps the ripple inside rounded corners.
const CLIPPED = { overflow: 'hidden' };

export const pressFeedback = (style, colors) => ({
  style: [style, CLIPPED],
  android_ripple: { color: colors.ripple, foreground: true },
});
