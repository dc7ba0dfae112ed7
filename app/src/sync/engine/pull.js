import { isEventOnItsWay, keyFields } from '@taxdocs/core';

/** Whether a restored server lacks a capture: it never had it, or has only an earlier deletion. */
const isLost = (document, restored) =>
  document.source !== 'feed' &&
  (!restored || (restored.deletedAt && restored.deletedAt < document.createdAt));

function recapture({ companyId, accessKey, source, issueDate, totalCents, bookmarked }) {
  const day = issueDate?.startsWith(keyFields(accessKey).issueMonth) ? issueDate : null;
  const payload = { source, issueDate: day, totalCents };
  return [
    { kind: 'create_doc', companyId, accessKey, payload },
    bookmarked && { kind: 'bookmark', companyId, accessKey, payload: { bookmarked } },
  ].filter(Boolean);
}

/** After a restore from backup. Events are legal acts, and are never sent again unasked. */
async function startOver({ requests, outbox }, companyId, file, firstPage) {
  const restored = new Map();
  let page = firstPage;
  for (;;) {
    for (const document of page.items) restored.set(document.accessKey, document);
    if (!page.more) break;
    page = await requests.changes(companyId, page);
    if (page.reset) restored.clear();
  }
  const lost = file.collection().list.filter(each => isLost(each, restored.get(each.accessKey)));
  // On disk before our copy goes, and ahead of the work that needs these documents.
  await outbox.add(() => lost.reverse().flatMap(recapture), { first: true });
  await file.replace([...restored.values()], page);
}

function isAnswered({ kind, eventId }, document) {
  if (kind === 'consult') return !document?.consulting;
  return !document?.events.some(event => event.id === eventId && isEventOnItsWay(event));
}

/** Brings a company's copy up to date, and closes the operations that the authority has answered. */
export async function pullCompany(context, companyId) {
  const { requests, outbox, documentsOf } = context;
  const file = await documentsOf(companyId);
  // Only a pull that began after the handover can be trusted to show it.
  const waiting = outbox
    .operations()
    .filter(each => each.companyId === companyId && each.state === 'waiting');

  for (let more = true; more;) {
    const page = await requests.changes(companyId, file.head());
    await (page.reset ? startOver(context, companyId, file, page) : file.applyPage(page));
    more = page.more && !page.reset;
  }

  const { byKey } = file.collection();
  const answered = waiting.filter(each => isAnswered(each, byKey.get(each.accessKey)));
  await outbox.remove(answered.map(operation => operation.id));
}
