import { BackHandler } from 'react-native';

/** Listeners are asked latest first, until one returns true. Returns a way to stop listening. */
export function onBack(listener) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
  return () => subscription.remove();
}
