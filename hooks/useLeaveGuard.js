import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { confirm } from '../services/confirm';
import { t } from '../utils/i18n';

/**
 * Asks before a screen with unsaved edits is left. `leave()` goes back without asking, and
 * `leaveAfter(work)` does so once `work` resolves to true; it ignores a second tap meanwhile.
 */
export function useLeaveGuard(hasEdits) {
  const navigation = useNavigation();
  const isLeaving = useRef(false);
  const isWorking = useRef(false);

  usePreventRemove(hasEdits, async ({ data }) => {
    const mayLeave =
      isLeaving.current ||
      (await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        cancel: t('discard.keep'),
        action: t('discard.action'),
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  function leave() {
    if (isLeaving.current) return;
    isLeaving.current = true;
    navigation.goBack();
  }

  async function leaveAfter(work) {
    if (isWorking.current || isLeaving.current) return;
    isWorking.current = true;
    if (await work()) leave();
    isWorking.current = false;
  }

  return { leave, leaveAfter };
}
