import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, I18nManager, useWindowDimensions } from 'react-native';

export { useReducedMotion as usePrefersStillness } from 'react-native-reanimated';

export const useTextScale = () => useWindowDimensions().fontScale;

export const isRightToLeft = () => I18nManager.isRTL;

/** Has alerts, pickers, system bars and the ground behind the screens follow the theme. */
export function dressSystem(theme, pageColor) {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  setBackgroundColorAsync(pageColor);
}

export const holdSplash = preventAutoHideAsync;
export const releaseSplash = hideAsync;
