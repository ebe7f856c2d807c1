import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { Platform, StyleSheet } from 'react-native';

import Button from './Button';

/** Puts a text button at the end of the screen's native header, for as long as it is rendered. */
export default function HeaderButton({ title, color, disabled, testID, onPress }) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    const props = { title, color, disabled, testID, onPress };
    navigation.setOptions({
      headerRight: () => <Button kind="text" style={styles.button} {...props} />,
    });
  }, [navigation, title, color, disabled, testID, onPress]);
  useLayoutEffect(() => () => navigation.setOptions({ headerRight: undefined }), [navigation]);
  return null;
}

const styles = StyleSheet.create({
  // Native headers bring their own margin.
  button: { marginEnd: Platform.select({ web: 8, default: 0 }) },
});
