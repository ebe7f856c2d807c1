import { byIndex } from './ordering';
import { isOpen } from './taskRow';
import { mapZones } from './zones';

const bySortIndex = byIndex('sortIndex');

const zoneListOf = (rows, zone) =>
  rows.filter((row) => row.quadrant === zone && isOpen(row)).sort(bySortIndex);

/** The open tasks of each zone, in order. */
export const boardOf = (rows) => mapZones((zone) => zoneListOf(rows, zone));

function interleave(sorted, otherSorted) {
  const merged = [];
  let next = 0;
  for (const task of sorted) {
    while (next < otherSorted.length && bySortIndex(otherSorted[next], task) < 0) {
      merged.push(otherSorted[next++]);
    }
    merged.push(task);
  }
  return merged.concat(otherSorted.slice(next));
}

/** The board once `rows` replace their namesakes in `tasks`. Untouched zones keep their arrays. */
export function boardAfter({ tasks, board }, rows) {
  const ids = new Set(rows.map((row) => row.id));
  const replaced = rows.map((row) => tasks.get(row.id)).filter((row) => row && isOpen(row));
  const leftZones = new Set(replaced.map((row) => row.quadrant));
  return mapZones((zone) => {
    const arriving = zoneListOf(rows, zone);
    if (arriving.length === 0 && !leftZones.has(zone)) return board[zone];
    return interleave(
      board[zone].filter((task) => !ids.has(task.id)),
      arriving
    );
  });
}
