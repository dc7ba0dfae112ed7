import fc from 'fast-check';
import {
  brasiliaDay,
  composeKey,
  filterDocuments,
  FLAGS,
  formatCents,
  NOT_PURCHASES,
  searchDocuments,
  sumDocuments,
  formatTaxId,
  groupKey,
  MANIFESTATIONS,
  MODELS,
  STATUSES,
} from '#core';
import { signUpWithCompany, succeeded } from '../../../../testing/apiClient.js';
import { seedDocuments } from '../../../../testing/seedDocuments.js';
import { startTestServer } from '../../../../testing/server.js';
import { findTraces } from '../../../../testing/traces.js';
import { changeDocument } from '../records/records.js';
import { saveLines } from './indexing.js';

const DAY_MS = 86_400_000;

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
    inOrder: async query => (await succeeded(ask(query))).items.map(item => item.number),
    get: (route, query) =>
      succeeded(
        account.api.get(`/companies/${account.company.id}/${route}?${new URLSearchParams(query)}`),
      ),
    async add(keyFields, fields, lines = []) {
      const document = await account.capture(composeKey(keyFields));
      return server.services.db.transaction().execute(async db => {
        await saveLines(db, document, lines);
        return changeDocument(db, document, fields);
      });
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
    'Nº 4521',
    'NF-e nº4.521',
    'Nº 4521 / 1',
    `NFe${dairy.accessKey}`,
    dairy.accessKey.slice(-9),
    dairy.accessKey.slice(21, 36),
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
    flag: 'late',
    month: '2026-13',
    issuer: '123',
    from: '31/12/2026',
    cursor: 'x',
    limit: 501,
  })) {
    const { status, body } = await ask({ [name]: value });
    expect([status, body.message]).toEqual([422, expect.stringContaining(name)]);
  }
});

test('a search finds an item by its words, code, GTIN, order or amount, and gives that line', async () => {
  const { add, ask, get, numbers } = await openCompany();
  const rice = { description: 'ARROZ AGULHINHA T1 5KG', code: '0042', totalCents: 2590 };
  const bolt = {
    description: 'PARAF.SEXTAVADO AÇO 1,5MM',
    code: 'NF1020-B',
    gtin: '07891000100103',
    order: 'PC-4500123',
    totalCents: 123456,
  };
  await add({ number: 7001 }, { issuerName: 'Cerealista Teste', totalCents: 863850 }, [rice, bolt]);
  await add({ number: 7002 }, { issuerName: 'Arrozeira do Sul', totalCents: 86385 });

  for (const [q, line] of [
    ['aço sextav', bolt],
    ['paraf.sext 1,5', bolt],
    ['nf1020-b', bolt],
    ['7891000100103', bolt],
    ['pedido 4500123', bolt],
    ['1.234,56', bolt],
    ['cerealista arroz', rice],
    ['42', rice],
    ['8.638,50', undefined],
    ['R$ 8638,5', undefined],
    ['8638.50', undefined],
    ['8.638', undefined],
  ]) {
    const { items } = await succeeded(ask({ q }));
    expect([q, items.map(item => [item.number, item.matchedLine])]).toEqual([q, [[7001, line]]]);
  }
  expect(await numbers({ q: 'arroz' })).toEqual([7001, 7002]);
  expect(await get('item-matches', { q: 'arroz' })).toEqual({
    items: [{ accessKey: composeKey({ number: 7001 }), line: rice }],
    complete: true,
  });
  expect(await (await openCompany()).numbers({ q: 'arroz' })).toEqual([]);
});

test('the very number comes first, and pages go on past it with none lost or repeated', async () => {
  const { add, ask, inOrder } = await openCompany();
  for (const series of [1, 2]) await add({ number: 482, series });
  for (const number of [48213, 4820]) await add({ number });
  expect(await inOrder({ q: '000.000.482' })).toEqual([482, 482, 4820, 48213]);
  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await succeeded(ask({ q: '482', limit: 1, cursor }));
    seen.push(...page.items.map(({ number, series }) => `${number}/${series}`));
    cursor = page.nextCursor;
  }
  expect(seen).toEqual(['482/2', '482/1', '4820/1', '48213/1']);
});

test('a search follows a change of name, and deleted documents are listed only when asked for', async () => {
  const { add, api, numbers } = await openCompany();
  const document = await add({ number: 1 }, { issuerName: 'Provisória' });
  expect(await numbers({ q: 'provisoria' })).toEqual([1]);
  const renamed = { issuerName: 'Definitiva' };
  await server.services.db.transaction().execute(db => changeDocument(db, document, renamed));
  expect(await numbers({ q: 'provisoria' })).toEqual([]);
  expect(await numbers({ deleted: true })).toEqual([]);
  await succeeded(api.delete(`/documents/${document.id}`));
  expect(await numbers({ q: 'definitiva' })).toEqual([]);
  expect(await numbers({ q: 'definitiva', deleted: true, from: '2020-01-01' })).toEqual([1]);
});

test('an instalment is found by its amount, and is due only on a document that a sum counts', async () => {
  const { add, numbers, get } = await openCompany();
  const owing = (days, fields) => ({
    totalCents: 100_000,
    instalments: JSON.stringify([
      { dueDate: brasiliaDay(Date.now() + days * DAY_MS), cents: 33_334 },
    ]),
    ...fields,
  });
  for (const days of [-1, 0, 7, 8]) await add({ number: 100 + days }, owing(days));
  await add({ number: 200 }, owing(1, { verdict: 'cancelled' }));
  await add({ number: 300 }, { totalCents: 5 });
  expect(await numbers({ due: 7 })).toEqual([100, 107]);
  expect(await get('totals', { due: 7 })).toMatchObject({ count: 2, totalCents: 200_000 });
  expect(await numbers({ q: '333,34' })).toEqual([99, 100, 107, 108, 200]);
  expect((await get('item-matches', { q: '333,34' })).items).toEqual([]);
});

test("an erased company's words leave the index, and a lost index fills again", async () => {
  const [erased, kept] = [await openCompany(), await openCompany()];
  await kept.add({ number: 1 }, {}, [{ description: 'Zarabatana' }]);
  const document = await erased.add({ number: 1 }, { issuerName: 'Xilofones' }, [
    { description: 'Quiabo', gtin: '7899876543210' },
  ]);
  expect(await erased.numbers({ q: 'quiabo' })).toEqual([1]);
  const { db } = server.services;
  await db
    .transaction()
    .execute(inside => changeDocument(inside, document, { issuerName: 'Wolframio' }));
  expect(await erased.numbers({ q: 'wolframio' })).toEqual([1]);

  // The index stores each word without the start that it shares with the one before.
  const words = ['ilofones', 'olframio', 'uiabo', '99876543210'];
  expect(await findTraces(server, words)).not.toEqual([]);
  await succeeded(erased.api.delete('/account'));
  expect(await findTraces(server, words)).toEqual([]);

  for (const table of ['searchEntries', 'searchCursors']) await db.deleteFrom(table).execute();
  expect(await kept.numbers({ q: 'zarab' })).toEqual([1]);
});

const one = values => fc.constantFrom(...values);
const rarely = value => one([0, 0, 0, 0, value]);
const daysAgo = days => new Date(Date.now() - days * DAY_MS).toISOString();

const facts = fc.record({
  verdict: one([
    null,
    'authorized',
    'authorized',
    'authorized',
    'cancelled',
    'denied',
    'not_found',
  ]),
  authorizedAt: fc.option(fc.integer({ min: 770, max: 930 }).map(tenths => daysAgo(tenths / 10))),
  manifestation: one(['none', 'none', ...MANIFESTATIONS]),
  notAParty: rarely(1),
  concludedElsewhere: rarely(1),
  addressedElsewhere: rarely(1),
  cancelledByFile: rarely(1),
  correctedAt: one([null, daysAgo(1)]),
  arrivedAt: one([null, daysAgo(1)]),
  purpose: fc.oneof(one([null, 'normal', 'complement']), one([null, ...NOT_PURCHASES])),
  xmlFileId: one([null, 'a file']),
  xmlCheck: one([null, 'unverified', 'verified', 'verified', 'mismatch']),
});

test('the API and core agree on every flag, filter, search and sum', async () => {
  const { company, ask, get } = await openCompany();
  const { db } = server.services;
  const keys = await seedDocuments(db, company, 400);
  await db.transaction().execute(async inside => {
    for (const [n, fields] of fc.sample(facts, { seed: 12, numRuns: keys.length }).entries()) {
      await inside
        .updateTable('documents')
        .set(fields)
        .where('companyId', '=', company.id)
        .where('accessKey', '=', keys[n])
        .execute();
    }
  });
  const { items } = await succeeded(ask({ limit: 500 }));
  const ids = documents => documents.map(document => document.id);

  for (const flag of FLAGS) {
    const flagged = items.filter(item => item.flags.includes(flag));
    expect(flagged.length).toBeGreaterThan(0);
    const found = await succeeded(ask({ flag, limit: 500 }));
    expect([flag, ids(found.items)]).toEqual([flag, ids(flagged)]);
  }

  const day = one(items).map(item => item.createdAt.slice(0, 10));
  const texts = item => [
    item.issuerName ?? '',
    item.accessKey,
    item.accessKey.slice(item.number % 40),
    String(item.number),
    formatTaxId(item.issuerCnpj),
    formatCents(item.totalCents ?? 0),
  ];
  const q = fc
    .tuple(one(items.flatMap(texts)), fc.oneof(fc.nat(6), fc.nat(50)))
    .map(([text, end]) => text.slice(0, end));
  const sometimes = value => fc.oneof({ arbitrary: fc.constant(''), weight: 5 }, value);
  const filters = {
    type: sometimes(one(MODELS)),
    status: sometimes(one(STATUSES)),
    flag: sometimes(one(FLAGS)),
    manifestation: sometimes(one(MANIFESTATIONS)),
    bookmarked: sometimes(fc.constant(true)),
    issuer: sometimes(one(items).map(item => item.issuerCnpj)),
    month: sometimes(one(items).map(item => item.issueMonth)),
    from: sometimes(day),
    to: sometimes(day),
    q: fc.oneof(fc.constant(''), q, q),
    // A small page is filled from the newest documents, and a large one from the text index.
    limit: one([1, 3, 30]),
  };

  await fc.assert(
    fc.asyncProperty(fc.record(filters), async query => {
      const expected = searchDocuments(filterDocuments(items, query, Date.now()), query.q);
      expect(ids((await succeeded(ask(query))).items)).toEqual(ids(expected.slice(0, query.limit)));
      expect(await get('totals', query)).toEqual(sumDocuments(expected));
    }),
    { seed: 6, numRuns: 250 },
  );
});
