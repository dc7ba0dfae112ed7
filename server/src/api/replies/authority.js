import { Certificate, Company } from './accounts.js';
import { DocEvent, Document } from './document.js';
import { listOf, object, oneOf, orNull, text, time, whole, yesOrNo } from './parts.js';

const family = oneOf(['nfe', 'cte']);

export const authorityReplies = {
  'POST /companies/:companyId/certificate': Certificate,
  'POST /companies/:companyId/test-certificate': Certificate,
  'POST /companies/:companyId/connection-test': object({
    ok: yesOrNo,
    services: listOf(
      object({
        purpose: text,
        model: text,
        authorizer: text,
        host: text,
        ok: yesOrNo,
        ...orNull({ problem: text, detail: text }),
      }),
    ),
  }),
  'POST /documents/:documentId/consult': Document,
  'POST /documents/:documentId/cancel': object({ cancelled: yesOrNo }),
  'POST /documents/:documentId/events': DocEvent,
  'PATCH /companies/:companyId/receiving': Company,
  'GET /companies/:companyId/feed': object({
    families: listOf(
      object({
        family,
        failures: whole,
        ...orNull({
          lastReadAt: time,
          nextReadAt: time,
          stoppedAt: time,
          problem: text,
          message: text,
        }),
      }),
    ),
    gaps: listOf(
      object({
        id: text,
        family,
        fromNsu: whole,
        toNsu: whole,
        foundAt: time,
        ...orNull({ expiredAt: time, message: text }),
      }),
    ),
    unreadable: listOf(object({ id: text, family, nsu: whole.nullable(), receivedAt: time })),
  }),
  'GET /companies/:companyId/feed/items/:itemId': ['application/xml', 'application/gzip'],
};
