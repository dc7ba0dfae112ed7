import { unzipSync } from 'fflate';

/** `{ path: bytes }` */
export const readZip = bytes => unzipSync(Uint8Array.from(bytes));

const CELL = /(?:"((?:[^"]|"")*)"|([^;\r\n]*))(;|\r\n)/gy;

/** The rows of an unzipped bundle's spreadsheet, as objects keyed by its headings. */
export function readIndex(zip) {
  const text = new TextDecoder().decode(zip[Object.keys(zip).find(path => path.endsWith('.csv'))]);
  const lines = [[]];
  for (const [, quoted, bare, end] of text.matchAll(CELL)) {
    lines.at(-1).push(quoted?.replaceAll('""', '"') ?? bare);
    if (end !== ';') lines.push([]);
  }
  const [headings, ...rows] = lines.slice(0, -1);
  return rows.map(cells => Object.fromEntries(cells.map((cell, i) => [headings[i], cell])));
}
