import {
  GROUP_NAMES,
  TEXT_ORIGINS,
  deviceOfStamp,
  stampsOf,
  timeOfStamp,
  withStamps,
} from './stamps';
import { textFault } from './text';
import { isPurged } from './tombstones';
import { ZONES } from './zones';

const DAY = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])/.source;
const STORED_DAY = new RegExp(`${DAY}$`);
const STORED_INSTANT = new RegExp(`${DAY}T([01]\\d|2[0-3]):[0-5]\\d:[0-5]\\d\\.\\d{3}Z$`);
const ANY_INSTANT = new RegExp(`${DAY}T\\d\\d:\\d\\d(:\\d\\d(\\.\\d+)?)?(Z|[+-]\\d\\d:\\d\\d)$`);
const STAMP_NAMES = ['base', 'deletion', ...GROUP_NAMES];
const MAX_ID_LENGTH = 64;
const MAX_TEXT_ORIGINS = 100;

const isString = (value) => typeof value === 'string';
const isObject = (value) => typeof value === 'object' && value !== null;
const isBoolean = (value) => typeof value === 'boolean';
const isId = (value) => isString(value) && value !== '' && value.length <= MAX_ID_LENGTH;
const isText = (field) => (value) => isString(value) && !textFault(field, value);
const orNull = (check) => (value) => value === null || check(value);
const orAbsent = (check) => (value) => value === undefined || check(value);

// Date rolls 30 February over into March, so only the last days of a month need the round trip.
const dayExists = (text) =>
  text.slice(8, 10) <= '28' ||
  new Date(text.slice(0, 10)).toISOString().startsWith(text.slice(0, 10));
const matches = (pattern) => (value) => isString(value) && pattern.test(value) && dayExists(value);
const isDay = matches(STORED_DAY);
const isInstant = matches(STORED_INSTANT);
const isZonedInstant = matches(ANY_INSTANT);

const isStamp = (value) =>
  isString(value) && isInstant(timeOfStamp(value)) && isId(deviceOfStamp(value));
const isStampList = (value) =>
  Array.isArray(value) && value.length <= MAX_TEXT_ORIGINS && value.every(isStamp);
const isStampTable = (value) =>
  isObject(value) &&
  isStamp(value.base) &&
  Object.keys(value).every(
    (name) => STAMP_NAMES.includes(name) && isStamp(value[name]) && value[name] >= value.base
  );

const CHECKS = {
  id: isId,
  title: isText('title'),
  notes: isText('notes'),
  quadrant: (value) => ZONES.includes(value),
  sortIndex: Number.isFinite,
  dueAt: orNull(isInstant),
  dueDate: orNull(isDay),
  reminderAt: orNull(isInstant),
  delegatedTo: orNull(isText('delegatedTo')),
  inToday: isBoolean,
  todayDate: orNull(isDay),
  planOrder: Number.isFinite,
  status: (value) => value === 'open' || value === 'done',
  completedAt: orNull(isInstant),
  archived: isBoolean,
  createdAt: isInstant,
  updatedAt: isInstant,
  updatedBy: isId,
  deleted: isBoolean,
  stamps: orAbsent(isStampTable),
  [TEXT_ORIGINS.title]: orAbsent(isStampList),
  [TEXT_ORIGINS.notes]: orAbsent(isStampList),
};
const SHARED_FIELDS = Object.keys(CHECKS);
const PURGED_FIELDS = ['id', 'updatedAt', 'updatedBy', 'deleted'];
const INSTANT_FIELDS = ['dueAt', 'reminderAt', 'completedAt', 'createdAt', 'updatedAt'];
const ADDED_FIELD_DEFAULTS = { dueDate: null, archived: false };

const fieldsOf = (row) => (isPurged(row) ? PURGED_FIELDS : SHARED_FIELDS);

/** The first field that keeps `row` from being a stored task, or undefined if it is one. */
export const faultyField = (row) =>
  isObject(row) ? fieldsOf(row).find((field) => !CHECKS[field](row[field])) : 'id';

/** The fields that leave the device, in a fixed order. */
export function sharedRow(row) {
  const shared = {};
  for (const field of fieldsOf(row)) {
    if (row[field] !== undefined) shared[field] = row[field];
  }
  return shared;
}

/** A row from a backup or a peer in stored form, as `{ row }`, or the `{ fault }` field's name. */
export function readTaskRow(raw) {
  if (!isObject(raw)) return { fault: 'id' };
  const row = sharedRow({ ...ADDED_FIELD_DEFAULTS, ...raw });
  for (const field of INSTANT_FIELDS) {
    if (!isInstant(row[field]) && isZonedInstant(row[field])) {
      row[field] = new Date(row[field]).toJSON() ?? row[field];
    }
  }
  // The limits leave out surrounding spaces, so a stored text must not keep any.
  for (const field of ['title', 'delegatedTo']) {
    if (isString(row[field])) row[field] = row[field].trim();
  }
  const fault = faultyField(row);
  if (fault) return { fault };

  const stored = row.stamps ? withStamps(row, stampsOf(row)) : row;
  // A stamp at the end of the calendar would leave no room for the next edit's.
  return stored.updatedAt >= '9999' ? { fault: 'updatedAt' } : { row: stored };
}

export function newTask(fields, { now, deviceId }) {
  const createdAt = new Date(now).toISOString();
  return sharedRow({
    notes: '',
    sortIndex: 1,
    dueAt: null,
    reminderAt: null,
    delegatedTo: null,
    inToday: false,
    todayDate: null,
    planOrder: 0,
    status: 'open',
    completedAt: null,
    createdAt,
    updatedAt: createdAt,
    updatedBy: deviceId,
    deleted: false,
    ...ADDED_FIELD_DEFAULTS,
    ...fields,
  });
}

export const isOpen = (row) => !row.deleted && row.status === 'open';
export const isDone = (row) => !row.deleted && row.status === 'done';
