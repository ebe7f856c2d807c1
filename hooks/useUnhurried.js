import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';

/** `value`, except that a covered screen gets it only after the screen in front has been drawn. */
export function useUnhurried(value) {
  const deferred = useDeferredValue(value);
  return useIsFocused() ? value : deferred;
}
