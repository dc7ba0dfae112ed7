import { KINDS, kindOf } from '../../store/kinds';
import { refusedAs } from '../../store/operations';

const LOST = 'answer_lost';

const replaysOf = (held, restored) =>
  Object.entries(KINDS).flatMap(([kind, { replay, captures }]) =>
    (replay?.(held, restored) ?? []).map(draft => ({
      kind,
      companyId: held.companyId,
      accessKey: held.accessKey,
      makesDocument: captures,
      ...draft,
    })),
  );

/** After a restore from backup: takes all that the server has, and queues what it has lost. */
async function startOver({ requests, outbox }, companyId, file, firstPage) {
  const restored = new Map();
  let page = firstPage;
  for (;;) {
    for (const document of page.items) restored.set(document.accessKey, document);
    if (!page.more) break;
    page = await requests.changes(companyId, page);
    if (page.reset) restored.clear();
  }
  const drafts = [...file.collection().list]
    .reverse()
    .flatMap(held => replaysOf(held, restored.get(held.accessKey)));
  // On disk before our copy goes, and ahead of the work that needs these documents.
  await outbox.add(() => drafts, { first: true });
  await file.replace([...restored.values()], page);
}

/**
 * Ends the operations that the authority has answered; a refusal stays, to be seen. That the server
 * has lost one is believed only for those in `surelyKnown`, since our copy may just be behind.
 */
export async function closeAnswered({ outbox }, companyId, file, surelyKnown = []) {
  function ending(operation) {
    if (operation.state !== 'waiting' || operation.companyId !== companyId) return undefined;
    const document = file.collection().byKey.get(operation.accessKey);
    const outcome = document ? kindOf(operation).answer(document, operation) : { code: LOST };
    if (!outcome || (outcome.code === LOST && !surelyKnown.includes(operation))) return undefined;
    if (outcome.ok) return { remove: [operation] };
    return { fields: { ...refusedAs(outcome, 'refused'), settled: true }, evenIfFull: true };
  }
  for (const { id } of outbox.operations().filter(ending)) await outbox.change(id, ending);
}

async function takePage(context, companyId, file, page, surelyKnown) {
  context.noteCompanyVersion(companyId, page.companyVersion);
  await (page.reset ? startOver(context, companyId, file, page) : file.applyPage(page));
  const more = page.more && !page.reset;
  await closeAnswered(context, companyId, file, more ? [] : surelyKnown);
  return more;
}

/** Pulls one page of a company's changes. Gives true if there are more. */
export async function pullPage(context, companyId) {
  const file = await context.documentsOf(companyId);
  return file.pulling(async () => {
    const before = context.outbox.operations();
    const page = await context.requests.changes(companyId, file.head());
    return takePage(context, companyId, file, page, before);
  });
}

export async function pullAll(context, companyId) {
  while (await pullPage(context, companyId));
}

/** Waits, on one connection, until any of the companies changes. Gives those that have more to pull. */
export async function awaitChanges(context, [companyId, ...otherIds], holding) {
  const [file, ...otherFiles] = await Promise.all(
    [companyId, ...otherIds].map(context.documentsOf),
  );
  const others = otherIds.map((id, index) => [id, otherFiles[index].head().cursor]);
  const asked = file.head();
  const before = context.outbox.operations();
  const page = await context.requests.awaitChanges(companyId, asked, others, holding);
  // Another pull may have moved our cursor meanwhile, and this page must not move it back.
  const more = await file.pulling(
    () => file.head() !== asked || takePage(context, companyId, file, page, before),
  );
  return [...(more ? [companyId] : []), ...page.changedToo];
}
