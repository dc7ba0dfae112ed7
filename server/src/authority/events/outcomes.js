import { errorMessage, EVENT_CODES, EVENT_KINDS } from '#core';
import { changeDocument } from '../../documents/records/records.js';
import { applyEvent } from '../consultation/declarations.js';
import { consultNext, requestContent } from '../consultation/requests.js';
import { keepXml } from '../consultation/verdicts.js';
import { MINUTE } from '../jobs/pacing.js';

const CLOCK_TOLERANCE = 5 * MINUTE;

/**
 * The refusals that tell something: the event's `code`, the document's new `facts`, and what to ask
 * `next`. The authority looks for a duplicate first, so each also shows that no earlier send stands.
 */
const FINDINGS = {
  not_a_party: { code: 'event_for_another', facts: { notAParty: true } },
  not_tomador: { code: 'event_not_tomador' },
  too_late: { code: 'event_too_late' },
  replaced: { code: 'event_document_replaced' },
  void: { code: 'event_on_void_document', next: consultNext },
  not_found: { code: 'unknown_to_authority', next: consultNext },
  concluded: {
    code: 'event_concluded_elsewhere',
    facts: { concludedElsewhere: true },
    next: requestContent,
  },
};

/** Whether the answer settles the event. Any other refusal says nothing about an earlier send. */
export const isFinal = ({ meaning }) => meaning !== 'refused';

const updateEvent = (db, id, fields) =>
  db.updateTable('events').set(fields).where('id', '=', id).execute();

/** Changes the job's event, and gives its document with any new `facts`. */
export async function changeEvent({ db, job, document }, fields, facts) {
  await updateEvent(db, job.subject, fields);
  return changeDocument(db, document, facts);
}

export const reject = (step, authorityCode, message, facts) =>
  changeEvent(
    step,
    {
      state: 'rejected',
      inDoubt: 0,
      authorityCode,
      authorityMessage: message ?? errorMessage(authorityCode),
    },
    facts,
  );

/** An imported XML may have told of this very event, which the timeline shows once. Its file stays. */
const dropImportedTwin = (db, { documentId, code, sequence }) =>
  db
    .deleteFrom('events')
    .where(eb => eb.and({ documentId, code, sequence, state: 'accepted', origin: 'imported' }))
    .execute();

async function accept(step, event, { meaning, message, protocol, eventXml }) {
  const { db, document: before } = step;
  // A duplicate does not say whether the first send was linked to a document.
  const isUnlinked =
    meaning === 'unlinked' || (meaning === 'duplicate' && before.verdict === 'not_found');
  await updateEvent(db, event.id, {
    state: 'accepted',
    inDoubt: 0,
    authorityCode: isUnlinked ? 'event_unlinked' : null,
    authorityMessage: message,
    protocol,
  });
  await dropImportedTwin(db, event);
  const document = await (isUnlinked ? changeDocument(db, before) : applyEvent(db, before, event));
  if (eventXml) await keepXml(step, Buffer.from(eventXml));
  if (isUnlinked || (meaning === 'duplicate' && !before.verdict)) await consultNext(step, document);
  if (!isUnlinked) await requestContent(step, document);
}

/** A duplicate is ours only after a send that went unanswered, and never if it is older than that. */
function isOurs({ code, inDoubt, createdAt }, { registeredAt }) {
  const isOlder = Date.parse(registeredAt) < Date.parse(createdAt) - CLOCK_TOLERANCE;
  // Awareness says the same whoever sends it.
  return code === EVENT_CODES.aware || (inDoubt && !isOlder);
}

/** Release 1.0.0 gave up on events that may have been registered. */
const givenUpTwin = (db, { documentId, code }) =>
  db
    .selectFrom('events')
    .selectAll()
    .where(eb => eb.and({ documentId, code, state: 'rejected', inDoubt: 1 }))
    .orderBy('createdAt')
    .executeTakeFirst();

async function recordDuplicate(step, event, answer) {
  // The check ignores the author, so on another company's note it is that company's event.
  if (step.document.notAParty) return reject(step, 'event_for_another', answer.message);
  if (isOurs(event, answer)) return accept(step, event, answer);
  const twin = await givenUpTwin(step.db, event);
  if (twin && isOurs(twin, answer)) {
    await reject(step, 'event_already_registered', answer.message);
    return accept(step, twin, answer);
  }
  const facts = EVENT_KINDS.get(event.code).conclusive ? { concludedElsewhere: true } : {};
  return requestContent(
    step,
    await reject(step, 'event_registered_elsewhere', answer.message, facts),
  );
}

/** Writes down how the event ended, and what that reveals about its document. */
export async function recordOutcome(step, event, answer) {
  const { meaning, message } = answer;
  if (meaning === 'registered' || meaning === 'unlinked') return accept(step, event, answer);
  if (meaning === 'duplicate') return recordDuplicate(step, event, answer);
  const { code = 'authority_refused', facts, next } = FINDINGS[meaning] ?? {};
  const document = await reject(step, code, message, facts);
  return next?.(step, document);
}
