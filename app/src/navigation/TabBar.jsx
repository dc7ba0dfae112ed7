import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon, Text, Touchable } from '../components';
import { sizes, useLayout, useTheme } from '../theme';
import { tabScreens } from './screens';

function Tab({ screen, selected, rail, onPress }) {
  // The four Portuguese labels just fit in 320 points, and grow only into what is left.
  const barScale = Math.max(1, useWindowDimensions().width / 320);
  const colors = useTheme();
  const { t } = useTranslation();
  const count = useSelector(state => screen.selectCount?.(state) ?? 0);
  const label = t(`common.tabs.${screen.name}`);
  const tone = selected ? 'accent' : rail ? 'text' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={count ? `${label}, ${count}` : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={
        rail ? [styles.railTab, selected && { backgroundColor: colors.accentFill }] : styles.barTab
      }
    >
      <Icon name={screen.tab} tone={tone} size={rail ? 16 : 22} style={styles.icon} />
      <Text
        variant={rail ? 'body' : 'caption'}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={rail ? 1.5 : barScale}
        style={[styles.label, selected && styles.selected]}
      >
        {label}
      </Text>
      {count > 0 && (
        <View
          style={[
            styles.count,
            rail ? styles.railCount : styles.barCount,
            { backgroundColor: colors.button },
          ]}
        >
          <Text variant="caption" tone="onButton" allowFontScaling={false} style={styles.selected}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

/** Along the bottom on a phone, and a side rail from 768 wide. */
export function TabBar({ state, navigation, insets }) {
  const colors = useTheme();
  const { wide } = useLayout();
  const frame = wide
    ? [
        styles.rail,
        {
          marginLeft: insets.left,
          paddingTop: insets.top + sizes.gutter,
          borderColor: colors.hairline,
        },
      ]
    : [styles.bar, { paddingBottom: insets.bottom + 6, boxShadow: colors.shadow }];
  return (
    <View role="tablist" style={[frame, { backgroundColor: colors.surface }]}>
      {tabScreens.map((screen, index) => (
        <Tab
          key={screen.name}
          screen={screen}
          rail={wide}
          selected={index === state.index}
          onPress={() => navigation.navigate(screen.name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: 8,
    paddingHorizontal: 6,
    borderTopLeftRadius: sizes.sheetRadius,
    borderTopRightRadius: sizes.sheetRadius,
  },
  barTab: {
    // From the label's own width, so that a long one borrows room from its neighbours.
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touch,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  rail: { minWidth: 200, paddingHorizontal: 16, gap: 2, borderRightWidth: 1 },
  railTab: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    borderRadius: 14,
  },
  icon: { minWidth: 22, textAlign: 'center' },
  label: { flexShrink: 1 },
  selected: { fontWeight: '700' },
  count: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: 10,
    alignItems: 'center',
  },
  barCount: { position: 'absolute', top: -3, left: '56%' },
  railCount: { marginLeft: 'auto' },
});
