import {
  createContext,
  memo,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useSyncExternalStore,
} from 'react';
import { StyleSheet, View as MeasuredView } from 'react-native';

import Glide from './Glide';
import List from '../ui/List';
import ListScroller from '../ui/ListScroller';
import { View } from '../ui/primitives';

import { useDragSession, useDragState } from '../../hooks/dragContext';
import { rowShift } from '../../rules/slots';
import { LISTS_NEED_LOCKING } from '../../services/dragInput';
import { useLook } from '../../theme/look';
import { RADIUS } from '../../theme/tokens';

const HIDDEN = 'hidden';
const GONE = 'gone';

const ListContext = createContext(null);

/** How far a row makes way; HIDDEN while its card is held, and GONE once that has left. */
function motionOf({ held, gap, departed }, id, index) {
  if (held) {
    const heldIndex = held.listId === id ? held.index : -1;
    if (index === heldIndex) return HIDDEN;
    return rowShift(index, heldIndex, gap?.listId === id ? gap.slot : -1) * held.frame.height;
  }
  if (departed?.listId !== id) return 0;
  if (index === departed.index) return GONE;
  return rowShift(index, departed.index, -1) * departed.height + departed.lost;
}

/** A row that makes way by moving, so that the list's data and layout stay put. */
function Cell({ children, ...props }) {
  const { id, state, motionMs } = useContext(ListContext);
  const motion = useSyncExternalStore(state.subscribe, () =>
    motionOf(state.getState(), id, props.index)
  );
  const { held, departed } = state.getState();
  return (
    <Glide
      {...props}
      hidden={motion === HIDDEN}
      offset={typeof motion === 'number' ? motion : 0}
      glideMs={held || departed?.listId === id ? motionMs : 0}>
      {motion === GONE ? <View style={{ height: departed.height }} /> : children}
    </Glide>
  );
}

function GapOutline() {
  const { id, ink, rowGap } = useContext(ListContext);
  const top = useDragState(({ gap }) => (gap?.listId === id ? gap.top : null));
  const height = useDragState(({ held }) => held?.frame.height);
  if (top === null) return null;
  const place = { height: height - rowGap, borderColor: ink, transform: [{ translateY: top }] };
  return <View testID="gap" style={[styles.gap, place]} />;
}

/** Lets a list that the card did not come from scroll far enough to show a gap at its end. */
function RoomForGap() {
  const { id } = useContext(ListContext);
  const height = useDragState(({ held }) => (held && held.listId !== id ? held.frame.height : 0));
  return height > 0 && <View style={{ height }} />;
}

// The same elements each time, so that React passes over them when a list renders.
const GAP_OUTLINE = <GapOutline />;
const ROOM_FOR_GAP = <RoomForGap />;

/** Subscribes in FlashList's stead, so that a lift or a drop does not lay out every list again. */
function Scroller({ children, ...props }) {
  const isLocked = useDragState(({ held }) => LISTS_NEED_LOCKING && held !== null);
  return (
    <ListScroller {...props} scrollEnabled={!isLocked}>
      {GAP_OUTLINE}
      {children}
      {ROOM_FOR_GAP}
    </ListScroller>
  );
}

const renderScroller = (props) => <Scroller {...props} />;

/**
 * A FlashList whose rows can be dragged. It needs a drop area with the same `id`. Rows end in
 * `rowGap` of space. `rangeFor(index)` may keep a row among the rows [first, last].
 */
function DragList({ id, data: latest, ink, rowGap, canLift, rangeFor, listRef, ...props }) {
  const session = useDragSession();
  const { motionMs } = useLook();
  const data = useDragState(({ departed }) => departed?.listId === id && departed.items) || latest;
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

  const context = useMemo(
    () => ({ id, ink, rowGap, motionMs, state: session.state }),
    [id, ink, rowGap, motionMs, session]
  );
  return (
    <ListContext value={context}>
      <MeasuredView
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
      </MeasuredView>
    </ListContext>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  gap: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADIUS.card,
  },
});

export default memo(DragList);
