import { positionIn, withInserted, zoneWithout } from './board';
import { arrange } from './edits';
import { revise } from './stamps';
import { isOpen } from './taskRow';
import { ZONES, mapZones } from './zones';

const UNDOABLE_FIELDS = [
  'quadrant',
  'status',
  'completedAt',
  'archived',
  'deleted',
  'inToday',
  'todayDate',
];

/** The old values to put back, or null if something else has changed them since. */
function fieldsToRestore(before, after, current) {
  const fields = UNDOABLE_FIELDS.filter((field) => before[field] !== after[field]);
  const untouched = [...fields, 'deleted'].every((field) => current[field] === after[field]);
  return untouched ? Object.fromEntries(fields.map((field) => [field, before[field]])) : null;
}

/** Puts each returning task before the card that followed it, whatever the indexes are now. */
function withReturning({ tasks }, staying, oldList, returning) {
  const insertions = [];
  let run = [];
  function placeRunAt(position) {
    for (const task of run) insertions.push({ task, position });
    run = [];
  }

  for (const task of oldList) {
    if (insertions.length === returning.size) break;
    if (returning.has(task.id)) run.push(task);
    else if (run.length > 0 && tasks.has(task.id)) {
      const follower = tasks.get(task.id);
      const position = positionIn(staying, follower);
      if (staying[position] === follower) placeRunAt(position);
    }
  }
  placeRunAt(staying.length);
  insertions.sort((a, b) => a.position - b.position);
  return withInserted(staying, insertions);
}

/**
 * The rows that take an action back. `oldBoard` is the board before it, and `changes` holds the
 * `{ before, after }` rows of the tasks that it was aimed at.
 */
export function takeBack(state, { oldBoard, changes }) {
  const returning = mapZones(() => new Map());
  const offBoard = [];
  for (const { before, after } of changes) {
    const current = state.tasks.get(before.id);
    const fields = current && fieldsToRestore(before, after, current);
    if (!fields) continue;
    const restored = { ...current, ...fields };
    if (isOpen(before) && isOpen(restored) && restored.quadrant === before.quadrant) {
      returning[before.quadrant].set(before.id, fields);
    } else {
      offBoard.push(revise(current, fields, state));
    }
  }

  const onBoard = ZONES.flatMap((zone) => [...returning[zone].keys()])
    .map((id) => state.tasks.get(id))
    .filter(isOpen);
  const placed = ZONES.filter((zone) => returning[zone].size > 0).flatMap((zone) => {
    const leaving = onBoard.filter((task) => task.quadrant === zone);
    const staying = zoneWithout(state.board[zone], leaving);
    const list = withReturning(state, staying, oldBoard[zone], returning[zone]);
    return arrange(state, list, returning[zone], { keepFitting: true });
  });
  return offBoard.concat(placed);
}
