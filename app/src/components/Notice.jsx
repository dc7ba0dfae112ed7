import { StyleSheet, View } from 'react-native';
import { sizes, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  good: 'check-circle',
  waiting: 'clock-o',
  bad: 'exclamation-circle',
  info: 'info-circle',
};

/** A tinted message, with at most one `action` of `{ label, onPress }`. */
export function Notice({ tone = 'info', icon = ICONS[tone], action, style, children }) {
  const { fill, text: color } = useTheme().chips[tone];
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: fill }, style]}
    >
      <Icon name={icon} color={color} style={styles.icon} />
      <View style={styles.copy}>
        <Text style={{ color }}>{children}</Text>
        {action ? (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="strong" style={{ color, textDecorationLine: 'underline' }}>
              {action.label}
            </Text>
          </Touchable>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: sizes.gap, borderRadius: sizes.radius },
  icon: { marginTop: 2 },
  copy: { flex: 1 },
  action: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    alignSelf: 'flex-start',
    marginBottom: -10,
    marginTop: -4,
  },
});
