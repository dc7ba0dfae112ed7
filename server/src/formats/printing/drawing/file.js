import { deflateSync } from 'node:zlib';
import { FONTS } from './text.js';

// Our own pages need only these few objects (ISO 32000-1, section 7.5). pdf-lib, which reads and
// merges other people's files, spent an eighth of a short form's time on writing them.

/** A page is a few kilobytes, and zlib's usual tables take longer to clear than it takes to pack. */
const PACKING = { level: 1, windowBits: 13, memLevel: 6 };

export const deflated = bytes => deflateSync(bytes, PACKING);

const namesOf = dictionary =>
  Object.entries(dictionary)
    .map(([key, name]) => `/${key}/${name}`)
    .join('');

const FONT_ENTRIES = Object.entries(FONTS)
  .map(([name, font]) => `/${name}<<${namesOf(font)}>>`)
  .join('');

const stream = (entries, bytes) => [
  `<<${entries}/Length ${bytes.length}>>\nstream\n`,
  bytes,
  '\nendstream',
];

const hexText = text => `<FEFF${Buffer.from(text, 'utf16le').swap16().toString('hex')}>`;

async function picture(jpeg) {
  const { JpegEmbedder } = await import('@cantoo/pdf-lib');
  // A copy, since the library reads a JPEG from the start of its buffer.
  const { width, height, bitsPerComponent, colorSpace } = await JpegEmbedder.for(
    new Uint8Array(jpeg),
  );
  const size = `/Width ${width}/Height ${height}/BitsPerComponent ${bitsPerComponent}`;
  return stream(
    `/Type/XObject/Subtype/Image${size}/ColorSpace/${colorSpace}/Filter/DCTDecode`,
    jpeg,
  );
}

/** The file of `objects`, each a list of texts and bytes, numbered from 1. */
function fileOf(objects, trailer) {
  const chunks = [];
  let length = 0;
  function write(part) {
    chunks.push(typeof part === 'string' ? Buffer.from(part, 'latin1') : part);
    length += part.length;
  }
  write('%PDF-1.7\n%\x81\x81\x81\x81\n');
  const size = objects.length + 1;
  let table = `xref\n0 ${size}\n0000000000 65535 f \n`;
  objects.forEach((parts, i) => {
    table += `${String(length).padStart(10, '0')} 00000 n \n`;
    [`${i + 1} 0 obj\n`, ...parts, '\nendobj\n'].forEach(write);
  });
  write(`${table}trailer\n<</Size ${size}${trailer}>>\nstartxref\n${length}\n%%EOF\n`);
  return Buffer.concat(chunks, length);
}

/** A PDF with no dates in it, so that the same input gives the same bytes. */
export async function writePdf(title, canvases) {
  const objects = [];
  const add = parts => `${objects.push(parts)} 0 R`;
  const pageTree = [];
  const parent = add(pageTree);
  const fonts = add([`<<${FONT_ENTRIES}>>`]);
  const pages = [];
  for (const canvas of canvases) {
    let pictures = '';
    for (const [name, jpeg] of canvas.pictures) pictures += `/${name} ${add(await picture(jpeg))}`;
    const resources = `<</Font ${fonts}${pictures && `/XObject<<${pictures}>>`}>>`;
    const contents = add(stream('/Filter/FlateDecode', deflated(canvas.toBytes())));
    const box = `[0 0 ${canvas.width.toFixed(2)} ${canvas.height.toFixed(2)}]`;
    pages.push(
      add([
        `<</Type/Page/Parent ${parent}/MediaBox${box}/Resources${resources}/Contents ${contents}>>`,
      ]),
    );
  }
  pageTree.push(`<</Type/Pages/Kids[${pages.join(' ')}]/Count ${pages.length}>>`);
  const root = add([
    `<</Type/Catalog/Pages ${parent}/Lang(pt-BR)/ViewerPreferences<</DisplayDocTitle true>>>>`,
  ]);
  return fileOf(objects, `/Root ${root}/Info ${add([`<</Title${hexText(title)}>>`])}`);
}
