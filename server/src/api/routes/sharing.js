import { Refusal } from '#core';
import { readFile } from '../../documents/files/store.js';
import { currentPdf } from '../../documents/sharing/pdf.js';
import { exportRoutes } from './exports.js';
import { linkRoutes } from './links.js';
import { sendFile } from './sendFile.js';

export const sharingRoutes = [
  {
    method: 'get',
    path: '/documents/:documentId/pdf',
    access: 'member',
    summary: 'The PDF, once the document has one. The header File-Version is its pdfVersion',
    handle: async call => sendFile(call, 'pdf', await currentPdf(call, call.document)),
  },
  {
    method: 'get',
    path: '/documents/:documentId/xml',
    access: 'member',
    summary: 'The XML, byte for byte. The header File-Version is its xmlVersion',
    async handle(call) {
      const { db, document: row } = call;
      if (!row.xmlFileId) throw new Refusal('xml_unavailable');
      sendFile(call, 'xml', { bytes: await readFile(db, row.xmlFileId), row });
    },
  },
  ...linkRoutes,
  ...exportRoutes,
];
