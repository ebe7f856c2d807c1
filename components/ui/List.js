import { FlashList } from '@shopify/flash-list';

// FlashList would otherwise keep a row that arrives at the top out of view.
const NO_ANCHORING = { disabled: true };
const DRAW_DISTANCE = 120;
const keyOf = (item) => item.id;

/** A virtualised list of items with ids. */
export default function List(props) {
  return (
    <FlashList
      keyExtractor={keyOf}
      maintainVisibleContentPosition={NO_ANCHORING}
      drawDistance={DRAW_DISTANCE}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
