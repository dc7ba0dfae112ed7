import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import { notify } from '../../../components';
import { useAction } from '../../../forms';
import { describeError } from '../../../i18n/describeError';
import { selectDocument } from '../../../store/slices/documents';
import { CameraStage } from '../components/CameraStage';
import { TrayPanel } from '../components/TrayPanel';
import { describeCounts, titleOf } from '../describeKey';
import { addToTray, saveReads, selectRead, selectTray } from '../tray';
import { useSignal } from '../useSignal';

/** A whole stack of sheets, with no tap between them. */
export function BatchScanScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const [signal, give] = useSignal();

  function verdictOn(accessKey) {
    if (selectRead(store.getState(), accessKey)) return ['waiting', 'repeatedTitle'];
    return selectDocument(store.getState(), accessKey)
      ? ['waiting', 'heldTitle']
      : ['good', 'addedTitle'];
  }

  async function onCapture(capture, { quiet }) {
    const { accessKey } = capture;
    if (quiet && !selectRead(store.getState(), accessKey)) return;
    const [tone, text] = verdictOn(accessKey);
    try {
      // The knock says that the sheet can be put down, so it waits for the disk.
      await dispatch(addToTray(capture));
      if (!quiet) give(tone, t(`capture.tray.${text}`, { title: titleOf(accessKey) }));
    } catch (error) {
      give('bad', describeError(error));
    }
  }

  const saveAll = useAction(
    async () => {
      const captures = selectTray(store.getState()).map(read => read.capture);
      const { saved, alreadyHeld } = await dispatch(saveReads(captures.reverse()));
      notify.success(describeCounts({ saved: saved.length, held: alreadyHeld.length }, t));
      navigation.navigate('Tabs', { screen: 'Documents' }, { pop: true });
    },
    { once: true, onFailure: notify.error },
  );

  return (
    <CameraStage
      title={t('capture.batch.name')}
      hint={t('capture.batch.aim')}
      signal={signal}
      give={give}
      onCapture={onCapture}
      panel={<TrayPanel saving={saveAll.busy} onSave={saveAll.run} />}
    />
  );
}
