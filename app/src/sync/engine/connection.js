import { Refusal } from '@taxdocs/core';
import { refusedAs } from '../../store/operations';
import { sessionOutdated } from '../../store/scope';
import { outboxChanged } from '../../store/slices/outbox';
import { isSessionProblem } from './requests';

/** Works out, from how pulls fare, whether we are offline and whether the server is failing. */
export function watchConnection({ outbox, dispatch, getState }) {
  const faults = new Map();

  /** What failed during an outage goes as it ends, and keeps its place in the order. */
  async function resume() {
    const rests = ({ notBefore, errorCode, errorStatus }) =>
      notBefore > 0 && (errorCode === 'unreachable' || errorStatus >= 500);
    for (const { id } of outbox.operations().filter(rests))
      await outbox.change(id, () => ({ fields: { notBefore: 0 }, evenIfFull: true }));
  }

  async function noteAnswer(companyId, fault) {
    const recovered = !fault && (!getState().outbox.online || faults.has(companyId));
    if (fault) faults.set(companyId, fault);
    else faults.delete(companyId);
    if (recovered) await resume();
    dispatch(
      outboxChanged({ online: true, serverFault: fault ?? [...faults.values()][0] ?? null }),
    );
  }

  /** The user was removed from the company, or it was deleted. */
  async function abandon(companyId) {
    const stranded = refusedAs(new Refusal('company_left'));
    function ending(operation) {
      const { state, untried } = operation;
      if (operation.companyId !== companyId) return undefined;
      if (state === 'waiting') return { remove: [operation] };
      const fields = { ...stranded, settled: untried };
      return (state === 'queued' || state === 'failed') && { fields, evenIfFull: true };
    }
    for (const { id } of outbox.operations().filter(ending)) await outbox.change(id, ending);
    dispatch(sessionOutdated());
  }

  async function noteFailure(companyId, error) {
    const { code, status, message, details, retryAfterMs } = error;
    if (isSessionProblem(error) || status === undefined) throw error;
    if (code === 'unreachable') {
      dispatch(outboxChanged({ online: false, serverFault: null }));
    } else if (code === 'storage_failed') {
      dispatch(outboxChanged({ diskFull: true }));
      throw error;
    } else if (code === 'not_found') {
      await abandon(companyId);
      await noteAnswer(companyId);
    } else await noteAnswer(companyId, { code, status, message, details, retryAfterMs });
  }

  return {
    /** Runs a pull of the company. Gives false if the server did not answer it. */
    async through(companyId, pull) {
      try {
        await pull();
      } catch (error) {
        await noteFailure(companyId, error);
        return false;
      }
      await noteAnswer(companyId);
      return true;
    },
    /** A 500 comes from the API itself. Anything worse says that it cannot take work now. */
    isInService: companyId => (faults.get(companyId)?.status ?? 0) <= 500,
    /** A company that is no longer pulled can no longer show that the server has recovered. */
    keepOnly(companyIds) {
      for (const id of faults.keys()) if (!companyIds.includes(id)) faults.delete(id);
    },
  };
}
