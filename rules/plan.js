import { dayOf } from './days';
import { revise } from './stamps';

/** Rollover changes no row: a plan from a past day simply stops counting. */
export const isPlannedOn = (task, day) => !task.deleted && task.inToday && task.todayDate === day;

export function planProgress(tasks, day) {
  const progress = { done: 0, total: 0 };
  for (const task of tasks.values()) {
    if (!isPlannedOn(task, day)) continue;
    progress.total++;
    if (task.status === 'done') progress.done++;
  }
  return progress;
}

/** The fields that put a task at the end of today's plan, or take it out. */
export function planFields({ tasks, now }, planned) {
  if (!planned) return { inToday: false, todayDate: null };
  const today = dayOf(now);
  let last = 0;
  for (const task of tasks.values()) {
    if (isPlannedOn(task, today)) last = Math.max(last, task.planOrder);
  }
  return { inToday: true, todayDate: today, planOrder: last + 1 };
}

/** Adds the tasks to today's plan in the order given, or takes them out. */
export function setPlanned(state, ids, planned) {
  const today = dayOf(state.now);
  const fields = planFields(state, planned);
  return ids
    .map((id) => state.tasks.get(id))
    .filter((task) => task && !task.deleted && isPlannedOn(task, today) !== planned)
    .map((task, at) =>
      revise(task, planned ? { ...fields, planOrder: fields.planOrder + at } : fields, state)
    );
}
