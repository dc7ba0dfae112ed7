import { hasFlag, Refusal } from '#core';
import { requestConsult } from '../authority/consultation/requests.js';

/** Asks the authority, where that is possible, about a document that a file calls cancelled. */
export async function consultIfDoubted(call, document) {
  if (document.deletedAt || !hasFlag(document, 'cancelled_by_file')) return;
  const company = await call.db
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', document.companyId)
    .executeTakeFirstOrThrow();
  await requestConsult(call, company, document, 0).catch(error => {
    if (!(error instanceof Refusal)) throw error;
  });
}
