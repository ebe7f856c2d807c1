import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/** The browser animates these styles by itself, which costs less than an animated view a row. */
export default function Glide({ offset, glideMs, arrival, style, ref, ...props }) {
  const view = useRef(null);
  useImperativeHandle(ref, () => view.current, []);
  useLayoutEffect(() => {
    if (!arrival) return;
    const transform = [`translateY(${arrival.height}px)`, 'none'];
    view.current.animate({ transform }, { duration: arrival.ms, easing: 'ease' });
  }, [arrival]);

  const motion = {
    transform: `translateY(${offset}px)`,
    transitionProperty: 'transform',
    transitionDuration: `${glideMs}ms`,
  };
  return <View {...props} ref={view} style={[style, motion]} />;
}
