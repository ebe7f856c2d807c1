import { create } from 'zustand';

import { clockAt } from '../rules/due';
import { forgetDateFormats } from '../services/dateText';
import { onForegroundChange } from '../services/foreground';

const MINUTE_MS = 60_000;

const minuteOf = (time) => Math.floor(time / MINUTE_MS);

/**
 * The time as `clockAt` gives it, renewed on each minute and whenever the app returns. `returns`
 * counts the latter, after which the time zone or locale may be another.
 */
export const useClock = create(() => ({ ...clockAt(Date.now()), returns: 0 }));

/** The time at this very moment. */
export const readClock = () => clockAt(Date.now());

export const renewClock = () => useClock.setState(readClock());

export function runClock() {
  let timer;
  const tick = () => {
    const now = Date.now();
    if (minuteOf(now) !== minuteOf(useClock.getState().now)) renewClock();
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (now % MINUTE_MS) + 1);
  };
  tick();
  const stopWatching = onForegroundChange((inFront) => {
    if (!inFront) return;
    forgetDateFormats();
    useClock.setState(({ returns }) => ({ ...readClock(), returns: returns + 1 }));
    tick();
  });
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
}
