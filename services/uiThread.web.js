/** A browser has one thread, so its build leaves Reanimated out (see metro.config.js). */
import { useState } from 'react';
import { createStore } from 'zustand';

export function useSharedValue(initial) {
  const [value] = useState(() => {
    const { getState, setState, subscribe } = createStore(() => initial);
    return { get: getState, set: (next) => setState(next, true), subscribe };
  });
  return value;
}

// Later, as on a phone, so that a callback never runs inside the gesture's own state change.
export const scheduleOnRN = (callback, ...args) => queueMicrotask(() => callback(...args));
