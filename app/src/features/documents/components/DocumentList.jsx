import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useDispatch } from 'react-redux';
import { LongList } from '../../../components';
import { useLayout } from '../../../theme';
import { syncNow } from '../../../store/slices/documents';
import { idOf } from '../identity';
import { DocumentCard } from './DocumentCard';

// FlashList lays out every row that it is given, so it gets more only as the user scrolls.
const PAGE = 100;

/** About two cards. Each one that is drawn ahead is drawn again at every keystroke. */
const DRAW_AHEAD = 200;

const STAY_PUT = { disabled: true };

/** `search` identifies the query: a new one starts again from the top. */
export function DocumentList({ listing, search, openId, selection, hidden, frame, onOpen }) {
  const { matches: documents, branchNames, now } = listing;
  const { lineOf } = listing.items;
  const dispatch = useDispatch();
  const { wide } = useLayout();
  const list = useRef(null);
  const offset = useRef(0);
  const [refreshing, setRefreshing] = useState(false);
  const [reach, setReach] = useState({ search, rows: PAGE });
  const rows = reach.search === search ? reach.rows : PAGE;
  const data = useMemo(() => documents.slice(0, rows), [documents, rows]);

  useLayoutEffect(() => {
    // A scroll makes a browser lay the page out, even one to where it is.
    if (!offset.current) return;
    offset.current = 0;
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search]);

  const { ids, active, toggle } = selection;
  const renderItem = useCallback(
    ({ item }) => (
      <DocumentCard
        document={item}
        now={now}
        line={lineOf(item)}
        branch={branchNames?.get(item.companyId)}
        open={idOf(item) === openId}
        selected={ids.has(idOf(item))}
        selecting={active}
        checkbox={wide}
        onOpen={onOpen}
        onToggle={toggle}
      />
    ),
    [now, lineOf, branchNames, openId, ids, active, wide, onOpen, toggle],
  );

  async function refresh() {
    setRefreshing(true);
    await dispatch(syncNow());
    setRefreshing(false);
  }

  return (
    <Animated.View entering={FadeIn.duration(180)} style={styles.fill}>
      {!hidden && (
        <LongList
          ref={list}
          data={data}
          keyExtractor={idOf}
          renderItem={renderItem}
          {...frame}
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
});
