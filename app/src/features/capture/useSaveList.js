import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { notify } from '../../components';
import { useAction } from '../../forms';
import { saveCaptures } from '../../sync/actions';
import { describeCounts } from './describeKey';
import { captureOf } from './tray';

/** Saves the good keys of a pasted list. `onLeft` gets the refused lines, which stay to be put right. */
export function useSaveList(onLeft) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return useAction(
    async ({ scans, refused }) => {
      if (!scans.length) return;
      const { saved, alreadyHeld } = await dispatch(
        saveCaptures(scans.map(scan => captureOf(scan, 'manual'))),
      );
      notify.success(describeCounts({ saved: saved.length, held: alreadyHeld.length }, t));
      onLeft(refused.map(line => line.text).join('\n'));
      if (!refused.length) navigation.navigate('Tabs', { screen: 'Documents' }, { pop: true });
    },
    { onFailure: notify.error },
  );
}
