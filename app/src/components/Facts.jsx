import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { Text } from './Text';

/** Rows of `[label, value]` between hairlines. A row with no value is left out. */
export function Facts({ rows }) {
  const colors = useTheme();
  const rule = { borderTopWidth: 1, borderColor: colors.hairline };
  return (
    <View style={styles.list}>
      {rows
        .filter(row => row && (row[1] || row[1] === 0))
        .map(([label, value], index) => (
          <View key={index} style={[styles.row, index > 0 && rule]}>
            <Text tone="muted" style={styles.label}>
              {label}
            </Text>
            <Text variant="strong" selectable style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -8 },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: 16, paddingVertical: 9 },
  label: { maxWidth: '50%' },
  value: { flex: 1, textAlign: 'right' },
});
