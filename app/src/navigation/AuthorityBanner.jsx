import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, Touchable } from '../components';
import { useTheme } from '../theme';

/** Above every screen outside production, so that trial answers are never taken for real ones. */
export function AuthorityBanner({ authority, onPress }) {
  const { fill, text: color } = useTheme().chips.waiting;
  const { top } = useSafeAreaInsets();
  const { t } = useTranslation();
  const opens = authority === 'sandbox';
  const Frame = opens ? Touchable : View;
  return (
    <Frame
      {...(opens && { onPress, hitSlop: { top: 16 } })}
      style={[styles.banner, { paddingTop: top + 5, backgroundColor: fill }]}
    >
      <Icon name="flask" size={13} color={color} />
      <Text variant="caption" maxFontSizeMultiplier={1.4} style={[styles.text, { color }]}>
        {t(`common.banner.${authority}`)}
      </Text>
      {opens && <Icon name="angle-right" size={15} color={color} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 6,
  },
  text: { fontWeight: '700', flexShrink: 1 },
});
