import { documentFileName, FILE_TYPES } from '#core';
import { pdfKindOf, pdfVersionOf, xmlVersionOf } from '../../documents/records/printed.js';

/** Replies with a document's "pdf" or "xml", under a name that carries its standing. */
export function sendFile(
  { response, installation, clock },
  extension,
  { bytes, row },
  { inline } = {},
) {
  const now = clock.now();
  const document = { ...row, pdfKind: pdfKindOf(row) };
  const name = documentFileName(document, extension, installation.authority, now);
  // A name holds only letters, digits, spaces and plain punctuation.
  response.set({
    'Content-Disposition': `${inline ? 'inline' : 'attachment'}; filename="${name}"`,
    'Content-Length': bytes.length,
    'File-Version': extension === 'pdf' ? pdfVersionOf(row, now) : xmlVersionOf(row),
  });
  // Not through Express, which would declare a charset that an XML may not be in.
  response.setHeader('Content-Type', FILE_TYPES[extension]).end(bytes);
}
