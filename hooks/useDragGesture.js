import { useMemo } from 'react';
import { Gesture, PointerType } from 'react-native-gesture-handler';

import { contains } from '../rules/slots';
import { MAY_HAVE_MOUSE } from '../services/dragInput';
import { scheduleOnRN, useSharedValue } from '../services/uiThread';

const HOLD_MS = 250;
const MOUSE_TRAVEL = 6;

/**
 * The surface's one gesture: a hold lifts a card, and a mouse lifts it by moving. `carry(point)`
 * takes the card along, and `travel` is how far it has come, kept on the UI thread. Only touches
 * within `grabAreas` count, so a slow tap on a header or chip stays a tap. All of
 * gesture-handler's API is used from here.
 */
export function useDragGesture(session) {
  const origin = useSharedValue({ x: 0, y: 0 });
  const travel = useSharedValue({ x: 0, y: 0 });
  const grabAreas = useSharedValue([]);

  return useMemo(() => {
    const { beginTouch, lift, move, release, cancel } = session;
    const carry = ({ x, y }) => {
      'worklet';
      travel.set({ x: x - origin.get().x, y: y - origin.get().y });
      scheduleOnRN(move, { x, y });
    };
    const pan = (mouseOnly) =>
      Gesture.Pan()
        .onTouchesDown((event, manager) => {
          'worklet';
          if (event.numberOfTouches > 1) return;
          const [touch] = event.changedTouches;
          const onList = grabAreas.get().some((area) => contains(area, touch));
          if (!onList || (mouseOnly && event.pointerType !== PointerType.MOUSE)) manager.fail();
        })
        .onBegin(({ x, y }) => {
          'worklet';
          origin.set({ x, y });
          scheduleOnRN(beginTouch);
        })
        .onStart(() => {
          'worklet';
          travel.set({ x: 0, y: 0 });
          scheduleOnRN(lift, origin.get());
        })
        .onUpdate(carry)
        .onEnd((_, completed) => {
          'worklet';
          scheduleOnRN(completed ? release : cancel);
        })
        // A second finger would shift the pan to the midpoint of the two.
        .maxPointers(1);

    const hold = pan(false).activateAfterLongPress(HOLD_MS).withTestId(`${session.name}-drag`);
    const gesture = MAY_HAVE_MOUSE ? Gesture.Race(hold, pan(true).minDistance(MOUSE_TRAVEL)) : hold;
    return { gesture, carry, travel, grabAreas };
  }, [session, origin, travel, grabAreas]);
}
