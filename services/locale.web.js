// Intl already follows the browser's locale, and a browser has no separate clock setting.
export const deviceLocale = () => undefined;
export const uses24Hours = () => null;
