import { strToU8 } from 'fflate';
import { documentFileName, markedName } from './names.js';
import { indexHeading, indexLine } from './spreadsheet.js';
import { createZipWriter, joinBytes } from './zipWriter.js';

export { joinBytes };

/**
 * The ZIP for accounting, on the device and the server alike: PDFs under names that people read,
 * XMLs under their keys, as accounting software expects them, and a spreadsheet that lists it all.
 * `add` and `end` give the next chunks of the file. `byMonth` gives each month a folder.
 */
export function createArchive({ authority, date, byMonth = false }) {
  const zip = createZipWriter(date);
  const index = [strToU8(indexHeading())];
  const taken = new Set();

  // Two series or branches of one issuer can share a number, and Windows ignores case.
  function freePath(wanted) {
    let path = wanted;
    for (let copy = 2; taken.has(path.toLowerCase()); copy++) {
      path = wanted.replace(/\.pdf$/, ` ${copy}.pdf`);
    }
    taken.add(path.toLowerCase());
    return path;
  }

  /** `others` are further XMLs of the same key, which are kept apart from the one that is printed. */
  function add(document, { pdf, xml, events = [], others = [] }) {
    const root =
      (document.deletedAt ? 'Excluidos/' : '') + (byMonth ? `${document.issueMonth}/` : '');
    const chunks = [];
    function addXml(folder, suffix, bytes) {
      const path = `${root}${folder}/${markedName(document.accessKey + suffix, 'xml', authority)}`;
      chunks.push(...zip.add(path, bytes, { compress: true }));
      return path;
    }

    const pdfPath = pdf && freePath(`${root}PDF/${documentFileName(document, 'pdf', authority)}`);
    if (pdf) chunks.push(...zip.add(pdfPath, pdf, { compress: false }));
    const xmlPath = xml && addXml('XML', '', xml);
    events.forEach((bytes, i) => addXml('Eventos', `-evento-${i + 1}`, bytes));
    others.forEach((bytes, i) => addXml('Outras copias', `-copia-${i + 1}`, bytes));
    index.push(strToU8(indexLine({ ...document, authority, pdfPath, xmlPath })));
    return chunks;
  }

  const end = () => [
    ...zip.add(markedName('Indice', 'csv', authority), joinBytes(index), { compress: true }),
    ...zip.end(),
  ];

  return { add, end };
}
