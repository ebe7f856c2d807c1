import { useHeaderHeight } from '@react-navigation/elements';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, PAGE_WIDTH } from '../../theme/tokens';

/**
 * The body of a screen under a native header: one readable column, clear of the system bars and
 * the keyboard. It scrolls, unless it is `fixed` around a list of its own.
 */
export default function Page({ fixed, children }) {
  const { left, right, bottom } = useSafeAreaInsets();
  const headerHeight = useHeaderHeight();
  const side = Math.max(left, right) + GUTTER;
  const column = [styles.column, { paddingHorizontal: side, paddingBottom: bottom + GUTTER }];
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.fill}>
      {fixed ? (
        <View style={[column, styles.fill]}>{children}</View>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={column}>
          {children}
        </ScrollView>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: PAGE_WIDTH, alignSelf: 'center', gap: 16, paddingTop: 12 },
});
