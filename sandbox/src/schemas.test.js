import { composeKey } from '#core';
import { describeWithOutsideFiles, readOutside } from '../../testing/outsideFiles.js';
import { schemaErrors } from '../../testing/schemas.js';
import { useSandbox } from '../testing/useSandbox.js';
import { HOUR } from './time.js';

const world = useSandbox();
const nfe = (number, more) => composeKey({ number, ...more });
const cte = (number, model = '57') => composeKey({ number, model });

async function expectValid(schema, replies) {
  const texts = (await Promise.all(replies)).map(reply => reply.payload ?? reply);
  expect(await schemaErrors(schema, ...texts)).toEqual([]);
}

describeWithOutsideFiles('the official schemas', () => {
  test('accept its consultation replies', async () => {
    const ask = (keyOf, numbers) => numbers.map(number => world.buyer.consult(keyOf(number)));
    await expectValid('nfe/retConsSitNFe_v4.00.xsd', ask(nfe, [1, 403, 404, 410]));
    // This schema's wildcard admits one child where an event has two, so no cancellation passes it.
    await expectValid('cte/retConsSitCTe_v4.00.xsd', ask(cte, [1, 403, 404]));
  });

  test('accept its event replies', async () => {
    const manifestations = [1, 1, 404].map(number => world.buyer.manifest(nfe(number), 210210));
    await expectValid('nfe-event/retEnvEvento_v1.00.xsd', manifestations);
    const disagreements = [1, 1, 404].map(number => world.buyer.disagree(cte(number)));
    await expectValid('cte/retEventoCTe_v4.00.xsd', disagreements);
  });

  test('accept the NF-e that it invents and distributes', async () => {
    const { buyer, sandbox, clock } = world;
    const keys = [nfe(1), nfe(2, { uf: 'AM', issuerCnpj: '00052998224725', series: 920 })];
    const empty = await buyer.feed('NFe', 0);
    const summaries = await Promise.all(keys.map(key => buyer.fetch(key)));
    for (const key of keys) await buyer.manifest(key, 210210);
    sandbox.cancel(keys[0]);
    clock.advance(HOUR);
    const lot = await buyer.feed('NFe', 0);
    await expectValid('nfe-dist/retDistDFeInt_v1.01.xsd', [empty, lot, ...summaries]);
    await expectValid(
      'nfe-dist/resNFe_v1.01.xsd',
      summaries.flatMap(({ items }) => items),
    );
    await expectValid('nfe/procNFe_v4.00.xsd', lot.items.slice(0, 2));
    await expectValid('nfe-event/procEventoNFe_v1.00.xsd', [lot.items[2]]);
  });

  test('accept the CT-e and CT-e OS that it invents and distributes', async () => {
    for (const key of [cte(1, '67'), cte(410)]) await world.buyer.consult(key);
    const lot = await world.buyer.feed('CTe', 0);
    await expectValid('cte-dist/retDistDFeInt_v1.00.xsd', [lot]);
    await expectValid('cte/procCTeOS_v4.00.xsd', [lot.items[0]]);
    await expectValid('cte/procCTe_v4.00.xsd', [lot.items[1]]);
    await expectValid('cte/procEventoCTe_v4.00.xsd', [lot.items[2]]);
  });

  test('accept the reply about a real file that it loaded', async () => {
    const key = world.sandbox.load(readOutside('corpus/xml/nfe-01.xml'));
    const replies = await Promise.all(
      ['SP', 'RS', 'PR', 'MG', 'SVRS'].map(host => world.buyer.consult(key, { host })),
    );
    expect(replies.filter(reply => reply.cStat === 100)).toHaveLength(1);
    await expectValid('nfe/retConsSitNFe_v4.00.xsd', replies);
  });
});
