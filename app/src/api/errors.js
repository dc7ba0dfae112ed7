/** What a reply that is not the API's own means: it came from a proxy, or none came. */
function withoutCode(status) {
  if (!status) return { code: 'unreachable' };
  return { code: status >= 500 ? 'server_failing' : 'proxy_refused', httpStatus: status };
}

/** A failed request. `status` is 0, and `code` is "unreachable", when no reply came. */
export class ApiError extends Error {
  constructor(status, body, retryAfter) {
    const { code, message, ...details } =
      typeof body?.code === 'string' ? body : withoutCode(status);
    super(message ?? code);
    Object.assign(this, { status, code, details, retryAfterMs: Number(retryAfter) * 1000 || 0 });
  }
}
