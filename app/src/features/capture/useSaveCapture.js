import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { notify } from '../../components';
import { describeError } from '../../i18n/describeError';
import { useOpenDocument } from '../standing';
import { saveReads } from './tray';

/** Saves one capture and opens its document, or opens the one that the company holds already. */
export function useSaveCapture() {
  const dispatch = useDispatch();
  const openDocument = useOpenDocument();
  const [saving, setSaving] = useState(false);
  // A scanner's Enter, or the camera's next frame, can come before the next render.
  const busy = useRef(false);

  async function save(capture) {
    if (busy.current) return;
    busy.current = true;
    setSaving(true);
    try {
      const { alreadyHeld } = await dispatch(saveReads([capture]));
      if (alreadyHeld.length) notify.info(describeError({ code: 'already_imported' }));
      openDocument(capture.accessKey, { replace: true });
    } catch (error) {
      notify.error(error);
      busy.current = false;
      setSaving(false);
    }
  }

  return { save, saving };
}
