import { formatCents, groupKey } from '#core';
import {
  corpusManifest,
  describeWithOutsideFiles,
  readOutside,
} from '../../../../testing/outsideFiles.js';
import { readPdf, scanPdf } from '../../../../testing/readPdf.js';
import { CANCELLED } from '../../../../testing/marks.js';
import { decodeXml } from '../xml/tree.js';
import { printImported, printXml } from './index.js';

const ENTITIES = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

/** Read with a pattern, so that the expectation owes nothing to the code under test. */
const valuesOf = (xml, name) =>
  [...xml.replace(/<!--.*?-->/gs, '').matchAll(new RegExp(`<(?:\\w+:)?${name}>(.*?)</`, 'gs'))].map(
    ([, text]) =>
      text
        .replace(/<!\[CDATA\[|]]>/g, '')
        .replace(
          /&(#?\w+);/g,
          (_, entity) => ENTITIES[entity] ?? String.fromCodePoint(`0${entity.slice(1)}`),
        )
        .trim(),
  );

const squeezed = text => text.replace(/\s/g, '');

const entries = (folder, keep) =>
  corpusManifest()
    .filter(entry => entry.file.startsWith(folder) && keep(entry))
    .map(entry => [entry.file, entry]);

describeWithOutsideFiles('the public fixtures', () => {
  const documents = entries('xml/', ({ file }) => !/event|unsupported/.test(file));

  test.each(documents)('%s prints, and reads back', async (file, entry) => {
    const bytes = readOutside('corpus', file);
    const xml = decodeXml(bytes);
    const [key] = entry.keys;
    const pdf = await scanPdf(
      await printXml(bytes, { authority: 'production', check: 'verified' }),
      { dpi: 200 },
    );
    const text = squeezed(pdf.text);

    const wanted = [groupKey(key), entry.issuerName, formatCents(entry.totalCents)];
    for (const part of wanted) expect(text).toContain(squeezed(part));
    let from = 0;
    for (const name of valuesOf(xml, 'xProd').map(squeezed)) {
      expect(text.slice(from)).toContain(name);
      from = text.indexOf(name, from) + name.length;
    }
    for (const name of ['cProd', 'infAdProd', 'chave', 'xDescServ', 'proPred']) {
      for (const value of valuesOf(xml, name)) expect(text).toContain(squeezed(value));
    }
    for (const notes of ['infCpl', 'infAdFisco', 'xObs'].flatMap(name => valuesOf(xml, name))) {
      for (const word of notes.split(/[\s;]+/)) expect(text).toContain(word);
    }
    expect(pdf.text).not.toMatch(/undefined|NaN|\bfalse\b|\[object/);

    if (!file.includes('nfce')) expect(pdf.barcodes).toContain(key);
    const [qr] = valuesOf(xml, '(?:qrCode|qrCodCTe)');
    if (file.includes('cfe')) {
      expect(pdf.qrCodes[0]).toMatch(new RegExp(`^${key}\\|\\d{14}\\|`));
      expect(pdf.qrCodes[0]).toContain(valuesOf(xml, 'assinaturaQRCODE')[0]);
    } else expect([...new Set(pdf.qrCodes)]).toEqual(qr ? [qr] : []);
  });

  test.each(entries('pdf/', entry => entry.expect === 'import'))(
    '%s keeps its text under the marks',
    async file => {
      const bytes = readOutside('corpus', file);
      const marks = { authority: 'sandbox', standing: CANCELLED, check: 'unverified' };
      const [before] = (await readPdf(bytes)).pages;
      const { pages, text } = await readPdf(await printImported(bytes, [0], marks));
      expect(pages).toHaveLength(1);
      expect(pages[0].width).toBeCloseTo(before.width, 1);
      for (const word of before.text.split(' ')) expect(squeezed(text)).toContain(word);
      expect(text).toContain('CANCELADA –');
    },
  );
});
