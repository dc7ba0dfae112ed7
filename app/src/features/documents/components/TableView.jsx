import { StyleSheet, View } from 'react-native';
import { ListSkeleton, useCardStyle } from '../../../components';
import { sizes, useTheme } from '../../../theme';
import { ListSum } from './ListSum';
import { SupplierList } from './SupplierList';
import { DocumentTable } from './table/DocumentTable';

/** A wide window's list: the counts and the toolbar over a table, with the sum at its foot. */
export function TableView({ parts, width, roomy, ...list }) {
  const colors = useTheme();
  const card = useCardStyle();
  const { listing, onSupplier } = list;
  return (
    <View style={styles.page}>
      {parts.banners}
      {parts.counts}
      {parts.toolbar}
      {parts.notices}
      {listing.loaded ? (
        <View style={[card, styles.card]}>
          {onSupplier ? (
            <SupplierList
              documents={listing.matches}
              onChoose={onSupplier}
              ListEmptyComponent={parts.empty}
              contentContainerStyle={styles.suppliers}
            />
          ) : (
            <DocumentTable {...list} width={width - 2 * sizes.gutter} empty={parts.empty} />
          )}
          <ListSum
            listing={listing}
            inOneLine={roomy}
            style={[styles.foot, { borderColor: colors.hairline }]}
          />
        </View>
      ) : (
        <View style={styles.skeleton}>
          <ListSkeleton />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: 10, paddingHorizontal: sizes.gutter, paddingVertical: sizes.gap },
  card: { flex: 1, padding: 0, gap: 0, overflow: 'hidden' },
  suppliers: { paddingHorizontal: 16 },
  foot: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingVertical: 4,
    paddingLeft: 14,
    paddingRight: sizes.touch,
    borderTopWidth: 1,
  },
  skeleton: { marginHorizontal: -sizes.gutter },
});
