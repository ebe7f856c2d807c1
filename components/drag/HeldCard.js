import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import Flight from './Flight';
import { View } from '../ui/primitives';

import { useDragSession, useDragState } from '../../hooks/dragContext';
import { useLook } from '../../theme/look';

/**
 * The picture of the card in the hand. It follows the finger without a React render. On landing
 * it fades, because the real card is already in place beneath.
 */
export default function HeldCard({ travel, renderCard }) {
  const { isRtl, motionMs } = useLook();
  const { endLanding } = useDragSession();
  const { item, frame, to, serial } = useDragState((state) => state.held ?? state.landing) ?? {};
  const picture = useMemo(() => item && renderCard(item), [item, renderCard]);

  useEffect(() => {
    if (!to) return undefined;
    const timer = setTimeout(endLanding, motionMs);
    return () => clearTimeout(timer);
  }, [to, motionMs, endLanding]);

  return (
    <View aria-hidden style={[styles.layer, isRtl && styles.fromLeft]}>
      {item && (
        <Flight
          key={serial}
          testID={to ? undefined : 'held-card'}
          frame={frame}
          to={to}
          travel={travel}
          ms={motionMs}>
          {picture}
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
