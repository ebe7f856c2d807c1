import { useMemo } from 'react';

import Banner from '../ui/Banner';

import { useUnhurried } from '../../hooks/useUnhurried';
import { leftovers } from '../../rules/plan';
import { useClock } from '../../store/clock';
import { savePreferences, usePreferences } from '../../store/preferences';
import { planTasks } from '../../store/taskActions';
import { useTaskTable } from '../../store/tasks';
import { t } from '../../utils/i18n';

export default function CarryOverBanner() {
  const today = useClock((clock) => clock.today);
  const board = useUnhurried(useTaskTable, (table) => table.board);
  const dismissedOn = usePreferences((preferences) => preferences.carryOverDismissedOn);
  const tasks = useMemo(() => leftovers(board, today, dismissedOn), [board, today, dismissedOn]);
  if (tasks.length === 0) return null;
  return (
    <Banner
      testID="carry-over"
      icon="sunrise"
      title={t('today.carryOver', { count: tasks.length })}
      text={t('today.carryOverHint')}
      onPress={() =>
        planTasks(
          tasks.map((task) => task.id),
          true
        )
      }
      onDismiss={() => savePreferences({ carryOverDismissedOn: today })}
    />
  );
}
