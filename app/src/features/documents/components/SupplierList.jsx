import { formatMoney, formatTaxId, sumBySupplier } from '@taxdocs/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LongList, Text, Touchable } from '../../../components';
import { useTheme } from '../../../theme';
import { sumNote, supplierName } from '../labels';

function SupplierRow({ supplier, largest, onPress }) {
  const colors = useTheme();
  const { t, i18n } = useTranslation();
  const { issuerName, issuerCnpj, count, totalCents } = supplier;
  const facts = [
    issuerName && formatTaxId(issuerCnpj),
    t('documents.count', { count }),
    sumNote(t, supplier, i18n.language),
  ];
  const width = `${largest ? (100 * totalCents) / largest : 0}%`;
  return (
    <Touchable
      testID="supplier"
      onPress={onPress}
      style={[styles.row, { borderColor: colors.hairline }]}
    >
      <View style={styles.line}>
        <Text variant="strong" numberOfLines={2} style={styles.name}>
          {supplierName(supplier)}
        </Text>
        <Text variant="strong">{formatMoney(totalCents)}</Text>
      </View>
      <View style={[styles.bar, { width, backgroundColor: colors.accent }]} />
      <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
    </Touchable>
  );
}

/** The listed documents' count and sum for each issuer, the largest first. */
export function SupplierList({ documents, onChoose, ...list }) {
  const suppliers = useMemo(() => sumBySupplier(documents), [documents]);
  return (
    <LongList
      data={suppliers}
      keyExtractor={supplier => supplier.issuerCnpj}
      renderItem={({ item }) => (
        <SupplierRow
          supplier={item}
          largest={suppliers[0].totalCents}
          onPress={() => onChoose(item.issuerCnpj)}
        />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: 5, paddingVertical: 10, borderBottomWidth: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  bar: { height: 6, borderRadius: 3 },
});
