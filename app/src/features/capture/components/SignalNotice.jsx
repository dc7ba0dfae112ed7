import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../../components';
import { sizes, useTheme } from '../../../theme';

const ICONS = {
  good: 'check-circle',
  waiting: 'repeat',
  bad: 'exclamation-circle',
  info: 'info-circle',
};

/** What the scanner has to say, large enough to be read at arm's length. */
export function SignalNotice({ tone, icon = ICONS[tone], message, detail }) {
  const { fill, text: color } = useTheme().chips[tone];
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      testID={`signal-${tone}`}
      style={[styles.notice, { backgroundColor: fill }]}
    >
      <Icon name={icon} color={color} size={26} />
      <View style={styles.copy}>
        <Text variant={detail ? 'title' : 'strong'} style={[styles.message, { color }]}>
          {message}
        </Text>
        {detail ? (
          <Text numberOfLines={3} style={{ color }}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: sizes.radius,
  },
  copy: { flexShrink: 1 },
  message: { fontWeight: '700' },
});
