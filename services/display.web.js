import { useSyncExternalStore } from 'react';

const root = document.documentElement;
const stillness = matchMedia('(prefers-reduced-motion: reduce)');
const BROWSER_FONT_SIZE = 16;

function watchStillness(listener) {
  stillness.addEventListener('change', listener);
  return () => stillness.removeEventListener('change', listener);
}

export const usePrefersStillness = () =>
  useSyncExternalStore(watchStillness, () => stillness.matches);

// The browser's font size setting stands in for a phone's text size.
const textScale = parseFloat(getComputedStyle(root).fontSize) / BROWSER_FONT_SIZE;
export const useTextScale = () => textScale;

export const isRightToLeft = () => root.dir === 'rtl';

export function dressSystem(theme, pageColor) {
  root.style.colorScheme = theme === 'system' ? '' : theme;
  root.style.backgroundColor = pageColor;
  // The page's own script reads this, to paint the right ground before the app has loaded.
  try {
    localStorage.setItem('quadtasks-theme', theme);
  } catch {
    // A full store costs only a flash of the other theme at the next start.
  }
}

export const holdSplash = () => {};
export const releaseSplash = () => {};
