import { z } from 'zod';
import { readScan, Refusal, SOURCES } from '#core';
import { presentDocument } from './present.js';
import { captureDocument } from './records.js';

export const documentRoutes = [
  {
    method: 'post',
    path: '/companies/:companyId/documents',
    access: 'member',
    summary: 'Capture a document by its access key',
    status: 201,
    body: z.object({ accessKey: z.string(), source: z.enum(SOURCES) }),
    async handle(call) {
      const { ok, key, code, ...details } = readScan(call.body.accessKey);
      if (!ok) throw new Refusal(code, details);
      const { document, created } = await captureDocument(call, {
        companyId: call.company.id,
        userId: call.user.id,
        accessKey: key,
        source: call.body.source,
      });
      if (!created) throw new Refusal('already_imported', { id: document.id });
      return presentDocument(call.db, document);
    },
  },
  {
    method: 'get',
    path: '/documents/:documentId',
    access: 'member',
    summary: 'One document, with its timeline',
    handle: ({ db, document }) => presentDocument(db, document),
  },
];
