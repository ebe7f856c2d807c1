import { useCallback, useMemo, useState } from 'react';

import { useScreenTasks } from './useScreenTasks';

import { finishedTasks, unarchived } from '../rules/history';
import { matching } from '../rules/search';
import { confirm } from '../services/confirm';
import { useClock } from '../store/clock';
import { usePreferences } from '../store/preferences';
import { removeTasks } from '../store/taskActions';
import { t } from '../utils/i18n';

export function useHistory(initialQuery) {
  const [query, setQuery] = useState(initialQuery ?? '');
  // The matrix's search counted the archived matches too.
  const [showsArchived, setShowsArchived] = useState(initialQuery !== undefined);
  const tasks = useScreenTasks((table) => table.tasks);
  const days = usePreferences((preferences) => preferences.autoArchiveDays);
  const now = useClock((clock) => clock.now);

  const finished = useMemo(() => finishedTasks(tasks), [tasks]);
  const recent = useMemo(() => unarchived(finished, days, now), [finished, days, now]);
  const shown = useMemo(
    () => matching(showsArchived ? finished : recent, query),
    [showsArchived, finished, recent, query]
  );

  const clearAll = useCallback(async () => {
    const agreed = await confirm({
      title: t('completed.clearTitle', { count: shown.length }),
      message: t('completed.clearMessage'),
      action: t('common.delete'),
      destructive: true,
    });
    if (agreed) removeTasks(shown.map((task) => task.id));
  }, [shown]);

  return {
    shown,
    query,
    showsArchived,
    archivedCount: finished.length - recent.length,
    actions: { setQuery, setShowsArchived, clearAll },
  };
}
