import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { notify } from '../../components';
import { certificatePrompted } from '../../store/slices/certificatePrompt';
import { selectDocument, selectOnline } from '../../store/slices/documents';
import { selectOperationsFor } from '../../store/slices/outbox';
import { awaitOutcomes, queueConsults } from '../../sync/actions';
import { isCertificateProblem, recheckCertificate } from './certificate';

export const selectIsConsultQueued = (state, accessKey) =>
  selectOperationsFor(state, accessKey).some(
    ({ kind, state: stage }) => kind === 'consult' && (stage === 'queued' || stage === 'waiting'),
  );

/** `busy` only while an answer is near: a wait for the connection or for the hour gets a notice. */
export function useConsult({ accessKey, consulting, waitingUntil }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const online = useSelector(selectOnline);
  const queued = useSelector(state => selectIsConsultQueued(state, accessKey));

  async function ask() {
    await dispatch(recheckCertificate());
    const [request] = await dispatch(queueConsults([accessKey]));
    if (isCertificateProblem(request.code)) return dispatch(certificatePrompted(accessKey));
    const [outcome] = await dispatch(awaitOutcomes([request]));
    if (!outcome.ok) return outcome.code !== 'operation_discarded' && notify.error(outcome);
    const document = selectDocument(store.getState(), accessKey);
    if (!document) return undefined;
    const tell = document.status === 'authorized' ? notify.success : notify.problem;
    return tell(t(`events.answered.${document.status}`, { number: document.number }));
  }

  return {
    consult: () => ask().catch(notify.error),
    busy: online && (queued || Boolean(consulting)) && !(consulting && waitingUntil),
  };
}
