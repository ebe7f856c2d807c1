import { memo, useCallback } from 'react';
import { Platform, StyleSheet } from 'react-native';

import BoardCard from './BoardCard';
import DropOutline from './DropOutline';
import EmptyZone from './EmptyZone';
import ZoneHeader from './ZoneHeader';
import DragList from '../drag/DragList';
import { View } from '../ui/primitives';

import { useDropArea } from '../../hooks/dragContext';
import { useFollowingList, useZoneContent } from '../../hooks/useZone';
import { useLook } from '../../theme/look';
import { fillOf, styleBy } from '../../theme/paint';
import { RADIUS } from '../../theme/tokens';
import { zoneName } from '../../utils/i18n';

function Zone({ zone, density, enlarged = false, onAdd, onOpen, onMenu }) {
  const { tint, ink } = useLook().zones[zone];
  const { cards, ...counts } = useZoneContent(zone);
  const areaRef = useDropArea(zone);
  const listRef = useFollowingList(zone);
  const renderCard = useCallback(
    ({ item }) => <BoardCard task={item} density={density} onOpen={onOpen} onMenu={onMenu} />,
    [density, onOpen, onMenu]
  );

  return (
    <View
      ref={areaRef}
      testID={`zone-${zone}`}
      role="group"
      aria-label={zoneName(zone)}
      style={[styles.zone, fillOf(tint)]}>
      <ZoneHeader zone={zone} density={density} enlarged={enlarged} onAdd={onAdd} {...counts} />
      <View style={cardsOf(density)}>
        <DragList
          id={zone}
          listRef={listRef}
          data={cards}
          renderItem={renderCard}
          ink={ink}
          rowGap={density.cardGap}
        />
        {cards.length === 0 && <EmptyZone zone={zone} density={density} />}
      </View>
      <DropOutline zone={zone} />
    </View>
  );
}

const cardsOf = styleBy(({ zonePadding }) => ({ flex: 1, marginHorizontal: zonePadding }));

const styles = StyleSheet.create({
  // Containment keeps a browser from laying out the whole board when one zone changes.
  zone: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.panel,
    ...Platform.select({ web: { contain: 'strict' } }),
  },
});

export default memo(Zone);
