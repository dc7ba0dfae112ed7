import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../../components';
import { sizes, useTheme } from '../../../../theme';
import { readSort, sortAfterPress } from '../../sorting';
import { Checkbox } from '../Checkbox';

export const TableHead = memo(function TableHead({
  layout,
  sort,
  checked,
  gutter,
  onSort,
  onToggleAll,
}) {
  const colors = useTheme();
  const { t } = useTranslation();
  const { column, descends } = readSort(sort);
  const direction = descends ? 'descending' : 'ascending';
  return (
    <View
      role="row"
      aria-rowindex={1}
      style={[styles.head, { borderColor: colors.hairline, paddingRight: gutter }]}
    >
      <View role="columnheader">
        <Checkbox checked={checked} label={t('documents.selection.all')} onPress={onToggleAll} />
      </View>
      {layout.columns.map(({ name, style }) => (
        <View
          key={name}
          role="columnheader"
          aria-sort={name === column ? direction : undefined}
          style={style}
        >
          <Touchable
            onPress={() => onSort(sortAfterPress(sort, name))}
            style={[styles.heading, name === 'total' && styles.atEnd]}
          >
            <Text variant="caption" tone={name === column ? 'text' : 'muted'} style={styles.bold}>
              {t(`documents.columns.${name}`)}
            </Text>
            {name === column && <Icon name={descends ? 'caret-down' : 'caret-up'} size={13} />}
          </Touchable>
        </View>
      ))}
      <View role="columnheader" aria-label={t('documents.bookmark')} style={styles.star} />
    </View>
  );
});

const styles = StyleSheet.create({
  head: { flexDirection: 'row', borderBottomWidth: 1 },
  heading: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: 4 },
  atEnd: { justifyContent: 'flex-end' },
  bold: { fontWeight: '700' },
  star: { width: sizes.touch },
});
