import { countAttention, DUE_SOON_DAYS, FLAGS, formatMoney, weightOf } from '@taxdocs/core';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import { sizes, useLayout, useTheme } from '../../../theme';
import { TONES, useStandingLabel } from '../../standing';

/** A return is only another kind of document: it asks nothing of anyone. */
const NEEDING_SOMEONE = FLAGS.filter(flag => flag !== 'not_a_purchase');

function Count({ figure, label, tone, chosen, asTile, onPress }) {
  const colors = useTheme();
  const chip = colors.chips[tone ?? 'info'];
  const onSurface = tone === 'info' && !colors.dark ? chip.text : (colors[tone] ?? colors.text);
  const look = asTile
    ? { backgroundColor: colors.surface, borderColor: chosen ? colors.accent : colors.hairline }
    : { backgroundColor: chip.fill, borderColor: chosen ? chip.text : chip.fill };
  const color = asTile ? onSurface : chip.text;
  return (
    <Touchable
      role="checkbox"
      aria-checked={chosen}
      aria-label={`${figure} ${label}`}
      onPress={onPress}
      style={[asTile ? styles.tile : styles.chip, look]}
    >
      <View style={styles.figure}>
        <Text variant={asTile ? 'figure' : 'strong'} style={{ color }}>
          {figure}
        </Text>
        {chosen && <Icon name="check-circle" color={asTile ? colors.accent : color} />}
      </View>
      <Text variant={asTile ? 'caption' : 'body'} style={!asTile && { color }}>
        {label}
      </Text>
    </Touchable>
  );
}

/** How many documents need someone, by flag. A tap lists exactly those, and a second tap all. */
export const AttentionCounts = memo(function AttentionCounts({
  documents,
  now,
  chosenFlag,
  isDueChosen,
  asTiles,
  onChoose,
}) {
  const { t, i18n } = useTranslation();
  const { wide } = useLayout();
  const labelOf = useStandingLabel();
  const { flags, due } = useMemo(() => countAttention(documents, now), [documents, now]);

  const counts = [
    ...NEEDING_SOMEONE.map(flag => ({
      filter: { flag },
      count: flags[flag],
      figure: flags[flag].toLocaleString(i18n.language),
      label: labelOf(flag),
      tone: TONES[weightOf(flag)],
      chosen: chosenFlag === flag,
    })),
    {
      filter: { due: String(DUE_SOON_DAYS) },
      count: due.count,
      figure: formatMoney(due.cents),
      label: t('documents.due', { days: DUE_SOON_DAYS }),
      chosen: isDueChosen,
    },
  ]
    .filter(({ count, chosen }) => count || chosen)
    .map(({ filter, count: _, ...count }) => (
      <Count
        key={count.label}
        {...count}
        asTile={asTiles}
        onPress={() => onChoose(count.chosen ? {} : filter)}
      />
    ));
  if (!counts.length) return null;

  const group = { role: 'group', 'aria-label': t('documents.attention') };
  if (asTiles) {
    return (
      <View {...group} style={[styles.counts, styles.wraps]}>
        {counts}
      </View>
    );
  }
  return (
    <ScrollView
      {...group}
      horizontal
      // A mouse needs the bar to scroll sideways.
      showsHorizontalScrollIndicator={wide}
      style={styles.strip}
      contentContainerStyle={[styles.counts, styles.inStrip]}
    >
      {counts}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', gap: 8 },
  wraps: { flexWrap: 'wrap' },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter },
  inStrip: { paddingHorizontal: sizes.gutter },
  tile: {
    flexGrow: 1,
    minWidth: 104,
    maxWidth: 260,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: sizes.radius,
    borderWidth: 1,
  },
  chip: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: sizes.touch,
    borderWidth: 1,
  },
  figure: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 6 },
});
