import { formatMoney } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import { sizes } from '../../../theme';
import { sumNote } from '../labels';
import { NAMED_SORTS } from './ListSheets';

/** How many are listed and what they add up to: at a table's foot, or with `onSort` above the cards. */
export function ListSum({ listing: { sum, sort, items }, onSort, inOneLine, style }) {
  const { t, i18n } = useTranslation();
  const text =
    items.reach === 'asking' ? t('documents.reach.asking') : sumNote(t, sum, i18n.language);
  const note = text ? (
    <Text variant="caption" style={inOneLine && styles.fill}>
      {text}
    </Text>
  ) : null;
  const count = (
    <Text variant={onSort ? 'caption' : 'strong'} role="status">
      {t('documents.count', { count: sum.count })}
    </Text>
  );
  const total = (
    <Text variant={onSort ? 'strong' : 'button'} testID="list-sum">
      {formatMoney(sum.totalCents)}
    </Text>
  );

  if (!onSort) {
    return (
      <View style={style}>
        <View style={[styles.row, styles.apart]}>
          {count}
          {inOneLine && note}
          {total}
        </View>
        {!inOneLine && note}
      </View>
    );
  }
  return (
    <View style={style}>
      <View style={[styles.row, styles.wraps]}>
        <View style={[styles.row, styles.wraps]}>
          {count}
          {sum.count > sum.unknown && total}
        </View>
        <Touchable onPress={onSort} style={styles.sort}>
          <Text variant="caption">{t('documents.sort.title')}:</Text>
          <Text variant="caption" tone="link" style={styles.bold}>
            {t(`documents.sort.${NAMED_SORTS[sort] ?? 'other'}`)}
          </Text>
          <Icon name="angle-down" tone="link" size={14} />
        </Touchable>
      </View>
      {note && sum.count > sum.unknown && <View style={styles.note}>{note}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: 8 },
  wraps: { flexShrink: 1, flexWrap: 'wrap', justifyContent: 'space-between' },
  apart: { justifyContent: 'space-between' },
  fill: { flex: 1 },
  sort: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: 5 },
  bold: { fontWeight: '700' },
  note: { marginTop: -8, marginBottom: 10 },
});
