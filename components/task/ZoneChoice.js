import { memo } from 'react';

import { ChipChoice } from '../ui/Chip';

import { ZONES } from '../../rules/zones';
import { t, zoneName } from '../../utils/i18n';

// Two to a line, as on the board.
const HALF_LINE = { paddingHorizontal: 4, flexGrow: 1, flexBasis: '40%' };
const OPTIONS = ZONES.map((zone) => ({
  value: zone,
  zone,
  title: zoneName(zone),
  style: HALF_LINE,
}));

function ZoneChoice(props) {
  return <ChipChoice label={t('task.zone')} options={OPTIONS} {...props} />;
}

export default memo(ZoneChoice);
