import { create } from 'zustand';

import { MAX_UNDO_STEPS, TOAST_MS } from '../constants/limits';
import { announce } from '../services/announce';

/**
 * The last entry is on screen, unless a drag has set it `aside`. Earlier ones with an `undo` wait
 * beneath it for their turn.
 */
export const useToasts = create(() => ({ entries: [], aside: false }));

let timer;

function showEntries(entries) {
  clearTimeout(timer);
  if (entries.length > 0) timer = setTimeout(clearToasts, TOAST_MS);
  useToasts.setState({ entries });
}

export const clearToasts = () => showEntries([]);

/** Shows and announces `text`, with an Undo button if `undo` is given. Returns a way to drop it. */
export function notify(text, undo) {
  const entry = { text, undo };
  const undoable = useToasts.getState().entries.filter((earlier) => earlier.undo);
  showEntries([...undoable, entry].slice(-MAX_UNDO_STEPS));
  announce(text);
  return () => showEntries(useToasts.getState().entries.filter((other) => other !== entry));
}

export function undoLatest() {
  const undoable = useToasts.getState().entries.filter((entry) => entry.undo);
  showEntries(undoable.slice(0, -1));
  undoable.at(-1)?.undo();
}
