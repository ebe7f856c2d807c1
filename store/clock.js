import { create } from 'zustand';

import { clockAt } from '../rules/due';
import { onForegroundChange } from '../services/foreground';

const MINUTE_MS = 60_000;

/** The time as `clockAt` gives it, renewed on each minute and whenever the app returns. */
export const useClock = create(() => clockAt(Date.now()));

export function runClock() {
  let timer;
  const tick = () => {
    const now = Date.now();
    useClock.setState(clockAt(now));
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (now % MINUTE_MS) + 1);
  };
  tick();
  const stopWatching = onForegroundChange((inFront) => inFront && tick());
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
}
