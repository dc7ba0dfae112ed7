import { create } from 'axios';
import { readSecret } from '../platform/secrets';

/** A failed request. `status` is 0, and `code` is "unreachable", when no reply came. */
export class ApiError extends Error {
  constructor(status, { code = status ? 'internal' : 'unreachable', message, ...details } = {}) {
    super(message ?? code);
    Object.assign(this, { status, code, details });
  }
}

export const api = create({ timeout: 15_000 });

api.interceptors.request.use(async request => {
  const tokens = JSON.parse(await readSecret('tokens'));
  if (tokens) request.headers.Authorization = `Bearer ${tokens.token}`;
  return request;
});

api.interceptors.response.use(undefined, ({ response }) => {
  throw new ApiError(response?.status ?? 0, response?.data?.code ? response.data : undefined);
});
