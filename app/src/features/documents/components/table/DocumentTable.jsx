import { useCallback, useId, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { sizes, useLayout } from '../../../../theme';
import { idOf } from '../../identity';
import { tableLayout } from './columns';
import { TableHead } from './TableHead';
import { TableRow } from './TableRow';
import { useTableCursor } from './useTableCursor';

/** Rows mounted past each edge of the window, to cover a scroll until the next frame. */
const SPARE = 3;

/** The card around the table would cut off the page's own focus ring. */
const OUTLINE_INSIDE = { outlineOffset: -2, borderRadius: sizes.radius };

/** A hidden tab measures as nothing, and must come back as it was. */
const measured = set => event =>
  event.nativeEvent.layout.width > 0 && set(event.nativeEvent.layout);

/**
 * Every row has the same height, so only those in view are mounted, and the scroll bar and the End
 * key reach any of them at once. `search` identifies the query: a new one starts from the top.
 */
export function DocumentTable({
  listing,
  search,
  openId,
  selection,
  width,
  empty,
  onOpen,
  onClose,
  onSort,
}) {
  const { matches: documents, branchNames, items, sort, now } = listing;
  const { t } = useTranslation();
  const { textScale } = useLayout();
  const prefix = useId();
  const table = useRef(null);
  const scroller = useRef(null);
  const offset = useRef(0);
  const [frame, setFrame] = useState({ width, height: 0 });
  const [content, setContent] = useState(frame);
  const [scrolled, setScrolled] = useState({ search, row: 0 });
  const [byKeyboard, setByKeyboard] = useState(false);

  const hasLines = useMemo(() => documents.some(items.lineOf), [documents, items.lineOf]);
  const layout = useMemo(
    () => tableLayout({ width, textScale, hasBranches: Boolean(branchNames), hasLines }),
    [width, textScale, branchNames, hasLines],
  );
  const { rowHeight } = layout;
  const rowsInView = Math.ceil(frame.height / rowHeight);
  const topRow = scrolled.search === search ? scrolled.row : 0;

  const scrollTo = useCallback(y => {
    offset.current = y;
    scroller.current?.scrollTo({ y, animated: false });
  }, []);
  // A scroll makes a browser lay the page out, even one to where it is.
  useLayoutEffect(() => void (offset.current && scrollTo(0)), [search, scrollTo]);

  // The same row stays at the top when the rows change height, and when a hidden tab comes back.
  const keptHeight = useRef(rowHeight);
  useLayoutEffect(() => {
    scrollTo((offset.current / keptHeight.current) * rowHeight);
    keptHeight.current = rowHeight;
  }, [rowHeight, frame, scrollTo]);

  function onScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    if (!layoutMeasurement.height) return;
    offset.current = contentOffset.y;
    const row = Math.max(0, Math.floor(contentOffset.y / rowHeight));
    if (row !== topRow) setScrolled({ search, row });
  }

  function reveal(index) {
    const top = index * rowHeight;
    scrollTo(Math.max(top + rowHeight - frame.height, Math.min(offset.current, top)));
    // The row that had the focus may be about to leave the page.
    table.current.focus();
    setByKeyboard(true);
  }

  const cursor = useTableCursor({
    documents,
    idOf,
    selection,
    rowsInView,
    reveal,
    hasOpen: Boolean(openId),
    onOpen,
    onClose,
  });

  const first = Math.max(0, Math.min(topRow, documents.length - rowsInView) - SPARE);
  const slots = rowsInView + 2 * SPARE;
  const mounted = frame.height
    ? documents.slice(first, Math.min(first + slots, topRow + rowsInView + SPARE))
    : [];
  const hasCursor = document => byKeyboard && idOf(document) === cursor.cursorId;

  return (
    <>
      <View
        ref={table}
        role="grid"
        tabIndex={0}
        aria-label={t('common.tabs.Documents')}
        aria-multiselectable
        aria-rowcount={documents.length + 1}
        aria-activedescendant={mounted.some(hasCursor) ? prefix + cursor.cursorId : undefined}
        onKeyDown={cursor.onKeyDown}
        onPointerDown={() => setByKeyboard(false)}
        style={[OUTLINE_INSIDE, documents.length > 0 && styles.fill]}
      >
        <TableHead
          layout={layout}
          sort={sort}
          checked={selection.coversList}
          gutter={Math.max(0, frame.width - content.width)}
          onSort={onSort}
          onToggleAll={cursor.toggleAll}
        />
        <ScrollView
          ref={scroller}
          role="rowgroup"
          scrollEventThrottle={16}
          keyboardShouldPersistTaps="handled"
          onScroll={onScroll}
          onLayout={measured(now => now.height > 0 && setFrame(now))}
        >
          <View onLayout={measured(setContent)} style={{ height: documents.length * rowHeight }}>
            {mounted.map((document, at) => (
              // Kept by place, so that a search or a sort changes rows' texts and mounts none.
              <TableRow
                key={first + at}
                id={prefix + idOf(document)}
                index={first + at}
                document={document}
                layout={layout}
                now={now}
                line={items.lineOf(document)}
                branch={branchNames?.get(document.companyId)}
                open={idOf(document) === openId}
                selected={selection.ids.has(idOf(document))}
                hasCursor={hasCursor(document)}
                onOpen={cursor.open}
                onToggle={cursor.toggle}
              />
            ))}
          </View>
        </ScrollView>
      </View>
      {!documents.length && <ScrollView>{empty}</ScrollView>}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
