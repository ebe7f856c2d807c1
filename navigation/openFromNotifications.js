import { StackActions } from '@react-navigation/native';

import { notifier } from '../services/notifier';
import { useTaskTable } from '../store/tasks';
import { notify } from '../store/toasts';
import { t } from '../utils/i18n';

/** Opens the task of a tapped reminder, or Today for the daily prompt. Returns a way to stop. */
export const openFromNotifications = (navigation) =>
  notifier.onOpen((taskId) => {
    if (!taskId) return navigation.navigate('today');
    const task = useTaskTable.getState().tasks.get(taskId);
    if (!task || task.deleted) return notify(t('reminders.taskGone'));
    const { name, params } = navigation.getCurrentRoute();
    // Pushing keeps any unsaved edits on the screen beneath.
    if (name !== 'task' || params.id !== taskId)
      navigation.dispatch(StackActions.push('task', { id: taskId }));
  });
