import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionTiles, Button } from '../../../components';
import { deleteDocuments, queueConsults, setBookmarked, undoDelete } from '../../../sync/actions';
import { markArrived } from '../../../sync/dockActions';
import { sizes, useTheme } from '../../../theme';
import { usePickFile } from '../../capture';
import { EventSheet } from '../../events';
import { ShareSeveralSheet } from '../../sharing';
import { useBatch } from '../hooks/useBatch';
import { BatchReport } from './BatchReport';

/** By flag, the action that clears it or, where none can, that deals with it. */
const SETTLED_BY = {
  cancelled_by_file: 'consult',
  cancelled_after_arrival: 'share',
  differs: 'importXml',
  other_recipient: 'delete',
  deadline_near: 'manifest',
  not_arrived: 'arrive',
  no_xml: 'manifest',
  corrected: 'share',
};

const ALWAYS = ['consult', 'manifest', 'share', 'bookmark', 'unbookmark', 'delete'];

function useActions({ selected, clear }, batch, openSheet) {
  const pickFile = usePickFile();
  const mark = (action, undo) => () => {
    batch.mark(selected, action, undo);
    clear();
  };
  function consult() {
    batch.ask('consult', selected, queueConsults);
    clear();
  }
  return {
    consult: { icon: 'refresh', onPress: consult },
    manifest: {
      icon: 'check-square-o',
      onPress: () => openSheet('event'),
      disabled: !selected.some(document => document.model === '55'),
    },
    share: { icon: 'share-alt', onPress: () => openSheet('share') },
    bookmark: { icon: 'star', onPress: mark(lot => setBookmarked(lot, true)) },
    unbookmark: { icon: 'star-o', onPress: mark(lot => setBookmarked(lot, false)) },
    delete: { icon: 'trash-o', tone: 'bad', onPress: mark(deleteDocuments, undoDelete) },
    restore: { icon: 'undo', onPress: mark(undoDelete, deleteDocuments) },
    arrive: { icon: 'truck', onPress: mark(markArrived) },
    importXml: { icon: 'file-code-o', onPress: () => pickFile() },
  };
}

/** What can be done to the selected documents, and the report on it, which outlives the selection. */
export function BatchActions({ selection, filters, branchNames, inOneRow }) {
  const colors = useTheme();
  const { t } = useTranslation();
  const batch = useBatch();
  const [sheet, setSheet] = useState(null);
  const actions = useActions(selection, batch, setSheet);
  const { selected, active, clear } = selection;
  const dismiss = () => setSheet(null);

  function track(queued) {
    dismiss();
    clear();
    batch.track('event', queued);
  }

  const settling = filters.deleted ? 'restore' : SETTLED_BY[filters.flag];
  // Only an NF-e's XML can be had from the authority by a manifestation.
  const main = filters.flag === 'no_xml' && actions[settling].disabled ? 'importXml' : settling;
  const labelled = name => ({ ...actions[name], label: t(`documents.${name}`) });
  const tiles = filters.deleted ? [] : ALWAYS.filter(name => name !== main).map(labelled);
  const { tone, ...mainAction } = main ? labelled(main) : {};

  return (
    <>
      {active && (
        <ScrollView
          style={[
            styles.bar,
            {
              backgroundColor: colors.surface,
              borderColor: colors.hairline,
              boxShadow: colors.shadow,
            },
          ]}
          contentContainerStyle={[styles.content, inOneRow && styles.row]}
        >
          {main && <Button {...mainAction} kind={tone === 'bad' ? 'danger' : 'main'} />}
          {tiles.length > 0 && (
            <View style={inOneRow && styles.fill}>
              <ActionTiles actions={tiles} basis={inOneRow ? 64 : '30%'} />
            </View>
          )}
        </ScrollView>
      )}
      {active && sheet === 'event' && (
        <EventSheet visible documents={selected} onClose={dismiss} onQueued={track} />
      )}
      {active && sheet === 'share' && (
        <ShareSeveralSheet visible documents={selected} onClose={dismiss} />
      )}
      {batch.report && (
        <BatchReport {...batch.report} branchNames={branchNames} onClose={batch.close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '40%',
    margin: 10,
    marginTop: 0,
    borderRadius: sizes.sheetRadius - 4,
    borderWidth: 1,
  },
  content: { padding: 10, gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
