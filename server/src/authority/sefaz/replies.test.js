import { readdirSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import {
  describeWithOutsideFiles,
  outsidePath,
  readOutside,
} from '../../../../testing/outsideFiles.js';
import { decodeXml } from '../../formats/xml/tree.js';
import { openItem, readDistributedItem } from './items.js';
import { readConsultReply, readDistributionReply, readEventReply } from './replies.js';

function readLot(family, xml) {
  const reply = readDistributionReply(family, xml);
  return { ...reply, items: reply.items.map(item => openItem(family, item.bytes)) };
}

const READERS = {
  consult: readConsultReply,
  dist: readLot,
  event: readEventReply,
  doc: (family, xml) => readDistributedItem(family, Buffer.from(xml)),
};

const ZUCCA = { accessKey: '35200804131057000180550010000861831290673692', verdict: 'authorized' };

const RECORDED = {
  'cte-consult-100-mg': {
    meaning: 'authorized',
    protocol: '131221326140680',
    authorizedAt: '2022-09-01T12:42:07.000Z',
    digest: 'n37GZEJP6Fca1Je18KuobRJuyT4=',
  },
  'cte-consult-217-sp': { meaning: 'not_found' },
  'cte-consult-217-svrs': { meaning: 'not_found' },
  'cte-dist-137': { meaning: 'empty', lastNsu: 0, items: [] },
  'cte-event-135-cancellation': { meaning: 'registered', protocol: '141200000043921' },
  'nfe-consult-100-am': {
    meaning: 'authorized',
    protocol: '113222151253174',
    authorizedAt: '2022-08-16T19:24:42.000Z',
    eventXmls: [],
  },
  'nfe-consult-101-protocol-still-100': {
    meaning: 'cancelled',
    protocol: '332160000086058',
    eventXmls: expect.arrayContaining([expect.stringContaining('<tpEvento>110111<')]),
  },
  'nfe-consult-215-sp': {
    meaning: 'refused',
    message: 'Rejeição: Falha no schema XML (215)',
    authorizedAt: null,
  },
  'nfe-consult-217-svrs': { meaning: 'not_found' },
  'nfe-dist-137-by-key': { meaning: 'empty', items: [] },
  'nfe-dist-137-by-nsu': { meaning: 'empty', lastNsu: 51, highestNsu: 20175 },
  'nfe-dist-137-empty-feed': { meaning: 'empty', lastNsu: 0, highestNsu: 0 },
  'nfe-dist-138-mixed-lot': {
    meaning: 'found',
    lastNsu: 16264,
    highestNsu: 20175,
    items: ['event', 'summary', 'document', 'event'].map(kind => ({
      kind,
      accessKey: expect.stringMatching(/^\d{44}$/),
    })),
  },
  'nfe-dist-640-not-a-party': { meaning: 'not_a_party' },
  'nfe-doc-procNFe': { kind: 'document', ...ZUCCA, protocol: '135200721510672' },
  'nfe-doc-resNFe': {
    kind: 'summary',
    ...ZUCCA,
    digest: '2tdt/KgNb0w7x94gy4fV7xj8cyE=',
    facts: { issuerName: 'ZUCCA ALIMENTOS LTDA', issueDate: '2020-08-20', totalCents: 8211 },
  },
  'nfe-event-135-awareness-210210': { meaning: 'registered', protocol: '891202911846704' },
  'nfe-event-155-late-cancellation': { meaning: 'registered', protocol: '135170002129076' },
  'nfe-event-493-mg': { meaning: 'refused', cStat: 493 },
  'nfe-event-573-duplicate-210210': { meaning: 'duplicate', protocol: null },
  'nfe-event-596-late-210200': {
    meaning: 'too_late',
    message: expect.stringContaining('apos o prazo'),
  },
};
const FAULT = 'soap-fault-wrong-action-sp';

describeWithOutsideFiles('replies recorded from the real services', () => {
  const recorded = name => readOutside('authority/replies', `${name}.xml`).toString();

  test('none is left out of these tests', () => {
    const names = [...Object.keys(RECORDED), FAULT].map(name => `${name}.xml`);
    expect(readdirSync(outsidePath('authority/replies')).sort()).toEqual(names.sort());
  });

  test.each(Object.entries(RECORDED))('%s is read rightly', (name, expected) => {
    const [family, purpose] = name.split('-');
    expect(READERS[purpose](family, recorded(name))).toMatchObject(expected);
  });

  test.each([
    ['latin1-declared-utf8', 'not_found'],
    ['null-entity-in-signature', 'authorized'],
  ])('one with %s is read as %s', (name, meaning) => {
    const reply = readConsultReply(
      'nfe',
      decodeXml(readOutside(`corpus/untidy/reply-${name}.xml`)),
    );
    expect(reply.meaning).toBe(meaning);
    expect(reply.message).not.toContain('\ufffd');
  });

  test.each(['consult', 'dist', 'event'])('a SOAP fault is no answer to %s', purpose => {
    expect(READERS[purpose]('nfe', recorded(FAULT)).meaning).toBe('unreachable');
  });
});

test.each(['', '<html><body>Bad gateway<br></body></html>', '<retConsSitNFe><cStat>100</cSt'])(
  'a reply that is empty, foreign or cut short is no answer (%#)',
  xml => expect(readConsultReply('nfe', xml).meaning).toBe('unreachable'),
);

test('a registered cancellation overrules a root that still says 100, and a refused one does not', () => {
  const withResult = cStat =>
    `<retConsSitNFe><cStat>100</cStat><procEventoNFe><evento><infEvento><tpEvento>110111</tpEvento></infEvento></evento><retEvento><infEvento><cStat>${cStat}</cStat></infEvento></retEvento></procEventoNFe></retConsSitNFe>`;
  expect(readConsultReply('nfe', withResult(135)).meaning).toBe('cancelled');
  expect(readConsultReply('nfe', withResult(501)).meaning).toBe('authorized');
});

test('an unknown key does not take the protocol of the document that has its number', () => {
  const xml =
    '<retConsSitNFe><cStat>562</cStat><protNFe><infProt><nProt>1</nProt></infProt></protNFe></retConsSitNFe>';
  expect(readConsultReply('nfe', xml)).not.toHaveProperty('protocol');
});

test('one number has different meanings for NF-e and CT-e', () => {
  expect(readConsultReply('cte', '<retConsSitCTe><cStat>678</cStat></retConsSitCTe>').meaning).toBe(
    'blocked',
  );
  expect(readConsultReply('nfe', '<retConsSitNFe><cStat>678</cStat></retConsSitNFe>').meaning).toBe(
    'refused',
  );
});

test('a lot that was processed but has no result is not taken for a registration', () => {
  expect(readEventReply('nfe', '<retEnvEvento><cStat>128</cStat></retEnvEvento>').meaning).toBe(
    'unreachable',
  );
});

test('a damaged item does not cost the rest of its lot', () => {
  const sound = gzipSync('<resNFe><chNFe>1</chNFe></resNFe>').toString('base64');
  const xml = `<retDistDFeInt><cStat>138</cStat><loteDistDFeInt><docZip>AAAA</docZip><docZip>${sound}</docZip></loteDistDFeInt></retDistDFeInt>`;
  expect(readLot('nfe', xml).items.map(item => item.kind)).toEqual(['unreadable', 'summary']);
});
