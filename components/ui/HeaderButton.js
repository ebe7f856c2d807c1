import { useNavigation } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect } from 'react';

import Button from './Button';

/** Puts a text button at the end of the screen's native header, for as long as it is rendered. */
export default function HeaderButton({ title, color, disabled, testID, onPress }) {
  const navigation = useNavigation();
  // Setting options renders the whole stack, so a new handler alone must not.
  const press = useEffectEvent(onPress);
  useLayoutEffect(() => {
    const props = { title, color, disabled, testID, onPress: () => press() };
    navigation.setOptions({
      headerRight: () => <Button kind="text" {...props} />,
    });
  }, [navigation, title, color, disabled, testID]);
  useLayoutEffect(() => () => navigation.setOptions({ headerRight: undefined }), [navigation]);
  return null;
}
