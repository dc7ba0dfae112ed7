import { formatMoney } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text } from '../../../components';
import { useTheme } from '../../../theme';
import { TONES, useStandingLabel } from '../../standing';

const LINES = {
  full: 'good',
  imported: 'waiting',
  summary: 'waiting',
  noPdf: 'bad',
  xml: 'good',
  noXml: 'bad',
};
const ICONS = { good: 'check', waiting: 'exclamation', bad: 'times' };

/** A tally's counts of files in words, each with its tone. Those that are zero are left out. */
export const tallyLines = (t, tally) =>
  Object.entries(LINES)
    .filter(([name]) => tally[name] > 0)
    .map(([name, tone]) => ({ tone, text: t(`sharing.tally.${name}`, { count: tally[name] }) }));

/** What a bundle holds and lacks, from core's tally. */
export function Tally({ tally }) {
  const { t } = useTranslation();
  const { chips } = useTheme();
  const labelOf = useStandingLabel();
  const marks = tally.marks.map(({ code, weight, count }) => ({
    tone: TONES[weight],
    icon: 'flag',
    text: `${labelOf(code)}: ${count}`,
  }));
  return (
    <Card testID="tally">
      <Text variant="strong">
        {`${t('sharing.tally.count', { count: tally.count })} · ${formatMoney(tally.totalCents)}`}
      </Text>
      {[...marks, ...tallyLines(t, tally)].map(({ tone, icon = ICONS[tone], text }) => (
        <View key={text} style={styles.line}>
          <View style={[styles.disc, { backgroundColor: chips[tone].fill }]}>
            <Icon name={icon} size={11} color={chips[tone].text} />
          </View>
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
      {tally.leftOut > 0 && (
        <Text variant="caption">{t('sharing.tally.leftOut', { count: tally.leftOut })}</Text>
      )}
      {tally.unpriced > 0 && (
        <Text variant="caption">{t('sharing.tally.unpriced', { count: tally.unpriced })}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  disc: { width: 20, height: 20, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1 },
});
