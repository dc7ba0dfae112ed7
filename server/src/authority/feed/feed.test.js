import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { composeKey } from '#core';
import { succeeded } from '../../../../testing/apiClient.js';
import { passTime, useAuthority } from '../../../../testing/authority.js';
import { describeWithOutsideFiles, readOutside } from '../../../../testing/outsideFiles.js';
import { sampleXml } from '../../../../testing/sampleXml.js';
import { certificateOf, identityOf } from '../certificates/store.js';
import { receiveItem } from '../consultation/verdicts.js';
import { HOUR, MINUTE } from '../jobs/pacing.js';
import { readDistributedItem, readDistributionReply } from '../sefaz/replies.js';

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

function file({ company }, items) {
  const { services } = world.server;
  return services.db.transaction().execute(async db => {
    for (const item of items) await receiveItem({ ...services, db, company }, item);
  });
}

// A feed left on would take the faults that the next test asks for.
afterEach(() =>
  world.server.services.db.updateTable('companies').set({ receiveAutomatically: 0 }).execute(),
);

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
  await passTime(world.server, 2 * MINUTE);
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

test('when other software breaks the sequence, the feed turns off and the admin is told', async () => {
  const { db, vault, sefaz, mailer, settings } = world.server.services;
  const account = await world.open();
  await receive(account);
  issue(account);
  // The accountant reads just as the authority's hour ends, a minute ahead of us.
  await passTime(world.server, HOUR + 1);
  const identity = identityOf(vault, await certificateOf(db, account.company.id));
  await sefaz.distribute(identity, 'nfe', account.company, { afterNsu: 0 });
  await passTime(world.server, 3 * HOUR);
  expect(await companyOf(account)).toMatchObject({
    receiveAutomatically: false,
    feedNotice: 'feed_read_elsewhere',
  });
  expect(account.calls(NFE_FEED).map(call => call.cStat)).toEqual([137, 138, 656]);

  await mailer.settled();
  const folder = path.join(settings.DATA_DIR, 'mail');
  const mail = readdirSync(folder).map(name => readFileSync(path.join(folder, name), 'utf8'));
  expect(mail.filter(text => text.includes(account.email) && !text.includes('/confirm/'))).toEqual([
    expect.stringContaining('turned off'),
  ]);

  const later = issue(account);
  expect((await receive(account)).body.feedNotice).toBeNull();
  expect(await documentsOf(account)).toMatchObject([{ accessKey: later }]);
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
    const { items } = readDistributionReply('nfe', xml);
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
