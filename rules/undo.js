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
function withReturning(staying, oldList, returning) {
  const stayingIds = new Set(staying.map((task) => task.id));
  const runBefore = new Map();
  let run = [];
  for (const task of oldList) {
    if (returning.has(task.id)) run.push(task);
    else if (stayingIds.has(task.id) && run.length > 0) {
      runBefore.set(task.id, run);
      run = [];
    }
  }
  return staying.flatMap((task) => [...(runBefore.get(task.id) ?? []), task]).concat(run);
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

  const isReturning = (task) => ZONES.some((zone) => returning[zone].has(task.id));
  const placed = ZONES.filter((zone) => returning[zone].size > 0).flatMap((zone) => {
    const list = state.board[zone].filter((task) => !isReturning(task));
    return arrange(state, withReturning(list, oldBoard[zone], returning[zone]), returning[zone], {
      keepFitting: true,
    });
  });
  return offBoard.concat(placed);
}
