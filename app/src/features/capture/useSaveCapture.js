import { useDispatch } from 'react-redux';
import { notify } from '../../components';
import { useAction } from '../../forms';
import { describeError } from '../../i18n/describeError';
import { useOpenDocument } from '../standing';
import { saveReads } from './tray';

/** Saves one capture and opens its document, or opens the one that the company holds already. */
export function useSaveCapture() {
  const dispatch = useDispatch();
  const openDocument = useOpenDocument();
  const { run, busy } = useAction(
    async capture => {
      const { alreadyHeld } = await dispatch(saveReads([capture]));
      if (alreadyHeld.length) notify.info(describeError({ code: 'already_imported' }));
      openDocument(capture.accessKey, { replace: true });
    },
    { once: true, onFailure: notify.error },
  );
  return { save: run, saving: busy };
}
