import { z } from 'zod';
import { FILE_TYPES } from '#core';
import { afterCapture } from '../../authority/consultation/requests.js';
import { readContent } from '../../documents/files/content.js';
import { importedFile, importedFiles } from '../../documents/files/imported.js';
import { importFile } from '../../documents/files/importFile.js';
import { consultIfDoubted } from '../unaskedConsults.js';

async function onImported(call, company, document, created) {
  if (created) await afterCapture(call, company, document);
  await consultIfDoubted(call, document);
}

export const fileRoutes = [
  {
    method: 'post',
    path: '/companies/:companyId/files',
    access: 'member',
    summary: 'Import an XML, PDF, picture, email or ZIP. Sending a file again changes nothing',
    upload: true,
    body: z.object({
      accessKeys: z
        .string()
        .optional()
        .describe('Of a PDF, import only these keys, joined by commas'),
    }),
    transaction: false,
    handle: async call => ({ results: await importFile({ ...call, onImported }) }),
  },
  {
    method: 'get',
    path: '/documents/:documentId/content',
    access: 'member',
    summary: 'Its items, volumes and instalments, the keys that it cites and those that cite it',
    handle: call => readContent(call, call.document),
  },
  {
    method: 'get',
    path: '/documents/:documentId/files',
    access: 'member',
    summary: 'The files that were imported for it',
    handle: async ({ db, document }) => ({ items: await importedFiles(db, document) }),
  },
  {
    method: 'get',
    path: '/documents/:documentId/files/:fileId',
    access: 'member',
    summary: 'An imported file as it came, whatever the status',
    async handle({ db, document, params, response }) {
      const { name, extension, bytes } = await importedFile(db, document, params.fileId);
      response.attachment(name).setHeader('Content-Type', FILE_TYPES[extension]);
      response.set({ 'Content-Length': bytes.length, 'File-Version': params.fileId }).end(bytes);
    },
  },
];
