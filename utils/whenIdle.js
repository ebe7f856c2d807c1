/** Runs `jobs` after a delay, one per turn so that taps get through. Returns a way to stop. */
export function whenIdle(jobs, delayMs) {
  const runFrom = (index, delay) =>
    index < jobs.length &&
    setTimeout(() => {
      jobs[index]();
      timer = runFrom(index + 1);
    }, delay);
  let timer = runFrom(0, delayMs);
  return () => clearTimeout(timer);
}
