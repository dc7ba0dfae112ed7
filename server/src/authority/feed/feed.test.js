import { jest } from '@jest/globals';
import { composeKey } from '#core';
import { succeeded } from '../../../../testing/apiClient.js';
import { giveCertificate, passTime, useAuthority } from '../../../../testing/authority.js';
import { mailTo, verifyAddress } from '../../../../testing/members.js';
import { describeWithOutsideFiles, readOutside } from '../../../../testing/outsideFiles.js';
import { sampleXml } from '../../../../testing/sampleXml.js';
import { certificateOf, identityOf } from '../certificates/store.js';
import { receiveItem } from '../consultation/verdicts.js';
import { DAY, HOUR, MINUTE, SECOND } from '../jobs/pacing.js';
import { openItem, readDistributedItem } from '../sefaz/items.js';
import { readDistributionReply } from '../sefaz/replies.js';

const world = useAuthority();
const NFE_FEED = 'NFeDistribuicaoDFe';
const A_REST = HOUR + 2 * MINUTE;

let lastNumber = 0;

/** An issuer sends a document to the account's CNPJ. */
function issue({ company }, model = '55') {
  const xml = sampleXml(composeKey({ model, number: ++lastNumber }), {
    recipientCnpj: company.cnpj,
  });
  return world.sandbox.load(xml, { authorizedAt: world.clock.now() });
}

async function receive({ api, company }, receiveAutomatically = true) {
  const reply = await api.patch(`/companies/${company.id}/receiving`, { receiveAutomatically });
  await world.server.services.jobs.idle();
  return reply;
}

const documentsOf = async ({ api, company }) =>
  (await succeeded(api.get(`/companies/${company.id}/documents?limit=100`))).items;
const companyOf = async ({ api }) => (await api.get('/companies')).body.items[0];
const answersTo = account => account.calls('Distribuicao').map(call => call.cStat);

const reportOf = ({ api, company }) => succeeded(api.get(`/companies/${company.id}/feed`));
const keysOf = async account => (await documentsOf(account)).map(each => each.accessKey).sort();
const change = ({ api, company }, switches) =>
  api.patch(`/companies/${company.id}/receiving`, switches);

/** An account with the feed on, whose address takes notices. */
async function receiving() {
  const account = await world.open();
  await verifyAddress(world.server, account);
  await receive(account);
  return account;
}

const noticesTo = async ({ email }) =>
  (await mailTo(world.server, email)).filter(text => text.includes('turn this notice off'));

/** The accountant's software reads a lot just as the authority's hour ends, a minute ahead of us. */
async function readAhead(account, afterNsu) {
  const { db, vault, sefaz } = world.server.services;
  const [{ nextReadAt }] = (await reportOf(account)).families;
  await passTime(world.server, Date.parse(nextReadAt) - SECOND - world.clock.now());
  const identity = identityOf(vault, await certificateOf(db, account.company.id));
  await sefaz.distribute(identity, 'nfe', account.company, { afterNsu });
  await passTime(world.server, SECOND);
}

function file({ company }, items) {
  const { services } = world.server;
  return services.db.transaction().execute(async db => {
    for (const item of items) await receiveItem({ ...services, db, company }, item);
  });
}

// A feed left on would take the faults that the next test asks for.
afterEach(() => world.server.services.db.deleteFrom('jobs').execute());

test('the feed is off at first, and needs a certificate', async () => {
  const account = await world.open({ certificate: false });
  expect(await companyOf(account)).toMatchObject({
    receiveAutomatically: false,
    consultAfterCapture: false,
  });
  expect((await receive(account)).body.code).toBe('certificate_missing');
});

test('it brings what nobody scanned, then its cancellation, and manifests nothing', async () => {
  const account = await world.open();
  await receive(account);
  const keys = ['55', '57', '67'].map(model => issue(account, model));
  await passTime(world.server, A_REST);
  const inOrder = async () => {
    const documents = await documentsOf(account);
    return keys.map(key => documents.find(document => document.accessKey === key));
  };
  const received = {
    source: 'feed',
    status: 'authorized',
    issuerName: expect.any(String),
    totalCents: expect.any(Number),
  };
  expect(await inOrder()).toMatchObject(
    ['summary', 'full', 'full'].map(pdfKind => ({ ...received, pdfKind })),
  );

  keys.forEach(world.sandbox.cancel);
  await passTime(world.server, A_REST);
  const cancelled = { status: 'cancelled', events: [{ code: '110111', origin: 'authority' }] };
  expect(await inOrder()).toMatchObject(Array(3).fill(cancelled));
  expect(account.calls('Evento')).toEqual([]);
});

test('a scanned CT-e gets its XML from the feed, and a deleted one stays deleted', async () => {
  const account = await world.open();
  const [kept, deleted] = [
    await account.capture(issue(account, '57'), 'barcode'),
    await account.capture(issue(account, '57')),
  ];
  await account.api.delete(`/documents/${deleted.id}`);
  await receive(account);
  expect(await documentsOf(account)).toMatchObject([
    { id: kept.id, source: 'barcode', pdfKind: 'full' },
  ]);
});

test("events on the company's own sales, and notices of passage, create no document", async () => {
  const account = await world.open();
  const sale = composeKey({ number: 1, issuerCnpj: account.company.cnpj });
  const items = [
    `<procEventoNFe><evento><infEvento><chNFe>${sale}</chNFe><tpEvento>210200</tpEvento></infEvento></evento></procEventoNFe>`,
    `<resEvento><chNFe>${composeKey({ number: 9001 })}</chNFe><tpEvento>610500</tpEvento></resEvento>`,
    `<resEvento><chNFe>${composeKey({ number: 9002 })}</chNFe><tpEvento>110111</tpEvento></resEvento>`,
  ].map(xml => readDistributedItem('nfe', Buffer.from(xml)));
  await file(account, items);
  expect(await documentsOf(account)).toMatchObject([{ number: 9002, status: 'cancelled' }]);
});

test('it reads lot after lot, then rests an hour, even when turned off and on', async () => {
  const account = await world.open();
  await receive(account);
  for (let count = 0; count < 60; count++) issue(account);
  await receive(account, false);
  await receive(account);
  await passTime(world.server, HOUR);
  expect(await documentsOf(account)).toEqual([]);
  await passTime(
    world.server,
    Date.parse((await reportOf(account)).families[0].nextReadAt) + SECOND - world.clock.now(),
  );
  expect(await documentsOf(account)).toHaveLength(50);
  await passTime(world.server, SECOND);
  expect(await documentsOf(account)).toHaveLength(60);
  await passTime(world.server, A_REST);
  await receive(account, false);
  await passTime(world.server, 5 * HOUR);
  expect(account.calls(NFE_FEED).map(call => call.cStat)).toEqual([137, 138, 138, 137]);
});

test('a lot whose reply was lost is recovered item by item, and the feed stays on', async () => {
  const account = await world.open();
  await receive(account);
  const keys = [issue(account), issue(account), issue(account)];
  world.sandbox.fault({ service: NFE_FEED, kind: 'lose-reply' });
  await passTime(world.server, 4 * A_REST);
  expect((await documentsOf(account)).map(each => each.accessKey).sort()).toEqual(keys);
  expect(answersTo(account).filter(cStat => cStat === 656)).toHaveLength(1);
  expect((await companyOf(account)).receiveAutomatically).toBe(true);
});

test('after a block by other software the feed rests, goes on, and fetches what it skipped', async () => {
  const account = await receiving();
  const skipped = Array.from({ length: 15 }, () => issue(account));
  await readAhead(account, 0);
  expect(await companyOf(account)).toMatchObject({
    receiveAutomatically: true,
    feed: { missing: 15, down: null },
  });
  expect(await reportOf(account)).toMatchObject({
    families: [
      { family: 'nfe', problem: 'feed_read_elsewhere' },
      { family: 'cte', problem: null },
    ],
    gaps: [{ family: 'nfe', fromNsu: 1, toNsu: 15 }],
  });

  const later = issue(account);
  await passTime(world.server, A_REST);
  expect((await companyOf(account)).feed.missing).toBe(3);
  await passTime(world.server, A_REST);
  expect(await keysOf(account)).toEqual([...skipped, later]);
  expect(await reportOf(account)).toMatchObject({ families: [{ problem: null }, {}], gaps: [] });
  expect(answersTo(account).filter(cStat => cStat === 656)).toHaveLength(1);
  expect(await noticesTo(account)).toEqual([]);
});

test('a number that is refused stays in its gap, with the reason, and holds up no other', async () => {
  const account = await receiving();
  const keys = [issue(account), issue(account)];
  await readAhead(account, 0);
  world.sandbox.fault({ service: NFE_FEED, kind: 'slow', ms: 0 });
  world.sandbox.fault({ service: NFE_FEED, kind: 'reply', cStat: 593 });
  await passTime(world.server, A_REST);
  expect((await reportOf(account)).gaps).toContainEqual(
    expect.objectContaining({ fromNsu: 2, toNsu: 2, message: expect.stringContaining('(593)') }),
  );
  await passTime(world.server, A_REST);
  expect(await keysOf(account)).toEqual(keys);
});

test('the part of a gap that Sefaz no longer serves is named, and costs few queries', async () => {
  const account = await receiving();
  await receive(account, false);
  for (let count = 0; count < 40; count++) issue(account);
  world.sandbox.itemsOf(account.company.cnpj, 'nfe');
  world.clock.advance(50 * DAY);
  const fresh = issue(account);
  const { db, vault, sefaz } = world.server.services;
  const identity = identityOf(vault, await certificateOf(db, account.company.id));
  await sefaz.distribute(identity, 'nfe', account.company, { afterNsu: 0 });
  world.clock.advance(41 * DAY);
  await receive(account);
  await passTime(world.server, 3 * A_REST);
  expect(await keysOf(account)).toEqual([fresh]);
  expect((await reportOf(account)).gaps).toMatchObject([
    { fromNsu: 1, toNsu: 30, expiredAt: expect.any(String) },
  ]);
  expect((await companyOf(account)).feed.missing).toBe(0);
});

test('only repeated blocks stop the feed, and only that family, until an admin resumes it', async () => {
  const account = await receiving();
  for (let block = 0; block < 6; block++) await readAhead(account, 0);
  const down = { stopped: true, problem: 'feed_read_elsewhere' };
  expect(await companyOf(account)).toMatchObject({ receiveAutomatically: true, feed: { down } });
  const [note, freight] = [issue(account), issue(account, '57')];
  await passTime(world.server, 2 * A_REST);
  expect(await keysOf(account)).toEqual([freight]);
  expect(await noticesTo(account)).toEqual([expect.stringContaining('NF-e was turned off')]);
  expect((await receive(account)).body.feed.down).toBeNull();
  expect(await keysOf(account)).toEqual([note, freight]);
});

test.each([589, 593, 286])('%i stops neither family, and nothing is fetched twice', async cStat => {
  const account = await receiving();
  const first = issue(account);
  await passTime(world.server, A_REST);
  world.sandbox.fault({ service: NFE_FEED, kind: 'reply', cStat });
  const [note, freight] = [issue(account), issue(account, '57')];
  await passTime(world.server, A_REST);
  expect((await reportOf(account)).families).toMatchObject([
    { failures: 1, message: expect.stringContaining(`(${cStat})`) },
    { failures: 0 },
  ]);
  await passTime(world.server, 2 * A_REST);
  expect(await keysOf(account)).toEqual([first, note, freight]);
  expect(account.calls(NFE_FEED).filter(call => call.body.includes('consNSU'))).toEqual([]);
});

test('a lot in hand outlasts a database that drops as it comes', async () => {
  const account = await receiving();
  const key = issue(account);
  const { db, sefaz } = world.server.services;
  const { distribute } = sefaz;
  const dropped = Object.assign(new Error('terminating connection'), { code: '57P01' });
  sefaz.distribute = async (...question) => {
    const answer = await distribute(...question);
    if (answer.items.length) {
      jest.spyOn(db, 'transaction').mockReturnValueOnce({ execute: () => Promise.reject(dropped) });
    }
    return answer;
  };
  await passTime(world.server, A_REST);
  sefaz.distribute = distribute;
  jest.restoreAllMocks();
  expect(await keysOf(account)).toEqual([key]);
  expect(account.calls(NFE_FEED).map(call => call.cStat)).toEqual([137, 138]);
});

test('a day of failed reads is shown and mailed once, and ends by itself', async () => {
  const account = await receiving();
  const { lastReadAt } = (await companyOf(account)).feed;
  const lift = world.sandbox.fault({ kind: 'http', status: 503, times: Infinity });
  await passTime(world.server, 23 * HOUR);
  expect((await companyOf(account)).feed.down).toBeNull();
  await passTime(world.server, 7 * HOUR);
  lift();
  expect((await companyOf(account)).feed).toMatchObject({
    lastReadAt,
    down: { since: lastReadAt, problem: 'feed_unanswered', stopped: false },
  });
  expect(await noticesTo(account)).toEqual([
    expect.stringContaining('NF-e / CT-e has been down for a day'),
  ]);
  await passTime(world.server, A_REST);
  expect((await companyOf(account)).feed.down).toBeNull();
});

test('a certificate is mailed about 30 and 7 days ahead, and its renewal resumes the feed', async () => {
  const account = await world.open({ certificate: false });
  await verifyAddress(world.server, account);
  await giveCertificate(account, { validUntil: world.clock.now() + 31 * DAY });
  const counts = [];
  for (const days of [0, 1, 1, 22, 1]) {
    await passTime(world.server, days * DAY);
    counts.push((await noticesTo(account)).length);
  }
  expect(counts).toEqual([0, 1, 1, 2, 2]);

  await change(account, { mailFeedDown: false });
  await receive(account);
  world.clock.advance(7 * DAY);
  const key = issue(account);
  await passTime(world.server, 2 * HOUR);
  expect((await companyOf(account)).feed.down.problem).toBe('feed_certificate_expired');
  await giveCertificate(account, { validUntil: world.clock.now() + 365 * DAY });
  await world.server.services.jobs.idle();
  expect(await keysOf(account)).toEqual([key]);
  expect((await companyOf(account)).feed.down).toBeNull();
  expect(await noticesTo(account)).toHaveLength(2);
});

test('the cancellation of what arrived or was confirmed is mailed once, unless turned off', async () => {
  const account = await receiving();
  const keys = Array.from({ length: 4 }, () => issue(account));
  await passTime(world.server, A_REST);
  const held = await documentsOf(account);
  const [arrived, confirmed, , unmailed] = keys.map(key =>
    held.find(each => each.accessKey === key),
  );
  await world.server.services.db
    .updateTable('documents')
    .set({ arrivedAt: arrived.createdAt })
    .where('id', 'in', [arrived.id, unmailed.id])
    .execute();
  await account.declare(confirmed, '210200');
  keys.slice(0, 3).forEach(world.sandbox.cancel);
  await passTime(world.server, A_REST);
  await account.consult(arrived);
  await change(account, { mailCancellations: false });
  world.sandbox.cancel(unmailed.accessKey);
  await passTime(world.server, A_REST);
  const notices = await noticesTo(account);
  expect(keys.map(key => notices.filter(text => text.includes(key)).length)).toEqual([1, 1, 0, 0]);
});

test.each([
  ['xml', '<resNFe'],
  ['gzip', '\x1f'],
])('an item whose %s is damaged is kept and shown, and costs no other', async (damage, start) => {
  const account = await receiving();
  const [, sound] = [issue(account), issue(account)];
  world.sandbox.fault({ service: NFE_FEED, kind: 'damaged', damage });
  await passTime(world.server, A_REST);
  expect(await keysOf(account)).toEqual([sound]);
  expect((await companyOf(account)).feed.unreadable).toBe(1);
  const [item] = (await reportOf(account)).unreadable;
  expect(item).toMatchObject({ family: 'nfe', nsu: 1 });
  const path = company => `/companies/${company.id}/feed/items/${item.id}`;
  expect(String(await succeeded(account.api.get(path(account.company))))).toMatch(start);
  const other = await world.open({ certificate: false });
  expect((await other.api.get(path(other.company))).status).toBe(404);
});

test('the standing order declares awareness of notes still in time, once, in its own name', async () => {
  const account = await world.open();
  expect((await change(account, { awareAutomatically: true })).body.code).toBe('feed_off');
  await receive(account);
  issue(account);
  world.clock.advance(11 * DAY);
  issue(account);
  await passTime(world.server, MINUTE);
  expect(account.calls('Evento')).toEqual([]);

  await change(account, { awareAutomatically: true });
  issue(account);
  await passTime(world.server, 2 * A_REST);
  const aware = {
    manifestation: 'aware',
    pdfKind: 'full',
    events: [{ code: '210210', origin: 'standing_order', createdByEmail: account.email }],
  };
  const inOrder = (await documentsOf(account)).sort((a, b) => a.number - b.number);
  expect(inOrder).toMatchObject([{ manifestation: 'none', events: [] }, aware, aware]);

  // What the order had queued is withdrawn with it.
  world.sandbox.fault({ service: 'NFeRecepcaoEvento4', kind: 'reply', cStat: 656 });
  issue(account);
  await passTime(world.server, HOUR + MINUTE);
  expect((await receive(account, false)).body.awareAutomatically).toBe(false);
  await passTime(world.server, 2 * A_REST);
  expect(account.calls('Evento').map(call => call.cStat)).toEqual([135, 135, 656]);
  expect((await documentsOf(account))[0].events).toEqual([]);
});

describe('testing the connection', () => {
  const tryOut = ({ api, company }) => api.post(`/companies/${company.id}/connection-test`);
  const problemsIn = ({ body }) =>
    body.services
      .filter(each => !each.ok)
      .map(each => [each.purpose, each.authorizer, each.problem]);

  test("tries the services of the company's state and issuers, and disturbs nothing", async () => {
    const account = await receiving();
    await account.capture(composeKey({ uf: 'BA', number: 1 }));
    const { body } = await tryOut(account);
    expect(body.ok).toBe(true);
    expect(body.services.map(each => `${each.purpose} ${each.model} ${each.authorizer}`)).toEqual([
      'distribution 55 AN',
      'distribution 57 AN',
      'event 55 AN',
      'consult 55 SVRS',
      'consult 55 SP',
      'consult 65 SP',
      'consult 57 SP',
      'event 57 SP',
      'consult 55 BA',
    ]);
    const key = issue(account);
    await passTime(world.server, A_REST);
    expect(await keysOf(account)).toContain(key);
    expect(answersTo(account)).not.toContain(656);
  });

  test('names what fails, stays away from a block, and may not be run without end', async () => {
    const account = await world.open();
    world.sandbox.fault({ service: NFE_FEED, kind: 'reply', cStat: 656 });
    world.sandbox.fault({ service: 'CTeDistribuicaoDFe', kind: 'http', status: 403 });
    world.sandbox.fault({ service: 'NFeRecepcaoEvento4', kind: 'reply', cStat: 284 });
    world.sandbox.fault({ service: 'CTeConsultaV4', kind: 'reply', cStat: 108 });
    expect(problemsIn(await tryOut(account))).toEqual([
      ['distribution', 'AN', 'blocked'],
      ['distribution', 'AN', 'certificate'],
      ['event', 'AN', 'certificate'],
      ['consult', 'SP', 'outage'],
    ]);
    for (let count = 1; count < 10; count++) {
      expect(problemsIn(await tryOut(account))).toEqual([['distribution', 'AN', 'blocked']]);
    }
    expect(account.calls(NFE_FEED)).toHaveLength(1);
    expect((await tryOut(account)).status).toBe(429);
  });
});

test('of two accounts with one CNPJ, one at a time holds the feed, and the next goes on from there', async () => {
  const first = await world.open();
  const second = await world.open({ cnpj: first.company.cnpj });
  const earlier = issue(first, '57');
  await receive(first);
  expect((await receive(second)).body.code).toBe('feed_held_elsewhere');
  await receive(first, false);
  expect((await receive(second)).status).toBe(200);
  const later = issue(first, '57');
  await passTime(world.server, A_REST);
  expect(await documentsOf(first)).toMatchObject([{ accessKey: earlier }]);
  expect(await documentsOf(second)).toMatchObject([{ accessKey: later }]);
  expect(answersTo(first)).not.toContain(656);
});

test('an account whose certificate the authority never accepted does not keep the owner from it', async () => {
  const owner = await world.open();
  const stranger = await world.open({ cnpj: owner.company.cnpj });
  world.sandbox.fault({ kind: 'down', times: 2 });
  await receive(stranger);
  const key = issue(owner, '57');
  await receive(owner);
  expect(await documentsOf(owner)).toMatchObject([{ accessKey: key }]);
  await passTime(world.server, A_REST);
  expect(await companyOf(stranger)).toMatchObject({
    receiveAutomatically: false,
    feedNotice: 'feed_held_elsewhere',
  });
});

describeWithOutsideFiles('a lot recorded from the real service', () => {
  test('is filed with its summary and its whole NF-e', async () => {
    const account = await world.open({ certificate: false });
    const xml = readOutside('authority/replies/nfe-dist-138-mixed-lot.xml').toString();
    const items = readDistributionReply('nfe', xml).items.map(item => openItem('nfe', item.bytes));
    await file(account, items);
    const documents = await documentsOf(account);
    for (const kind of ['summary', 'document']) {
      const { accessKey, protocol } = items.find(item => item.kind === kind);
      expect(documents.find(document => document.accessKey === accessKey)).toMatchObject({
        status: 'authorized',
        protocol,
        issuerName: expect.any(String),
        totalCents: expect.any(Number),
        ...(kind === 'document' && { pdfKind: 'full', xmlCheck: 'verified' }),
      });
    }
  });
});
