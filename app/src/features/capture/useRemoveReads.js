import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import { notify } from '../../components';
import { titleOf } from './describeKey';
import { selectPlace } from '../../sync/keptList';
import { putInTray, removeFromTray } from './tray';

/** Takes reads out of the tray, and offers to put them back. */
export function useRemoveReads() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  return reads => {
    const place = selectPlace(store.getState());
    const undo = () =>
      Promise.all(reads.map(read => dispatch(putInTray(place, read)))).catch(notify.error);
    dispatch(removeFromTray(reads.map(read => read.id))).catch(notify.error);
    const message = t('capture.tray.removed', { count: reads.length, title: titleOf(reads[0].id) });
    notify.info(message, { label: t('common.undo'), onPress: undo });
  };
}
