import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import { notify } from '../../../components';
import { useAction } from '../../../forms';
import { describeError } from '../../../i18n/describeError';
import { newId } from '../../../platform/ids';
import { consultUnlessFresh } from '../../../sync/dockActions';
import { useBranchCopies } from '../../standing';
import { CameraStage } from '../components/CameraStage';
import { TrayPanel } from '../components/TrayPanel';
import { describeCounts } from '../describeKey';
import { addToTray, saveReads, selectRead, selectTray } from '../tray';
import { useSignal } from '../useSignal';
import { useVerdict } from '../useVerdict';

/** A whole stack of sheets, with no tap between them. With a `deliveryId`, they join that delivery. */
export function BatchScanScreen({ route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const [signal, give] = useSignal();
  const verdictOn = useVerdict();
  useBranchCopies();

  async function onCapture(capture, { quiet }) {
    const { accessKey } = capture;
    const wasInTray = Boolean(selectRead(store.getState(), accessKey));
    if (quiet && !wasInTray) return;
    const { tone, message, ...more } = verdictOn(store.getState(), accessKey, wasInTray);
    try {
      // The knock says that the sheet can be put down, so it waits for the disk.
      await dispatch(addToTray(capture));
      if (!quiet) give(tone, message, more);
    } catch (error) {
      give('bad', describeError(error));
    }
  }

  const saveAll = useAction(
    async () => {
      const captures = selectTray(store.getState()).map(read => read.capture);
      const joins = route.params?.deliveryId;
      const deliveryId = joins ?? newId();
      const { saved, alreadyHeld, arrived } = await dispatch(
        saveReads(captures.reverse(), deliveryId),
      );
      // Pasted keys are in no delivery, so only this tells what became of them.
      if (arrived.length < captures.length) {
        notify.success(describeCounts({ saved: saved.length, held: alreadyHeld.length }, t));
      }
      dispatch(consultUnlessFresh(arrived)).catch(notify.error);
      if (joins) navigation.dispatch(StackActions.popTo('Delivery', { deliveryId }));
      else if (arrived.length)
        navigation.dispatch(StackActions.replace('Delivery', { deliveryId }));
      else navigation.navigate('Tabs', { screen: 'Documents' }, { pop: true });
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
