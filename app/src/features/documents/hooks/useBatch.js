import { useNavigation, useRoute } from '@react-navigation/native';
import { isRed, LIMITS } from '@taxdocs/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import { notify } from '../../../components';
import { selectAnyDocument } from '../../../store/slices/documents';
import { awaitOutcomes } from '../../../sync/actions';
import { runInLots, savedOutcomes } from '../lots';

export function summaryOf(t, outcomes) {
  const count = ok => outcomes.filter(outcome => outcome.ok === ok).length;
  return t('common.outcome', { succeeded: count(true), failed: count(false) });
}

/**
 * Runs an action on any number of documents. `report` is `{ kind, total }` with how many are `saved`
 * and then with what was `queued`. One that is closed before its end comes back as a toast.
 */
export function useBatch() {
  const dispatch = useDispatch();
  const store = useStore();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name: tab } = useRoute();
  const [report, setReport] = useState(null);
  const watched = useRef(null);

  function show(run, progress) {
    if (watched.current === run) setReport({ ...run, ...progress });
  }

  function close() {
    watched.current = null;
    setReport(null);
  }

  function begin(kind, documents) {
    watched.current = { kind, total: documents.length };
    return watched.current;
  }

  function queueAll(run, documents, queue) {
    const isLong = documents.length > LIMITS.batch;
    if (isLong) show(run, { saved: 0 });
    return runInLots(documents, queue, saved => isLong && show(run, { saved }));
  }

  function reopen(run, queued) {
    // iOS presents nothing from a screen that is out of sight.
    if (!navigation.isFocused())
      navigation.navigate('Tabs', { screen: tab, merge: true }, { pop: true });
    watched.current = run;
    show(run, { queued });
  }

  async function follow(run, queued) {
    show(run, { queued });
    const outcomes = await dispatch(awaitOutcomes(queued));
    if (watched.current === run) return;
    const red = outcomes
      .map(({ accessKey, companyId }) => selectAnyDocument(store.getState(), accessKey, companyId))
      .filter(document => document && isRed(document)).length;
    const see = { label: t('documents.batch.see'), onPress: () => reopen(run, queued) };
    if (red)
      notify.problem(`${summaryOf(t, outcomes)}. ${t('documents.batch.red', { count: red })}`, see);
    else notify.info(summaryOf(t, outcomes), see);
  }

  /** For work that is done once it is saved. `undo` is the action that takes it back. */
  async function mark(documents, action, undo) {
    const run = begin('mark', documents);
    const queue = lot => dispatch(action(lot)).then(() => savedOutcomes(lot));
    const outcomes = await queueAll(run, documents, queue);
    if (outcomes.some(outcome => !outcome.ok)) return reopen(run, outcomes);
    if (watched.current === run) close();
    const takeBack = undo && { label: t('common.undo'), onPress: () => mark(documents, undo) };
    return notify.success(summaryOf(t, outcomes), takeBack);
  }

  /** For work that the authority answers. */
  async function ask(kind, documents, action) {
    const run = begin(kind, documents);
    follow(run, await queueAll(run, documents, lot => dispatch(action(lot))));
  }

  return { report, close, mark, ask, track: (kind, queued) => follow(begin(kind, queued), queued) };
}
