import { createContext, use, useDeferredValue, useMemo } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { isRightToLeft, usePrefersStillness, useTextScale } from '../services/display';
import { PALETTES, zonePalette } from './palettes';
import { MOTION_MS, TYPE } from './tokens';

const TABLET_WIDTH = 700;
const SHORT_HEIGHT = 480;

const AppLook = createContext(null);
// A context of its own, because React wakes the readers under an inner provider of the same one.
const ScreenLook = createContext(null);

/** Colours, zone colours, text styles and the window's size class. */
export const useLook = () => use(ScreenLook) ?? use(AppLook);

function textStyles(textScale) {
  const styles = Object.entries(TYPE).map(([name, { size, line, maxScale = 3, ...font }]) => {
    const scale = Math.min(textScale, maxScale);
    return [name, { ...font, fontSize: size * scale, lineHeight: Math.round(line * scale) }];
  });
  return StyleSheet.create(Object.fromEntries(styles));
}

export function LookProvider({ theme, zoneColors, children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const { width, height } = useWindowDimensions();
  const isShort = height < SHORT_HEIGHT && width > height;
  const isTablet = width >= TABLET_WIDTH && !isShort;
  const textScale = useTextScale();
  const still = usePrefersStillness();
  const type = useMemo(() => textStyles(textScale), [textScale]);

  const look = useMemo(
    () => ({
      scheme,
      colors: PALETTES[scheme],
      zones: zonePalette(scheme, zoneColors),
      type,
      textScale,
      motionMs: still ? 0 : MOTION_MS,
      isRtl: isRightToLeft(),
      isShort,
      isTablet,
    }),
    [scheme, zoneColors, type, textScale, still, isShort, isTablet]
  );
  return <AppLook value={look}>{children}</AppLook>;
}

/** While `isCovered`, its children take a new look only after the screen in front has. */
export function UnhurriedLook({ isCovered, children }) {
  const look = useLook();
  const earlierLook = useDeferredValue(look);
  return <ScreenLook value={isCovered ? earlierLook : look}>{children}</ScreenLook>;
}
