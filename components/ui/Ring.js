import { memo } from 'react';
import { StyleSheet } from 'react-native';

import Icon from './Icon';
import { View } from './primitives';

import { edgeOf, fillOf, styleBy } from '../../theme/paint';

const circleOf = styleBy((size) => ({ width: size, height: size, borderRadius: size / 2 }));

/** The checkbox's picture: round for "done", square for "selected". */
function Ring({ size = 22, color, checked, square }) {
  return (
    <View
      style={[
        styles.ring,
        circleOf(size),
        edgeOf(color),
        square && styles.square,
        checked && fillOf(color),
      ]}>
      {checked && <Icon name="check" size={size - 8} color="card" />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', borderWidth: 1.5 },
  square: { borderRadius: 6 },
});

export default memo(Ring);
