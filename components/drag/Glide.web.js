import { useImperativeHandle, useLayoutEffect, useRef } from 'react';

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

/** The browser animates these styles by itself, which costs less than an animated view a row. */
export default function Glide({
  index,
  offset,
  glideMs,
  arrival,
  hidden,
  style,
  onLayout,
  ref,
  children,
}) {
  const row = useRef(null);
  useImperativeHandle(ref, () => row.current, []);
  useLayoutEffect(() => void layoutHandlers.set(row.current, onLayout), [onLayout]);
  useLayoutEffect(() => {
    const element = row.current;
    sizes.observe(element);
    return () => {
      sizes.unobserve(element);
      layoutHandlers.delete(element);
    };
  }, []);
  useLayoutEffect(() => {
    if (!arrival) return;
    const transform = [`translateY(${arrival.height}px)`, 'none'];
    row.current.animate({ transform }, { duration: arrival.ms, easing: 'ease' });
  }, [arrival]);

  const motion = {
    opacity: hidden ? 0 : undefined,
    transform: offset ? `translateY(${offset}px)` : undefined,
    transition: glideMs ? `transform ${glideMs}ms` : undefined,
  };
  return (
    <div
      ref={row}
      style={{
        position: 'absolute',
        display: 'flex',
        flexDirection: 'column',
        top: style.top,
        // Recycling shuffles the rows in the page; this keeps Tab and screen readers in order.
        readingOrder: String(index),
        width: '100%',
        ...motion,
      }}>
      {children}
    </div>
  );
}
