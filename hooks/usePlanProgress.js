import { useShallow } from 'zustand/react/shallow';

import { planProgress } from '../rules/plan';
import { useClock } from '../store/clock';
import { useTaskTable } from '../store/tasks';

export function usePlanProgress() {
  const today = useClock((clock) => clock.today);
  return useTaskTable(useShallow((table) => planProgress(table.tasks, today)));
}
