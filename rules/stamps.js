/**
 * A stamp is "<ISO time> <device id>", so comparing two as strings compares the time first and
 * the device second. `row.stamps` lists the groups whose stamp differs from `stamps.base`; a row
 * without `stamps` has its `updatedAt` and `updatedBy` on every group.
 */

/** Fields that change together share one stamp. `revival` records an undone deletion. */
export const FIELD_GROUPS = {
  title: ['title', 'titleFrom'],
  notes: ['notes', 'notesFrom'],
  quadrant: ['quadrant'],
  due: ['dueAt', 'dueDate'],
  reminder: ['reminderAt'],
  delegate: ['delegatedTo'],
  status: ['status', 'completedAt', 'archived'],
  revival: [],
  order: ['sortIndex'],
  plan: ['inToday', 'todayDate'],
  planOrder: ['planOrder'],
};
export const GROUP_NAMES = Object.keys(FIELD_GROUPS);

/** Typed text, with the field that lists the other devices' edits that it was made from. */
export const TEXT_ORIGINS = { title: 'titleFrom', notes: 'notesFrom' };

const ARRANGING_GROUPS = ['order', 'plan', 'planOrder'];
const REVIVING_GROUPS = GROUP_NAMES.filter((group) => !ARRANGING_GROUPS.includes(group));
const TIME_LENGTH = '2027-01-01T00:00:00.000Z'.length;

export const timeOfStamp = (stamp) => stamp.slice(0, TIME_LENGTH);
export const deviceOfStamp = (stamp) => stamp.slice(TIME_LENGTH + 1);
export const laterStamp = (a, b) => (a > b ? a : b);

const rowStamp = (row) => `${row.updatedAt} ${row.updatedBy}`;

/** Every stamp of a row: one per group, `base`, and `deletion` ('' while the task lives). */
export function stampsOf(row) {
  const base = row.stamps?.base ?? rowStamp(row);
  const stamps = { base, deletion: row.deleted ? (row.stamps?.deletion ?? base) : '' };
  for (const group of GROUP_NAMES) stamps[group] = row.stamps?.[group] ?? base;
  return stamps;
}

export const outlives = (stamps, deletion) =>
  REVIVING_GROUPS.some((group) => stamps[group] > deletion);

/** Writes stamps onto a row in their one stored form, with all that follows from them. */
export function withStamps(row, stamps) {
  const deleted = !outlives(stamps, stamps.deletion);
  const stored = { base: stamps.base };
  let latest = stamps.base;
  for (const name of deleted ? [...GROUP_NAMES, 'deletion'] : GROUP_NAMES) {
    if (stamps[name] === stamps.base) continue;
    stored[name] = stamps[name];
    latest = laterStamp(latest, stamps[name]);
  }
  const stamped = {
    ...row,
    updatedAt: timeOfStamp(latest),
    updatedBy: deviceOfStamp(latest),
    deleted,
    stamps: stored,
  };
  if (latest === stamps.base) delete stamped.stamps;
  return stamped;
}

// A bulk change stamps every row with the same time.
let written = { time: null, text: '' };

function instantOf(time) {
  if (written.time !== time) written = { time, text: new Date(time).toISOString() };
  return written.text;
}

/** Later than every stamp on the task, so a slow clock cannot undo the edit. */
export function nextStamp(task, { now, deviceId }) {
  const time = Math.max(now, Date.parse(task.updatedAt) + 1);
  return `${instantOf(time)} ${deviceId}`;
}

function originsAfterEdit(origins = [], editedStamp, deviceId) {
  const editedDevice = deviceOfStamp(editedStamp);
  const others = origins.filter((stamp) => deviceOfStamp(stamp) !== editedDevice);
  return [...others, editedStamp].filter((stamp) => deviceOfStamp(stamp) !== deviceId);
}

/**
 * The task with `fields` changed and stamped by `author` ({ now, deviceId }), or the same object
 * when nothing differs.
 */
export function revise(task, fields, author) {
  const changed = Object.keys(fields).filter((field) => fields[field] !== task[field]);
  if (changed.length === 0) return task;

  const row = { ...task, ...fields };
  const stamps = stampsOf(task);
  const stamp = nextStamp(task, author);
  for (const [text, originsField] of Object.entries(TEXT_ORIGINS)) {
    if (!changed.includes(text)) continue;
    const origins = originsAfterEdit(task[originsField], stamps[text], author.deviceId);
    if (origins.length > 0) row[originsField] = origins;
  }
  for (const group of GROUP_NAMES) {
    if (FIELD_GROUPS[group].some((field) => changed.includes(field))) stamps[group] = stamp;
  }
  if (changed.includes('deleted')) stamps[fields.deleted ? 'deletion' : 'revival'] = stamp;
  return withStamps(row, stamps);
}
