import { randomUUID } from 'node:crypto';
import { Refusal, whyNoPdf } from '#core';
import { isoTime } from '../../base/clock.js';
import { hashOf, newToken } from '../../base/tokens.js';
import { pdfKindOf } from '../records/printed.js';

// A link opens one document's current PDF with no account. The database holds only its token's hash.

const DAY_MS = 86_400_000;

export async function createLink({ db, clock, user, document }, days) {
  if (!pdfKindOf(document)) throw new Refusal(whyNoPdf(document));
  const { id: documentId, companyId } = document;
  await db
    .deleteFrom('documentLinks')
    .where('companyId', '=', companyId)
    .where('expiresAt', '<=', isoTime(clock))
    .execute();
  const token = newToken();
  const link = { id: randomUUID(), expiresAt: isoTime(clock, days * DAY_MS) };
  const maker = { userId: user.id, companyId, createdAt: isoTime(clock) };
  await db
    .insertInto('documentLinks')
    .values({ ...link, ...maker, documentId, tokenHash: hashOf(token) })
    .execute();
  return { ...link, token };
}

/** Links that have not expired, to documents that are still in the company that made them. */
const live = ({ db, clock }) =>
  db
    .selectFrom('documentLinks as links')
    .innerJoin('documents', join =>
      join
        .onRef('documents.id', '=', 'links.documentId')
        .onRef('documents.companyId', '=', 'links.companyId'),
    )
    .where('documents.deletedAt', 'is', null)
    .where('links.expiresAt', '>', isoTime(clock));

export const liveLinks = call =>
  live(call)
    .innerJoin('users', 'users.id', 'links.userId')
    .select(['links.id', 'links.createdAt', 'links.expiresAt', 'users.email as createdByEmail'])
    .where('links.documentId', '=', call.document.id)
    .orderBy('links.createdAt')
    .execute();

/** Ends one link to the document, or with no `id`, all of them. */
export async function endLinks({ db, document }, id) {
  const all = db.deleteFrom('documentLinks').where('documentId', '=', document.id);
  await (id ? all.where('id', '=', id) : all).execute();
}

/** Every way for a link to be over gets the same answer, which tells a stranger nothing. */
export async function linkedDocument(call, token) {
  const row = await live(call)
    .selectAll('documents')
    .where('tokenHash', '=', hashOf(token))
    .executeTakeFirst();
  if (!row) throw new Refusal('link_ended');
  return row;
}
