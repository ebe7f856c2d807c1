import { TEXT_LIMITS } from '../constants/limits';

/** Counts code points, but only when the cheap UTF-16 length leaves the answer open. */
export const fitsLimit = (text, limit) =>
  text.length <= limit || (text.length <= 2 * limit && [...text].length <= limit);

/** Why `text` cannot be saved in a task's `field`: 'required', 'tooLong' or null. */
export function textFault(field, text) {
  const saved = field === 'notes' ? text : text.trim();
  if (field === 'title' && saved === '') return 'required';
  return fitsLimit(saved, TEXT_LIMITS[field]) ? null : 'tooLong';
}

/** The start of a text that is too long to quote whole. */
export const excerpt = (text, limit) =>
  fitsLimit(text, limit) ? text : `${[...text.slice(0, 2 * limit)].slice(0, limit).join('')}…`;
