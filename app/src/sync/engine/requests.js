import { Refusal } from '@taxdocs/core';
import { kindOf } from '../../store/kinds';
import { idempotencyKeyOf } from '../../store/operations';

const REPLY_SECONDS = 15;
/** A scan of 200 pages is read for minutes after its upload ends. */
const UPLOAD_MS = 30 * 60_000;

/** The session is what is wrong, and not the operation. */
export const isSessionProblem = error => error.status === 401 || error.code === 'scope_outdated';

function asUpload({ data: fields = {}, ...request }, file, onProgress) {
  const data = new FormData();
  for (const [name, value] of Object.entries(fields)) data.append(name, value);
  data.append('file', file);
  return {
    ...request,
    data,
    headers: { ...request.headers, 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_MS,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  };
}

/** The API calls of one scope. The server refuses them for any other user or database. */
export function scopedRequests({ api, scope, now }) {
  async function call(request, expectedField, headers) {
    const { data } = await api.request({
      ...request,
      headers: { 'Device-Scope': scope, ...request.headers, ...headers },
    });
    // A Wi-Fi sign-in page answers 200 to anything, and must not pass for the server's receipt.
    if (data?.[expectedField] === undefined)
      throw Object.assign(new Refusal('unreachable'), { status: 0 });
    return data;
  }

  const operationUrl = operation => `/operations/${idempotencyKeyOf(operation)}`;

  return {
    changes: (companyId, { cursor, epoch }) =>
      call({ url: `/companies/${companyId}/changes`, params: { cursor, epoch } }, 'items'),

    /** Held until this company changes, or one of `others`: `[companyId, cursor]` pairs. */
    awaitChanges(companyId, { cursor, epoch }, others, { wait, signal }) {
      const also = others.map(pair => pair.join(':')).join(',') || undefined;
      const params = { cursor, epoch, wait, also };
      // Or a browser makes one tab's request wait for another's to the same address.
      const headers = { 'Cache-Control': 'no-cache' };
      const url = `/companies/${companyId}/changes`;
      const timeout = (wait + REPLY_SECONDS) * 1000;
      // A server that does not hold requests says nothing of the other companies.
      return call({ url, params, headers, signal, timeout }, 'changedToo');
    },

    send(operation, { documentId, epoch, file, signal, onProgress }) {
      const { request, receipt = 'id' } = kindOf(operation);
      const plain = { ...request(operation, { documentId, now: now() }), signal };
      return call(file ? asUpload(plain, file, onProgress) : plain, receipt, {
        'Idempotency-Key': idempotencyKeyOf(operation),
        Prefer: 'respond-async',
        ...(epoch && { 'Device-Epoch': epoch }),
      });
    },

    /** The reply that the server gave to an earlier attempt, if it has finished one. */
    async earlierReply(operation) {
      const { served, reply } = await call({ url: operationUrl(operation) }, 'served');
      return served ? reply : undefined;
    },

    /** True if the operation has had no effect, and now never will. */
    async cancel(operation, documentId) {
      const url = `${operationUrl(operation)}/cancel`;
      if ((await call({ method: 'post', url }, 'cancelled')).cancelled) return true;
      const key = idempotencyKeyOf(operation);
      const withdrawal = documentId && kindOf(operation).withdraw?.(documentId, key);
      if (!withdrawal) return false;
      const headers = { 'Idempotency-Key': `${key}.cancel` };
      const reply = await call(withdrawal, 'cancelled', headers).catch(error => {
        if (error.code !== 'not_found') throw error;
      });
      return Boolean(reply?.cancelled);
    },
  };
}
