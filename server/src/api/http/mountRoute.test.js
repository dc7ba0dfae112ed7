import { composeKey } from '#core';
import { signUpWithCompany } from '../../../../testing/apiClient.js';
import { startTestServer } from '../../../../testing/server.js';

let server, account, path;
beforeAll(async () => {
  server = await startTestServer();
  account = await signUpWithCompany(server.url);
  path = `/companies/${account.company.id}/documents`;
});
afterAll(() => server.close());

const capture = number => ({ accessKey: composeKey({ number }), source: 'manual' });

test('a write repeated with its Idempotency-Key gets the first reply, even at the same moment', async () => {
  const send = () => account.api.post(path, capture(1), { 'Idempotency-Key': 'once' });
  const replies = await Promise.all([send(), send(), send()]);
  expect(replies.map(reply => reply.status)).toEqual([201, 201, 201]);
  expect(new Set(replies.map(reply => reply.body.id)).size).toBe(1);
  expect(await account.api.post(path, capture(1))).toMatchObject({
    status: 409,
    body: { code: 'already_imported', id: replies[0].body.id },
  });
});

test('input that breaks a schema is refused with the field named', async () => {
  const { status, body } = await account.api.post(path, { ...capture(2), source: 'fax' });
  expect(status).toBe(422);
  expect(body.message).toMatch(/source/);
});

test('an unknown address gets an error in the usual shape', async () => {
  expect(await account.api.get('/nothing')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});

test('a capture that names no source counts as typed, and an empty key is too short', async () => {
  const { body } = await account.api.post(path, { accessKey: composeKey({ number: 3 }) });
  expect(body.source).toBe('manual');
  expect((await account.api.post(path, { accessKey: '' })).body.code).toBe('invalid_length');
});

test.each(['documents?type=&q=&cursor=&limit=', 'changes?cursor=&epoch=&limit=', 'export?month='])(
  'the blank parameters of %s count as absent',
  async address => {
    const { status, body } = await account.api.get(`/companies/${account.company.id}/${address}`);
    expect(status).toBe(200);
    expect(body.reset).toBeFalsy();
  },
);

test('a NUL in an id is refused on either database', async () => {
  const { body } = await account.api.get('/documents/%00');
  expect(['not_found', 'invalid_request']).toContain(body.code);
});

test.each(['multipart/form-data', 'multipart/form-data; boundary=x'])(
  'a broken upload of type %s is refused as the mistake of the client',
  async type => {
    const { body } = await account.api.post('/documents/extract-key', {}, { 'content-type': type });
    expect(body.code).toBe('invalid_request');
  },
);

test.each(['59', 'CF-e', 'cfe', 'CF-e SAT'])('type=%s lists the coupons', async type => {
  await account.api.post(path, { accessKey: composeKey({ model: '59', number: 4 }) });
  const { body } = await account.api.get(`${path}?type=${type}`);
  expect(body.items).toMatchObject([{ model: '59' }]);
});
