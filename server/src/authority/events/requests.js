import { randomUUID } from 'node:crypto';
import { checkEventRequest } from '#core';
import { isoTime } from '../../base/clock.js';
import { changeDocument, lockDocument } from '../../documents/records/records.js';
import { passed, requireCertificate } from '../certificates/store.js';
import { priorityOf, requestJob } from '../jobs/answers.js';
import { eventScope } from '../jobs/scopes.js';
import { eventAuthorizer } from '../sefaz/client.js';

export const eventLane = (services, company, { accessKey }) =>
  eventScope(services, company, eventAuthorizer(accessKey));

/** The document as core's rules read it. */
export const withEvents = async (db, document) => ({
  ...document,
  events: await db.selectFrom('events').selectAll().where('documentId', '=', document.id).execute(),
});

/** Saves an event that has passed the rules, with the job that sends it, and gives its row. */
export async function queueEvent(call, company, document, { priority, ...fields }) {
  const { db, clock } = call;
  const event = await db
    .insertInto('events')
    .values({
      id: randomUUID(),
      documentId: document.id,
      state: 'queued',
      createdAt: isoTime(clock),
      ...fields,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await requestJob(call, {
    kind: 'event',
    companyId: company.id,
    documentId: document.id,
    subject: event.id,
    lane: eventLane(call, company, document),
    priority,
  });
  await changeDocument(db, document);
  return event;
}

/** Queues a user's manifestation or disagreement in the caller's transaction, and gives its row. */
export async function requestEvent(call, company, held, { code, justification: typed }) {
  // Read again under the lock: two operators may declare opposite things at the same moment.
  const document = await lockDocument(call.db, held);
  const { justification } = passed(
    checkEventRequest(await withEvents(call.db, document), { code, justification: typed }),
  );
  await requireCertificate(call, company);
  return queueEvent(call, company, document, {
    code,
    justification,
    origin: 'user',
    createdBy: call.user.id,
    priority: priorityOf(call),
  });
}
