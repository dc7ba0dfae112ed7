import { randomUUID } from 'node:crypto';
import { checkEventRequest, cnpjRoot } from '#core';
import { passed, requireCertificate } from '../certificates/store.js';
import { isoTime } from '../../base/clock.js';
import { changeDocument, lockDocument } from '../../documents/records/records.js';
import { priorityOf, requestJob } from '../jobs/answers.js';
import { opaqueName } from '../jobs/pacing.js';
import { eventAuthorizer } from '../sefaz/client.js';

export const eventScope = (services, company, { accessKey }) =>
  opaqueName(services, cnpjRoot(company.cnpj), 'event', eventAuthorizer(accessKey));

/** Queues a manifestation or a disagreement in the caller's transaction, and gives its row. */
export async function requestEvent(call, company, held, { code, justification: typed }) {
  const { db, clock, user } = call;
  // Read again under the lock: two operators may declare opposite things at the same moment.
  const document = await lockDocument(db, held);
  const events = await db
    .selectFrom('events')
    .selectAll()
    .where('documentId', '=', document.id)
    .execute();
  const { justification } = passed(
    checkEventRequest({ ...document, events }, { code, justification: typed }),
  );
  await requireCertificate(call, company);

  const event = await db
    .insertInto('events')
    .values({
      id: randomUUID(),
      documentId: document.id,
      code,
      justification,
      state: 'queued',
      origin: 'user',
      createdAt: isoTime(clock),
      createdBy: user.id,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await requestJob(call, {
    kind: 'event',
    companyId: company.id,
    documentId: document.id,
    subject: event.id,
    lane: eventScope(call, company, document),
    priority: priorityOf(call),
  });
  await changeDocument(db, document);
  return event;
}
