import Feather from '@expo/vector-icons/Feather';
import { loadAsync, useFonts } from 'expo-font';

import { HEADING_FONT } from './tokens';

const FONTS = { [HEADING_FONT]: require('../assets/fonts/Poppins-SemiBold.ttf'), ...Feather.font };

// Asking before the first render lets a browser draw at once and swap the fonts in.
loadAsync(FONTS).catch(() => {});

/** True once text can be drawn; a font that fails to load leaves the system's in its place. */
export function useFontsSettled() {
  const [loaded, error] = useFonts(FONTS);
  return loaded || error !== null;
}
