import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { View } from '../ui/primitives';

import { useDragState } from '../../hooks/dragContext';
import { useLook } from '../../theme/look';
import { RADIUS } from '../../theme/tokens';

/** Outlines its parent while a held card is over that zone. */
function DropOutline({ zone }) {
  const { zones } = useLook();
  const isOver = useDragState(({ overId }) => overId === zone);
  if (!isOver) return null;
  return (
    <View testID={`outline-${zone}`} style={[styles.outline, { borderColor: zones[zone].ink }]} />
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: RADIUS.panel,
    pointerEvents: 'none',
  },
});

export default memo(DropOutline);
