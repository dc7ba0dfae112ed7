import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Choice, Field, Icon, IconButton, Sheet, Text, Touchable } from '../../../components';
import { sizes, useTheme } from '../../../theme';
import { ORDERS } from '../useListing';
import { FilterSheet } from './FilterSheet';

/** Search, filters, the count and the order. `view` is `{ q, filters, order }`. */
export function ListToolbar({ view, count, bookmarkedOnly, onChange }) {
  const colors = useTheme();
  const { t } = useTranslation();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const inUse = Object.values(view.filters).filter(Boolean).length;
  const orderName = t(`documents.sort.${view.order}`);

  function chooseOrder(order) {
    onChange({ order });
    close();
  }

  return (
    <View style={styles.toolbar}>
      <View style={styles.row}>
        <Field
          hideLabel
          icon="search"
          label={t('documents.search')}
          placeholder={t('documents.search')}
          value={view.q}
          onChangeText={q => onChange({ q })}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          trailing={
            view.q ? (
              <IconButton
                icon="times-circle"
                tone="muted"
                label={t('documents.clearSearch')}
                onPress={() => onChange({ q: '' })}
              />
            ) : null
          }
          style={styles.search}
          frameStyle={[styles.pill, { borderColor: colors.hairline }]}
        />
        <Touchable
          aria-label={
            inUse ? t('documents.filters.active', { count: inUse }) : t('documents.filters.title')
          }
          onPress={() => setSheet('filters')}
          style={[
            styles.pill,
            styles.filter,
            { backgroundColor: inUse ? colors.button : colors.surface },
          ]}
        >
          <Icon name="sliders" size={18} tone={inUse ? 'onButton' : 'text'} />
          {inUse > 0 && (
            <Text variant="strong" tone="onButton">
              {inUse}
            </Text>
          )}
        </Touchable>
      </View>
      <View style={[styles.row, styles.summary]}>
        <Text variant="caption" role="status">
          {count === null ? '' : t('documents.count', { count })}
        </Text>
        <Touchable onPress={() => setSheet('order')} style={styles.order}>
          <Text variant="caption">{t('documents.sort.title')}:</Text>
          <Text variant="caption" tone="link" style={styles.bold}>
            {orderName}
          </Text>
          <Icon name="angle-down" tone="link" size={14} />
        </Touchable>
      </View>

      {sheet === 'filters' && (
        <FilterSheet
          filters={view.filters}
          count={count}
          bookmarkedOnly={bookmarkedOnly}
          onChange={filters => onChange({ filters })}
          onClose={close}
        />
      )}
      {sheet === 'order' && (
        <Sheet visible title={t('documents.sort.title')} onClose={close}>
          {Object.keys(ORDERS).map(order => (
            <Choice
              key={order}
              title={t(`documents.sort.${order}`)}
              checked={order === view.order}
              onPress={() => chooseOrder(order)}
            />
          ))}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: sizes.gutter, paddingTop: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  search: { flex: 1 },
  pill: { borderRadius: sizes.control },
  filter: {
    minWidth: sizes.control,
    height: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
  },
  summary: { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: 0 },
  order: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: 5 },
  bold: { fontWeight: '700' },
});
