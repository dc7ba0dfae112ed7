import { readXml } from '../../formats/model/readXml.js';
import { linkFile } from '../files/attach.js';
import { filesOf } from '../files/choose.js';
import { refreshContent } from '../files/content.js';
import { readFile, storeFile } from '../files/store.js';
import { addToTimeline, timelineFacts } from '../files/timeline.js';

/** A recipient's events (21…) and a tomador's (6101…) are one CNPJ's own acts. */
const isDeclaration = ({ code }) => /^(21|6101)/.test(code);

const holdsDeclaration = bytes => readXml(bytes).some(({ events }) => events?.some(isDeclaration));

/** Gives another company's copy of a document its files and its issuer's events. Gives that row. */
export async function carryFiles(db, source, target) {
  for (const file of await filesOf(db, source)) {
    const bytes = await readFile(db, file.fileId);
    if (file.kind === 'event' && holdsDeclaration(bytes)) continue;
    const { kind, origin, name, pages, shown, hasProtocol, protocol } = file;
    const fileId = await storeFile(db, target.companyId, bytes);
    await linkFile(db, target, { fileId, kind, origin, name, pages, shown, hasProtocol, protocol });
  }

  const events = await db
    .selectFrom('events')
    .selectAll()
    .where('documentId', '=', source.id)
    .execute();
  for (const event of events.filter(each => !isDeclaration(each))) {
    const { origin, state, authorityMessage: message, createdAt: at } = event;
    const told = { ...event, registered: state === 'accepted', message, at };
    await addToTimeline(db, target, [told], { origin });
  }
  return refreshContent(db, target, { fields: await timelineFacts(db, target) });
}
