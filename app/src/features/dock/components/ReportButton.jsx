import { checkProgress, Refusal } from '@taxdocs/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button, notify, Sheet } from '../../../components';
import { useAction } from '../../../forms';
import { isUnsent } from '../../../store/operations';
import { selectAnyDocument, syncNow } from '../../../store/slices/documents';
import { selectOnline, selectOperationsFor } from '../../../store/slices/outbox';
import { ReadyFile } from '../../sharing';
import { fetchReport } from '../api/dock';

/** "sent" or "stalled", or nothing while the check is on its way. */
function progressOf(state, accessKey) {
  const operations = selectOperationsFor(state, accessKey).filter(isUnsent);
  const isOurs = ({ kind, state: stage }) =>
    (kind === 'check' || kind === 'photo') && stage !== 'rejected';
  if (!operations.some(isOurs)) return 'sent';
  const isFailing = operations.some(each => each.lastError && each.state !== 'rejected');
  return (isFailing || !selectOnline(state) || state.session.expired) && 'stalled';
}

/** The server draws the report, so it must first have all that this device has found. */
const makeReport = accessKey => async (dispatch, getState, sync) => {
  await dispatch(syncNow());
  const progress = await sync.until(state => progressOf(state, accessKey));
  if (progress === 'stalled') throw new Refusal('check_unsent');
  const state = getState();
  return fetchReport(selectAnyDocument(state, accessKey), state.session.server.authority);
};

export function ReportButton({ document }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [file, setFile] = useState(null);
  const { run, busy } = useAction(
    async () => setFile(await dispatch(makeReport(document.accessKey))),
    { onFailure: notify.error },
  );
  return (
    <>
      <Button
        icon="share-alt"
        label={t('dock.check.report')}
        busy={busy}
        disabled={!checkProgress(document).checked}
        onPress={run}
      />
      {file && (
        <Sheet visible title={t('dock.check.reportTitle')} onClose={() => setFile(null)}>
          <ReadyFile shareAtOnce file={file} hint={t('dock.check.reportHint')} />
        </Sheet>
      )}
    </>
  );
}
