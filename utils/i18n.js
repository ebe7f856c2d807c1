import { createInstance } from 'i18next';

import en from './locales/en.json';

const i18n = createInstance();
i18n.init({
  lng: 'en',
  initAsync: false,
  resources: { en: { translation: en } },
});

const PLACEHOLDER = /{{(\w+)}}/g;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

// Without isolation, a Hebrew title would turn the sentence around it.
const isolate = (text) => (RIGHT_TO_LEFT_LETTER.test(text) ? `\u2068${text}\u2069` : text);

// A lookup is slow enough to show when every card makes several. Counts vary too much to keep.
const templates = new Map();

function templateOf(key, count) {
  const lookUp = () => i18n.t(key, { count, skipInterpolation: true });
  if (count !== undefined) return lookUp();
  if (!templates.has(key)) templates.set(key, lookUp());
  return templates.get(key);
}

/**
 * The text for `key`. Values are filled in here, in one pass, because i18next would also replace
 * a placeholder that stands inside a task's title.
 */
export function t(key, values) {
  const template = templateOf(key, values?.count);
  return values
    ? template.replace(PLACEHOLDER, (_, name) => isolate(String(values[name])))
    : template;
}

export const zoneName = (zone) => t(`zones.${zone}.name`);
