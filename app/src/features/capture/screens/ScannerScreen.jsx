import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { describeError } from '../../../i18n/describeError';
import { selectDocument } from '../../../store/slices/documents';
import { useBranchCopies } from '../../standing';
import { CameraStage } from '../components/CameraStage';
import { ReadPanel } from '../components/ReadPanel';
import { addToTray, scannedAt, selectRead, selectUnsavedCount } from '../tray';
import { useRemoveReads } from '../useRemoveReads';
import { useSaveCapture } from '../useSaveCapture';
import { useSignal } from '../useSignal';
import { useVerdict } from '../useVerdict';

/** One document at a time. A read goes to the tray at once, so leaving the screen loses nothing. */
export function ScannerScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const [signal, give] = useSignal();
  const { save, saving } = useSaveCapture();
  const remove = useRemoveReads();
  const unsaved = useSelector(selectUnsavedCount);
  const [shown, setShown] = useState(null);
  const verdictOn = useVerdict();
  useBranchCopies();

  function onCapture(capture, { quiet }) {
    const { accessKey } = capture;
    const wasInTray = Boolean(selectRead(store.getState(), accessKey));
    if (saving || (quiet && !wasInTray)) return;
    const { tone, message, ...more } = verdictOn(store.getState(), accessKey, wasInTray);
    if (selectDocument(store.getState(), accessKey)) {
      give(tone, message, more);
      save(scannedAt(capture, Date.now()));
      return;
    }
    dispatch(addToTray(capture)).catch(error => give('bad', describeError(error)));
    const read = selectRead(store.getState(), accessKey);
    setShown(current => {
      if (current?.read.id === accessKey) return { ...current, read };
      return quiet ? current : { read, wasInTray };
    });
    // The panel names the document.
    if (!quiet) give(tone, message, { icon: more.icon });
  }

  function close() {
    if (!shown.wasInTray) remove([shown.read]);
    setShown(null);
  }

  const ways = [
    {
      icon: unsaved ? 'inbox' : 'clone',
      title: unsaved ? t('capture.tray.open', { count: unsaved }) : t('capture.batch.name'),
      hint: unsaved ? t('capture.tray.unsaved', { count: unsaved }) : t('capture.batch.hint'),
      onPress: () => navigation.dispatch(StackActions.replace('BatchScan')),
    },
    {
      icon: 'keyboard-o',
      title: t('capture.manual.name'),
      hint: t('capture.manual.hint'),
      onPress: () => navigation.navigate('ManualKey'),
    },
  ];

  return (
    <CameraStage
      title={t('capture.camera.title')}
      hint={t(shown ? 'capture.camera.paused' : 'capture.camera.aim')}
      signal={signal}
      give={give}
      heldKey={shown?.read.id}
      onCapture={onCapture}
      ways={shown ? null : ways}
      panel={
        shown && (
          <ReadPanel
            capture={shown.read.capture}
            saving={saving}
            onSave={() => save(shown.read.capture)}
            onNext={() => setShown(null)}
            onClose={close}
          />
        )
      }
    />
  );
}
