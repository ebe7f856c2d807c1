const waiting = new Set();

function runWaiting() {
  const jobs = [...waiting];
  waiting.clear();
  jobs.forEach((job) => job());
}

/** Runs `job` once, after the next frame has been drawn. Returns a way to call it off. */
export function afterPaint(job) {
  requestAnimationFrame(() => setTimeout(runWaiting));
  waiting.add(job);
  return () => void waiting.delete(job);
}
