import { Alert } from 'react-native';

import { t } from '../utils/i18n';

/** Asks a yes-or-no question with the platform's alert, and resolves to the answer. */
export const confirm = ({ title, message, action, cancel = t('common.cancel'), destructive }) =>
  new Promise((resolve) =>
    Alert.alert(
      title,
      message,
      [
        { text: cancel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: action,
          style: destructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) }
    )
  );
