import { DOMParser } from '@xmldom/xmldom';
import fc from 'fast-check';
import { C14nCanonicalization } from 'xml-crypto';
import { composeKey } from '#core';
import { readerProperties } from '../../../../testing/fuzzReaders.js';
import { sampleXml } from '../../../../testing/sampleXml.js';
import {
  distributionOf,
  documents,
  eventXml,
  lotOf,
  withoutDeclaration,
} from '../../../../testing/untidyXml.js';
import { parseXml } from '../xml/tree.js';
import { sourceOf } from '../xml/write.js';
import { readXml } from './readXml.js';
import { examine } from './signature.js';

const seeded = { seed: 20270106, numRuns: 300 };
const [KEY, OTHER] = [1, 2].map(number => composeKey({ number }));
const note = sampleXml(KEY, { issuerName: 'Confecções São João Ltda' });
const read = xml => readXml(Buffer.from(xml));
const { fields, details, content } = read(note)[0];

const labelled = label => note.replace('UTF-8', label);
const escaped = note.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

test.each([
  ['as UTF-8 labelled Latin-1', labelled('ISO-8859-1')],
  ['as UTF-8 labelled UTF-16', labelled('utf-16')],
  ['under a label that means nothing', labelled('ANSI')],
  ['as Latin-1 labelled UTF-8', Buffer.from(note, 'latin1')],
  ['as Latin-1 with no label', Buffer.from(withoutDeclaration(note), 'latin1')],
  ['as Latin-1 far into the file', Buffer.from(' '.repeat(300_000) + note, 'latin1')],
  ['as UTF-16', Buffer.from(`\ufeff${note}`, 'utf16le')],
  ['with two byte-order marks', `\ufeff\ufeff${note}`],
  ['with two declarations', `<?xml version="1.0"?>${note}`],
  ['under a line of prose', `De: Ana <ana@fornecedor.example><br>\n${note}`],
  ['under a script’s warning', `<br /><b>Warning</b>: on line 3<br />${note}`],
  ['before a signature and padding', `${note}\nEnviado do meu celular<hr>\x1a\0\0\0`],
  ['with a browser’s dashes', note.replace(/<(ide|emit|det|prod)\b/g, '\r\n- $&')],
  ['with an unknown entity', note.replace('AAAA', '&null;AAAA')],
  ['in a SOAP envelope', `<s:Envelope><s:Body>${note}</s:Body></s:Envelope>`],
  ['as the text of a SOAP reply', `<Envelope><return>${escaped}</return></Envelope>`],
  ['in a CDATA section', `<string><![CDATA[${note}]]></string>`],
  ['in a docZip', distributionOf([note])],
  ['in a lot', lotOf([note, sampleXml(OTHER)])],
])('a note saved %s reads as the original, and has its digest', (_, xml) => {
  const [part] = read(xml);
  expect(part).toMatchObject({ accessKey: KEY, fields, details, content });
  expect(part.fields.issuerName).toBe('Confecções São João Ltda');
  expect(examine(part.bytes).digests).toContain(examine(Buffer.from(note)).digests[0]);
});

test('text that was escaped twice or not at all reads as it was meant', () => {
  const xml = sampleXml(KEY, {
    issuerName: 'Prado &amp; Lins',
    recipientName: 'P-e-D',
    item: () => ({ name: '3/4&quot; D&#39;Água' }),
    notes: 'Pedido 1<br />Doca 2 <BR>R$ 10 <FONTE IBPT>',
  });
  expect(read(xml.replace('P-e-D', 'P & D < 3'))[0]).toMatchObject({
    fields: { issuerName: 'Prado & Lins', recipientName: 'P & D < 3' },
    content: {
      items: [{ description: '3/4" D\'Água' }],
      notes: 'Pedido 1\nDoca 2\nR$ 10 <FONTE IBPT>',
    },
  });
});

test('the content has what the dock and the office ask of a note', () => {
  const lot =
    '<xPed>4471</xPed><rastro><nLote>L7</nLote><qLote>2.500</qLote><dVal>2028-02-29</dVal></rastro>';
  const volume =
    '<vol><qVol>2</qVol><esp>CAIXA</esp><pesoL>0.100</pesoL><pesoB>10.200</pesoB></vol>';
  const xml = sampleXml(KEY, { instalments: 2, citedKeys: [OTHER, OTHER, '1'.repeat(44)] })
    .replace('SEM GTIN', '7891000100103')
    .replace('<qCom>1.0000', '<qCom>2.5000')
    .replace('</prod>', `${lot}$&`)
    .replace('</transp>', `${volume.repeat(3)}$&`);
  expect(read(xml)[0].content).toMatchObject({
    items: [
      {
        code: 'P00001',
        gtin: '7891000100103',
        taxedGtin: null,
        quantity: 2.5,
        unit: 'UN',
        unitPrice: '123.45',
        totalCents: 12345,
        lots: [{ number: 'L7', quantity: 2.5, expiresOn: '2028-02-29' }],
      },
    ],
    volumes: { count: 6, kind: 'CAIXA', grossKg: 30.6, netKg: 0.3 },
    orderNumbers: ['4471'],
    instalments: [
      { number: '001', dueDate: '2027-01-05', cents: 6173 },
      { number: '002', dueDate: '2027-01-05', cents: 6172 },
    ],
    citedKeys: [OTHER],
  });
});

test.each([
  ['normal', 1, 1],
  ['complement', 2, 1],
  ['adjustment', 3, 1],
  ['return', 4, 0],
  ['credit', 5, 1],
  ['debit', 6, 1],
  ['entry', 1, 0],
])('the purpose is %s with finNFe %i and tpNF %i', (purpose, finNFe, tpNF) => {
  const xml = note.replace('<finNFe>1', `<finNFe>${finNFe}`).replace('<tpNF>1', `<tpNF>${tpNF}`);
  expect(read(xml)[0].fields.purpose).toBe(purpose);
});

const answer = `<retEvento><infEvento><cStat>135</cStat><chNFe>${KEY}</chNFe><tpEvento>110111</tpEvento></infEvento></retEvento>`;

test.each([
  ['an event after the note', note + eventXml(KEY)],
  ['an event inside the note’s wrapper', note.replace('</nfeProc>', `${eventXml(KEY)}$&`)],
  ['the answer alone', note.replace('</nfeProc>', `${answer}$&`)],
  ['a protocol that says 101', note.replace('<cStat>100', '<cStat>101')],
  [
    'a reply to a consultation',
    `<retConsSitNFe><cStat>101</cStat><chNFe>${KEY}</chNFe></retConsSitNFe>`,
  ],
  ['an event beside a lot', lotOf([note, sampleXml(OTHER), eventXml(KEY)])],
  ['the second of two events', lotOf([eventXml(OTHER, { code: '110110' }), eventXml(KEY)])],
  ['an event beside another note', lotOf([sampleXml(OTHER), eventXml(KEY)])],
])('a cancellation told by %s goes to its own key alone', (_, xml) => {
  const cancelled = parts =>
    parts
      .filter(({ events }) => events.some(event => event.code === '110111' && event.registered))
      .map(part => part.accessKey);
  const parts = read(xml);
  expect(cancelled(parts)).toEqual([KEY]);
  // What is stored tells the same when it is read again.
  expect(cancelled(parts.flatMap(part => readXml(part.bytes)))).toContain(KEY);
});

test.each([
  note,
  '<a z="1" b="&quot;&#9;&lt;>" xmlns="urn:a"><b xmlns="urn:a"/> &amp;&gt;&#13;<![CDATA[<]]><!-- c --></a>',
  '<y:a xmlns:z="urn:1" z:b="1" xmlns:y="urn:2" y:a="2" c="3"><y:b xmlns:y="urn:2"/><c xmlns="urn:3"/></y:a>',
])('what a digest covers is the canonical form that xml-crypto gives (%#)', xml => {
  const { documentElement } = new DOMParser().parseFromString(xml, 'text/xml');
  expect(sourceOf(parseXml(xml))).toBe(new C14nCanonicalization().process(documentElement, {}));
});

test('an element left open is refused by name', () => {
  expect(read(note.replace('</xNome>', ''))).toEqual([
    { refusal: { code: 'xml_broken', details: { reason: '<xNome>' } } },
  ]);
});

test('a document or a lot that is cut short anywhere is refused', () => {
  fc.assert(
    fc.property(fc.constantFrom(...documents, lotOf(documents)), fc.nat(), (xml, position) => {
      const parts = read(xml.slice(0, position % xml.length));
      expect(parts).toMatchObject([{ refusal: { code: 'xml_broken' } }]);
    }),
    seeded,
  );
});

test.each(Object.entries(readerProperties))(
  'damage to %s gives an answer, and never a crash or a wrong key',
  async (_, property) => expect(await fc.assert(property, seeded)).toBeUndefined(),
);
