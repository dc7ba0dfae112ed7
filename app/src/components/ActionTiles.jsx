import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLayout, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A grid of small actions, each `{ icon, label, onPress, disabled, busy, tone }`. */
export function ActionTiles({ actions, basis = 64 }) {
  const colors = useTheme();
  const flexBasis = basis * useLayout().textScale;
  const look = { flexBasis, backgroundColor: colors.page, borderColor: colors.hairline };
  return (
    <View style={styles.tiles}>
      {actions.map(({ icon, label, onPress, disabled, busy, tone = 'accent' }) => (
        <Touchable
          key={icon}
          aria-label={label}
          aria-busy={Boolean(busy)}
          disabled={disabled || busy}
          onPress={() => onPress()}
          style={[styles.tile, look]}
        >
          {busy ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            <Icon name={icon} tone={tone} size={20} />
          )}
          <Text variant="caption" tone="text" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingVertical: 6,
    paddingHorizontal: 2,
    borderRadius: 12,
    borderWidth: 1,
  },
  label: { textAlign: 'center' },
});
