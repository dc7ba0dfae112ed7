import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLayout, useTheme } from '../../../theme';
import { TrayReminder } from '../../capture';
import { DocumentPane } from '../../detail';
import { ConnectionBanner } from '../../outbox';
import { AttentionCounts } from '../components/AttentionCounts';
import { BatchActions } from '../components/BatchActions';
import { CardsView } from '../components/CardsView';
import { Checklist } from '../components/Checklist';
import { CompanyHeader } from '../components/CompanyHeader';
import { EmptyList } from '../components/EmptyList';
import { FeedNotices } from '../components/FeedNotices';
import { ImportButton } from '../components/ImportButton';
import { ListNotices } from '../components/ListNotices';
import { ListSheets } from '../components/ListSheets';
import { ListToolbar } from '../components/ListToolbar';
import { SelectionHeader } from '../components/SelectionHeader';
import { TableView } from '../components/TableView';
import { useCapture } from '../hooks/useCapture';
import { useChecklist } from '../hooks/useChecklist';
import { useListing } from '../hooks/useListing';
import { useListTools } from '../hooks/useListTools';
import { useListView } from '../hooks/useListView';
import { useOpenRow } from '../hooks/useOpenRow';
import { useSelection } from '../hooks/useSelection';

/** From this width the toolbar shows every tool, and the counts are tiles. */
const ROOMY = 900;

/** The Documents and Bookmarks tabs, with the open document beside the list where there is room. */
export function ListScreen() {
  const colors = useTheme();
  const { wide, sideBySide, largeText, textScale } = useLayout();
  const window = useWindowDimensions();
  const [tabWidth, setTabWidth] = useState(window.width - 200);
  const [sheet, setSheet] = useState(null);
  const asTable = wide && !largeText && window.height >= 560;

  const view = useListView();
  const listing = useListing(view, view.sort ?? (asTable ? '-issued' : '-captured'));
  const selection = useSelection(listing);
  const { openId, open, close } = useOpenRow(view);
  const capture = useCapture(listing.branchNames);
  const tools = useListTools(view, listing, setSheet);
  const search = useMemo(
    () => [view.q, view.filters, listing.sort],
    [view.q, view.filters, listing.sort],
  );

  const paneWidth = Math.min(560, Math.max(380, tabWidth * 0.42));
  const width = tabWidth - (openId && sideBySide ? paneWidth : 0);
  const roomy = asTable && width >= ROOMY * textScale;
  const isWhole = listing.loaded && !view.bookmarkedOnly && !view.filters.deleted;
  const checklist = useChecklist(listing.live, isWhole && !listing.branchNames);
  const isCovered = Boolean(openId) && !sideBySide;
  // A browser gives hidden rows no height, and FlashList would then mount them all.
  const hidden = (!useIsFocused() && Platform.OS === 'web') || isCovered;

  const parts = {
    banners: (
      <>
        <ConnectionBanner />
        <FeedNotices branchNames={listing.branchNames} />
        <TrayReminder />
        <Checklist {...checklist} />
      </>
    ),
    counts: isWhole && (
      <AttentionCounts
        documents={listing.live}
        now={listing.now}
        chosenFlag={view.filters.flag}
        isDueChosen={Boolean(view.filters.due)}
        asTiles={roomy}
        onChoose={view.showOnly}
      />
    ),
    toolbar: <ListToolbar view={view} tools={tools} roomy={roomy} onSheet={setSheet} />,
    notices: <ListNotices view={view} listing={listing} showsMonth={!roomy} />,
    empty: <EmptyList view={view} listing={listing} />,
  };
  const bySupplier = view.view === 'suppliers' && !hidden;
  const list = {
    parts,
    listing,
    search,
    openId,
    selection,
    onOpen: open,
    onSupplier: bySupplier && (issuer => view.visit({ issuer, view: undefined })),
  };

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => layout.width && setTabWidth(layout.width)}
      style={[styles.screen, { backgroundColor: colors.page }]}
    >
      <View style={[styles.fill, isCovered && styles.covered]}>
        {selection.active ? (
          <SelectionHeader selection={selection} listed={listing.matches} canAdd={!asTable} />
        ) : (
          <CompanyHeader onBegin={capture.begin} withImport={asTable} withLabels={roomy} />
        )}
        {asTable ? (
          <TableView {...list} roomy={roomy} width={width} onClose={close} onSort={view.sortBy} />
        ) : (
          <CardsView {...list} hidden={hidden} onSortSheet={() => setSheet('sort')} />
        )}
        {!selection.active && !asTable && <ImportButton onPress={() => capture.begin('import')} />}
        <BatchActions
          selection={selection}
          filters={view.filters}
          branchNames={listing.branchNames}
          inOneRow={width >= 560}
        />
        <ListSheets
          sheet={sheet}
          view={view}
          listing={listing}
          tools={tools}
          onDeliveries={() => capture.begin('Deliveries')}
          onClose={() => setSheet(null)}
        />
        {capture.sheets}
      </View>
      {/* On a narrow window it covers the list, so an address or a resize keeps it as it is. */}
      {openId && (
        <View
          style={
            sideBySide
              ? [styles.pane, { width: paneWidth, borderColor: colors.hairline }]
              : styles.fill
          }
        >
          <DocumentPane
            accessKey={view.accessKey}
            back={!sideBySide}
            onClose={close}
            onDeleted={close}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  covered: { display: 'none' },
  pane: { borderLeftWidth: 1 },
});
