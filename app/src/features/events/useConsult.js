import { isRed, standingOf } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { notify } from '../../components';
import { certificatePrompted } from '../../store/slices/certificatePrompt';
import { selectDocument } from '../../store/slices/documents';
import { selectOnline, selectOperationsFor } from '../../store/slices/outbox';
import { awaitOutcomes, queueConsults, selectObstacles } from '../../sync/actions';
import { useStandingLabel } from '../standing';
import { isCertificateProblem, recheckCertificate } from './certificate';

export const selectQueuedConsult = (state, { accessKey, companyId }) =>
  selectOperationsFor(state, accessKey, companyId).find(
    ({ kind, state: stage }) => kind === 'consult' && (stage === 'queued' || stage === 'waiting'),
  );

function selectIsConsultMoving(state, document) {
  const queued = selectQueuedConsult(state, document);
  return Boolean(queued) && !queued.lastError && !selectObstacles(state).get(queued.id);
}

/** `busy` only while an answer is near: a failure, or a wait for the connection or the hour, gets a notice. */
export function useConsult(document) {
  const { accessKey, companyId, consulting, waitingUntil } = document;
  const { t } = useTranslation();
  const labelOf = useStandingLabel();
  const dispatch = useDispatch();
  const store = useStore();
  const online = useSelector(selectOnline);
  const isMoving = useSelector(state => selectIsConsultMoving(state, document));

  function tellAnswer(answered) {
    const { status, number } = answered;
    const told = t(`events.answered.${status}`, { number, status: labelOf(status, answered) });
    if (!isRed(answered)) return notify.success(told);
    const [{ code }] = standingOf(answered, Date.now());
    return notify.problem(code === status ? told : `${told}. ${labelOf(code, answered)}`);
  }

  async function ask() {
    await dispatch(recheckCertificate());
    const [request] = await dispatch(queueConsults([document]));
    if (isCertificateProblem(request.code)) return dispatch(certificatePrompted(accessKey));
    const [outcome] = await dispatch(awaitOutcomes([request]));
    if (!outcome.ok) return outcome.code !== 'operation_discarded' && notify.error(outcome);
    const answered = selectDocument(store.getState(), accessKey, companyId);
    return answered && tellAnswer(answered);
  }

  return {
    consult: () => ask().catch(notify.error),
    busy: online && (isMoving || Boolean(consulting)) && !(consulting && waitingUntil),
  };
}
