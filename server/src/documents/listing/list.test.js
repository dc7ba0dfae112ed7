import fc from 'fast-check';
import {
  composeKey,
  filterDocuments,
  formatTaxId,
  groupKey,
  MANIFESTATIONS,
  MODELS,
  STATUSES,
} from '#core';
import { signUpWithCompany, succeeded } from '../../../../testing/apiClient.js';
import { seedDocuments } from '../../../../testing/seedDocuments.js';
import { startTestServer } from '../../../../testing/server.js';
import { changeDocument } from '../records/records.js';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

async function openCompany() {
  const account = await signUpWithCompany(server.url);
  const ask = query =>
    account.api.get(`/companies/${account.company.id}/documents?${new URLSearchParams(query)}`);
  return {
    ...account,
    ask,
    numbers: async query =>
      (await succeeded(ask(query))).items.map(item => item.number).sort((a, b) => a - b),
    async add(keyFields, fields) {
      const document = await account.capture(composeKey(keyFields));
      return server.services.db.transaction().execute(db => changeDocument(db, document, fields));
    },
  };
}

test('pages hold each document once, newest first, while others are being added', async () => {
  const { company, ask, capture } = await openCompany();
  const keys = await seedDocuments(server.services.db, company, 30);
  const seen = [];
  let cursor = '';
  do {
    const page = await succeeded(ask({ limit: 10, cursor }));
    seen.push(...page.items.map(item => item.accessKey));
    cursor = page.nextCursor;
    await capture(composeKey({ number: seen.length }));
  } while (cursor);
  expect(seen).toEqual(keys.reverse());
});

test('a search finds a key, a CNPJ, a number or a name, however it is typed', async () => {
  const { add, numbers } = await openCompany();
  const dairy = await add({ number: 4521 }, { issuerName: 'Laticínios São João S/A' });
  await add(
    { number: 77, issuerCnpj: '12ABC34501DE35', code: 14521999 },
    { issuerName: '100% Aço' },
  );

  for (const q of [
    groupKey(dairy.accessKey),
    dairy.accessKey.slice(-4),
    dairy.accessKey.slice(20, 40),
    formatTaxId(dairy.issuerCnpj),
    '4521',
    '000.004.521',
    'SAO JOAO s.a.',
    'joão laticinios',
  ]) {
    expect([q, await numbers({ q })]).toEqual([q, [4521]]);
  }
  expect(await numbers({ q: '12.abc.345/01de-35' })).toEqual([77]);
  expect(await numbers({ q: "x%' or 1=1 --" })).toEqual([]);
});

test('a document with no day is in every range that touches its month', async () => {
  const { add, numbers } = await openCompany();
  await add({ number: 1, issueMonth: '2026-11' });
  await add({ number: 2, issueMonth: '2026-11' }, { issueDate: '2026-11-05' });
  await add({ number: 3, issueMonth: '2026-11' }, { issueDate: '2026-12-01' });
  expect(await numbers({ from: '2026-11-20', to: '2026-11-21' })).toEqual([1]);
  expect(await numbers({ to: '2026-11-05' })).toEqual([1, 2]);
  expect(await numbers({ from: '2026-12-01' })).toEqual([3]);
  expect(await numbers({ from: '2026-12-01', to: '2026-11-01' })).toEqual([]);
});

test('blank parameters filter nothing, and a bad one is named', async () => {
  const { add, ask, numbers } = await openCompany();
  await add({ number: 1, model: '57' });
  expect(
    await numbers({ type: '', status: '', q: '', from: '', to: '', cursor: '', limit: '' }),
  ).toEqual([1]);
  expect(await numbers({ type: 'CT-e' })).toEqual([1]);
  for (const [name, value] of Object.entries({
    type: '58',
    from: '31/12/2026',
    cursor: 'x',
    limit: 501,
  })) {
    const { status, body } = await ask({ [name]: value });
    expect([status, body.message]).toEqual([422, expect.stringContaining(name)]);
  }
});

test('the API and the device choose the same documents for any filters', async () => {
  const { company, ask } = await openCompany();
  await seedDocuments(server.services.db, company, 400);
  const { items } = await succeeded(ask({ limit: 500 }));
  const one = values => fc.constantFrom(...values);
  const day = one(items).map(item => item.createdAt.slice(0, 10));
  const texts = item => [
    item.issuerName ?? '',
    item.accessKey,
    String(item.number),
    item.issuerCnpj,
    item.accessKey.slice(-4),
  ];
  const q = fc
    .tuple(one(items.flatMap(texts)), fc.oneof(fc.nat(6), fc.nat(50)))
    .map(([text, end]) => text.slice(0, end));
  const sometimes = value => fc.oneof({ arbitrary: fc.constant(''), weight: 2 }, value);
  const filters = {
    type: one(MODELS),
    status: one(STATUSES),
    manifestation: one(MANIFESTATIONS),
    bookmarked: fc.constant(true),
    q,
    from: day,
    to: day,
  };

  await fc.assert(
    fc.asyncProperty(
      fc.record(
        Object.fromEntries(
          Object.entries(filters).map(([name, value]) => [name, sometimes(value)]),
        ),
      ),
      async query => {
        const found = (await succeeded(ask({ ...query, limit: 500 }))).items;
        expect(found.map(item => item.id)).toEqual(
          filterDocuments(items, query).map(item => item.id),
        );
      },
    ),
    { seed: 6, numRuns: 200 },
  );
});
