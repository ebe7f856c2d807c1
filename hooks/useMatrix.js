import { useMemo } from 'react';

import { useBack } from './useBack';

import { TOP } from '../rules/ordering';
import {
  cardsOnShow,
  enlargeZone,
  revealCard,
  toggleSelected,
  useBoardView,
} from '../store/boardView';
import { moveTasks } from '../store/taskActions';

/** A selected card that is dropped on another zone takes the rest of the selection with it. */
function drop(task, zone, place) {
  const { selection } = useBoardView.getState();
  const takesSelection = selection?.has(task.id) && zone !== task.quadrant;
  const ids = takesSelection
    ? cardsOnShow(task.quadrant)
        .map(({ id }) => id)
        .filter((id) => selection.has(id))
    : [task.id];
  moveTasks(ids, zone, place);
  if (place === TOP) revealCard(task.id);
}

export function useMatrix(navigation) {
  const enlarged = useBoardView((view) => view.enlarged);
  const isSelecting = useBoardView((view) => view.selection !== null);
  const isSearchOpen = useBoardView((view) => view.query !== null);
  useBack(enlarged !== null, () => enlargeZone(null));

  const actions = useMemo(
    () => ({
      onDrop: drop,
      onAdd: (zone) => navigation.navigate('capture', { zone }),
      onOpen: ({ id }) => navigation.navigate('task', { id }),
      onMenu: ({ id }) =>
        useBoardView.getState().selection
          ? toggleSelected(id)
          : navigation.navigate('cardMenu', { id }),
    }),
    [navigation]
  );
  return { actions, isSearchOpen, selectingIn: isSelecting ? enlarged : null };
}
