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

const [ISOLATE_START, ISOLATE_END, LEFT_TO_RIGHT_MARK] = ['\u2068', '\u2069', '\u200E'];

// Without isolation and the mark, a Hebrew title would turn the sentence around it.
const isolate = (value) =>
  RIGHT_TO_LEFT_LETTER.test(value) ? ISOLATE_START + value + ISOLATE_END : value;

// A lookup is slow enough to show when every card makes several. English has no plural form
// beyond those for none, one and many.
const templates = new Map();

function templateOf(key, count) {
  const form = `${key} ${Math.min(count, 2)}`;
  if (!templates.has(form)) templates.set(form, i18n.t(key, { count, skipInterpolation: true }));
  return templates.get(form);
}

/**
 * The text for `key`. Values are filled in here, in one pass, because i18next would also replace
 * a placeholder that stands inside a task's title.
 */
export function t(key, values) {
  const template = templateOf(key, values?.count);
  if (!values) return template;
  const text = template.replace(PLACEHOLDER, (_, name) => isolate(values[name]));
  return text.includes(ISOLATE_START) ? LEFT_TO_RIGHT_MARK + text : text;
}

export const zoneName = (zone) => t(`zones.${zone}.name`);
