import { useEffect, useMemo, useRef } from 'react';

import { useFrameLate } from './useFrameLate';
import { useScreenTasks } from './useScreenTasks';

import { countPressing } from '../rules/due';
import { matching } from '../rules/search';
import { cardsOnShow, useBoardView } from '../store/boardView';
import { useClock } from '../store/clock';

const useQuery = () => useBoardView((view) => view.query?.trim() ?? '');

/** A zone's open tasks that match the search. The array is kept while its tasks are the same. */
export function useZoneTasks(zone) {
  const tasks = useScreenTasks((table) => table.board[zone]);
  const query = useQuery();
  return useMemo(() => matching(tasks, query), [tasks, query]);
}

/**
 * What a zone shows. Two slow parts follow the frame that first answers the user: the cards while
 * a search is being typed, and the `overdue` and `soon` counts, which read every task.
 */
export function useZoneContent(zone) {
  const tasks = useZoneTasks(zone);
  const earlierTasks = useFrameLate(tasks);
  const query = useQuery();
  const isTyping = useFrameLate(query) !== query && query !== '';
  const clock = useClock();
  const pressing = useMemo(() => countPressing(earlierTasks, clock), [earlierTasks, clock]);
  return { count: tasks.length, cards: isTyping ? earlierTasks : tasks, ...pressing };
}

function scrollIntoView(list, index) {
  const row = list.getLayout(index);
  if (!row) return;
  const top = list.getAbsoluteLastScrollOffset();
  const offset = Math.min(Math.max(top, row.y + row.height - list.getWindowSize().height), row.y);
  if (offset !== top) list.scrollToOffset({ offset, animated: false });
}

/** A ref for the zone's list, which then scrolls to revealed cards and to the top of a search. */
export function useFollowingList(zone) {
  const listRef = useRef(null);
  useEffect(
    () =>
      useBoardView.subscribe((view, previous) => {
        if (view.query !== previous.query)
          listRef.current.scrollToOffset({ offset: 0, animated: false });
        if (view.reveal === previous.reveal) return;
        // By the next frame the list has laid out the change that came with the request.
        requestAnimationFrame(() => {
          const shown = cardsOnShow(zone);
          const index = shown.findIndex((task) => task.id === view.reveal.id);
          if (index >= 0 && listRef.current) scrollIntoView(listRef.current, index);
        });
      }),
    [zone]
  );
  return listRef;
}
