import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { ActionTiles, notify } from '../../../components';
import { sizes, useTheme } from '../../../theme';
import { EventSheet } from '../../events';
import { queueConsults } from '../../../sync/actions';
import { ShareSeveralSheet } from '../../sharing';
import { useBatchReport } from '../useBatchReport';
import { useMarks } from '../../detail';
import { BatchReport } from './BatchReport';

/** What can be done to the selected documents, and the report on it, which outlives the selection. */
export function BatchActions({ selection: { selected, active, clear } }) {
  const colors = useTheme();
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const marks = useMarks();
  const { report, follow, close } = useBatchReport();
  const [sheet, setSheet] = useState(null);
  const keys = selected.map(document => document.accessKey);
  const allDone = t('common.outcome', { succeeded: keys.length, failed: 0 });

  function track(kind, queued) {
    setSheet(null);
    clear();
    follow(kind, queued);
  }

  const consult = () =>
    dispatch(queueConsults(keys)).then(queued => track('consult', queued), notify.error);

  async function bookmark(bookmarked) {
    if (!(await marks.bookmark(keys, bookmarked))) return;
    notify.success(allDone);
    clear();
  }

  const actions = [
    { icon: 'refresh', label: t('documents.consult'), onPress: consult },
    {
      icon: 'check-square-o',
      label: t('documents.manifest'),
      onPress: () => setSheet('event'),
      disabled: !selected.some(document => document.model === '55'),
    },
    { icon: 'share-alt', label: t('documents.share'), onPress: () => setSheet('share') },
    { icon: 'star', label: t('documents.bookmark'), onPress: () => bookmark(true) },
    { icon: 'star-o', label: t('documents.unbookmark'), onPress: () => bookmark(false) },
    {
      icon: 'trash-o',
      tone: 'bad',
      label: t('documents.delete'),
      onPress: async () => (await marks.remove(keys, allDone)) && clear(),
    },
  ];
  const dismiss = () => setSheet(null);
  return (
    <>
      {active && (
        <View
          style={[
            styles.bar,
            {
              backgroundColor: colors.surface,
              borderColor: colors.hairline,
              boxShadow: colors.shadow,
            },
          ]}
        >
          <ActionTiles actions={actions} basis="30%" />
        </View>
      )}
      {active && sheet === 'event' && (
        <EventSheet
          visible
          documents={selected}
          onClose={dismiss}
          onQueued={queued => track('event', queued)}
        />
      )}
      {active && sheet === 'share' && (
        <ShareSeveralSheet visible documents={selected} onClose={dismiss} />
      )}
      {report && <BatchReport {...report} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    margin: 10,
    marginTop: 0,
    padding: 10,
    borderRadius: sizes.sheetRadius - 4,
    borderWidth: 1,
  },
});
