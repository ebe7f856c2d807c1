export const LISTS_NEED_LOCKING = false;

// In a browser each recogniser measures the view on every move, even after it has failed.
export const MAY_HAVE_MOUSE = !matchMedia('(any-pointer: coarse) and (any-hover: none)').matches;

/**
 * Keeps the browser from taking a touch on `view` for scrolling, a menu or a click during a drag.
 * The listener has to be there before the touch starts, or the browser ignores it.
 */
function claimTouches(view, session) {
  function prevent(event) {
    if (!session.swallowsPresses()) return;
    if (event.cancelable) event.preventDefault();
    // Spares each frame of a drag the page's other touch listeners.
    if (event.type === 'touchmove') event.stopPropagation();
  }
  const listen = (target, method) =>
    ['touchmove', 'touchend', 'contextmenu'].forEach((type) =>
      target[method](type, prevent, { passive: false })
    );

  // A touch stays with the element it began on, even after a recycled row has removed that.
  let touched = view;
  const follow = ({ target }) => {
    if (touched !== view) listen(touched, 'removeEventListener');
    touched = target;
    listen(touched, 'addEventListener');
  };

  listen(view, 'addEventListener');
  view.addEventListener('touchstart', follow, { passive: true });
  return () => {
    listen(view, 'removeEventListener');
    listen(touched, 'removeEventListener');
    view.removeEventListener('touchstart', follow);
  };
}

/**
 * Carries a held card in gesture-handler's stead, which measures the view several times for each
 * move, and misses the one that takes the pointer out of the view or back into it.
 */
function carryWithPointer(view, session, carry) {
  function report(event) {
    if (!event.isPrimary || !session.state.getState().held) return;
    const { left, top } = view.getBoundingClientRect();
    carry({ x: event.clientX - left, y: event.clientY - top });
    if (event.type !== 'pointermove') return;
    event.stopPropagation();
    // A recycled row lets go of the pointer, and a release outside the view would then be missed.
    if (!event.target.hasPointerCapture?.(event.pointerId)) view.setPointerCapture(event.pointerId);
  }
  const types = ['pointermove', 'pointerup'];
  types.forEach((type) => addEventListener(type, report, true));
  return () => types.forEach((type) => removeEventListener(type, report, true));
}

export function assistDrag(view, session, carry) {
  const stops = [claimTouches(view, session), carryWithPointer(view, session, carry)];
  return () => stops.forEach((stop) => stop());
}
