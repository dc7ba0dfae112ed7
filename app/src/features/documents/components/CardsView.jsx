import { StyleSheet, View } from 'react-native';
import { ListSkeleton } from '../../../components';
import { sizes } from '../../../theme';
import { DocumentList } from './DocumentList';
import { ListSum } from './ListSum';
import { SupplierList } from './SupplierList';

/** A phone's list. Only the search stays put, so that large text leaves the cards some room. */
export function CardsView({ parts, onSortSheet, onSupplier, ...list }) {
  const { listing } = list;
  const frame = {
    ListHeaderComponent: (
      <View>
        <View style={styles.header}>
          {parts.banners}
          {parts.counts}
          {parts.notices}
        </View>
        <ListSum listing={listing} onSort={onSortSheet} />
      </View>
    ),
    ListEmptyComponent: parts.empty,
    contentContainerStyle: styles.content,
  };
  const body = onSupplier ? (
    <SupplierList documents={listing.matches} onChoose={onSupplier} {...frame} />
  ) : (
    <DocumentList {...list} frame={frame} />
  );
  return (
    <>
      <View style={styles.toolbar}>
        {parts.toolbar}
        {!listing.loaded && parts.banners}
      </View>
      {listing.loaded ? body : <ListSkeleton />}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: 8, paddingHorizontal: sizes.gutter, paddingTop: sizes.gap, paddingBottom: 8 },
  header: { gap: 8 },
  // The last card can scroll clear of the + button.
  content: { paddingHorizontal: sizes.gutter, paddingBottom: 84 },
});
