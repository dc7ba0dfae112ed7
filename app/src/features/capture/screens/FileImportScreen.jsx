import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { MenuRow, notify, ProgressBar, Screen, Text } from '../../../components';
import { describeError } from '../../../i18n/describeError';
import { pickPhotos } from '../../../platform/pickers';
import { isFaultless } from '../../../store/operations';
import { selectProgress } from '../../../store/slices/outbox';
import { dismissOperations } from '../../../sync/actions';
import { sizes } from '../../../theme';
import { isOver } from '../../outbox';
import { useOpenDocument } from '../../standing';
import { ImportCard } from '../components/ImportCard';
import { describeSkipped } from '../describeSkipped';
import { isFinished, selectImports, SPLITTING } from '../imports';
import { hasTwoPickers, usePickFile } from '../usePickFile';
import { operationIdsOf } from '../wholes';

const renderJob = ({ item }) => <ImportCard job={item} />;

const selectIsKeeping = state => state.outbox.keeping > 0;

/** One file with one document in it needs no report: the document opens. */
function useOpenLoneDocument(jobs) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const openDocument = useOpenDocument();
  const focused = useIsFocused();
  const keeping = useSelector(selectIsKeeping);
  const lone =
    focused &&
    !keeping &&
    jobs.length === 1 &&
    isFaultless(jobs[0]) &&
    jobs[0].outcome.keys.length === 1 &&
    jobs[0];

  useEffect(() => {
    if (!lone) return;
    dispatch(dismissOperations(operationIdsOf([lone]))).catch(notify.error);
    const { name } = lone.file;
    const withSkipped = words =>
      [words, ...describeSkipped(lone.outcome.results, name, t).slice(0, 3)].join('. ');
    if (lone.outcome.added)
      notify.success(withSkipped(t('capture.file.imported', { count: 1, name })));
    else if (lone.kind === 'picture') notify.info(describeError({ code: 'already_imported' }));
    else notify.info(withSkipped(t('capture.file.completed')));
    openDocument(lone.outcome.keys[0], { replace: true });
  }, [lone, dispatch, openDocument, t]);
}

function Keeping() {
  const { t } = useTranslation();
  const share = useSelector(state => selectProgress(state, SPLITTING));
  const text = t(share ? 'capture.file.splitting' : 'capture.file.keeping');
  return (
    <>
      <Text role="status">{text}</Text>
      {share > 0 && <ProgressBar value={share} label={text} />}
    </>
  );
}

function Tally({ jobs }) {
  const { t } = useTranslation();
  const succeeded = jobs.filter(
    job => job.outcome?.failed === 0 && !job.outcome.missingParts,
  ).length;
  const finished = jobs.filter(isFinished).length;
  const summary = t('common.outcome', { succeeded, failed: finished - succeeded });
  return (
    <>
      <Text variant="title">{summary}</Text>
      {finished < jobs.length && <ProgressBar value={finished / jobs.length} label={summary} />}
    </>
  );
}

/** What needs the user comes first, so that one bad file among hundreds is seen. */
const rankOf = job => (isFaultless(job) ? 2 : Number(job.state === 'queued'));

export function FileImportScreen() {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const jobs = useSelector(selectImports);
  const keeping = useSelector(selectIsKeeping);
  const fromFiles = usePickFile();
  const fromPhotos = usePickFile(pickPhotos);
  useOpenLoneDocument(jobs);

  // The outcomes have been seen. Files that still wait go on without this screen.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const seen = selectImports(store.getState()).filter(isOver);
        store.dispatch(dismissOperations(operationIdsOf(seen))).catch(notify.error);
      }),
    [navigation, store],
  );

  const header = (
    <View style={styles.header}>
      {hasTwoPickers && (
        <MenuRow
          icon="photo"
          title={t('capture.file.photos')}
          hint={t('capture.file.photosHint')}
          onPress={fromPhotos}
        />
      )}
      <MenuRow
        icon="folder-open-o"
        title={t('capture.file.files')}
        hint={t('capture.file.kinds')}
        onPress={fromFiles}
      />
      {keeping && <Keeping />}
      {jobs.length > 1 && jobs.some(isFinished) && <Tally jobs={jobs} />}
    </View>
  );
  return (
    <Screen title={t('capture.file.name')} scroll={false}>
      <FlatList
        data={[...jobs].sort((a, b) => rankOf(a) - rankOf(b))}
        renderItem={renderJob}
        windowSize={5}
        ListHeaderComponent={header}
        contentContainerStyle={[styles.column, { paddingBottom: bottom + sizes.gutter }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    padding: sizes.gutter,
    gap: sizes.gap,
  },
  header: { gap: sizes.gap },
});
