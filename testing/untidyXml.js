// Generated damage for the XML reader and the archives: quick in the tests, long in the benchmark.
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { composeKey, MODELS } from '#core';
import { sampleXml } from './sampleXml.js';

export const withoutDeclaration = xml => xml.replace(/^<\?xml.*?\?>/, '');

export const eventXml = (key, { code = '110111', cStat = '135', sequence = 1, text } = {}) => {
  const detail = code === '110110' ? 'xCorrecao' : 'xJust';
  return `<procEventoNFe><evento><infEvento><chNFe>${key}</chNFe><dhEvento>2027-01-05T11:0${sequence}:00-03:00</dhEvento><tpEvento>${code}</tpEvento><nSeqEvento>${sequence}</nSeqEvento><detEvento><${detail}>${text ?? 'Pedido desfeito'}</${detail}></detEvento></infEvento></evento><retEvento><infEvento><cStat>${cStat}</cStat><nProt>135270000099999</nProt></infEvento></retEvento></procEventoNFe>`;
};

export const lotOf = xmls => `<lote>${xmls.map(withoutDeclaration).join('')}</lote>`;

export const distributionOf = xmls =>
  `<soap:Envelope xmlns:soap="urn:s"><soap:Body><retDistDFeInt><loteDistDFeInt>${xmls
    .map(xml => `<docZip>${gzipSync(xml).toString('base64')}</docZip>`)
    .join('')}</loteDistDFeInt></retDistDFeInt></soap:Body></soap:Envelope>`;

const attachment = ([name, bytes]) =>
  `--b\r\nContent-Type: application/octet-stream\r\nContent-Disposition: attachment; filename="${name}"\r\nContent-Transfer-Encoding: base64\r\n\r\n${Buffer.from(bytes).toString('base64')}\r\n`;

export const mailOf = files =>
  Buffer.from(
    `From: Notas <notas@fornecedor.example>\r\nMIME-Version: 1.0\r\nContent-Type: multipart/mixed; boundary="b"\r\n\r\n--b\r\n\r\nSegue a nota.\r\n${Object.entries(files).map(attachment).join('')}--b--\r\n`,
  );

export const SAMPLE_KEYS = MODELS.map(model => composeKey({ model, number: 5 }));

export const documents = SAMPLE_KEYS.map(key =>
  sampleXml(key, { items: 2, reform: true, instalments: 2 }),
);

const samples = fc.constantFrom(
  ...documents,
  eventXml(SAMPLE_KEYS[0]),
  lotOf([...documents.slice(0, 2), eventXml(SAMPLE_KEYS[0])]),
  distributionOf(documents.slice(0, 2)),
);

const EDITS = [
  () => '',
  element => element + element,
  (_, name) => `<${name}/>`,
  (_, name) => `<${name}><![CDATA[]]><?note?><!-- --></${name}>`,
  (_, name) => `<${name}>-1e999</${name}>`,
  (_, name) => `<${name}>constructor</${name}>`,
  (element, name) => `<${name}>${element}</${name}>`,
  (element, name) => `<x:${name}>${element}</x:${name}>`,
  (element, name) => element.slice(element.indexOf('>') + 1, -name.length - 3),
];

/** Rewrites the element that opens at or after `position`. */
function edited(xml, [position, edit]) {
  const start = position % xml.length;
  return xml.slice(0, start) + xml.slice(start).replace(/<(\w+)[ >].*?<\/\1>/s, edit);
}

function overwritten([original, changes]) {
  const bytes = Buffer.from(original);
  for (const [position, noise] of changes) bytes.set(noise, position % (bytes.length - 4));
  return bytes;
}

const noise = fc.array(fc.tuple(fc.nat(), fc.uint8Array({ maxLength: 4 })), { maxLength: 3 });

/** Elements dropped, doubled, unwrapped or mangled, or bytes overwritten. */
export const damagedXml = fc.oneof(
  fc
    .tuple(samples, fc.array(fc.tuple(fc.nat(), fc.constantFrom(...EDITS)), { maxLength: 6 }))
    .map(([xml, edits]) => Buffer.from(edits.reduce(edited, xml))),
  fc.tuple(samples, noise).map(overwritten),
);

const zipOf = (files, level) => zipSync(files, { level, mtime: '2027-01-05' });
const notes = { 'a.xml': Buffer.from(documents[0]), 'b.xml': Buffer.from(documents[1]) };

const archives = fc.constantFrom(
  zipOf(notes, 0),
  zipOf({ 'in.zip': zipOf(notes, 6), 'mail.eml': mailOf(notes) }, 0),
  mailOf({ ...notes, 'in.zip': zipOf(notes, 6) }),
);

export const damagedArchive = fc.oneof(
  fc.tuple(archives, noise).map(overwritten),
  fc.tuple(archives, fc.nat()).map(([all, end]) => Buffer.from(all.subarray(0, end % all.length))),
);
