import { Platform, View } from 'react-native';

function check({ value, mode }) {
  if (!(value instanceof Date)) throw new Error('`value` prop must be an instance of Date object');
  if (mode === 'datetime' && Platform.OS === 'android') throw new Error('No datetime mode');
}

/** `dialog` holds the options of the Android dialog that is open. */
export const DateTimePickerAndroid = {
  dialog: null,
  open(options) {
    check(options);
    DateTimePickerAndroid.dialog = options;
  },
};

export default function DateTimePicker(props) {
  check(props);
  return <View {...props} />;
}
