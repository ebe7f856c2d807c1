import { byIndex } from './ordering';
import { isOpen } from './taskRow';
import { mapZones } from './zones';

const bySortIndex = byIndex('sortIndex');

const openIn = (rows, zone) => rows.filter((row) => row.quadrant === zone && isOpen(row));
const zoneListOf = (rows, zone) => openIn(rows, zone).sort(bySortIndex);

/** The open tasks of each zone, in order. */
export const boardOf = (rows) => mapZones((zone) => zoneListOf(rows, zone));

/** Where `task` is, or belongs, in a zone's list. Searching spares reading thousands of rows. */
export function positionIn(list, task) {
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (bySortIndex(list[middle], task) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** A zone's list without `tasks`, which are in it. */
export function zoneWithout(list, tasks) {
  if (tasks.length === 0) return list;
  const positions = new Set(tasks.map((task) => positionIn(list, task)));
  return list.filter((_, at) => !positions.has(at));
}

/** `list` with each `{ task, position }` put in. They come in the order of their positions. */
export function withInserted(list, insertions) {
  if (insertions.length === 0) return list;
  const merged = [];
  let next = 0;
  for (const { task, position } of insertions) {
    while (next < position) merged.push(list[next++]);
    merged.push(task);
  }
  return merged.concat(list.slice(next));
}

const zoneWith = (list, sortedTasks) =>
  withInserted(
    list,
    sortedTasks.map((task) => ({ task, position: positionIn(list, task) }))
  );

/** The board once `rows` replace their namesakes in `tasks`. Untouched zones keep their arrays. */
export function boardAfter({ tasks, board }, rows) {
  const replaced = rows.map((row) => tasks.get(row.id)).filter(Boolean);
  return mapZones((zone) =>
    zoneWith(zoneWithout(board[zone], openIn(replaced, zone)), zoneListOf(rows, zone))
  );
}
