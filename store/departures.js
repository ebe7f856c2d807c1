import { afterPaint } from '../utils/afterPaint';

/**
 * Returns `show(departed, ms)`, which keeps `departed` in a drag session's `state` until it has
 * been on screen for `ms`. Meanwhile its list keeps its old rows, which close over the missing
 * card by moving, so the frame that answers the user needs no new layout of that list.
 */
export function createDepartures(state) {
  let timer;
  const end = () => state.setState({ departed: null });

  return function show(departed, ms) {
    clearTimeout(timer);
    // A list that is still closing over one card holds rows that are out of date.
    if (state.getState().departed?.listId === departed.listId) return end();
    state.setState({ departed });
    afterPaint(() => {
      clearTimeout(timer);
      timer = setTimeout(end, ms);
    });
  };
}
