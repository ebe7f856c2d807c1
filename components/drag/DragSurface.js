import { useCallback, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import HeldCard from './HeldCard';

import { DragContext, useDragState } from '../../hooks/dragContext';
import { useBack } from '../../hooks/useBack';
import { useDragGesture } from '../../hooks/useDragGesture';
import { onForegroundChange } from '../../services/foreground';
import { assistDrag } from '../../services/dragInput';
import { createDragSession } from '../../store/dragSession';
import { useToasts } from '../../store/toasts';

/** Puts the card back on Back, rotation or backgrounding, and keeps toasts out of the way. */
function WhileHeld({ session }) {
  const isHeld = useDragState((state) => state.held !== null);
  useBack(isHeld, session.cancel);
  useEffect(() => {
    if (!isHeld) return undefined;
    const resizing = Dimensions.addEventListener('change', session.cancel);
    const stopWatching = onForegroundChange(session.cancel);
    useToasts.setState({ aside: true });
    return () => {
      resizing.remove();
      stopWatching();
      useToasts.setState({ aside: false });
    };
  }, [isHeld, session]);
  return null;
}

/**
 * Lets the cards of the DragLists inside it be dragged among those lists and other drop areas.
 * `onDrop(item, areaId, place)` gets the result; `onHold(item)` a hold released in place.
 */
export default function DragSurface({ name, onDrop, onHold, renderHeld, style, children }) {
  const [drag] = useState(() => createDragSession(name));
  const { gesture, carry, travel, grabAreas } = useDragGesture(drag);
  const session = useMemo(
    () => ({ ...drag, remeasure: () => grabAreas.set(drag.viewports()) }),
    [drag, grabAreas]
  );
  useLayoutEffect(() => session.setHandlers({ onDrop, onHold }), [session, onDrop, onHold]);

  const attach = useCallback(
    (view) => {
      session.setSurface(view);
      return view ? assistDrag(view, session, carry) : undefined;
    },
    [session, carry]
  );

  return (
    <DragContext value={session}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.surface}>
          <View
            ref={attach}
            testID={`${name}-surface`}
            collapsable={false}
            style={[styles.content, style]}
            onLayout={session.remeasure}>
            {children}
          </View>
          <HeldCard travel={travel} renderCard={renderHeld} />
        </View>
      </GestureDetector>
      <WhileHeld session={session} />
    </DragContext>
  );
}

const styles = StyleSheet.create({
  // Above its siblings, so that a held card passes over the header and the toolbar.
  surface: { flex: 1, zIndex: 1 },
  content: { flex: 1 },
});
