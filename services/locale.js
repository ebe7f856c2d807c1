import { getCalendars, getLocales } from 'expo-localization';

export const deviceLocale = () => getLocales()[0].languageTag;

/** True, false, or null when the locale decides. */
export const uses24Hours = () => getCalendars()[0].uses24hourClock;
