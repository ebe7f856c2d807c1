import { DEFAULT_ZONE_COLORS } from '../constants/zoneColors';
import { ZONES } from '../rules/zones';
import { createSavedRecord } from './savedRecord';

const isCount = (value) => Number.isInteger(value) && value >= 0;

/** The Settings row. */
export const { useRecord: usePreferences, save: savePreferences } = createSavedRecord(
  'settings',
  () => ({
    theme: 'system',
    planPromptEnabled: false,
    planPromptTime: '08:00',
    defaultReminderMinutes: 30,
    zoneColors: DEFAULT_ZONE_COLORS,
    // When each zone's colour was chosen (ISO time), so that sync can keep the newer choice.
    zoneColorsChosenAt: {},
    autoArchiveDays: 0,
    introDismissed: false,
    unreadableSeen: 0,
  }),
  {
    theme: (value) => ['system', 'light', 'dark'].includes(value),
    planPromptTime: (value) => /^([01]\d|2[0-3]):[0-5]\d$/.test(value),
    defaultReminderMinutes: isCount,
    zoneColors: (value) => ZONES.every((zone) => typeof value?.[zone] === 'string'),
    autoArchiveDays: isCount,
  }
);
