import { useCallback, useMemo } from 'react';

import TaskLine from './TaskLine';
import List from '../ui/List';

const kindOf = (row) => (row.header ? 'header' : 'task');

/** Tasks to tick, under a `header` that scrolls with them. */
export default function TaskChecklist({ header, tasks, ticked, onToggle }) {
  // A row, because FlashList draws as many unseen rows as would fit in a header of its own.
  const rows = useMemo(
    () => (header ? [{ id: 'header', header }].concat(tasks) : tasks),
    [header, tasks]
  );
  const renderRow = useCallback(
    ({ item }) =>
      item.header ?? <TaskLine task={item} ticked={ticked.has(item.id)} onToggle={onToggle} />,
    [ticked, onToggle]
  );
  return <List data={rows} renderItem={renderRow} getItemType={kindOf} />;
}
