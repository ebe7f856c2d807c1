import { loadAsync, useFonts } from 'expo-font';

import { HEADING_FONT, ICON_FONT } from './tokens';

const FONTS = {
  [HEADING_FONT]: require('../assets/fonts/Poppins-SemiBold.ttf'),
  [ICON_FONT]: require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf'),
};

/** Asking before the first render lets a browser draw at once and swap the fonts in. */
export const requestFonts = () => loadAsync(FONTS).catch(() => {});

/** True once text can be drawn; a font that fails to load leaves the system's in its place. */
export function useFontsSettled() {
  const [loaded, error] = useFonts(FONTS);
  return loaded || error !== null;
}
