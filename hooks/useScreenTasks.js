import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useTaskTable } from '../store/tasks';
import { afterPaint } from '../utils/afterPaint';

/** A part of the task table. A covered screen gets it after the screen in front has been drawn. */
export function useScreenTasks(selector) {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (notify) => {
      const stops = [
        useTaskTable.subscribe(() => (navigation.isFocused() ? notify() : afterPaint(notify))),
        navigation.addListener('focus', notify),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [navigation]
  );
  return useSyncExternalStore(subscribe, () => selector(useTaskTable.getState()));
}
