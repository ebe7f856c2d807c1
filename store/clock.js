import { create } from 'zustand';

import { clockAt } from '../rules/due';
import { forgetDateFormats } from '../services/dateText';
import { onForegroundChange } from '../services/foreground';

const MINUTE_MS = 60_000;

/** The time as `clockAt` gives it, renewed on each minute and whenever the app returns. */
export const useClock = create(() => clockAt(Date.now()));

/** Brings the clock up to this very moment, and returns it. */
export function readClock() {
  useClock.setState(clockAt(Date.now()));
  return useClock.getState();
}

export function runClock() {
  let timer;
  const tick = () => {
    const { now } = readClock();
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (now % MINUTE_MS) + 1);
  };
  tick();
  const stopWatching = onForegroundChange((inFront) => {
    if (!inFront) return;
    forgetDateFormats();
    tick();
  });
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
}
