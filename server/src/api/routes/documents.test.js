import { composeKey, EVENT_CODES } from '#core';
import { signUpWithCompany, succeeded } from '../../../../testing/apiClient.js';
import { giveCertificate } from '../../../../testing/authority.js';
import { startTestServer } from '../../../../testing/server.js';
import { pruneReplies } from '../http/idempotency.js';

let server;
let account;
let path;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  account = await signUpWithCompany(server.url);
  path = `/companies/${account.company.id}/documents`;
});

const listed = async () => (await succeeded(account.api.get(path))).items;
const batch = (action, documents, fields) =>
  account.api.post('/documents/batch', { action, ids: documents.map(({ id }) => id), ...fields });
const captureAll = (...keys) =>
  Promise.all(keys.map(fields => account.capture(composeKey(fields))));

describe('one document', () => {
  test('a capture keeps the day and total of its QR, unless the day is not in the key’s month', async () => {
    const body = {
      accessKey: composeKey({ model: '65', number: 1 }),
      source: 'qrcode',
      totalCents: 6090,
    };
    expect((await account.api.post(path, { ...body, issueDate: '2026-01-05' })).status).toBe(422);
    const created = await account.api.post(path, { ...body, issueDate: '2027-01-05' });
    expect(created).toMatchObject({
      status: 201,
      body: { issueDate: '2027-01-05', totalCents: 6090 },
    });
    expect(created.body).not.toHaveProperty('searchText');
  });

  test('one key sent many times at once makes one document, and the others get its id', async () => {
    const body = { accessKey: composeKey({ number: 1 }), source: 'barcode' };
    const replies = await Promise.all([1, 2, 3, 4].map(() => account.api.post(path, body)));
    expect(replies.map(reply => reply.status).sort()).toEqual([201, 409, 409, 409]);
    expect(new Set(replies.map(reply => reply.body.id))).toEqual(new Set([(await listed())[0].id]));
  });

  test('Undo brings a document back as it was, and a new import brings it back as pending', async () => {
    await giveCertificate(account);
    const [{ id, accessKey }] = await captureAll({ number: 1 });
    await succeeded(account.api.post(`/documents/${id}/consult`));
    await succeeded(account.api.patch(`/documents/${id}`, { bookmarked: true }));

    await succeeded(account.api.delete(`/documents/${id}`));
    expect(await listed()).toEqual([]);
    expect((await account.api.get(`/documents/${id}`)).status).toBe(404);
    await succeeded(account.api.post(`/documents/${id}/restore`));
    expect(await listed()).toMatchObject([{ id, status: 'authorized', bookmarked: true }]);

    await succeeded(account.api.delete(`/documents/${id}`));
    expect(await account.capture(accessKey)).toMatchObject({
      id,
      status: 'pending',
      bookmarked: false,
    });
  });

  test('a repeated write is recognised for 60 days', async () => {
    const body = { accessKey: composeKey({ number: 1 }), source: 'barcode' };
    const statusAfter = async days => {
      await pruneReplies({
        db: server.services.db,
        clock: { now: () => Date.now() + days * 86_400_000 },
      });
      return (await account.api.post(path, body, { 'idempotency-key': 'once' })).status;
    };
    expect([await statusAfter(0), await statusAfter(59), await statusAfter(61)]).toEqual([
      201, 201, 409,
    ]);
  });
});

describe('a batch', () => {
  test('consults each document, and fails the unknown and the ineligible with their reasons', async () => {
    await giveCertificate(account);
    const documents = await captureAll(
      { number: 11 },
      { number: 404 },
      { number: 410 },
      { number: 1, model: '59' },
    );
    const { body } = await batch('consult', documents);
    expect(body).toMatchObject({ succeeded: 2, failed: 2, pending: 0 });
    expect(body.results.map(({ id, code }) => [id, code])).toEqual(
      [null, 'unknown_to_authority', null, 'consult_unavailable'].map((code, n) => [
        documents[n].id,
        code,
      ]),
    );
    expect(body.results[0]).toMatchObject({
      status: 'authorized',
      flags: ['not_arrived', 'no_xml'],
    });
    expect(body.alerts).toEqual([
      expect.objectContaining({ id: documents[2].id, ok: true, verdict: 'cancelled' }),
    ]);
  });

  test('restores what was deleted', async () => {
    const documents = await captureAll({ number: 31 }, { number: 32 });
    await batch('delete', documents);
    expect((await batch('restore', documents)).body).toMatchObject({ succeeded: 2, failed: 0 });
    expect(await listed()).toHaveLength(2);
  });

  test('registers an event once on each document that can take it', async () => {
    await giveCertificate(account);
    const [invoice, freight] = await captureAll({ number: 21 }, { number: 22, model: '57' });
    const { body } = await batch('event', [invoice, freight, invoice], { code: EVENT_CODES.aware });
    expect(body.results).toMatchObject([
      { ok: true },
      { ok: false, code: 'manifestation_nfe_only' },
    ]);
    expect((await succeeded(account.api.get(`/documents/${invoice.id}`))).events).toMatchObject([
      { state: 'accepted' },
    ]);
  });

  test('says that a certificate is missing for each item', async () => {
    const { body } = await batch('consult', await captureAll({ number: 1 }));
    expect(body.results).toMatchObject([
      { ok: false, message: 'Upload a digital certificate in Settings' },
    ]);
  });

  test('bookmarks, unbookmarks and deletes, and leaves another company’s document alone', async () => {
    const stranger = await signUpWithCompany(server.url);
    const theirs = await stranger.capture(composeKey({ number: 1 }));
    const [first, second, third] = await captureAll({ number: 1 }, { number: 2 }, { number: 3 });
    await batch('bookmark', [first, second]);
    await batch('unbookmark', [second]);
    const { body } = await batch('delete', [theirs, third]);
    expect(body.results).toMatchObject([{ ok: false, code: 'not_found' }, { ok: true }]);
    expect((await listed()).map(({ number, bookmarked }) => [number, bookmarked]).sort()).toEqual([
      [1, true],
      [2, false],
    ]);
    expect((await stranger.api.get(`/documents/${theirs.id}`)).status).toBe(200);
  });

  test('of more than 50 is refused', async () => {
    const { status, body } = await batch(
      'delete',
      Array.from({ length: 51 }, (_, n) => ({ id: `${n}` })),
    );
    expect([status, body.code]).toEqual([422, 'batch_too_large']);
  });
});
