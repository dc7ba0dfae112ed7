import { generateCnpj } from '@brazilian-utils/brazilian-utils/generate-cnpj';
import { makeKeyPair } from '../sandbox/src/certificates.js';
import { makeTestCertificate, startSandbox } from '../sandbox/src/index.js';
import { signUpWithCompany, succeeded } from './apiClient.js';
import { handClock, startTestServer } from './server.js';

const certificates = new Map();
// Finding primes is most of a certificate's cost, so all share one key.
let keyPair;

/** Uploads a test certificate for the account's company. `options` go to makeTestCertificate. */
export async function giveCertificate({ api, company: { id, cnpj } }, options) {
  const name = JSON.stringify([cnpj, options]);
  keyPair ??= makeKeyPair();
  if (!certificates.has(name)) {
    certificates.set(name, makeTestCertificate({ cnpj, keyPair, ...options }));
  }
  const { pfx, password } = await certificates.get(name);
  return succeeded(api.upload(`/companies/${id}/certificate`, pfx, { name: 'a1.pfx', password }));
}

/** Moves a hand clock on by `ms`, stopping wherever a job falls due to let the server do it. */
export async function passTime({ services: { db, clock, jobs } }, ms) {
  const end = clock.now() + ms;
  for (;;) {
    await jobs.idle();
    if (clock.now() >= end) return;
    const times = (await db.selectFrom('jobs').select(['runAt', 'leasedUntil']).execute())
      .map(({ runAt, leasedUntil }) => Date.parse(leasedUntil ?? runAt))
      .filter(time => time > clock.now());
    clock.advance(Math.min(end, ...times) - clock.now());
  }
}

/**
 * For a test file: a server on a hand clock, whose feed brings only what the test issues, and
 * `open()`, which gives an account with a certificate and a CNPJ of its own, so that no test uses up
 * another's allowance.
 */
export function useAuthority(options) {
  const world = { open: fields => openAccount(world.server, fields) };
  beforeAll(async () => {
    world.clock = handClock();
    world.sandbox = await startSandbox({ clock: world.clock });
    world.server = await startTestServer({
      clock: world.clock,
      sandbox: world.sandbox,
      ...options,
    });
  });
  afterAll(() => world.server.close().finally(world.sandbox.close));
  return world;
}

export async function openAccount(server, { certificate = true, ...fields } = {}) {
  const { db, sandbox } = server.services;
  const account = await signUpWithCompany(server.url, { cnpj: generateCnpj(), ...fields });
  const { api, company } = account;
  if (certificate) await giveCertificate(account);
  // Tests move the clock by hours and days, which is no reason to sign in again.
  await db
    .updateTable('sessionTokens')
    .set({ tokenExpiresAt: '2999-01-01T00:00:00.000Z' })
    .execute();

  /** Sends a request, and returns once the server has done all that is due without more time. */
  async function post(path, body, headers) {
    const reply = await api.post(path, body, { prefer: 'respond-async', ...headers });
    await server.services.jobs.idle();
    return reply;
  }
  const read = ({ id }) => succeeded(api.get(`/documents/${id}`));
  return {
    ...account,
    post,
    read,
    consult: async document =>
      succeeded(post(`/documents/${document.id}/consult`)).then(() => read(document)),
    declare: async (document, code, justification) =>
      succeeded(post(`/documents/${document.id}/events`, { code, justification })).then(() =>
        read(document),
      ),
    calls: service =>
      sandbox.calls.filter(
        call => call.cnpj === company.cnpj && call.service.includes(service ?? ''),
      ),
  };
}
