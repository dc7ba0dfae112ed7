import { composeKey, consultOutcome, eventsReleasingXml, offeredEvents } from '#core';
import { giveCertificate, passTime, useAuthority } from '../../../../testing/authority.js';
import { sampleXml } from '../../../../testing/sampleXml.js';
import { examine } from '../../formats/model/signature.js';
import { HOUR, MINUTE, SECOND } from '../jobs/pacing.js';

const world = useAuthority();
const CONSULT = 'NFeConsultaProtocolo4';
const FETCH = 'NFeDistribuicaoDFe';

let lastNumber = 0;
const nextKey = fields => composeKey({ number: ++lastNumber, ...fields });

test('Consult answers with the verdict, the protocol, the issuer and the total', async () => {
  const account = await world.open();
  const { id } = await account.capture(nextKey());
  const { status, body } = await account.api.post(`/documents/${id}/consult`);
  expect(status).toBe(200);
  expect(body).toMatchObject({
    status: 'authorized',
    protocol: expect.stringMatching(/^\d{15}$/),
    issuerName: expect.any(String),
    totalCents: expect.any(Number),
    lastConsultedAt: expect.any(String),
    consulting: false,
    pdfKind: 'summary',
    manifestation: 'none',
  });
  expect(account.calls('Evento')).toEqual([]);
});

test('each model goes to the authorizer of its issuer and emission type', async () => {
  const account = await world.open({ uf: 'SP' });
  for (const fields of [
    { uf: 'MA' },
    { uf: 'PR', emissionType: '6' },
    { uf: 'BA', model: '65' },
    { uf: 'PE', model: '57' },
    { uf: 'MG', model: '67' },
    { uf: 'MT', model: '57', emissionType: '7' },
  ]) {
    const document = await account.consult(await account.capture(nextKey(fields)));
    expect(document.status).toBe('authorized');
  }
  const asked = account.calls('Consulta').map(call => call.authorizer);
  expect(asked).toEqual(['SVAN', 'SVC-AN', 'SVRS', 'SVSP', 'MG', 'SVRS']);
});

test("a key that the contingency authorizer does not know is put to the state's too", async () => {
  const account = await world.open();
  world.sandbox.fault({ service: CONSULT, kind: 'reply', cStat: 217 });
  const document = await account.consult(await account.capture(nextKey({ emissionType: '7' })));
  expect(document.status).toBe('authorized');
  expect(account.calls(CONSULT).map(call => call.authorizer)).toEqual(['SVC-RS', 'SP']);
});

test('cancelled and denied are answers, and an unknown key is a failure', async () => {
  const account = await world.open();
  const ask = async number => account.consult(await account.capture(composeKey({ number })));
  const [cancelled, denied, unknown] = [await ask(410), await ask(403), await ask(404)];
  expect(cancelled).toMatchObject({ status: 'cancelled', events: [{ code: '110111' }] });
  expect(denied).toMatchObject({ status: 'denied', pdfUrl: null });
  expect(unknown.status).toBe('not_found');
  expect([cancelled, denied, unknown].map(each => consultOutcome(each).code)).toEqual([
    null,
    null,
    'unknown_to_authority',
  ]);
  expect(account.calls(FETCH)).toEqual([]);
});

test('not_found can become authorized and then cancelled, but never the other way', async () => {
  const account = await world.open();
  const document = await account.capture(nextKey());
  const statusAfter = async cStat => {
    if (cStat) world.sandbox.fault({ service: CONSULT, kind: 'reply', cStat });
    return (await account.consult(document)).status;
  };
  expect(await statusAfter(217)).toBe('not_found');
  expect(await statusAfter()).toBe('authorized');
  expect(await statusAfter(217)).toBe('authorized');
  expect(await statusAfter(526)).toBe('authorized');
  world.sandbox.cancel(document.accessKey);
  expect(await statusAfter()).toBe('cancelled');
  expect(await statusAfter(100)).toBe('cancelled');
});

test('three failed tries give error, keep the verdict and the PDF, and a retry brings it back', async () => {
  const account = await world.open();
  const before = await account.consult(await account.capture(nextKey()));
  world.sandbox.fault({ service: CONSULT, kind: 'down', times: 2 });
  world.sandbox.fault({ service: CONSULT, kind: 'reply', cStat: 108 });
  expect(await account.consult(before)).toMatchObject({ status: 'authorized', consulting: true });
  await passTime(world.server, HOUR);
  expect(account.calls(CONSULT)).toHaveLength(1 + 3);
  expect(await account.read(before)).toMatchObject({
    status: 'error',
    consulting: false,
    authorityCode: 'authority_unreachable',
    verdict: 'authorized',
    verdictAt: before.verdictAt,
    pdfUrl: before.pdfUrl,
  });
  expect(await account.consult(before)).toMatchObject({
    status: 'authorized',
    authorityCode: null,
  });
});

test.each([
  [252, 'authority_refused'],
  [280, 'certificate_refused'],
])(
  'refusal %i gives error at once, with its message and no retry',
  async (cStat, authorityCode) => {
    const account = await world.open();
    world.sandbox.fault({ service: CONSULT, kind: 'reply', cStat });
    const document = await account.consult(await account.capture(nextKey()));
    expect(document).toMatchObject({ status: 'error', authorityCode, consulting: false });
    expect(document.authorityMessage).toContain(`(${cStat})`);
  },
);

test.each([
  ['286', { kind: 'reply', cStat: 286 }],
  ['one HTTP 403', { kind: 'http', status: 403 }],
])('%s is tried again, and does not condemn the certificate', async (_, fault) => {
  const account = await world.open();
  const document = await account.capture(nextKey());
  world.sandbox.fault({ service: CONSULT, ...fault });
  expect(await account.consult(document)).toMatchObject({ consulting: true, authorityCode: null });
  await passTime(world.server, 2 * SECOND);
  expect((await account.read(document)).status).toBe('authorized');
});

test('three 403s in a row do, until a new certificate clears the error', async () => {
  const account = await world.open();
  const document = await account.consult(await account.capture(nextKey()));
  world.sandbox.fault({ service: CONSULT, kind: 'http', status: 403, times: 3 });
  await account.consult(document);
  await passTime(world.server, 5 * SECOND);
  expect(await account.read(document)).toMatchObject({
    status: 'error',
    authorityCode: 'certificate_refused',
  });
  await giveCertificate(account);
  expect(await account.read(document)).toMatchObject({ status: 'authorized', authorityCode: null });
});

test('an NF-e that its state does not know is put to SVRS, whose own refusal is ignored', async () => {
  const account = await world.open();
  const key = world.sandbox.load(sampleXml(nextKey()), { authorizer: 'SVRS' });
  expect((await account.consult(await account.capture(key))).status).toBe('authorized');
  const unknown = await account.consult(await account.capture(composeKey({ number: 1404 })));
  expect(unknown).toMatchObject({
    status: 'not_found',
    authorityMessage: expect.stringContaining('(217)'),
  });
  expect(account.calls(CONSULT).map(call => `${call.authorizer} ${call.cStat}`)).toEqual([
    'SP 217',
    'SVRS 100',
    'SP 217',
    'SVRS 226',
  ]);
});

test.each([
  ['latin1', 'operação concluída'],
  ['null-entity', 'Autorizado'],
  ['ampersand', 'A & B'],
])('a reply with %s is read', async (how, words) => {
  const account = await world.open();
  world.sandbox.fault({ service: CONSULT, kind: 'untidy', how });
  expect(await account.consult(await account.capture(nextKey({ model: '65' })))).toMatchObject({
    status: 'authorized',
    authorityMessage: expect.stringContaining(words),
  });
});

test('the reason why no XML is served is kept, and it is not asked for again', async () => {
  const account = await world.open();
  const { cnpj } = account.company;
  const now = world.clock.now();
  const old = sampleXml(nextKey(), { recipientCnpj: cnpj });
  const keys = {
    too_old: world.sandbox.load(old, { authorizedAt: now - 91 * 24 * HOUR }),
    own_issue: world.sandbox.load(sampleXml(nextKey({ issuerCnpj: cnpj })), { authorizedAt: now }),
  };
  for (const [notServed, key] of Object.entries(keys)) {
    const document = await account.consult(await account.consult(await account.capture(key)));
    expect(document).toMatchObject({ status: 'authorized', notServed, waitingUntil: null });
    expect(eventsReleasingXml(document, now)).toEqual([]);
  }
  expect(account.calls(FETCH).map(call => call.cStat)).toEqual([632, 641]);
});

test('"not a party" outranks an imported XML that names the company', async () => {
  const account = await world.open();
  const key = world.sandbox.load(sampleXml(nextKey()), { authorizedAt: world.clock.now() });
  const forged = sampleXml(key, { recipientCnpj: account.company.cnpj });
  const { body } = await account.api.upload(`/companies/${account.company.id}/files`, forged);
  const document = await account.consult(body.results[0]);
  expect(document.flags).toContain('other_recipient');
  expect(offeredEvents(document, world.clock.now())).toEqual([]);
});

test('a matching digest does not end the wait for the signed original', async () => {
  const account = await world.open();
  const xml = sampleXml(nextKey(), { recipientCnpj: account.company.cnpj });
  const [digest] = examine(Buffer.from(xml)).digests;
  const registered = xml.replace(/<digVal>[^<]*/, `<digVal>${digest}`);
  world.sandbox.load(registered, { authorizedAt: world.clock.now() });
  const { body } = await account.api.upload(`/companies/${account.company.id}/files`, xml);
  expect((await account.consult(body.results[0])).xmlCheck).toBe('verified');
  const { id } = await account.declare(body.results[0], '210210');
  expect(String((await account.api.get(`/documents/${id}/xml`)).body)).toBe(registered);
});

test('tapping Consult does not use up the retries for a late XML', async () => {
  const account = await world.open();
  const document = await account.consult(await account.capture(nextKey()));
  world.sandbox.fault({ service: FETCH, kind: 'hold-xml', times: 9 });
  await account.declare(document, '210210');
  for (let taps = 0; taps < 8; taps++) await account.consult(document);
  await passTime(world.server, MINUTE);
  expect((await account.read(document)).pdfKind).toBe('full');
});

test('a cancellation that a fetch reveals is consulted, for its time and its file', async () => {
  const account = await world.open();
  const document = await account.consult(await account.capture(nextKey()));
  world.sandbox.fault({ service: FETCH, kind: 'hold-xml' });
  await account.declare(document, '210210');
  world.sandbox.cancel(document.accessKey);
  const cancelledAt = new Date(world.clock.now() - (world.clock.now() % SECOND)).toISOString();
  await passTime(world.server, MINUTE);
  const { events, ...now } = await account.read(document);
  expect(now).toMatchObject({ status: 'cancelled', cancelledAt });
  expect(events.map(event => event.code)).toContain('110111');
});

test('a CF-e stays pending, and Consult says why', async () => {
  const account = await world.open();
  const { id } = await account.capture(nextKey({ model: '59' }));
  const { status, body } = await account.post(`/documents/${id}/consult`);
  expect([status, body.code]).toEqual([422, 'consult_unavailable']);
});

test('a missing or expired certificate gives the specified message', async () => {
  const account = await world.open({ certificate: false });
  const { id } = await account.capture(nextKey());
  const messages = async () => [
    (await account.post(`/documents/${id}/consult`)).body.message,
    (await account.post(`/documents/${id}/events`, { code: '210210' })).body.message,
  ];
  expect(await messages()).toEqual(Array(2).fill('Upload a digital certificate in Settings'));
  const { validUntil } = await giveCertificate(account, { validUntil: world.clock.now() + HOUR });
  await passTime(world.server, 26 * HOUR);
  const day = validUntil.split('-').reverse().join('/');
  expect(await messages()).toEqual(Array(2).fill(`Certificate expired on ${day}`));
  expect(account.calls()).toEqual([]);
});

test('an NF-e addressed to another CNPJ is flagged, and is not fetched again', async () => {
  const account = await world.open();
  const key = world.sandbox.load(sampleXml(nextKey()), { authorizedAt: world.clock.now() });
  const document = await account.consult(await account.capture(key));
  expect(document).toMatchObject({ status: 'authorized', notAParty: true, issuerName: null });
  await account.consult(document);
  expect(account.calls(FETCH)).toHaveLength(1);
});

test('an imported copy whose digest differs is flagged until the true one is fetched', async () => {
  const account = await world.open();
  const key = nextKey();
  const genuine = { recipientCnpj: account.company.cnpj, itemCents: 100 };
  world.sandbox.load(sampleXml(key, genuine), { authorizedAt: world.clock.now() });
  const forged = sampleXml(key, { ...genuine, itemCents: 999 });
  const { body } = await account.api.upload(`/companies/${account.company.id}/files`, forged);
  const [document] = body.results;
  expect(await account.consult(document)).toMatchObject({ xmlCheck: 'mismatch', totalCents: 100 });
  expect(await account.declare(document, '210210')).toMatchObject({
    xmlCheck: 'verified',
    totalCents: 100,
    details: { importedCopyDiffers: true },
  });
});

test('with no digest from the authority, an imported XML stays unverified and in place', async () => {
  const account = await world.open();
  const xml = sampleXml(nextKey(), { issuerName: 'Fornecedor Real' });
  const { body } = await account.api.upload(`/companies/${account.company.id}/files`, xml);
  await account.consult(body.results[0]);
  expect(await account.declare(body.results[0], '210210')).toMatchObject({
    status: 'authorized',
    xmlCheck: 'unverified',
    issuerName: 'Fornecedor Real',
  });
});

test('when only the summary is served after "Aware", the full form comes on a later try', async () => {
  const account = await world.open();
  const document = await account.consult(await account.capture(nextKey()));
  world.sandbox.fault({ service: FETCH, kind: 'hold-xml', times: 2 });
  expect(await account.declare(document, '210210')).toMatchObject({
    manifestation: 'aware',
    pdfKind: 'summary',
    waitingUntil: new Date(world.clock.now() + 30 * SECOND).toISOString(),
  });
  await passTime(world.server, 10 * MINUTE);
  expect(await account.read(document)).toMatchObject({ pdfKind: 'full', waitingUntil: null });
});

test('"Consult after capture" is off at first, and consults every capture once on', async () => {
  const account = await world.open();
  const before = await account.capture(nextKey());
  const path = `/companies/${account.company.id}/receiving`;
  await account.api.patch(path, { consultAfterCapture: true });
  const after = await account.capture(nextKey());
  const coupon = await account.capture(nextKey({ model: '59' }));
  await world.server.services.jobs.idle();
  const documents = await Promise.all([before, after, coupon].map(account.read));
  expect(documents.map(each => each.status)).toEqual(['pending', 'authorized', 'pending']);
});
