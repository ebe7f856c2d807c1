import Feather from '@expo/vector-icons/Feather';

import { useLook } from '../../theme/look';

const MIRRORED = {
  'chevron-right': 'chevron-left',
  'arrow-left': 'arrow-right',
};

/** Decoration only: whatever holds an icon carries the label. */
export default function Icon({ name, size = 20, color = 'text', ...props }) {
  const { colors, isRtl } = useLook();
  const glyph = (isRtl && MIRRORED[name]) || name;
  return <Feather aria-hidden name={glyph} size={size} color={colors[color] ?? color} {...props} />;
}
