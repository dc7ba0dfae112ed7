import { formatMoney } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text } from '../../../components';
import { useTheme } from '../../../theme';
import { useStandingLabel } from '../../standing';

const LINES = {
  full: 'good',
  imported: 'waiting',
  summary: 'waiting',
  noPdf: 'bad',
  xml: 'good',
  noXml: 'bad',
};
const ICONS = { good: 'check', waiting: 'exclamation-triangle', bad: 'times', info: 'flag' };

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
  const marks = Object.entries(tally.marks).map(([code, count]) => ({
    tone: 'info',
    text: `${labelOf(code)}: ${count}`,
  }));
  return (
    <Card testID="tally">
      <Text variant="strong">
        {`${t('sharing.tally.count', { count: tally.count })} · ${formatMoney(tally.totalCents)}`}
      </Text>
      {[...tallyLines(t, tally), ...marks].map(({ tone, text }) => (
        <View key={text} style={styles.line}>
          <Icon name={ICONS[tone]} size={14} color={chips[tone].text} style={styles.icon} />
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
  line: { flexDirection: 'row', gap: 8 },
  icon: { width: 16, marginTop: 3, textAlign: 'center' },
  text: { flex: 1 },
});
