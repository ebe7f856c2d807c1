import AsyncStorage from '@react-native-async-storage/async-storage';

// In a browser, other sites on the same origin share the store.
const PREFIX = 'quadtasks:';
const SET_ASIDE = 'unreadable.';
const FORMAT = 1;

export class NewerFormatError extends Error {}

/** Every key of ours that starts with `start`. */
export async function listKeys(start = '') {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(PREFIX + start))
    .map((key) => key.slice(PREFIX.length));
}

export const readText = (key) => AsyncStorage.getItem(PREFIX + key);

export const encode = (content) => JSON.stringify({ format: FORMAT, ...content });

export const writeText = (key, text) => AsyncStorage.setItem(PREFIX + key, text);

export async function removeKeys(keys) {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys.map((key) => PREFIX + key));
}

/** What `encode` was given, or null if the text is something else. */
export function decode(text) {
  let content;
  try {
    content = JSON.parse(text);
  } catch {
    return null;
  }
  if (content?.format > FORMAT) throw new NewerFormatError();
  return content?.format === FORMAT ? content : null;
}

/** Keeps a copy of a value that cannot be understood, before anything replaces it. */
export const setAside = (key, text) => writeText(`${SET_ASIDE}${key}.${Date.now()}`, text);

export const listSetAside = () => listKeys(SET_ASIDE);
