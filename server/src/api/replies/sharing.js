import {
  listOf,
  named,
  NOTHING,
  object,
  orNull,
  PDF,
  text,
  time,
  whole,
  yesOrNo,
  ZIP,
} from './parts.js';

const Tally = named('Tally', {
  count: whole,
  full: whole,
  imported: whole,
  summary: whole,
  noPdf: whole,
  xml: whole,
  noXml: whole,
  incomplete: whole,
  totalCents: whole,
  leftOut: whole,
  unpriced: whole,
  marks: listOf(object({ code: text, weight: text, count: whole })),
});

const reach = text.describe('Who can reach the server’s address');

export const sharingReplies = {
  'GET /documents/:documentId/pdf': PDF,
  'GET /documents/:documentId/xml': ['application/xml'],
  'POST /documents/:documentId/links': object({ id: text, url: text, expiresAt: time, reach }),
  'GET /documents/:documentId/links': object({
    items: listOf(object({ id: text, createdAt: time, expiresAt: time, createdByEmail: text })),
    reach,
  }),
  'DELETE /documents/:documentId/links': NOTHING,
  'DELETE /documents/:documentId/links/:linkId': NOTHING,
  'GET /shared/:token': PDF,

  'GET /companies/:companyId/export': ZIP,
  'GET /companies/:companyId/export-plan': object({ tally: Tally, incompleteKeys: listOf(text) }),
  'POST /companies/:companyId/export-links': object({ id: text, url: text, name: text }),
  'GET /exports/:ticket': ZIP,
  'GET /companies/:companyId/exports/:exportId': object({
    export: object({
      id: text,
      state: text,
      done: whole,
      contents: text,
      changed: yesOrNo,
      ...orNull({ tally: Tally, month: text, finishedAt: time, createdByEmail: text }),
    }).nullable(),
  }),
  'DELETE /companies/:companyId/exports/:exportId': NOTHING,
};
