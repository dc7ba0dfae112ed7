import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../theme';

/** Scrolling content with the page's gutter, centred on wide windows. */
export function Column({ style, ...props }) {
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={{ paddingLeft: left, paddingRight: right }}
      contentContainerStyle={[styles.column, { paddingBottom: bottom + sizes.gutter }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    padding: sizes.gutter,
    gap: sizes.gap,
  },
});
