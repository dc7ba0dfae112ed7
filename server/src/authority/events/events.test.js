import { composeKey, eventOutcome, offeredEvents } from '#core';
import { giveCertificate, passTime, useAuthority } from '../../../../testing/authority.js';
import { sampleXml } from '../../../../testing/sampleXml.js';
import { HOUR, MINUTE, SECOND } from '../jobs/pacing.js';

const world = useAuthority({ answerWaitMs: 3000 });
const NFE_EVENT = 'NFeRecepcaoEvento4';
const REASON = 'Mercadoria recusada na doca';

const IN_DOUBT = { state: 'sending', authorityCode: 'event_outcome_unknown' };

let lastNumber = 0;
const nextKey = fields => composeKey({ number: ++lastNumber, ...fields });
const statesOf = document => document.events.map(event => event.state);
const answersTo = account => account.calls('Evento').map(call => call.cStat);

async function authorized(fields, company) {
  const account = await world.open(company);
  return [account, await account.consult(await account.capture(nextKey(fields)))];
}

test('"Aware" is accepted, names its sender, is kept as XML, and brings the full form', async () => {
  const [account, document] = await authorized();
  const { status, body } = await account.api.post(`/documents/${document.id}/events`, {
    code: '210210',
  });
  const event = {
    code: '210210',
    state: 'accepted',
    protocol: expect.stringMatching(/^\d{15}$/),
    createdByEmail: account.email,
  };
  expect([status, body]).toMatchObject([201, event]);
  await world.server.services.jobs.idle();
  expect(await account.read(document)).toMatchObject({
    manifestation: 'aware',
    pdfKind: 'full',
    events: [event],
  });
  const files = await world.server.services.db
    .selectFrom('documentFiles')
    .select('kind')
    .where('documentId', '=', document.id)
    .execute();
  expect(files.map(file => file.kind).sort()).toEqual(['event', 'xml']);
});

test.each([
  ['210200', 'confirmed', 'full'],
  ['210220', 'unknown', 'summary'],
  ['210240', 'not_performed', 'full'],
])(
  '%s makes the NF-e %s, and no other manifestation follows',
  async (code, manifestation, pdfKind) => {
    const [account, document] = await authorized();
    expect(await account.declare(document, code, REASON)).toMatchObject({ manifestation, pdfKind });
    const { status, body } = await account.post(`/documents/${document.id}/events`, {
      code: '210210',
    });
    expect([status, body.code]).toEqual([422, 'manifestation_concluded']);
  },
);

test("the server enforces the sheet's rules, and sends nothing that breaks them", async () => {
  const [account, nfe] = await authorized();
  const cte = await account.capture(nextKey({ model: '57' }));
  for (const [{ id }, request, code] of [
    [nfe, { code: '210240', justification: 'dez letras' }, 'justification_too_short'],
    [nfe, { code: '210240' }, 'justification_too_short'],
    [nfe, { code: '610110', justification: REASON }, 'disagreement_cte_only'],
    [nfe, { code: '110111', justification: REASON }, 'event_unknown'],
    [cte, { code: '610110', justification: 'x'.repeat(256) }, 'justification_too_long'],
    [cte, { code: '210200' }, 'manifestation_nfe_only'],
  ]) {
    const { status, body } = await account.post(`/documents/${id}/events`, request);
    expect([status, body.code]).toEqual([422, code]);
  }
  expect(answersTo(account)).toEqual([]);
});

test('of two opposite declarations made at once, only one is sent', async () => {
  const [account, { id }] = await authorized();
  const replies = await Promise.all(
    ['210200', '210220'].map(code => account.post(`/documents/${id}/events`, { code })),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([201, 422]);
  expect(answersTo(account)).toEqual([135]);
});

test('a company in SP disputes a CT-e issued in MT at MT, with cOrgao 51 and a clean text', async () => {
  const [account, document] = await authorized({ model: '57', uf: 'MT' }, { uf: 'SP' });
  expect(
    await account.declare(document, '610110', 'Frete “CIF” & pedágio\nnão contratados'),
  ).toMatchObject({
    disputed: true,
    events: [{ state: 'accepted', justification: 'Frete "CIF" & pedágio não contratados' }],
  });
  expect(account.calls('Evento')).toMatchObject([
    { authorizer: 'MT', body: expect.stringContaining('<cOrgao>51</cOrgao>') },
  ]);
});

test.each([
  ['55', '210200', 573, { manifestation: 'confirmed' }],
  ['67', '610110', 631, { disputed: true }],
])(
  'when the reply to model %s is lost, the duplicate that the retry gets is an acceptance',
  async (model, code, duplicate, effect) => {
    const [account, document] = await authorized({ model });
    world.sandbox.fault({ kind: 'lose-reply' });
    expect((await account.declare(document, code, REASON)).events).toMatchObject([IN_DOUBT]);
    await passTime(world.server, MINUTE);
    expect(answersTo(account)).toEqual([135, duplicate]);
    expect(await account.read(document)).toMatchObject({
      ...effect,
      events: [{ state: 'accepted', authorityCode: null }],
    });
  },
);

test.each([
  ['55', '210240', { manifestation: 'none', concludedElsewhere: true, pdfKind: 'full' }],
  ['57', '610110', { disputed: false }],
])("the accountant's event on model %s is not shown as ours", async (model, code, facts) => {
  const [account, document] = await authorized({ model });
  world.sandbox.declare(account.company.cnpj, document.accessKey, code);
  const after = await account.declare(document, code, REASON);
  expect(after).toMatchObject({
    ...facts,
    events: [{ state: 'rejected', authorityCode: 'event_registered_elsewhere', protocol: null }],
  });
  expect(offeredEvents(after)).toEqual([]);
  expect(after.flags).not.toContain('not_arrived');
});

test('nor is it after a send that certainly never arrived, or when it is older than ours', async () => {
  for (const [model, code, fault] of [
    ['55', '210240', { kind: 'reply', cStat: 296 }],
    ['55', '210240', { kind: 'http', status: 403 }],
    ['57', '610110', { kind: 'down' }],
  ]) {
    const [account, document] = await authorized({ model });
    world.sandbox.declare(account.company.cnpj, document.accessKey, code);
    world.clock.advance(HOUR);
    world.sandbox.fault(fault);
    await account.declare(document, code, REASON);
    await passTime(world.server, MINUTE);
    expect((await account.read(document)).events).toMatchObject([
      { state: 'rejected', authorityCode: 'event_registered_elsewhere' },
    ]);
  }
});

test('awareness that other software declared counts as ours', async () => {
  const [account, document] = await authorized();
  world.sandbox.declare(account.company.cnpj, document.accessKey, '210210');
  expect(await account.declare(document, '210210')).toMatchObject({
    manifestation: 'aware',
    pdfKind: 'full',
  });
});

test('an event on a key that the authority lacks declares nothing until the note appears', async () => {
  const account = await world.open();
  const document = await account.capture(composeKey({ number: 2404 }));
  const unlinked = await account.declare(document, '210200');
  expect(unlinked).toMatchObject({ status: 'not_found', manifestation: 'none' });
  expect(eventOutcome(unlinked.events[0])).toMatchObject({ ok: false, code: 'event_unlinked' });
  expect(offeredEvents(unlinked)).toEqual([]);

  world.sandbox.load(sampleXml(document.accessKey, { recipientCnpj: account.company.cnpj }), {
    authorizedAt: world.clock.now(),
  });
  const linked = await account.consult(document);
  expect(linked).toMatchObject({
    status: 'authorized',
    manifestation: 'confirmed',
    pdfKind: 'full',
  });
  expect(linked.events.map(event => eventOutcome(event).ok)).toEqual([true]);
});

test('a lost reply stays unknown through any passing refusal, however long, until it is settled', async () => {
  const [account, document] = await authorized();
  world.sandbox.fault({ service: NFE_EVENT, kind: 'lose-reply' });
  for (const cStat of [286, 296, 656, 225])
    world.sandbox.fault({ service: NFE_EVENT, kind: 'reply', cStat });
  world.sandbox.fault({ service: NFE_EVENT, kind: 'http', status: 503, times: 26 });
  world.sandbox.fault({ service: NFE_EVENT, kind: 'reply', cStat: 281 });
  await account.declare(document, '210240', REASON);
  for (const wait of [5 * SECOND, 2 * HOUR, 7 * 24 * HOUR]) {
    expect(await account.read(document)).toMatchObject({
      manifestation: 'none',
      events: [IN_DOUBT],
    });
    await passTime(world.server, wait);
  }
  expect(await account.read(document)).toMatchObject({
    status: 'authorized',
    manifestation: 'not_performed',
    events: [{ state: 'accepted' }],
  });
});

test.each([
  ['55', 410, '210210', 650, 'cancelled'],
  ['55', 403, '210220', 651, 'denied'],
  ['57', 410, '610110', 218, 'cancelled'],
  ['57', 403, '610110', 205, 'denied'],
])(
  'model %s number %i: %s is refused with %i, and the document is found %s',
  async (model, number, code, cStat, status) => {
    const account = await world.open();
    const after = await account.declare(
      await account.capture(composeKey({ model, number })),
      code,
      REASON,
    );
    expect(answersTo(account)).toEqual([cStat]);
    expect(after.status).toBe(status);
    expect(after.events.at(-1)).toMatchObject({
      state: 'rejected',
      authorityCode: 'event_on_void_document',
    });
  },
);

test('655 reveals a conclusive event, so the XML is fetched and nothing more is offered', async () => {
  const [account, document] = await authorized();
  world.sandbox.declare(account.company.cnpj, document.accessKey, '210200');
  const after = await account.declare(document, '210210');
  expect(answersTo(account)).toEqual([655]);
  expect(after).toMatchObject({ manifestation: 'none', concludedElsewhere: true, pdfKind: 'full' });
  expect(offeredEvents(after)).toEqual([]);
});

test.each([
  ['55', '210200', 575, true],
  ['57', '610110', 755, false],
])(
  "on another company's model %s, %s gets %i and is offered no more",
  async (model, code, cStat, notAParty) => {
    const account = await world.open();
    const key = world.sandbox.issue(nextKey({ model }), '11444777000161');
    const after = await account.declare(await account.capture(key), code, REASON);
    expect([answersTo(account), after.notAParty, offeredEvents(after)]).toEqual([
      [cStat],
      notAParty,
      [],
    ]);
  },
);

test("a rejection keeps the authority's message, changes nothing, and can be followed by another event", async () => {
  const account = await world.open();
  const xml = sampleXml(nextKey(), { recipientCnpj: account.company.cnpj });
  const key = world.sandbox.load(xml, { authorizedAt: world.clock.now() - 11 * 24 * HOUR });
  const document = await account.consult(await account.capture(key));
  expect(await account.declare(document, '210210')).toMatchObject({
    status: 'authorized',
    manifestation: 'none',
    events: [
      { state: 'rejected', protocol: null, authorityMessage: expect.stringMatching(/prazo.*596/) },
    ],
  });
  expect((await account.declare(document, '210200')).manifestation).toBe('confirmed');
});

test("a document's events keep their order while the first is being retried", async () => {
  const [account, document] = await authorized();
  world.sandbox.fault({ service: NFE_EVENT, kind: 'down' });
  await account.declare(document, '210210');
  world.clock.advance(1);
  expect(statesOf(await account.declare(document, '210200'))).toEqual(['sending', 'queued']);
  await passTime(world.server, MINUTE);
  expect(await account.read(document)).toMatchObject({
    manifestation: 'confirmed',
    events: [{ state: 'accepted' }, { state: 'accepted' }],
  });
});

test('an outage shows error after three tries, and the event goes through when it ends', async () => {
  const [account, document] = await authorized();
  world.sandbox.fault({ service: NFE_EVENT, kind: 'down', times: 4 });
  await account.declare(document, '210200');
  await passTime(world.server, 5 * SECOND);
  expect(await account.read(document)).toMatchObject({
    status: 'error',
    manifestation: 'none',
    waitingUntil: expect.any(String),
  });
  await passTime(world.server, HOUR);
  expect(await account.read(document)).toMatchObject({
    status: 'authorized',
    manifestation: 'confirmed',
    waitingUntil: null,
  });
});

test('after a day in which it never got through, the event is given up, and may be sent again', async () => {
  const account = await world.open();
  const document = await account.capture(composeKey({ number: 503 }));
  await account.declare(document, '210200');
  await passTime(world.server, 25 * HOUR);
  expect((await account.read(document)).events).toMatchObject([
    { state: 'rejected', authorityCode: 'authority_unreachable' },
  ]);
});

test('an event that waits out a block is not sent with a certificate that has expired meanwhile', async () => {
  const [account, document] = await authorized();
  await giveCertificate(account, { validUntil: world.clock.now() + MINUTE });
  world.sandbox.fault({ service: NFE_EVENT, kind: 'reply', cStat: 656 });
  expect(statesOf(await account.declare(document, '210200'))).toEqual(['queued']);
  world.clock.advance(25 * HOUR);
  await world.server.services.jobs.idle();
  expect((await account.read(document)).events).toMatchObject([
    { state: 'rejected', authorityCode: 'certificate_lapsed' },
  ]);
  expect(answersTo(account)).toEqual([656]);
});

test('a repeated request is one event, which can be withdrawn only until it is sent', async () => {
  const [account, document] = await authorized();
  const path = `/documents/${document.id}`;
  const send = key =>
    account.post(`${path}/events`, { code: '210200' }, { 'idempotency-key': key });
  const cancel = async operationId =>
    (await account.post(`${path}/cancel`, { kind: 'event', operationId })).body.cancelled;

  world.sandbox.fault({ service: NFE_EVENT, kind: 'reply', cStat: 656 });
  expect((await send('first')).body.id).toBe((await send('first')).body.id);
  expect(await cancel('first')).toBe(true);
  await passTime(world.server, 2 * HOUR);
  expect(await account.read(document)).toMatchObject({ events: [], waitingUntil: null });

  world.sandbox.fault({ service: NFE_EVENT, kind: 'lose-reply' });
  await send('second');
  expect(await cancel('second')).toBe(false);
  await passTime(world.server, MINUTE);
  expect([await cancel('second'), await cancel('never-arrived')]).toEqual([false, true]);
  expect(answersTo(account)).toEqual([656, 135, 573]);
});

test('a slow authority does not hold a request: the answer follows it', async () => {
  const [account, document] = await authorized();
  const other = await account.capture(nextKey({ model: '65' }));
  world.sandbox.fault({ kind: 'slow', ms: 7000, times: 2 });
  const [event, consult] = await Promise.all([
    account.api.post(`/documents/${document.id}/events`, { code: '210220' }),
    account.api.post(`/documents/${other.id}/consult`),
  ]);
  expect([event.body.state, consult.status, consult.body.consulting]).toEqual([
    'sending',
    202,
    true,
  ]);
  await world.server.services.jobs.idle();
  expect((await account.read(document)).manifestation).toBe('unknown');
  expect((await account.read(other)).status).toBe('authorized');
});

test('an event that was imported and then registered shows once', async () => {
  const account = await world.open();
  const document = await account.capture(composeKey({ number: 9001 }));
  const xml = `<procEventoNFe><infEvento><chNFe>${document.accessKey}</chNFe><tpEvento>210200</tpEvento></infEvento><infEvento><cStat>135</cStat></infEvento></procEventoNFe>`;
  await account.api.upload(`/companies/${account.company.id}/files`, xml);
  expect((await account.read(document)).events).toMatchObject([{ origin: 'imported' }]);
  const { events } = await account.declare(document, '210200');
  expect(events).toMatchObject([{ code: '210200', state: 'accepted', origin: 'user' }]);
});
