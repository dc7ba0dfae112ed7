import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, EmptyState, Header, ListSkeleton } from '../../../components';
import { selectDocumentsLoaded } from '../../../store/slices/documents';
import { sizes, useLayout, useTheme } from '../../../theme';
import { TrayReminder } from '../../capture';
import { ConnectionBanner } from '../../outbox';
import { BatchActions } from '../components/BatchActions';
import { CompanyHeader } from '../components/CompanyHeader';
import { DocumentList } from '../components/DocumentList';
import { DocumentPane } from '../../detail';
import { ImportButton } from '../components/ImportButton';
import { ListToolbar } from '../components/ListToolbar';
import { useListing } from '../useListing';
import { useSelection } from '../useSelection';

const UNFILTERED = { q: '', filters: {} };

/** The Documents and Bookmarks tabs, with the open document beside the list where there is room. */
export function ListScreen({ route, navigation }) {
  const colors = useTheme();
  const { t } = useTranslation();
  const { sideBySide } = useLayout();
  const loaded = useSelector(selectDocumentsLoaded);
  const [view, setView] = useState({ ...UNFILTERED, order: 'newest' });
  const changeView = changes => setView(current => ({ ...current, ...changes }));
  const bookmarkedOnly = route.name === 'Bookmarks';
  const { matches, hasAny } = useListing({ ...view, bookmarkedOnly });
  const selection = useSelection(matches);

  const openKey = sideBySide ? route.params?.accessKey : undefined;
  const open = useCallback(
    accessKey =>
      sideBySide
        ? navigation.setParams({ accessKey })
        : navigation.navigate('Document', { accessKey }),
    [navigation, sideBySide],
  );

  const empty = hasAny ? (
    <EmptyState
      icon="search"
      title={t('documents.empty.search')}
      hint={t('documents.empty.searchHint')}
    >
      <Button
        kind="second"
        label={t('documents.empty.showAll')}
        onPress={() => changeView(UNFILTERED)}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon={bookmarkedOnly ? 'star-o' : 'folder-open-o'}
      title={t(`documents.empty.${route.name}`)}
    />
  );

  return (
    <View style={[styles.screen, { backgroundColor: colors.page }]}>
      <View
        style={sideBySide ? [styles.listColumn, { borderColor: colors.hairline }] : styles.fill}
      >
        {selection.active ? (
          <Header
            title={t('documents.selection.title', { count: selection.selected.length })}
            onBack={selection.clear}
          >
            <Button
              kind="link"
              label={t('documents.selection.all')}
              onPress={selection.selectAll}
            />
          </Header>
        ) : (
          <CompanyHeader />
        )}
        <ConnectionBanner style={styles.notice} />
        <TrayReminder style={styles.notice} />
        <ListToolbar
          view={view}
          count={loaded ? matches.length : null}
          bookmarkedOnly={bookmarkedOnly}
          onChange={changeView}
        />
        {loaded ? (
          <DocumentList
            documents={matches}
            search={view}
            openKey={openKey}
            selection={selection}
            onOpen={open}
            empty={empty}
          />
        ) : (
          <ListSkeleton />
        )}
        {!selection.active && <ImportButton />}
        <BatchActions selection={selection} />
      </View>
      {sideBySide && (
        <View style={[styles.fill, !openKey && styles.centred]}>
          {openKey ? (
            <DocumentPane accessKey={openKey} back={false} onDeleted={() => open(undefined)} />
          ) : (
            matches.length > 0 && (
              <EmptyState icon="file-text-o" title={t('documents.empty.pane')} />
            )
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  notice: { marginHorizontal: sizes.gutter, marginTop: sizes.gap },
  centred: { justifyContent: 'center' },
  listColumn: { width: 420, borderRightWidth: 1 },
});
