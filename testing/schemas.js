import { readdirSync } from 'node:fs';
import path from 'node:path';
import { validateXML } from 'xmllint-wasm';
import { outsidePath, readOutside } from './outsideFiles.js';

/** What an official schema, such as "nfe/procNFe_v4.00.xsd", finds wrong with these XML texts. */
export async function schemaErrors(schema, ...texts) {
  const folder = path.join('authority/xsd', path.dirname(schema));
  const files = readdirSync(outsidePath(folder)).map(fileName => ({
    fileName,
    contents: readOutside(folder, fileName).toString(),
  }));
  const isMain = ({ fileName }) => fileName === path.basename(schema);
  const { errors } = await validateXML({
    xml: texts.map((contents, index) => ({ fileName: `${index}.xml`, contents })),
    schema: files.filter(isMain),
    preload: files.filter(file => !isMain(file)),
    maxMemoryPages: 2048,
  });
  return errors.map(({ message }) => message);
}
