import { errorMessage } from '../errors/index.js';

// One item of a batch, for the API's batch route and the device's outbox alike.

export const SUCCESS = { ok: true, code: null, message: null };

export const failure = (code, details = {}) => ({
  ok: false,
  code,
  message: errorMessage(code, details),
  details,
});

/** A cancelled or denied document was consulted with success; an unknown one was not. */
export function consultOutcome({ consulting, status, authorityCode, authorityMessage }) {
  if (consulting) return failure('authority_pending');
  if (authorityCode) return failure(authorityCode, { reason: authorityMessage });
  if (status === 'not_found') return failure('unknown_to_authority');
  if (status === 'error') return failure('authority_unreachable');
  if (status === 'pending') return failure('authority_refused', { reason: authorityMessage });
  return SUCCESS;
}

export function eventOutcome({ state, authorityCode, authorityMessage }) {
  if (state === 'accepted') return authorityCode ? failure(authorityCode) : SUCCESS;
  if (state === 'rejected')
    return failure(authorityCode ?? 'authority_refused', { reason: authorityMessage });
  return failure('authority_pending');
}
