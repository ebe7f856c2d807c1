import Animated from 'react-native-reanimated';

/**
 * A view shifted down by `offset`, gliding there over `glideMs`. These are styles, so they change
 * in the same frame as the layout.
 */
export default function Glide({ offset, glideMs, hidden, style, ...props }) {
  const motion = {
    opacity: hidden ? 0 : 1,
    transform: [{ translateY: offset }],
    transitionProperty: 'transform',
    transitionDuration: glideMs,
  };
  return <Animated.View {...props} style={[style, motion]} />;
}
