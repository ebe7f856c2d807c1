import { createContext, useContext, useEffect, useLayoutEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import Glide from './Glide';
import List from '../ui/List';
import ListScroller from '../ui/ListScroller';

import { useDragSession, useDragState } from '../../hooks/dragContext';
import { rowShift } from '../../rules/slots';
import { LISTS_NEED_LOCKING } from '../../services/dragInput';
import { useLook } from '../../theme/look';
import { RADIUS } from '../../theme/tokens';

const HIDDEN = 'hidden';

const ListContext = createContext(null);

/** A row that makes way for the gap by moving, so that the list's data and layout stay put. */
function Cell({ index, ...props }) {
  const { id } = useContext(ListContext);
  const { motionMs } = useLook();
  const { state } = useDragSession();
  const shift = useDragState(({ held, gap }) => {
    if (!held) return 0;
    const heldIndex = held.listId === id ? held.index : -1;
    if (index === heldIndex) return HIDDEN;
    return rowShift(index, heldIndex, gap?.listId === id ? gap.slot : -1) * held.frame.height;
  });
  const arrival = useDragState(({ closing }) =>
    closing?.listId === id && index >= closing.index ? closing : null
  );
  return (
    <Glide
      {...props}
      index={index}
      hidden={shift === HIDDEN}
      offset={shift === HIDDEN ? 0 : shift}
      glideMs={state.getState().held ? motionMs : 0}
      arrival={arrival}
    />
  );
}

function GapOutline() {
  const { id, ink, rowGap } = useContext(ListContext);
  const top = useDragState(({ gap }) => (gap?.listId === id ? gap.top : null));
  const height = useDragState(({ held }) => held?.frame.height);
  if (top === null) return null;
  return (
    <View testID="gap" style={[styles.gap, { top, height: height - rowGap, borderColor: ink }]} />
  );
}

/** Lets a list that the card did not come from scroll far enough to show a gap at its end. */
function RoomForGap() {
  const { id } = useContext(ListContext);
  const height = useDragState(({ held }) => (held && held.listId !== id ? held.frame.height : 0));
  return height > 0 && <View style={{ height }} />;
}

/** Subscribes in FlashList's stead, so that a lift or a drop does not lay out every list again. */
function Scroller({ children, ...props }) {
  const isLocked = useDragState(({ held }) => LISTS_NEED_LOCKING && held !== null);
  return (
    <ListScroller {...props} scrollEnabled={!isLocked}>
      <GapOutline />
      {children}
      <RoomForGap />
    </ListScroller>
  );
}

const renderScroller = (props) => <Scroller {...props} />;

/**
 * A FlashList whose rows can be dragged. It needs a drop area with the same `id`. Rows end in
 * `rowGap` of space. `rangeFor(index)` may keep a row among the rows [first, last].
 */
export default function DragList({ id, data, ink, rowGap, canLift, rangeFor, listRef, ...props }) {
  const session = useDragSession();
  const view = useRef(null);
  const ownListRef = useRef(null);
  const flashList = listRef ?? ownListRef;

  useLayoutEffect(() => {
    const list = {
      view: view.current,
      flashList: flashList.current,
      items: data,
      canLift,
      rangeFor,
    };
    session.setList(id, list);
  }, [session, id, flashList, data, canLift, rangeFor]);
  // After every list has its new data, so that a card which changed lists is found again.
  useEffect(() => session.refresh(), [session, data]);
  useLayoutEffect(() => () => session.removeList(id), [session, id]);

  const context = useMemo(() => ({ id, ink, rowGap }), [id, ink, rowGap]);
  return (
    <ListContext value={context}>
      <View
        ref={view}
        testID={`list-${id}`}
        collapsable={false}
        style={styles.list}
        onLayout={session.remeasure}>
        <List
          ref={flashList}
          data={data}
          CellRendererComponent={Cell}
          renderScrollComponent={renderScroller}
          showsVerticalScrollIndicator={false}
          {...props}
        />
      </View>
    </ListContext>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  gap: {
    position: 'absolute',
    start: 0,
    end: 0,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADIUS.card,
  },
});
