import {
  FIELD_GROUPS,
  GROUP_NAMES,
  TEXT_ORIGINS,
  deviceOfStamp,
  laterStamp,
  outlives,
  stampsOf,
  withStamps,
} from './stamps';
import { sharedRow } from './taskRow';
import { isPurged } from './tombstones';

function mergeWithPurged(row, purged) {
  const stamps = stampsOf(row);
  const { deletion } = stampsOf(purged);
  return outlives(stamps, deletion) || stamps.deletion > deletion ? row : purged;
}

const valuesOf = (row, group) => JSON.stringify(FIELD_GROUPS[group].map((field) => row[field]));

/** Whether `theirs` replaces text typed on this device without having been made from it. */
function displacesTypedText(mine, theirs, text, deviceId) {
  const myStamp = stampsOf(mine)[text];
  if (deviceOfStamp(myStamp) !== deviceId || !mine[text] || mine[text] === theirs[text]) {
    return false;
  }
  const lineage = [stampsOf(theirs)[text], ...(theirs[TEXT_ORIGINS[text]] ?? [])];
  return !lineage.some((stamp) => deviceOfStamp(stamp) === deviceId && stamp >= myStamp);
}

/**
 * Two copies of one task as one: each field group goes to the later stamp. Text typed on this
 * device that loses to an unrelated edit is kept in `displaced`, which never leaves the device.
 */
export function mergeRows(mine, theirs, deviceId) {
  if (isPurged(theirs)) return mergeWithPurged(mine, theirs);
  if (isPurged(mine)) return mergeWithPurged(theirs, mine);

  const [myStamps, theirStamps] = [stampsOf(mine), stampsOf(theirs)];
  const row = { ...mine };
  if (theirs.createdAt < mine.createdAt) row.createdAt = theirs.createdAt;

  for (const group of GROUP_NAMES) {
    // Equal stamps on unequal values come from edited backups; any fixed order settles them.
    const theirsWins =
      theirStamps[group] === myStamps[group]
        ? valuesOf(theirs, group) > valuesOf(mine, group)
        : theirStamps[group] > myStamps[group];
    if (!theirsWins) continue;
    if (group in TEXT_ORIGINS && displacesTypedText(mine, theirs, group, deviceId)) {
      row.displaced = { ...row.displaced, [group]: mine[group] };
    }
    for (const field of FIELD_GROUPS[group]) {
      if (field in theirs) row[field] = theirs[field];
      else delete row[field];
    }
  }

  const stamps = {};
  for (const name in myStamps) stamps[name] = laterStamp(myStamps[name], theirStamps[name]);
  return withStamps(row, stamps);
}

const sameShared = (a, b) => JSON.stringify(sharedRow(a)) === JSON.stringify(sharedRow(b));

/** The rows that change here when `rows` arrive from another device. */
export const receiveRows = ({ tasks, deviceId }, rows) =>
  rows.flatMap((theirs) => {
    const mine = tasks.get(theirs.id);
    if (!mine) return theirs;
    const merged = mergeRows(mine, theirs, deviceId);
    return sameShared(merged, mine) ? [] : merged;
  });
