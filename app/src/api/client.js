import { create, isAxiosError, isCancel } from 'axios';
import { i18n } from '../i18n';
import { ApiError } from './errors';
import { readTokens, saveTokens } from './tokens';

export { ApiError };

/** Requests carry the session's token, and renew it when it is stale, unless they are `anonymous`. */
export const api = create({ timeout: 15_000 });

/** For the routes that come before a session: sign-in, reset, invitations. */
export const postAnonymously = async (url, body) =>
  (await api.post(url, body, { anonymous: true })).data;

const endListeners = new Set();

/** The listener gets the ApiError with which the server refused to renew the session. */
export function onSessionEnded(listener) {
  endListeners.add(listener);
  return () => endListeners.delete(listener);
}

async function renew(used) {
  const held = await readTokens();
  if (!held) throw new ApiError(401, { code: 'unauthenticated' });
  // Another request, or another tab, got there first.
  if (held.token !== used.token) return;
  // A sign-out or sign-in while we waited makes the answer, good or bad, somebody else's.
  const stillHeld = async () => (await readTokens())?.refreshToken === held.refreshToken;
  try {
    const fresh = await postAnonymously('/auth/refresh', { refreshToken: held.refreshToken });
    // A Wi-Fi sign-in page answers 200 to anything.
    if (!fresh?.refreshToken) throw new ApiError(0);
    if (await stillHeld()) await saveTokens({ ...held, ...fresh });
  } catch (error) {
    if (error.status === 401 && (await stillHeld()))
      await Promise.all([...endListeners].map(listener => listener(error)));
    throw error;
  }
}

let renewal = null;
const renewOnce = used => (renewal ??= renew(used).finally(() => (renewal = null)));

/** A refusal is JSON even when the request asked for a file's bytes. */
async function refusalIn({ data, headers }) {
  if (!headers['content-type']?.includes('json')) return undefined;
  if (data?.code) return data;
  const text = data?.byteLength ? new TextDecoder().decode(data) : await data?.text?.();
  return text ? JSON.parse(text) : undefined;
}

api.interceptors.request.use(async request => {
  request.headers['Accept-Language'] = i18n.language;
  if (request.anonymous) return request;
  const tokens = await readTokens();
  // Work begun by one user is never repeated as the next one.
  if (!tokens || (request.sentAs && request.sentAs.user.id !== tokens.user.id))
    throw new ApiError(401, { code: 'unauthenticated' });
  request.headers.Authorization = `Bearer ${tokens.token}`;
  return Object.assign(request, { sentAs: tokens });
});

api.interceptors.response.use(undefined, async failure => {
  if (!isAxiosError(failure) || isCancel(failure)) throw failure;
  const { response, config } = failure;
  if (!response?.status) throw new ApiError(0);
  if (response.status === 401 && !config.anonymous && !config.renewed) {
    await renewOnce(config.sentAs);
    return api.request({ ...config, renewed: true });
  }
  throw new ApiError(response.status, await refusalIn(response), response.headers['retry-after']);
});
