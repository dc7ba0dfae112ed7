import { LIMITS } from '@taxdocs/core';
import { newId } from './ids';

/** More XMLs than this go in ZIPs: a request and a card for each would take far longer. */
const MOST_LOOSE = 200;

const isZip = ({ name }) => /\.zip$/i.test(name);
const isXml = ({ name, size }) => /\.xml$/i.test(name) && size <= LIMITS.xmlBytes;

function partsOf(name, blobs, tooLarge = []) {
  const whole = { id: newId(), name, parts: blobs.length, tooLarge };
  return blobs.map((blob, index) => {
    const partName = `${name} (${index + 1}/${blobs.length})`;
    return Object.assign(new File([blob], partName, { type: 'application/zip' }), { whole });
  });
}

/**
 * The files to send, one to a request. A ZIP past a request's limits, or a crowd of XMLs, becomes
 * several ZIPs, each with the `whole` that it is part of: `{ id, name, parts, tooLarge }`.
 */
export async function intoRequests(files, { nameCrowd, onProgress }) {
  const crowd = new Set(files.filter(isXml));
  if (crowd.size <= MOST_LOOSE) crowd.clear();
  if (!crowd.size && !files.some(isZip)) return files;

  // Whatever cannot be split goes as it is, and is then imported or refused by its own name.
  const zips = await import('./zipParts.web').catch(() => null);
  const packed =
    crowd.size > 0 && (await zips?.packFiles([...crowd], onProgress).catch(() => null));
  const requests = packed ? partsOf(nameCrowd(crowd.size), packed) : [];
  for (const file of files.filter(each => !(packed && crowd.has(each)))) {
    const split = isZip(file) && (await zips?.splitZip(file, onProgress).catch(() => null));
    requests.push(...(split ? partsOf(file.name, split.parts, split.tooLarge) : [file]));
  }
  return requests;
}
