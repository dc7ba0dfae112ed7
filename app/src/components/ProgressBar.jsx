import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';

/** `value` runs from 0 to 1. */
export function ProgressBar({ value, label }) {
  const colors = useTheme();
  const percent = Math.round(Math.min(1, value) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.discEdge }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4 } });
