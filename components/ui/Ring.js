import { StyleSheet, View } from 'react-native';

import Icon from './Icon';

/** The checkbox's picture: round for "done", square for "selected". */
export default function Ring({ size = 22, color, checked, square }) {
  const shape = {
    width: size,
    height: size,
    borderRadius: square ? 6 : size / 2,
    borderColor: color,
  };
  return (
    <View style={[styles.ring, shape, checked && { backgroundColor: color }]}>
      {checked && <Icon name="check" size={size - 8} color="card" />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', borderWidth: 1.5 },
});
