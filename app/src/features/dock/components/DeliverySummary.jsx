import { formatMoney } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, Text } from '../../../components';
import { nameOfKey } from '../../standing';
import { issuerOf, joined } from '../words';

const COUNTS = {
  inOrder: 'good',
  problems: 'bad',
  missing: 'waiting',
  repeats: 'waiting',
  unverified: 'info',
};

/** The carrier and its bill, or else the first few suppliers. */
function originOf({ documents }) {
  const bill = documents.find(({ model }) => model === '57');
  if (bill) return joined(issuerOf(bill), nameOfKey(bill.accessKey));
  const issuers = [...new Set(documents.map(issuerOf))];
  return issuers.slice(0, 2).join(', ') + (issuers.length > 2 ? ` +${issuers.length - 2}` : '');
}

/** A reviewed delivery's count, sum and verdicts. */
export function DeliverySummary({ delivery, variant = 'figure' }) {
  const { t } = useTranslation();
  const { count, totalCents, leftOut, unpriced } = delivery;
  const caveats = Object.entries({ leftOut, unpriced })
    .filter(([, some]) => some > 0)
    .map(([name, some]) => t(`dock.delivery.${name}`, { count: some }));
  return (
    <>
      <View>
        <View style={styles.head}>
          <Text variant={variant}>{t('dock.delivery.documents', { count })}</Text>
          <Text variant="title" style={styles.sum}>
            {leftOut + unpriced < count ? formatMoney(totalCents) : '—'}
          </Text>
        </View>
        <Text variant="caption">{originOf(delivery)}</Text>
      </View>
      <View style={styles.chips}>
        {Object.entries(COUNTS)
          .filter(([group]) => delivery[group].length)
          .map(([group, tone]) => (
            <Chip
              key={group}
              tone={tone}
              label={t(`dock.delivery.counts.${group}`, { count: delivery[group].length })}
            />
          ))}
      </View>
      {caveats.length > 0 && <Text variant="caption">{caveats.join(' ')}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  sum: { fontWeight: '700' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
