import { formatQuantity, quantityReceived } from '@taxdocs/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, IconButton, Text, Touchable } from '../../../components';
import { sizes, useLayout, useTheme } from '../../../theme';
import { amountOf, findingOf, joined } from '../words';

function Mark({ number, ticked, hasRemarks, onTick, onOpen }) {
  const { t } = useTranslation();
  return hasRemarks ? (
    <IconButton
      icon="exclamation-circle"
      tone="waiting"
      size={24}
      label={t('dock.check.hasRemarks', { number })}
      onPress={() => onOpen(number)}
    />
  ) : (
    <IconButton
      role="checkbox"
      aria-checked={ticked}
      icon={ticked ? 'check-circle' : 'circle-o'}
      tone={ticked ? 'good' : 'fieldEdge'}
      size={24}
      label={t('dock.check.tick', { number })}
      onPress={() => onTick(number, !ticked)}
    />
  );
}

/** One item of the note. The rows are a recycled list, so each draws its own part of their card. */
export const ItemRow = memo(function ItemRow({ item, ticked, remarks, isLast, onTick, onOpen }) {
  const colors = useTheme();
  const { t } = useTranslation();
  const { largeText } = useLayout();
  const { position: number, lots } = item;
  const received = quantityReceived(item, remarks);
  const photos = remarks.reduce((sum, remark) => sum + remark.photos.length, 0);
  const lot =
    lots.length > 0 && t('dock.lot', { numbers: lots.map(each => each.number).join(', ') });
  const caption = joined(item.code, lot);
  return (
    <View
      style={[
        styles.row,
        number === 1 && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.hairline },
      ]}
    >
      <Mark {...{ number, ticked, onTick, onOpen }} hasRemarks={remarks.length > 0} />
      <Touchable
        accessibilityHint={t('dock.check.rowHint')}
        style={[styles.body, !largeText && styles.across]}
        onPress={() => onOpen(number)}
      >
        <View style={!largeText && styles.copy}>
          <Text>{item.description}</Text>
          {remarks.length > 0 ? (
            <View style={styles.chips}>
              {remarks.map(remark => (
                <Chip key={remark.id} tone="waiting" label={findingOf(t, remark)} />
              ))}
              {photos > 0 && <Chip label={t('dock.check.photos', { count: photos })} />}
            </View>
          ) : (
            <Text variant="caption">{caption}</Text>
          )}
        </View>
        <Text variant="title" style={[styles.quantity, !largeText && styles.atEnd]}>
          {received !== null && (
            <>
              {formatQuantity(received)}
              <Text variant="caption">{` ${t('dock.check.of')} `}</Text>
            </>
          )}
          {amountOf(item.quantity, item)}
        </Text>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 2,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: sizes.radius,
    borderTopRightRadius: sizes.radius,
  },
  last: { borderBottomLeftRadius: sizes.radius, borderBottomRightRadius: sizes.radius },
  body: {
    flex: 1,
    minHeight: 56,
    gap: 8,
    paddingVertical: 9,
    paddingRight: 14,
  },
  across: { flexDirection: 'row', alignItems: 'center' },
  copy: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 4 },
  quantity: { fontWeight: '700' },
  atEnd: { maxWidth: '45%', textAlign: 'right' },
});
