import { hash } from 'node:crypto';
import { companyForMember } from '../../accounts/companies/records.js';
import { presentDocuments } from '../records/present.js';

/** Changes with the company's name, settings and certificate, and with the user's role in it. */
const versionOf = company =>
  hash('sha1', JSON.stringify({ ...company, changeSeq: undefined })).slice(0, 12);

/** One page of the documents changed since the cursor. */
export async function changesSince({ db, clock, installation, company, query }) {
  const { epoch } = installation;
  // After a restore, the device's cursor counts changes that this database never had. One that is
  // ahead of ours gives away a database that was copied back by hand, with its old epoch.
  const reset = (query.epoch ?? epoch) !== epoch || query.cursor > company.changeSeq;
  const after = reset ? 0 : query.cursor;
  const rows = await db
    .selectFrom('documents')
    .selectAll()
    .where('companyId', '=', company.id)
    .where('seq', '>', after)
    .orderBy('seq')
    .limit(query.limit)
    .execute();
  return {
    epoch,
    reset,
    companyVersion: versionOf(company),
    items: await presentDocuments({ db, clock }, rows),
    cursor: rows.at(-1)?.seq ?? after,
    more: rows.length === query.limit,
  };
}

/** Of `{ id, cursor }` pairs, the companies that have changed, or that the user does not belong to. */
async function movedOn({ db, user }, cursors) {
  if (!cursors.length) return [];
  const rows = await db
    .selectFrom('memberships')
    .select(eb => [
      'companyId',
      eb
        .selectFrom('documents')
        .select(({ fn }) => fn.max('seq').as('seq'))
        .whereRef('documents.companyId', '=', 'memberships.companyId')
        .as('seq'),
    ])
    .where('userId', '=', user.id)
    .execute();
  const latest = new Map(rows.map(({ companyId, seq }) => [companyId, seq ?? 0]));
  return cursors.filter(({ id, cursor }) => !(latest.get(id) <= cursor)).map(({ id }) => id);
}

/**
 * The next page, held until it has something, the company or one of the `also` ones changes, the time is up or
 * the server stops. `recheck` gives the user and company afresh, or throws. Waiting uses no connection.
 */
export async function awaitChanges(call, recheck) {
  const { db, notices, user, company, query, response } = call;
  const { wait, also = [] } = query;
  const deadline = performance.now() + wait * 1000;
  const version = versionOf(company);
  // Before the first read, so that no commit falls between the two.
  const watch = notices.watch([user.id, company.id, ...also.map(({ id }) => id)]);
  response.once('close', watch.wake);
  try {
    for (let current = call; ; current = { ...call, ...(await recheck()) }) {
      const page = await changesSince(current);
      const changedToo = await movedOn(current, also);
      const reply = { ...page, changedToo };
      const hasNews =
        page.reset || page.items.length + changedToo.length > 0 || page.companyVersion !== version;
      const left = Math.ceil(deadline - performance.now());
      if (hasNews || left <= 0 || notices.isClosed()) return reply;
      const heard = await watch.next(left);
      if (response.closed) return undefined;
      // The usual end of an idle device's request, so it reads as little as it can.
      if (!heard) return await companyForMember(db, user.id, company.id).then(() => reply);
    }
  } finally {
    watch.stop();
  }
}
