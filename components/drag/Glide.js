import Animated from 'react-native-reanimated';

/**
 * A view shifted down by `offset`, gliding there over `glideMs`. `arrival` ({ height, ms }) slides
 * it up into place once. These are styles, so they change in the same frame as the layout.
 */
export default function Glide({ offset, glideMs, arrival, hidden, style, ...props }) {
  const motion = {
    opacity: hidden ? 0 : 1,
    transform: [{ translateY: offset }],
    transitionProperty: 'transform',
    transitionDuration: glideMs,
    ...(arrival && {
      animationName: { from: { transform: [{ translateY: arrival.height }] } },
      animationDuration: arrival.ms,
    }),
  };
  return <Animated.View {...props} style={[style, motion]} />;
}
