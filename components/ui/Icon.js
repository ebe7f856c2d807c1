import GLYPHS from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json';
import { memo } from 'react';

import { Text } from './primitives';

import { useLook } from '../../theme/look';
import { inkOf, styleBy } from '../../theme/paint';
import { ICON_FONT } from '../../theme/tokens';

const MIRRORED = { 'chevron-right': 'chevron-left', 'arrow-left': 'arrow-right' };

const glyphOf = styleBy((fontSize) => ({ fontFamily: ICON_FONT, fontSize, userSelect: 'none' }));

/**
 * Decoration only: whatever holds an icon carries the label. The package's own component is three
 * layers deep and looks its font up at every mount, which shows in a list of cards.
 */
function Icon({ name, size = 20, color = 'text', style, testID }) {
  const { colors, isRtl } = useLook();
  return (
    <Text
      aria-hidden
      testID={testID}
      allowFontScaling={false}
      style={[glyphOf(size), inkOf(colors[color] ?? color), style]}>
      {String.fromCodePoint(GLYPHS[(isRtl && MIRRORED[name]) || name])}
    </Text>
  );
}

export default memo(Icon);
