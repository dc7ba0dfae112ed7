import { useNavigation, useRoute } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { notify } from '../../components';
import { awaitOutcomes } from '../../sync/actions';

export function summaryOf(t, outcomes) {
  const succeeded = outcomes.filter(outcome => outcome.ok).length;
  return t('common.outcome', { succeeded, failed: outcomes.length - succeeded });
}

/** Follows queued consultations or events to their answers. A closed report comes back as a toast. */
export function useBatchReport() {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name: tab } = useRoute();
  const [report, setReport] = useState(null);
  const watched = useRef(null);

  async function follow(kind, queued) {
    watched.current = queued;
    setReport({ kind });
    const outcomes = await dispatch(awaitOutcomes(queued));
    const show = () => setReport({ kind, outcomes });
    function see() {
      // iOS presents nothing from a screen that is out of sight.
      if (!navigation.isFocused()) navigation.navigate('Tabs', { screen: tab }, { pop: true });
      show();
    }
    if (watched.current === queued) show();
    else notify.info(summaryOf(t, outcomes), { label: t('documents.selection.see'), onPress: see });
  }

  function close() {
    watched.current = null;
    setReport(null);
  }

  return { report, follow, close };
}
