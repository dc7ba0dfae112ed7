import { z } from 'zod';
import { documentFileName, FILE_TYPES, Refusal } from '#core';
import { pdfVersionOf, xmlVersionOf } from '../../documents/records/printed.js';
import { readFile } from '../../documents/files/store.js';
import { exported, exportName, sendExport } from '../../documents/sharing/export.js';
import { openExportLink, sealExportLink } from '../../documents/sharing/exportLinks.js';
import { drawPdf } from '../../documents/sharing/pdf.js';

const period = z.object({
  month: z
    .string()
    .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'expected YYYY-MM')
    .optional(),
});

function sendFile({ response, installation, document }, extension, { bytes, pdfKind }, version) {
  const name = documentFileName({ ...document, pdfKind }, extension, installation.authority);
  response.attachment(name);
  // Not through Express, which would declare a charset that an XML may not be in.
  response.setHeader('Content-Type', FILE_TYPES[extension]);
  response.set({ 'Content-Length': bytes.length, 'File-Version': version }).end(bytes);
}

export const sharingRoutes = [
  {
    method: 'get',
    path: '/documents/:documentId/pdf',
    access: 'member',
    summary: 'The PDF, once the document is authorized. The header File-Version is its pdfVersion',
    async handle(call) {
      sendFile(
        call,
        'pdf',
        await drawPdf(call, call.document),
        pdfVersionOf(call.document, call.clock.now()),
      );
    },
  },
  {
    method: 'get',
    path: '/documents/:documentId/xml',
    access: 'member',
    summary: 'The XML, byte for byte. The header File-Version is its xmlVersion',
    async handle(call) {
      const { db, document } = call;
      if (!document.xmlFileId) throw new Refusal('xml_unavailable');
      const bytes = await readFile(db, document.xmlFileId);
      sendFile(call, 'xml', { bytes }, xmlVersionOf(document));
    },
  },
  {
    method: 'get',
    path: '/companies/:companyId/export',
    access: 'member',
    summary:
      'A ZIP of PDFs, XMLs, events and a CSV index, for one month of issue or for everything',
    query: period,
    handle: call => sendExport(call, call.company, call.query.month),
  },
  {
    method: 'post',
    path: '/companies/:companyId/export-links',
    access: 'member',
    summary: 'An address that downloads the export with no token, for the next two minutes',
    body: period,
    transaction: false,
    async handle(call) {
      const { db, user, company, body } = call;
      if (!(await exported(db, company.id, body.month).select('id').limit(1).executeTakeFirst())) {
        throw new Refusal('nothing_to_export');
      }
      const ticket = sealExportLink(call, { userId: user.id, companyId: company.id, ...body });
      return { url: `/exports/${ticket}`, name: exportName(call, company, body.month) };
    },
  },
  {
    method: 'get',
    path: '/exports/:ticket',
    access: 'public',
    summary: 'The export that a link was made for',
    async handle(call) {
      const { company, month } = await openExportLink(call, call.params.ticket);
      await sendExport(call, company, month);
    },
  },
];
