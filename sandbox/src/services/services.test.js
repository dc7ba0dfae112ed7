import { composeKey } from '#core';
import { sampleXml } from '../../../testing/sampleXml.js';
import { BUYER, codeOf, STRANGER, useSandbox } from '../../testing/useSandbox.js';
import { DAY, HOUR, MINUTE, stamp } from '../time.js';

const world = useSandbox();
const nfe = (number, more) => composeKey({ number, ...more });
const cte = (number, more) => composeKey({ number, model: '57', ...more });
const load = key => world.sandbox.load(sampleXml(key, { recipientCnpj: BUYER }));
const rootsOf = ({ items }) => items.map(xml => /<(\w+) /.exec(xml)[1]);

describe('consultation', () => {
  test('the ending of the number picks the answer', async () => {
    const replies = await Promise.all([7, 1404, 410, 403].map(n => world.buyer.consult(nfe(n))));
    expect(replies.map(reply => reply.cStat)).toEqual([100, 217, 101, 110]);
    expect(replies[0].payload).not.toContain('digVal');
    expect(replies[2].payload).toMatch(/<protNFe.*<cStat>100<.*<tpEvento>110111/);
    expect((await world.buyer.consult(nfe(503))).status).toBe(503);
  });

  test.each([
    [{ uf: 'BA' }, 'BA', 100],
    [{ uf: 'BA' }, 'SP', 226],
    [{ uf: 'BA', model: '65' }, 'SVRS', 100],
    [{ uf: 'MA' }, 'SVAN', 100],
    [{ uf: 'PE', model: '67' }, 'SVSP', 100],
    [{ emissionType: '6' }, 'SVC-AN', 100],
    [{ emissionType: '6' }, 'SVC-RS', 217],
  ])('a key of %j asked at %s gets %i', async (fields, host, cStat) => {
    expect(await codeOf(world.buyer.consult(nfe(1, fields), { host }))).toBe(cStat);
  });

  test('a loaded document has its digest, and can be cancelled later', async () => {
    const key = load(nfe(1));
    expect((await world.buyer.consult(key)).payload).toContain('<digVal>');
    world.sandbox.cancel(key);
    expect(await codeOf(world.buyer.consult(key))).toBe(101);
    expect(await codeOf(world.buyer.fetch(key))).toBe(653);
  });

  test('the eleventh question about one key blocks that certificate for an hour', async () => {
    for (let i = 0; i < 10; i++) expect(await codeOf(world.buyer.consult(cte(1)))).toBe(100);
    expect(await codeOf(world.buyer.consult(cte(1)))).toBe(678);
    expect(await codeOf(world.buyer.consult(cte(2)))).toBe(678);
    expect(await codeOf(world.stranger.consult(cte(1)))).toBe(100);
    world.clock.advance(HOUR);
    expect(await codeOf(world.buyer.consult(cte(1)))).toBe(100);
  });
});

describe('distribution', () => {
  test('the XML is served only after a manifestation that releases it, to its author', async () => {
    const { buyer, stranger, sandbox } = world;
    await buyer.manifest(nfe(1), 210220);
    expect(rootsOf(await buyer.fetch(nfe(1)))).toEqual(['resNFe']);
    await buyer.manifest(nfe(1), 210200);
    sandbox.fault({ kind: 'hold-xml' });
    expect(rootsOf(await buyer.fetch(nfe(1)))).toEqual(['resNFe']);
    const { items } = await buyer.fetch(nfe(1));
    expect(items[0]).toMatch(new RegExp(`<nfeProc.*<dest><CNPJ>${BUYER}.*SANDBOX`));
    expect((await buyer.fetch(nfe(1))).items).toEqual(items);
    expect(rootsOf(await stranger.fetch(nfe(1)))).toEqual(['resNFe']);
  });

  test('a loaded NF-e goes unchanged to its recipient only, for 90 days', async () => {
    const key = load(nfe(1));
    await world.buyer.manifest(key, 210210);
    expect((await world.buyer.fetch(key)).items).toEqual([sampleXml(key)]);
    expect(await codeOf(world.stranger.fetch(key))).toBe(640);
    expect(await codeOf(world.stranger.fetch(key, { cnpj: BUYER }))).toBe(593);
    world.clock.advance(90 * DAY);
    expect(await codeOf(world.buyer.fetch(key))).toBe(632);
  });

  test('a 21st query in an hour blocks, and a call during the block restarts it', async () => {
    for (let n = 1; n <= 20; n++) expect(await codeOf(world.buyer.fetch(nfe(n)))).toBe(138);
    expect(await codeOf(world.buyer.fetch(nfe(21)))).toBe(656);
    for (const [minutes, cStat] of [
      [59, 656],
      [59, 656],
      [60, 138],
    ]) {
      world.clock.advance(minutes * MINUTE);
      expect(await codeOf(world.buyer.fetch(nfe(21)))).toBe(cStat);
    }
  });

  test('the NF-e feed has no backfill, lots of 50, a strict sequence and an hour of rest', async () => {
    const { buyer, clock } = world;
    load(nfe(100));
    expect(await codeOf(buyer.feed('NFe', 0))).toBe(137);
    for (let n = 1; n <= 51; n++) load(nfe(n));
    world.sandbox.cancel(nfe(1));
    expect(await codeOf(buyer.feed('NFe', 0))).toBe(656);
    clock.advance(HOUR);
    expect(await codeOf(buyer.feed('NFe', 53))).toBe(589);
    expect((await buyer.feed('NFe', 0)).items).toHaveLength(50);
    expect(rootsOf(await buyer.feed('NFe', 50))).toEqual(['resNFe', 'procEventoNFe']);
    clock.advance(HOUR);
    expect(await buyer.feed('NFe', 50)).toMatchObject({ cStat: 656, last: 52 });
  });

  test('an invented CT-e reaches the feed of whoever consulted it, once', async () => {
    for (const key of [cte(1), cte(1), cte(2, { model: '67' })]) await world.buyer.consult(key);
    world.sandbox.cancel(cte(1));
    const roots = ['cteProc', 'cteOSProc', 'procEventoCTe'];
    expect(rootsOf(await world.buyer.feed('CTe', 0))).toEqual(roots);
    expect(await codeOf(world.stranger.feed('CTe', 0))).toBe(137);
  });
});

describe('events', () => {
  const later = stamp(Date.parse('2027-01-06T12:06:00Z'));

  test.each([
    ['a changed field', 210210, { edit: xml => xml.replace('T09:00', 'T08:00') }, 297],
    ['another digest', 210210, { edit: xml => xml.replace('#sha1', '#sha256') }, 298],
    ["another root's CNPJ", 210210, { fields: { CNPJ: STRANGER } }, 213],
    ["a state's cOrgao", 210210, { fields: { cOrgao: 35 } }, 250],
    ['an Id of another sequence', 210200, { fields: { nSeqEvento: 2 } }, 572],
    ['a skipped sequence', 210200, { sequence: 2 }, 594],
    ['a time in the future', 210210, { fields: { dhEvento: later } }, 578],
    ['a time in UTC', 210210, { fields: { dhEvento: '2027-01-06T12:00:00Z' } }, 225],
    ['no justification', 210240, {}, 595],
    ['curly quotes', 210240, { xJust: 'Mercadoria “não” entregue' }, 493],
    ['accents and an ampersand', 210240, { xJust: 'Não entregue a A & B' }, 135],
  ])('a manifestation with %s gets its code', async (_, type, options, cStat) => {
    expect(await codeOf(world.buyer.manifest(nfe(1), type, options))).toBe(cStat);
  });

  test('a manifestation is judged by what came before it', async () => {
    const { buyer } = world;
    expect(await codeOf(buyer.manifest(nfe(1), 210200))).toBe(135);
    expect(await codeOf(buyer.manifest(nfe(1), 210200))).toBe(573);
    expect(await codeOf(buyer.manifest(nfe(1), 210210))).toBe(655);
    expect(await codeOf(buyer.manifest(nfe(1), 210200, { sequence: 2 }))).toBe(135);
    expect(await codeOf(buyer.manifest(nfe(410), 210210))).toBe(650);
    expect(await codeOf(buyer.manifest(nfe(404), 210210))).toBe(136);
  });

  test('only loaded documents have a fixed recipient, tomador and deadline', async () => {
    const { buyer, stranger, clock } = world;
    [nfe(1), cte(1)].forEach(load);
    expect(await codeOf(stranger.manifest(nfe(1), 210210))).toBe(575);
    expect(await codeOf(stranger.disagree(cte(1)))).toBe(755);
    clock.advance(45 * DAY);
    expect(await codeOf(buyer.manifest(nfe(1), 210210))).toBe(596);
    expect(await codeOf(buyer.manifest(nfe(1), 210200))).toBe(135);
    expect(await codeOf(buyer.disagree(cte(1)))).toBe(787);
    expect(await codeOf(stranger.manifest(nfe(2), 210210))).toBe(135);
    expect(await codeOf(stranger.disagree(cte(2)))).toBe(135);
  });

  test("a disagreement goes to the issuer's authorizer, once", async () => {
    const { buyer } = world;
    const key = cte(1, { uf: 'MT' });
    expect(await codeOf(buyer.disagree(key, { host: 'SP' }))).toBe(226);
    expect(await codeOf(buyer.disagree(key, { host: 'MT', fields: { cOrgao: 35 } }))).toBe(677);
    expect(await codeOf(buyer.disagree(key, { host: 'MT', xObs: 'Curta' }))).toBe(630);
    expect(await codeOf(buyer.disagree(key, { host: 'MT' }))).toBe(135);
    expect((await buyer.disagree(key, { host: 'MT' })).payload).toMatch(/>631<.*\[nProt:\d{15}]/);
  });
});
