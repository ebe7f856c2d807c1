import { useCallback, useSyncExternalStore } from 'react';

import { afterPaint } from '../utils/afterPaint';

/** A part of `store` that follows a frame behind, so that what the user acted on is drawn first. */
export function useUnhurried(store, selector) {
  const subscribe = useCallback((notify) => store.subscribe(() => afterPaint(notify)), [store]);
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
