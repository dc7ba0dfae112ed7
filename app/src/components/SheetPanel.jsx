import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, useLayout, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** A sheet's body: handle, title, close button, scrolling children and a fixed `footer`. */
export function SheetPanel({ title, leading, onClose, footer, floating, style, children }) {
  const colors = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { t } = useTranslation();
  // Under large text a fixed footer would leave the content no room.
  const { largeText } = useLayout();
  return (
    <View
      style={[
        styles.panel,
        floating ? styles.floating : { paddingBottom: bottom },
        { backgroundColor: colors.page, borderColor: colors.hairline },
        style,
      ]}
    >
      {!floating && <View style={[styles.handle, { backgroundColor: colors.discEdge }]} />}
      <View style={styles.head}>
        {leading}
        <Text variant="heading" role="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </Text>
        {onClose ? (
          <IconButton filled icon="close" label={t('common.close')} onPress={onClose} />
        ) : null}
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        tabIndex={largeText ? 0 : undefined}
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        {children}
        {largeText && footer}
      </ScrollView>
      {footer && !largeText ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: 520,
    maxHeight: '92%',
    alignSelf: 'center',
    paddingTop: 10,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: sizes.sheetRadius,
    borderTopRightRadius: sizes.sheetRadius,
  },
  floating: { borderRadius: sizes.sheetRadius, borderBottomWidth: 1 },
  handle: { width: 46, height: 5, borderRadius: 3, alignSelf: 'center' },
  head: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 6,
  },
  title: { flex: 1, minWidth: 0 },
  scroller: { flexGrow: 0 },
  content: {
    gap: sizes.gap,
    paddingHorizontal: sizes.gutter,
    paddingTop: 4,
    paddingBottom: sizes.gutter,
  },
  footer: { paddingTop: 8 },
});
