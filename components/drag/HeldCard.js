import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useDragSession, useDragState } from '../../hooks/dragContext';
import { useLook } from '../../theme/look';

const LIFTED_GROWTH = 0.03;

function Flight({ frame, to, travel, children }) {
  const { motionMs } = useLook();
  const { endLanding } = useDragSession();
  const lifted = useSharedValue(0);
  const landed = useSharedValue(0);

  useEffect(() => lifted.set(withTiming(1, { duration: motionMs })), [lifted, motionMs]);
  useEffect(() => {
    if (!to) return undefined;
    landed.set(withTiming(1, { duration: motionMs }));
    const timer = setTimeout(endLanding, motionMs);
    return () => clearTimeout(timer);
  }, [to, landed, motionMs, endLanding]);

  const motion = useAnimatedStyle(() => {
    const progress = landed.get();
    const along = (axis) => {
      const underFinger = frame[axis] + travel.get()[axis];
      return to ? underFinger + (to[axis] - underFinger) * progress : underFinger;
    };
    return {
      // The real card is already in place beneath, so this picture of it fades as it arrives.
      opacity: 1 - progress ** 3,
      transform: [
        { translateX: along('x') },
        { translateY: along('y') },
        { scale: 1 + LIFTED_GROWTH * lifted.get() * (1 - progress) },
      ],
    };
  }, [frame, to]);

  return (
    <Animated.View testID={to ? undefined : 'held-card'} style={[{ width: frame.width }, motion]}>
      {children}
    </Animated.View>
  );
}

/** The picture of the card in the hand. It follows the finger without a React render. */
export default function HeldCard({ travel, renderCard }) {
  const { isRtl } = useLook();
  const card = useDragState((state) => state.held ?? state.landing);
  return (
    <View aria-hidden style={[styles.layer, isRtl && styles.fromLeft]}>
      {card && (
        <Flight key={card.serial} frame={card.frame} to={card.to} travel={travel}>
          {renderCard(card.item)}
        </Flight>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  // Touches are measured from the left in every language.
  fromLeft: { alignItems: 'flex-end' },
});
