import { z } from 'zod';
import { readScan, Refusal, SOURCES } from '#core';
import { afterCapture } from '../../authority/consultation/requests.js';
import { batchRoute } from './batch.js';
import { deleteDocument, restoreDocument, setBookmarked } from '../../documents/records/marks.js';
import { presentDocument } from '../../documents/records/present.js';
import { captureDocument } from '../../documents/records/records.js';

const captureBody = z.object({
  accessKey: z.string(),
  source: z.enum(SOURCES).default('manual'),
  issueDate: z.iso.date().nullish(),
  totalCents: z.int().min(0).nullish(),
});

async function capture(call) {
  const { company, user, body } = call;
  const { ok, key, code, ...scan } = readScan(body.accessKey);
  if (!ok) throw new Refusal(code === 'no_key' ? 'invalid_length' : code, scan);
  if (body.issueDate && !body.issueDate.startsWith(scan.issueMonth)) {
    throw new Refusal('invalid_request', { reason: 'issueDate: not in the month of the key' });
  }
  const { document, created } = await captureDocument(call, {
    companyId: company.id,
    userId: user.id,
    accessKey: key,
    source: body.source,
    issueDate: body.issueDate ?? scan.issueDate,
    totalCents: body.totalCents ?? scan.totalCents,
  });
  const reply = await presentDocument(
    call,
    created ? await afterCapture(call, company, document) : document,
  );
  if (created) return reply;
  // Thrown, it would take back the blanks that this capture has filled.
  const refusal = new Refusal('already_imported', { id: document.id, document: reply });
  call.response.status(refusal.status);
  return refusal.toJSON();
}

/** A route that marks one document and replies with it. */
const marking = (route, mark) => ({
  ...route,
  access: 'member',
  evenDeleted: true,
  handle: async call => presentDocument(call, await mark(call, call.document)),
});

export const documentRoutes = [
  {
    method: 'post',
    path: '/companies/:companyId/documents',
    access: 'member',
    summary: 'Capture a document by its access key',
    status: 201,
    body: captureBody,
    handle: capture,
  },
  {
    method: 'get',
    path: '/documents/:documentId',
    access: 'member',
    summary: 'One document, with its timeline',
    handle: call => presentDocument(call, call.document),
  },
  marking(
    {
      method: 'patch',
      path: '/documents/:documentId',
      summary: 'Set or clear the bookmark',
      body: z.object({ bookmarked: z.boolean() }),
    },
    (call, document) => setBookmarked(call, document, call.body.bookmarked),
  ),
  marking(
    {
      method: 'delete',
      path: '/documents/:documentId',
      summary: 'Delete a document; its XML and events are kept',
    },
    deleteDocument,
  ),
  marking(
    { method: 'post', path: '/documents/:documentId/restore', summary: 'Undo a deletion' },
    restoreDocument,
  ),
  batchRoute,
];
