import { MIN_INDEX_GAP } from '../constants/limits';

/** Orders rows by a numeric field, then by id, so that every device agrees on ties. */
export const byIndex = (field) => (a, b) => a[field] - b[field] || (a.id < b.id ? -1 : 1);

/** A place in a list: TOP, END, `{ after: id }` or `{ before: id }`. */
export const TOP = 'top';
export const END = 'end';

/** `others` with `tasks` put in at `place`; at the top if its neighbour is gone. */
export function insertAt(others, tasks, place) {
  const indexOf = (id) => others.findIndex((task) => task.id === id);
  let position = 0;
  if (place === END) position = others.length;
  else if (place.after) position = indexOf(place.after) + 1;
  else if (place.before) position = Math.max(0, indexOf(place.before));
  return others.slice(0, position).concat(tasks, others.slice(position));
}

function spreadBetween(low, high, count) {
  const step = low === undefined || high === undefined ? 1 : (high - low) / (count + 1);
  const start = low ?? (high === undefined ? 0 : high - count - 1);
  return Array.from({ length: count }, (_, offset) => start + step * (offset + 1));
}

const fitsBetween = (low = -Infinity, high = Infinity, indexes) =>
  [...indexes, high].every((index, at) => index - (indexes[at - 1] ?? low) >= MIN_INDEX_GAP);

/**
 * The `[task, index]` that each of `placedIds` needs for `list` to sort as it stands: the mean of
 * its neighbours, top − 1 or last + 1. When there is no room, the whole list is numbered 1..n.
 * With `keepFitting`, rows whose index is already right keep it.
 */
export function indexesFor(list, placedIds, { field = 'sortIndex', keepFitting = false } = {}) {
  const indexes = [];
  for (let start = 0; start < list.length && indexes.length < placedIds.size; start++) {
    if (!placedIds.has(list[start].id)) continue;
    let end = start;
    while (end < list.length && placedIds.has(list[end].id)) end++;

    const run = list.slice(start, end);
    const [low, high] = [list[start - 1]?.[field], list[end]?.[field]];
    const current = run.map((task) => task[field]);
    const values =
      keepFitting && fitsBetween(low, high, current)
        ? current
        : spreadBetween(low, high, run.length);
    if (!fitsBetween(low, high, values)) return list.map((task, at) => [task, at + 1]);
    run.forEach((task, at) => indexes.push([task, values[at]]));
    start = end;
  }
  return indexes;
}
