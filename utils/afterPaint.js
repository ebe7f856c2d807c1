let waiting = new Set();

function onFrame() {
  if (waiting.size === 0) return;
  // A job that is asked for from here on is not part of this frame.
  const jobs = waiting;
  waiting = new Set();
  setTimeout(() => jobs.forEach((job) => job()));
}

/** Runs `job` once, after the next frame has been drawn. Returns a way to call it off. */
export function afterPaint(job) {
  requestAnimationFrame(onFrame);
  const jobs = waiting.add(job);
  return () => void jobs.delete(job);
}
