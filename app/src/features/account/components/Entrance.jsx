import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Icon, Screen, Text } from '../../../components';
import { FixedPalette, sizes } from '../../../theme';
import { LanguagePills } from './LanguagePills';

/** The navy frame of every screen that leads into the app. */
export function Entrance({ title, hint, children }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <FixedPalette value="navy">
      <Screen scroll={false}>
        <Column style={[styles.column, { paddingTop: top + sizes.gutter }]}>
          <View style={styles.brand}>
            <Icon name="barcode" tone="guide" size={46} />
            <Text
              variant="heading"
              role="heading"
              maxFontSizeMultiplier={1.5}
              style={styles.centred}
            >
              {title ?? t('common.appName')}
            </Text>
            {hint ? (
              <Text tone="muted" style={styles.centred}>
                {hint}
              </Text>
            ) : null}
          </View>
          {children}
          <View style={styles.language}>
            <LanguagePills brief />
          </View>
        </Column>
      </Screen>
    </FixedPalette>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, justifyContent: 'center', maxWidth: 440, paddingHorizontal: 24 },
  brand: { alignItems: 'center', gap: 6, marginBottom: 20 },
  language: { alignItems: 'center', marginTop: sizes.gap },
  centred: { textAlign: 'center', maxWidth: '100%' },
});
