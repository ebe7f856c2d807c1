import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

const ANDROID_12 = 31;

// In Expo Go our package is not installed, so the system has no such page for it.
const open = () =>
  startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig.android.package}`,
  }).catch(() => Linking.openSettings());

/** Opens the system's "Alarms & reminders" page; null where no permission is needed. */
export const openExactAlarmSettings = Platform.Version >= ANDROID_12 ? open : null;
