import { useState } from 'react';

import { useLeaveGuard } from './useLeaveGuard';
import { useTicks } from './useTicks';

import { planChoices } from '../rules/plan';
import { useClock } from '../store/clock';
import { replan } from '../store/taskActions';
import { useTaskTable } from '../store/tasks';

export function usePlanner() {
  // Fixed on opening, so that rows do not move under the finger.
  const [{ tasks, tickedIds }] = useState(() =>
    planChoices(useTaskTable.getState().board, useClock.getState())
  );
  const { ticked, toggle } = useTicks(tickedIds);
  const { leaveAfter } = useLeaveGuard(false);
  const idsWhere = (isTicked) =>
    tasks.map((task) => task.id).filter((id) => ticked.has(id) === isTicked);
  return {
    tasks,
    ticked,
    toggle,
    confirm: () => leaveAfter(() => replan(idsWhere(true), idsWhere(false))),
  };
}
