import { useCallback, useLayoutEffect } from 'react';

// React Native for Web measures each row again for `onLayout`; an observer is told the size.
const layoutHandlers = new WeakMap();
const sizes = new ResizeObserver((entries) => {
  // Laying the list out again from inside the observer would set it off in a loop.
  requestAnimationFrame(() => {
    for (const { target, contentRect: layout } of entries) {
      layoutHandlers.get(target)?.({ nativeEvent: { layout } });
    }
  });
});

/** What FlashList needs of the view around a row. `motion` is further CSS for it. */
export default function ListCell({ index, style, motion, onLayout, ref, children }) {
  const attach = useCallback(
    (row) => {
      ref.current = row;
      sizes.observe(row);
      return () => {
        sizes.unobserve(row);
        layoutHandlers.delete(row);
      };
    },
    [ref]
  );
  useLayoutEffect(() => void layoutHandlers.set(ref.current, onLayout), [ref, onLayout]);

  // Recycling shuffles the rows in the page; the reading order keeps Tab and screen readers right.
  return (
    <div
      ref={attach}
      className="cell"
      style={{ top: style.top, readingOrder: String(index), ...motion }}>
      {children}
    </div>
  );
}
