import { mergeRows } from './merge';
import { deviceOfStamp, nextStamp, timeOfStamp } from './stamps';
import { readTaskRow, sharedRow } from './taskRow';

const FORMAT = 1;

/** One task to a line, so that the file can be read and compared. */
export function backupText(tasks) {
  const lines = [...tasks.values()]
    .filter((row) => !row.deleted)
    .map((row) => JSON.stringify(sharedRow(row)));
  return `{"format":${FORMAT},"tasks":[\n${lines.join(',\n')}\n]}\n`;
}

function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** The live tasks in a backup as `{ rows }`, or `{ fault: { reason, position?, field? } }`. */
export function readBackup(text) {
  const backup = parse(text);
  if (backup === undefined) return { fault: { reason: 'notJson' } };
  if (typeof backup?.format === 'number' && backup.format > FORMAT)
    return { fault: { reason: 'newer' } };
  if (backup?.format !== FORMAT || !Array.isArray(backup.tasks))
    return { fault: { reason: 'notBackup' } };

  const rows = new Map();
  for (const [index, raw] of backup.tasks.entries()) {
    if (raw?.deleted === true) continue;
    const { row, fault } = readTaskRow(raw);
    if (fault) return { fault: { reason: 'badRow', position: index + 1, field: fault } };
    rows.set(row.id, rows.has(row.id) ? mergeRows(rows.get(row.id), row) : row);
  }
  return { rows: [...rows.values()] };
}

/** Newer than the tombstone on every field, so that no device deletes the task again. */
function revive(row, tombstone, author) {
  const stamp = nextStamp(row.updatedAt > tombstone.updatedAt ? row : tombstone, author);
  return sharedRow({
    ...row,
    stamps: undefined,
    updatedAt: timeOfStamp(stamp),
    updatedBy: deviceOfStamp(stamp),
  });
}

export const absentFrom = (tasks, rows) => rows.filter((row) => tasks.get(row.id)?.deleted ?? true);

/** The rows that bring back what is missing or deleted here. Live tasks are left alone. */
export const restoreRows = (state, rows) =>
  absentFrom(state.tasks, rows).map((row) =>
    state.tasks.has(row.id) ? revive(row, state.tasks.get(row.id), state) : row
  );
