/** Stored tasks for tests and benchmarks, written out here so that they do not depend on the app. */
export const ZONES = ['do', 'schedule', 'delegate', 'eliminate'];
export const ZONE_NAMES = {
  do: 'Do First',
  schedule: 'Schedule',
  delegate: 'Delegate',
  eliminate: 'Eliminate',
};

const CREATED = '2027-01-01T08:00:00.000Z';
const ROWS_PER_PAGE = 70;
let serial = 0;

/** Its id is its title unless given, and rows made one after another keep that order. */
export const row = (title, quadrant = 'do', fields = {}) => ({
  id: title,
  title,
  notes: '',
  quadrant,
  sortIndex: ++serial,
  dueAt: null,
  dueDate: null,
  reminderAt: null,
  delegatedTo: null,
  inToday: false,
  todayDate: null,
  planOrder: 0,
  status: 'open',
  completedAt: null,
  archived: false,
  createdAt: CREATED,
  updatedAt: CREATED,
  updatedBy: 'd-seed',
  deleted: false,
  ...fields,
});

export const rowsIn = (quadrant, ...titles) => titles.map((title) => row(title, quadrant));

export const numbered = (count, quadrant, prefix = 'Card') =>
  Array.from({ length: count }, (_, index) => row(`${prefix} ${index + 1}`, quadrant));

export const dueOn = (day) => ({ dueDate: day, dueAt: `${day}T23:59:59.999Z` });
export const plannedOn = (day, planOrder = 1) => ({ inToday: true, todayDate: day, planOrder });
export const doneAt = (completedAt) => ({ status: 'done', completedAt });

/** The [key, value] pairs of a store that holds `rows` and `settings`. */
export function storeOf(rows, settings) {
  const pages = [];
  for (let start = 0; start < rows.length; start += ROWS_PER_PAGE)
    pages.push(rows.slice(start, start + ROWS_PER_PAGE));
  const more = pages.slice(1).map((_, index) => `tasks.1.${index}`);
  const entries = pages.map((page, index) =>
    index === 0 ? ['tasks', { rows: page, more }] : [more[index - 1], { rows: page }]
  );
  if (settings) entries.push(['settings', { value: settings }]);
  return entries.map(([key, content]) => [
    `quadtasks:${key}`,
    JSON.stringify({ format: 1, ...content }),
  ]);
}

/** The rows that a store holds, given a way to read a key. */
export function rowsStored(read) {
  const first = JSON.parse(read('quadtasks:tasks') ?? '{"rows":[],"more":[]}');
  return first.rows.concat(...first.more.map((key) => JSON.parse(read(`quadtasks:${key}`)).rows));
}

/** Repeatable numbers from 0 up to 1, with helpers. */
export function seeded(seed) {
  let state = seed;
  const next = () => (state = (state * 48271) % 2147483647) / 2147483647;
  next();
  const below = (limit) => Math.floor(next() * limit);
  return { next, below, pick: (items) => items[below(items.length)] };
}
