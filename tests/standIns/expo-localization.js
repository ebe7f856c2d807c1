export const region = { languageTag: 'en-GB', uses24hourClock: true };

export const getLocales = () => [region];
export const getCalendars = () => [region];
