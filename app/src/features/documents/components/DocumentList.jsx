import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useDispatch } from 'react-redux';
import { sizes, useLayout } from '../../../theme';
import { syncNow } from '../../../store/slices/documents';
import { DocumentCard } from './DocumentCard';

// FlashList lays out every row that it is given, so it gets more only as the user scrolls.
const PAGE = 100;

/** About two cards. Each one that is drawn ahead is drawn again at every keystroke. */
const DRAW_AHEAD = 200;

const keyOf = document => document.accessKey;
const STAY_PUT = { disabled: true };

/** `search` identifies the query: a new one starts again from the top. */
export function DocumentList({ documents, search, openKey, selection, onOpen, empty }) {
  const dispatch = useDispatch();
  const { wide } = useLayout();
  const focused = useIsFocused();
  const list = useRef(null);
  const offset = useRef(0);
  const [refreshing, setRefreshing] = useState(false);
  const [reach, setReach] = useState({ search, rows: PAGE });
  const rows = reach.search === search ? reach.rows : PAGE;
  const data = useMemo(() => documents.slice(0, rows), [documents, rows]);

  useLayoutEffect(() => {
    offset.current = 0;
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search]);

  const { keys, active, toggle } = selection;
  const renderItem = useCallback(
    ({ item }) => (
      <DocumentCard
        document={item}
        open={item.accessKey === openKey}
        selected={keys.has(item.accessKey)}
        selecting={active}
        checkbox={wide}
        onOpen={onOpen}
        onToggle={toggle}
      />
    ),
    [openKey, keys, active, wide, onOpen, toggle],
  );

  async function refresh() {
    setRefreshing(true);
    await dispatch(syncNow());
    setRefreshing(false);
  }

  // A browser gives hidden rows no height, and FlashList would then mount them all.
  const hidden = !focused && Platform.OS === 'web';
  return (
    <Animated.View entering={FadeIn.duration(180)} style={styles.fill}>
      {!hidden && (
        <FlashList
          ref={list}
          data={data}
          keyExtractor={keyOf}
          renderItem={renderItem}
          ListEmptyComponent={empty}
          contentContainerStyle={styles.content}
          drawDistance={DRAW_AHEAD}
          maintainVisibleContentPosition={STAY_PUT}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
          refreshing={refreshing}
          onRefresh={refresh}
          onEndReached={() => rows < documents.length && setReach({ search, rows: rows * 2 })}
          onEndReachedThreshold={4}
          onScroll={event => (offset.current = event.nativeEvent.contentOffset.y)}
          onLoad={() => list.current?.scrollToOffset({ offset: offset.current, animated: false })}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The last card can scroll clear of the + button.
  content: { paddingHorizontal: sizes.gutter, paddingBottom: 84 },
});
