import { strToU8 } from 'fflate';
import { documentTitle, markedName, nameWords, plainParty } from './names.js';
import { indexHeading, indexLine } from './spreadsheet.js';
import { createZipWriter, joinBytes, packFile } from './zipWriter.js';

export { joinBytes, packFile };

/** What a total leaves out does not lie beside the good ones either. */
const APART = {
  cancelled: 'Cancelados/',
  cancelled_by_file: 'Cancelados/',
  denied: 'Denegados/',
  differs: 'Divergentes/',
  other_recipient: 'Outro CNPJ/',
  not_a_purchase: 'Nao sao compras/',
};

/**
 * The ZIP for accounting, on the device and the server alike: PDFs under names that people read,
 * XMLs under their keys, as accounting software expects them, and a spreadsheet that lists it all.
 * `add` and `end` give the next chunks of the file. `byCompany` and `byMonth` give each a folder.
 */
export function createArchive({ authority, date, byCompany = false, byMonth = false }) {
  const zip = createZipWriter(date);
  const index = [strToU8(indexHeading())];
  const taken = new Set();
  const originalPaths = new Map();

  // Two series or branches of one issuer can share a number, and Windows ignores case.
  function freePath(wanted) {
    let path = wanted;
    for (let copy = 2; taken.has(path.toLowerCase()); copy++) {
      path = wanted.replace(/\.\w+$/, ` ${copy}$&`);
    }
    taken.add(path.toLowerCase());
    return path;
  }

  const rootOf = ({ deletedAt, issueMonth }, { name, cnpj }) =>
    [
      byCompany && `${cnpj} ${plainParty(name)}`.trim(),
      deletedAt && 'Excluidos',
      byMonth && issueMonth,
    ].reduce((path, folder) => (folder ? `${path}${folder}/` : path), '');

  /**
   * Adds a plan's entry, with its files as `packFile` gives them. `others` are further XMLs of the
   * key. `originals` are imported files, `{ id, extension, file, isShared }`; one that holds several
   * documents goes in once, and needs its `file` only the first time. `report` is the goods' check.
   */
  function add(entry, company, { pdf, xml, events = [], others = [], originals = [], report }) {
    const { document, marks, leftOut } = entry;
    const root = rootOf(document, company);
    const apart = APART[leftOut] ?? '';
    const chunks = [];
    function put(folder, stem, extension, file, words = nameWords(marks)) {
      const path = freePath(root + folder + markedName(stem, extension, authority, words));
      chunks.push(...zip.add(path, file));
      return path;
    }
    function putOriginal({ id, extension, file, isShared }) {
      if (originalPaths.has(id)) return originalPaths.get(id);
      const path = isShared
        ? put('Importados/', 'Varios documentos', extension, file, ['veja o indice'])
        : put(`Importados/${apart}`, title, extension, file);
      if (isShared) originalPaths.set(id, path);
      return path;
    }

    const { accessKey } = document;
    const title = documentTitle(document);
    const pdfKind = entry.pdf?.kind;
    const paths = {
      pdfPath: pdfKind ? put(`PDF/${apart}`, title, 'pdf', pdf, nameWords(marks, pdfKind)) : null,
      xmlPath: entry.xml?.kind ? put(`XML/${apart}`, accessKey, 'xml', xml) : null,
      originals: originals.map(putOriginal),
    };
    events.forEach((file, i) => put('Eventos/', `${accessKey}-evento-${i + 1}`, 'xml', file, []));
    others.forEach((file, i) => put('Outras copias/', `${accessKey}-copia-${i + 1}`, 'xml', file));
    if (report) put('Conferencias/', `Conferencia ${title}`, 'pdf', report);
    index.push(strToU8(indexLine({ ...entry, ...paths, company, authority })));
    return chunks;
  }

  /** A server passes a `pack` of its own, which keeps a long index off its event loop. */
  async function end(pack = packFile) {
    const spreadsheet = await pack(joinBytes(index), true);
    return [...zip.add(markedName('Indice', 'csv', authority), spreadsheet), ...zip.end()];
  }

  return { add, end };
}
