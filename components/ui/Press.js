import { StyleSheet } from 'react-native';

import { useLook } from '../../theme/look';
import { TARGET } from '../../theme/tokens';
import { pressFeedback } from './pressFeedback';
import { Pressable } from './primitives';

/** Anything that can be tapped: thumb-sized, with the platform's own feedback. */
export default function Press({ role = 'button', label, style, disabled, ...props }) {
  const { colors } = useLook();
  const base = [styles.target, style, disabled && styles.disabled];
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      {...pressFeedback(base, colors)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, justifyContent: 'center' },
  disabled: { opacity: 0.4 },
});
