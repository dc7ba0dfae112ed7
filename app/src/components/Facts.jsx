import { StyleSheet, View } from 'react-native';
import { useLayout, useTheme } from '../theme';
import { Text } from './Text';

/** Rows of `[label, value]` between hairlines. A row with no value is left out. */
export function Facts({ rows }) {
  const colors = useTheme();
  const { largeText } = useLayout();
  const rule = { borderTopWidth: 1, borderColor: colors.hairline };
  return (
    <View style={styles.list}>
      {rows
        .filter(row => row && (row[1] || row[1] === 0))
        .map(([label, value], index) => (
          <View key={index} style={[styles.fact, !largeText && styles.row, index > 0 && rule]}>
            <Text tone="muted" style={!largeText && styles.label}>
              {label}
            </Text>
            <Text variant="strong" selectable style={!largeText && styles.value}>
              {value}
            </Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -8 },
  fact: { paddingVertical: 9 },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: 16 },
  label: { maxWidth: '50%' },
  value: { flex: 1, textAlign: 'right' },
});
