/**
 * Each edit takes the state ({ tasks, board, now, deviceId }) and returns the rows that change.
 */
import { zoneWithout } from './board';
import { TOP, indexesFor, insertAt } from './ordering';
import { revise } from './stamps';
import { isDone, isOpen, newTask } from './taskRow';

const existing = ({ tasks }, ids, test) =>
  ids.map((id) => tasks.get(id)).filter((task) => task && test(task));

/**
 * The rows that make a zone read as `list`, where `fieldsById` holds the tasks being placed and
 * what else changes in them. Tasks not in the table yet are new.
 */
export function arrange(state, list, fieldsById, options) {
  return indexesFor(list, fieldsById, options).map(([task, sortIndex]) => {
    const fields = { ...fieldsById.get(task.id), sortIndex };
    const current = state.tasks.get(task.id);
    return current ? revise(current, fields, state) : { ...task, ...fields };
  });
}

/** The zone's list with `tasks`, which are open or new, at `where`. */
function listWith(state, tasks, zone, where) {
  const alreadyIn = tasks.filter((task) => task.quadrant === zone && state.tasks.has(task.id));
  return insertAt(zoneWithout(state.board[zone], alreadyIn), tasks, where);
}

function place(state, tasks, zone, where, fields) {
  const fieldsById = new Map(tasks.map((task) => [task.id, { ...fields, quadrant: zone }]));
  return arrange(state, listWith(state, tasks, zone, where), fieldsById);
}

/** `drafts` each carry an id and a title; they land in the order given. */
export const add = (state, drafts, zone, where = TOP) =>
  place(
    state,
    drafts.map((draft) => newTask({ ...draft, quadrant: zone }, state)),
    zone,
    where
  );

export function move(state, ids, zone, where = TOP) {
  const tasks = existing(state, ids, isOpen);
  const staysPut =
    tasks.every((task) => task.quadrant === zone) &&
    listWith(state, tasks, zone, where).every((task, at) => task === state.board[zone][at]);
  return staysPut ? [] : place(state, tasks, zone, where);
}

/** Changes one task's fields. A new quadrant puts an open task at the top of that zone. */
export function edit(state, id, fields) {
  const task = state.tasks.get(id);
  const { quadrant = task.quadrant } = fields;
  return quadrant !== task.quadrant && isOpen(task)
    ? place(state, [task], quadrant, TOP, fields)
    : [revise(task, fields, state)];
}

export function complete(state, ids, { archived = false } = {}) {
  const fields = { status: 'done', completedAt: new Date(state.now).toISOString(), archived };
  return existing(state, ids, isOpen).map((task) => revise(task, fields, state));
}

export const reopen = (state, ids) =>
  existing(state, ids, isDone).map((task) =>
    revise(task, { status: 'open', completedAt: null, archived: false }, state)
  );

export const remove = (state, ids) =>
  existing(state, ids, (task) => !task.deleted).map((task) =>
    revise(task, { deleted: true }, state)
  );

export function duplicate(state, id, copyId) {
  const { title, notes, quadrant, dueAt, dueDate, delegatedTo } = state.tasks.get(id);
  const copy = { id: copyId, title, notes, dueAt, dueDate, delegatedTo };
  return add(state, [copy], quadrant, { after: id });
}
