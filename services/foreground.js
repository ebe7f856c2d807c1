import { AppState } from 'react-native';

/** Calls `listener(true)` when the app comes to the front and `listener(false)` when it leaves. */
export function onForegroundChange(listener) {
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS is "inactive" under a system prompt or the app switcher, and has not left yet.
    if (state !== 'inactive') listener(state === 'active');
  });
  return () => subscription.remove();
}
