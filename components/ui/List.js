import { FlashList } from '@shopify/flash-list';
import { Platform } from 'react-native';

import ListCell from './ListCell';
import ListScroller from './ListScroller';

// FlashList would otherwise keep a row that arrives at the top out of view.
const NO_ANCHORING = { disabled: true };
// A browser draws rows in step with its scrolling, so it needs few in reserve.
const DRAW_DISTANCE = Platform.select({ web: 50, default: 250 });
// By default the first screenful is measured two rows at a time.
const WHOLE_SCREENFUL = { initialDrawBatchSize: 20 };
const renderScroller = (props) => <ListScroller {...props} />;
const keyOf = (item) => item.id;

/** A virtualised list of items with ids. */
export default function List(props) {
  return (
    <FlashList
      keyExtractor={keyOf}
      maintainVisibleContentPosition={NO_ANCHORING}
      drawDistance={DRAW_DISTANCE}
      overrideProps={WHOLE_SCREENFUL}
      CellRendererComponent={ListCell}
      renderScrollComponent={renderScroller}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
