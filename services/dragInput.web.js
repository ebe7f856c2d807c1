export const LISTS_NEED_LOCKING = false;

// In a browser each recogniser measures the view on every move, even after it has failed.
export const MAY_HAVE_MOUSE = !matchMedia('(any-pointer: coarse) and (any-hover: none)').matches;

/**
 * Keeps the browser from taking a touch on `view` for scrolling, a menu or a click during a drag.
 * The listener has to be there before the touch starts, or the browser ignores it.
 */
export function assistDrag(view, session) {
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

  // gesture-handler misses the move that takes the pointer out of the view or back into it.
  const reportEnd = ({ clientX, clientY }) => {
    const { left, top } = view.getBoundingClientRect();
    session.move({ x: clientX - left, y: clientY - top });
  };

  listen(view, 'addEventListener');
  view.addEventListener('pointerup', reportEnd);
  view.addEventListener('touchstart', follow, { passive: true });
  return () => {
    listen(view, 'removeEventListener');
    listen(touched, 'removeEventListener');
    view.removeEventListener('touchstart', follow);
    view.removeEventListener('pointerup', reportEnd);
  };
}
