import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { Text } from './Text';

/** `tone` is good, waiting, bad or info. */
export const Chip = memo(function Chip({ label, tone = 'info' }) {
  const { fill, text } = useTheme().chips[tone];
  return (
    <View style={[styles.chip, { backgroundColor: fill }]}>
      <Text variant="caption" style={[styles.label, { color: text }]}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  chip: { borderRadius: 14, paddingHorizontal: 10, paddingVertical: 4, maxWidth: '100%' },
  label: { fontWeight: '700' },
});
