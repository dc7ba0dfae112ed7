import { randomUUID } from 'node:crypto';
import { checkReply } from './describedReplies.js';

/** Tests hold every reply to the OpenAPI file. A benchmark would be timing that check. */
const IS_TEST = Boolean(process.env.JEST_WORKER_ID);

/** Calls the API as a user's program would. Replies are `{ status, headers, body }`. */
export function apiClient(url, token, { signal, asDescribed = IS_TEST } = {}) {
  async function send(method, path, body, headers = {}) {
    const json = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      signal,
      body: json ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    const reply = {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes) : bytes,
    };
    if (asDescribed) checkReply(method, path, reply);
    return reply;
  }

  return {
    send,
    get: (path, headers) => send('GET', path, undefined, headers),
    post: (...rest) => send('POST', ...rest),
    patch: (...rest) => send('PATCH', ...rest),
    delete: (...rest) => send('DELETE', ...rest),
    upload(path, bytes, { name = 'file', ...fields } = {}) {
      const form = new FormData();
      for (const [field, value] of Object.entries(fields)) form.set(field, value);
      form.set('file', new Blob([bytes]), name);
      return send('POST', path, form);
    },
  };
}

/** The body of a reply that a test's set-up needs to have succeeded. */
export async function succeeded(pending) {
  const { status, body } = await pending;
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export async function signUp(url, email = `${randomUUID()}@example.com`) {
  const password = randomUUID();
  const session = await succeeded(apiClient(url).post('/auth/sign-up', { email, password }));
  return { ...session, email, password, api: apiClient(url, session.token) };
}

export const TEST_COMPANY = { name: 'Comércio Demo Ltda', cnpj: '45723174000110', uf: 'SP' };

/** A new admin with a company, and `capture(accessKey)` to add documents to it. */
export async function signUpWithCompany(url, fields) {
  const account = await signUp(url);
  const company = await succeeded(account.api.post('/companies', { ...TEST_COMPANY, ...fields }));
  const capture = (accessKey, source = 'manual') =>
    succeeded(account.api.post(`/companies/${company.id}/documents`, { accessKey, source }));
  return { ...account, company, capture };
}
