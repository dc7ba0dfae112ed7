import { hash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { apiClient, succeeded } from '../../../testing/apiClient.js';
import { passTime } from '../../../testing/authority.js';
import {
  installRelease,
  releasedSqliteFile,
  servedByRelease,
} from '../../../testing/released/server.js';
import { handClock, scratchInstallation } from '../../../testing/server.js';
import { runTaxdocs } from '../../../testing/serverProcess.js';
import { readSettings } from '../base/settings.js';
import { startServer } from '../server.js';

/** The two whose consultation and event were still queued. */
const WAITING = [13, 14];
/** A file says that this one is cancelled, so the upgrade asks the authority. */
const DOUBTED = 5;
const KEPT = `id accessKey model issuerCnpj number series issueDate totalCents status protocol
  manifestation disputed bookmarked source createdAt createdBy deletedAt hasXml`.split(/\s+/);

async function restoreBackup(env) {
  const file = path.join(env.DATA_DIR, 'backup.sqlite');
  writeFileSync(file, releasedSqliteFile());
  expect(await runTaxdocs(env, 'restore', file)).toMatchObject({ status: 0 });
  return servedByRelease('sqlite');
}

describe.each([
  ['a database', installRelease],
  ['a backup', restoreBackup],
])('%s of release 1.0.0', (_, install) => {
  let scratch, server, served, api, base, documents;
  const numbered = number => documents.find(document => document.number === number);

  beforeAll(async () => {
    scratch = await scratchInstallation();
    served = await install(scratch.env);
    const settings = readSettings({ ...scratch.env, ENCRYPTION_KEY: served.encryptionKey });
    server = await startServer(settings, { clock: handClock(served.now) });
    await server.services.rereading.finished;
    await passTime(server, 10_000);
    api = apiClient(server.url, served.account.token);
    base = `/companies/${served.company.id}`;
    documents = (await succeeded(api.get(`${base}/changes`))).items;
  });
  afterAll(() => server.close().finally(scratch.remove));

  test('keeps its identity, sessions, passwords, members and certificate', async () => {
    const { email, password } = served.account;
    expect((await apiClient(server.url).post('/auth/sign-in', { email, password })).status).toBe(
      200,
    );
    expect((await api.get('/health')).body.databaseId).toBe(served.health.databaseId);
    expect((await api.get('/companies')).body.items).toMatchObject([served.company]);
    expect((await api.get(`${base}/members`)).body.items).toMatchObject(served.members);
  });

  test('keeps every document and event', () => {
    expect(documents).toHaveLength(served.documents.length);
    for (const before of served.documents.filter(({ number }) => !WAITING.includes(number))) {
      const kept = Object.fromEntries(KEPT.map(name => [name, before[name]]));
      const events = before.events.map(({ id, code, state, justification, protocol }) =>
        expect.objectContaining({ id, code, state, justification, protocol }),
      );
      if (before.number === DOUBTED)
        Object.assign(kept, { status: 'authorized', protocol: expect.any(String) });
      expect(numbered(before.number)).toMatchObject({ ...kept, events });
    }
  });

  test('counts what a camera read as arrived when it was captured, and tells devices', () => {
    for (const { number, source, createdAt, seq } of served.documents) {
      const isScan = source === 'barcode' || source === 'qrcode';
      expect(numbered(number).arrivedAt).toBe(isScan ? createdAt : null);
      if (!isScan) continue;
      expect(numbered(number).arrivedBy).toMatch(/@/);
      expect(numbered(number).seq).toBeGreaterThan(seq);
    }
  });

  test('gives its documents their flags, once their files have been read again', () => {
    const having = flag =>
      documents.filter(each => each.flags.includes(flag)).map(each => each.number);
    expect(having('cancelled_by_file')).toEqual([DOUBTED]);
    expect(having('corrected')).toEqual([6]);
    expect(having('other_recipient')).toEqual([7]);
    expect(having('not_a_purchase')).toEqual([8]);
    expect(numbered(8).purpose).toBe('return');
    for (const number of [1, 2]) expect(numbered(number).arrivedAt).toEqual(expect.any(String));
  });

  test('mends the accents that it misread, and finds the document by them', async () => {
    expect(numbered(9).issuerName).toBe('Confecções São João Fictícia Ltda');
    const query = new URLSearchParams({ q: 'confecções joao' });
    const { items } = await succeeded(api.get(`${base}/documents?${query}`));
    expect(items).toMatchObject([{ number: 9, issuerName: numbered(9).issuerName }]);
  });

  test('serves every XML byte for byte, and every PDF', async () => {
    for (const [id, sha256] of Object.entries(served.xmlHashes)) {
      expect(hash('sha256', await succeeded(api.get(`/documents/${id}/xml`)))).toBe(sha256);
    }
    for (const { id, number, pdfKind } of served.documents.filter(each => each.pdfKind)) {
      expect((await succeeded(api.get(`/documents/${id}/pdf`))).toString('latin1')).toMatch(
        /^%PDF/,
      );
      if (!WAITING.includes(number)) expect(numbered(number).pdfKind).toBe(pdfKind);
    }
  });

  test('runs the jobs that were waiting, with the stored certificate', () => {
    expect(WAITING.map(numbered)).toMatchObject([
      { status: 'authorized' },
      { manifestation: 'confirmed', events: [{ state: 'accepted' }] },
    ]);
  });

  test('answers a repeated write as it did', async () => {
    const { key, body } = served.repeat;
    const repeat = apiClient(server.url, served.account.token, { asDescribed: false });
    const reply = await repeat.post(`${base}/documents`, body, { 'idempotency-key': key });
    expect(reply).toMatchObject({ status: 201, body: { id: numbered(13).id } });
  });
});
