import { Refusal } from '@taxdocs/core';

const ROUTES = {
  create_doc: ({ companyId, accessKey, payload }) => ({
    method: 'post',
    url: `/companies/${companyId}/documents`,
    data: { accessKey, ...payload },
  }),
  bookmark: ({ payload }, id) => ({ method: 'patch', url: `/documents/${id}`, data: payload }),
  delete: ({ payload }, id) =>
    payload.deleted
      ? { method: 'delete', url: `/documents/${id}` }
      : { method: 'post', url: `/documents/${id}/restore` },
  consult: (_, id) => ({ method: 'post', url: `/documents/${id}/consult` }),
  event: ({ payload: { code, justification } }, id) => ({
    method: 'post',
    url: `/documents/${id}/events`,
    data: { code, justification: justification ?? undefined },
  }),
};

/** What a gateway says when our server is not behind it. */
export const isUnreachable = error =>
  error.code === 'unreachable' || [502, 503, 504].includes(error.status);

/** The API calls of one scope. The server refuses them for any other user or database. */
export function scopedRequests({ api, scope }) {
  async function call(request, expectedField) {
    const { data } = await api.request({
      ...request,
      headers: { 'Device-Scope': scope, ...request.headers },
    });
    // A Wi-Fi sign-in page answers 200 to anything, and must not pass for the server's receipt.
    if (data?.[expectedField] === undefined) throw new Refusal('unreachable');
    return data;
  }

  return {
    changes: (companyId, { cursor, epoch }) =>
      call({ url: `/companies/${companyId}/changes`, params: { cursor, epoch } }, 'items'),

    async send(operation, documentId, epoch) {
      const headers = {
        'Idempotency-Key': operation.id,
        Prefer: 'respond-async',
        ...(epoch && { 'Device-Epoch': epoch }),
      };
      try {
        return await call({ ...ROUTES[operation.kind](operation, documentId), headers }, 'id');
      } catch (error) {
        if (error.code === 'already_imported') return error.details.document;
        throw error;
      }
    },

    /** False when the authority has it already. */
    async cancel({ id, kind }, documentId) {
      const url = `/documents/${documentId}/cancel`;
      const data = { kind, operationId: id };
      const headers = { 'Idempotency-Key': `${id}.cancel` };
      return (await call({ method: 'post', url, data, headers }, 'cancelled')).cancelled;
    },
  };
}
