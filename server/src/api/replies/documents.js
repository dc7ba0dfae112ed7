import { Document, instalments, Line, purpose, standing, volumes } from './document.js';
import {
  amount,
  anything,
  itemsOf,
  listOf,
  named,
  object,
  oneOf,
  orAbsent,
  orNull,
  PDF,
  text,
  time,
  whole,
  yesOrNo,
} from './parts.js';

const Outcome = named('Outcome', {
  id: text,
  ok: yesOrNo,
  ...orNull({ code: text, message: text }),
  ...orAbsent({ ...standing, details: anything, waitingUntil: time.nullable() }),
});

const ImportResult = named('ImportResult', {
  ok: yesOrNo,
  file: text,
  ...orAbsent({
    id: text,
    accessKey: text,
    created: yesOrNo,
    kind: oneOf(['document', 'event']),
    ...standing,
    purpose,
    pages: listOf(whole),
    skipped: listOf(anything),
    code: text,
    message: text,
  }),
});

const item = object({
  position: whole,
  lots: listOf(anything),
  ...orNull({
    code: text,
    description: text,
    note: text,
    gtin: text,
    taxedGtin: text,
    quantity: amount,
    unit: text,
    unitPrice: text,
    totalCents: whole,
    orderNumber: text,
  }),
});

export const documentReplies = {
  'GET /companies/:companyId/documents': object({
    items: listOf(Document),
    nextCursor: text.nullable(),
  }),
  'GET /companies/:companyId/totals': object({
    count: whole,
    totalCents: whole,
    unknown: whole.describe('How many have no known total'),
    leftOut: object({}).catchall(whole).describe('How many the sum leaves out, by reason'),
  }),
  'GET /companies/:companyId/item-matches': object({
    items: listOf(object({ accessKey: text, line: Line.nullable() })),
    complete: yesOrNo,
  }),
  'GET /companies/:companyId/changes': object({
    items: listOf(Document),
    cursor: whole,
    epoch: text,
    more: yesOrNo,
    reset: yesOrNo,
    companyVersion: text,
    changedToo: listOf(text).optional(),
  }),
  'GET /operations/:key': object({ served: yesOrNo, reply: anything.optional() }),
  'POST /operations/:key/cancel': object({ cancelled: yesOrNo }),

  'POST /companies/:companyId/documents': Document,
  'GET /documents/:documentId': Document,
  'PATCH /documents/:documentId': Document,
  'DELETE /documents/:documentId': Document,
  'POST /documents/:documentId/restore': Document,
  'POST /documents/batch': object({
    results: listOf(Outcome),
    alerts: listOf(Outcome).describe('Those of the results that are cancelled or denied'),
    succeeded: whole,
    pending: whole,
    failed: whole,
  }),

  'POST /documents/extract-key': object({ accessKey: text, accessKeys: listOf(text) }),
  'GET /companies/:companyId/readings': itemsOf(
    object({ file: text, pagesRead: whole, pageCount: whole.nullable() }),
  ),
  'POST /companies/:companyId/files': object({ results: listOf(ImportResult) }),
  'GET /documents/:documentId/content': object({
    items: listOf(item),
    volumes,
    orderNumbers: listOf(text),
    instalments,
    notes: text.nullable(),
    citedKeys: listOf(text),
    citedBy: listOf(text),
  }),
  'GET /documents/:documentId/files': itemsOf(
    object({ id: text, kind: text, name: text, extension: text }),
  ),
  'GET /documents/:documentId/files/:fileId': ['application/pdf', 'application/xml'],

  'PUT /documents/:documentId/arrival': Document,
  'DELETE /documents/:documentId/arrival': Document,
  'POST /documents/:documentId/move': Document,
  'PATCH /documents/:documentId/check': Document,
  'GET /documents/:documentId/check/report': PDF,
  'POST /documents/:documentId/photos': object({ id: text }),
  'GET /documents/:documentId/photos/:photoId': ['image/jpeg'],
};
