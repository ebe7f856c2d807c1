import { Pressable, StyleSheet } from 'react-native';

import { useLook } from '../../theme/look';
import { TARGET } from '../../theme/tokens';
import { pressFeedback } from './pressFeedback';

/** Anything that can be tapped: thumb-sized, with the platform's own feedback. */
export default function Press({ role = 'button', label, style, disabled, onPress, ...props }) {
  const { colors } = useLook();
  const base = [styles.target, style, disabled && styles.disabled];
  // In a browser only buttons answer the space bar by themselves.
  const pressOnSpace = (event) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={role === 'button' ? undefined : pressOnSpace}
      {...pressFeedback(base, colors)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, justifyContent: 'center' },
  disabled: { opacity: 0.4 },
});
