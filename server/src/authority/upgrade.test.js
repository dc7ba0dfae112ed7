import { hash } from 'node:crypto';
import { Kysely } from 'kysely';
import { composeKey } from '#core';
import { makeTestCertificate, startSandbox } from '../../../sandbox/src/index.js';
import { apiClient, succeeded } from '../../../testing/apiClient.js';
import { giveCertificate, passTime } from '../../../testing/authority.js';
import { installRelease } from '../../../testing/released/server.js';
import { handClock, scratchInstallation } from '../../../testing/server.js';
import { postgresDialect } from '../base/db/postgres.js';
import { sqliteDialect, sqliteFile } from '../base/db/sqlite.js';
import { readSettings } from '../base/settings.js';
import { startServer } from '../server.js';
import { openPfx } from './certificates/pfx.js';
import { HOUR } from './jobs/pacing.js';
import { authorityOf, createSefazClient } from './sefaz/client.js';

const FREIGHTS = [9001, 9002, 9003, 9004].map(number => composeKey({ model: '57', number }));
const GIVEN_UP = 'Mercadoria recusada na doca';

let scratch, sandbox, server, api, company, note;

/** Sefaz gave out three items two hours ago, and has a fourth. */
async function readThreeItems(clock) {
  FREIGHTS.slice(0, 3).forEach(key => sandbox.issue(key, company.cnpj));
  const { pfx, password } = await makeTestCertificate({ cnpj: company.cnpj });
  const client = createSefazClient(authorityOf({ AUTHORITY: 'sandbox' }, { sandbox }));
  await client.distribute({ id: 'old', ...openPfx(pfx, password).identity }, 'cte', company, {
    afterNsu: 0,
  });
  client.close();
  clock.advance(2 * HOUR);
  sandbox.issue(FREIGHTS[3], company.cnpj);
}

/** Rows as release 1.0.0 wrote them: a feed at item 3, two items to recover, an event given up. */
async function leaveWork(settings, { health, now }) {
  const dialect = settings.DATABASE_URL
    ? postgresDialect(settings.DATABASE_URL, console)
    : sqliteDialect(sqliteFile(settings));
  const db = new Kysely({ dialect });
  const nameOf = (...more) =>
    hash(
      'sha256',
      [health.databaseId, 'sandbox', company.cnpj, 'distribution', 'cte', ...more].join('/'),
      'base64url',
    );
  const at = new Date(now).toISOString();
  const jobs = [
    ['feed', 'cte'],
    ['gap', 'cte/1'],
    ['gap', 'cte/2'],
  ].map(([kind, subject], index) => ({
    id: subject,
    position: 100 + index,
    companyId: company.id,
    kind,
    subject,
    lane: nameOf(),
    runAt: at,
  }));
  await db.deleteFrom('feedCursors').execute();
  await db
    .insertInto('feedCursors')
    .values({ id: nameOf('nsu'), nsu: 3 })
    .execute();
  await db.insertInto('jobs').values(jobs).execute();
  await db.updateTable('companies').set({ receiveAutomatically: 1 }).execute();
  await db
    .insertInto('events')
    .values({
      id: 'given-up',
      documentId: note.id,
      code: '210240',
      justification: GIVEN_UP,
      state: 'rejected',
      authorityCode: 'authority_unreachable',
      origin: 'user',
      createdAt: at,
    })
    .execute();
  await db.destroy();
}

beforeAll(async () => {
  scratch = await scratchInstallation();
  const served = await installRelease(scratch.env);
  const settings = readSettings({ ...scratch.env, ENCRYPTION_KEY: served.encryptionKey });
  const clock = handClock(served.now - 2 * HOUR);
  ({ company } = served);
  note = served.documents.find(({ number }) => number === 13);
  sandbox = await startSandbox({ clock });
  await readThreeItems(clock);
  await leaveWork(settings, served);
  server = await startServer(settings, { clock, sandbox });
  api = apiClient(server.url, served.account.token);
  await passTime(server, 10_000);
});
afterAll(() => Promise.all([server.close(), sandbox.close()]).finally(scratch.remove));

test("release 1.0.0's feed goes on from its cursor, and its missing items are fetched", async () => {
  const { items } = await succeeded(api.get(`/companies/${company.id}/documents?limit=100`));
  const held = items.map(document => document.accessKey);
  expect(FREIGHTS.map(key => held.includes(key))).toEqual([true, true, false, true]);
  expect(sandbox.calls.map(call => call.cStat)).not.toContain(656);
});

test('an event that it gave up on turns out to be the one that stands', async () => {
  sandbox.declare(company.cnpj, note.accessKey, '210240');
  await api.post(`/documents/${note.id}/events`, {
    code: '210240',
    justification: 'Outro texto, de hoje',
  });
  const { manifestation, events } = await succeeded(api.get(`/documents/${note.id}`));
  expect([manifestation, events]).toMatchObject([
    'not_performed',
    [
      { state: 'accepted', justification: GIVEN_UP },
      { state: 'rejected', authorityCode: 'event_already_registered' },
    ],
  ]);
});

test('a feed that it turned off for a certificate is resumed by the next one', async () => {
  await server.services.db
    .updateTable('companies')
    .set({ receiveAutomatically: 0, feedNotice: 'certificate_lapsed' })
    .execute();
  await giveCertificate({ api, company });
  const { items } = await succeeded(api.get('/companies'));
  expect(items).toMatchObject([{ receiveAutomatically: true, feedNotice: null }]);
});
