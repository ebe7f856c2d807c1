import { dayOf, lastMomentOn, momentOn } from './days';
import { dueState } from './due';
import { byIndex, indexesFor, insertAt } from './ordering';
import { revise } from './stamps';
import { isDone } from './taskRow';
import { ZONES, mapZones } from './zones';

/** Rollover changes no row: a plan from a past day simply stops counting. */
export const isPlannedOn = (task, day) => !task.deleted && task.inToday && task.todayDate === day;

function plannedOn(tasks, day) {
  const planned = [];
  tasks.forEach((task) => isPlannedOn(task, day) && planned.push(task));
  return planned;
}

export function planProgress(tasks, day) {
  const planned = plannedOn(tasks, day);
  return { done: planned.filter(isDone).length, total: planned.length };
}

/** The fields that put a task at the end of today's plan, or take it out. */
export function planFields({ tasks, now }, planned) {
  if (!planned) return { inToday: false, todayDate: null };
  const today = dayOf(now);
  const last = plannedOn(tasks, today).reduce((max, task) => Math.max(max, task.planOrder), 0);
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

const byPlanOrder = byIndex('planOrder');

/** A day's plan, finished tasks included, as each zone's tasks in order. */
export function planOn(tasks, day) {
  const planned = plannedOn(tasks, day).sort(byPlanOrder);
  return mapZones((zone) => planned.filter((task) => task.quadrant === zone));
}

/** Moves a task to `place` within its zone's part of today's plan. */
export function reorderPlan(state, id, place) {
  const task = state.tasks.get(id);
  const today = dayOf(state.now);
  if (!task || !isPlannedOn(task, today)) return [];
  const others = planOn(state.tasks, today)[task.quadrant].filter((other) => other !== task);
  return indexesFor(insertAt(others, [task], place), new Set([id]), { field: 'planOrder' }).map(
    ([moved, planOrder]) => revise(moved, { planOrder }, state)
  );
}

/** Unfinished tasks from past plans, leaving out the plans from before the last dismissal. */
export const leftovers = (board, today, dismissedOn) =>
  ZONES.flatMap((zone) =>
    board[zone].filter(
      (task) => task.inToday && task.todayDate < today && task.todayDate >= dismissedOn
    )
  ).sort(byPlanOrder);

/** The open tasks for "Plan my day": the pre-ticked ones, then the overdue, then the rest. */
export function planChoices(board, clock) {
  const [ticked, overdue, rest] = [[], [], []];
  const dayStart = momentOn(clock.today).toISOString();
  const dayEnd = lastMomentOn(clock.today).toISOString();
  const isDueToday = ({ dueDate, dueAt }) =>
    dueDate ? dueDate === clock.today : dueAt >= dayStart && dueAt <= dayEnd;
  for (const task of ZONES.flatMap((zone) => board[zone])) {
    if (task.quadrant === 'do' || isDueToday(task) || isPlannedOn(task, clock.today))
      ticked.push(task);
    else (dueState(task, clock) === 'overdue' ? overdue : rest).push(task);
  }
  return { tasks: ticked.concat(overdue, rest), tickedIds: ticked.map((task) => task.id) };
}
