const SLOP = 8;
const LONGEST_TAP_MS = 500;
// A touch this soon after a scroll may only be meant to stop it.
const COASTING_MS = 150;

/**
 * Presses a button as the finger lifts, as a phone does. A browser would first draw a frame and
 * act out a mouse. Any touch that is not plainly a tap is left to the browser.
 */
export function pressOnRelease() {
  let start = null;
  let scrolledAt = -Infinity;

  function begin(event) {
    const isPlain = event.isPrimary && event.timeStamp - scrolledAt > COASTING_MS;
    start = isPlain ? event : null;
  }

  function noteMove({ clientX, clientY }) {
    if (start && Math.hypot(clientX - start.clientX, clientY - start.clientY) > SLOP) start = null;
  }

  function end(event) {
    const isTap = start && event.timeStamp - start.timeStamp < LONGEST_TAP_MS;
    const button = event.target.closest('.press:enabled');
    if (!isTap || !button || !event.cancelable || event.defaultPrevented) return;
    event.preventDefault();
    button.click();
  }

  addEventListener('scroll', (event) => void (scrolledAt = event.timeStamp), true);
  addEventListener('pointerdown', begin, true);
  addEventListener('pointermove', noteMove, true);
  addEventListener('pointercancel', () => void (start = null), true);
  addEventListener('touchend', end);
}
