import {
  checksLackedBy,
  isBranchOf,
  isVoid,
  moveOf,
  Refusal,
  withArrival,
  withCheck,
  withMove,
} from '#core';
import { companyForMember } from '../../accounts/companies/records.js';
import { lockCompany } from '../../accounts/members/memberships.js';
import { isoTime } from '../../base/clock.js';
import { readFile } from '../files/store.js';
import { dropLinks } from '../records/marks.js';
import { captureDocument, changeDocument, findDocument } from '../records/records.js';
import { carryFiles } from './carryFiles.js';
import { linkPhoto, photoFilesOf } from './photos.js';
import { opened, writeDock } from './records.js';

/** What the authority said of the document itself. Whether a CNPJ is party to it is not among these. */
const VERDICT = [
  'verdict',
  'verdictAt',
  'protocol',
  'authorizedAt',
  'cancelledAt',
  'authorityDigest',
  'lastConsultedAt',
];
const DESCRIPTION = ['issuerName', 'issueDate', 'totalCents'];

const rankOf = ({ verdict }) =>
  isVoid(verdict) ? 3 : ['not_found', 'authorized'].indexOf(verdict) + 1;

const pick = (document, names) =>
  Object.fromEntries(
    names.filter(name => document[name] !== null).map(name => [name, document[name]]),
  );

/** Of two verdicts the graver stands, and of two alike the later. */
function mergedFacts(source, target) {
  const lead = rankOf(source) - rankOf(target);
  const prevails = lead > 0 || (lead === 0 && source.verdictAt > target.verdictAt);
  return {
    ...pick(source, [...VERDICT, ...DESCRIPTION]),
    ...pick(target, prevails ? DESCRIPTION : [...VERDICT, ...DESCRIPTION]),
    ...(prevails && {
      status: source.verdict,
      authorityCode: source.verdict === 'not_found' ? 'unknown_to_authority' : null,
      authorityMessage: null,
    }),
    bookmarked: Boolean(source.bookmarked || target.bookmarked),
  };
}

/** The arrival and the check go along. The delivery was the other branch's, and stays there. */
async function carryDockWork(db, source, row) {
  let target = opened(row);
  const { arrivedAt: at, arrivedBy: by, dock } = source;
  const arrival = at && withArrival(target, { at, by, clockWasOff: dock?.clockWasOff });
  target = { ...target, ...arrival };
  for (const change of checksLackedBy(target, source)) {
    target = { ...target, ...withCheck(target, change) };
  }
  for (const [id, fileId] of await photoFilesOf(db, source)) {
    await linkPhoto(db, target, id, await readFile(db, fileId));
  }
  return writeDock(db, target, { ...arrival, dock: target.dock ?? {} });
}

/** Moves a document to another of the user's branches, and gives its row there. */
export async function moveDocument(call, row, companyId) {
  const { db, clock, user, company } = call;
  const branch = await companyForMember(db, user.id, companyId);
  if (!isBranchOf(company, branch)) throw new Refusal('not_a_branch');
  // In one order, so that two moves in opposite directions cannot wait for each other.
  for (const id of [company.id, branch.id].sort()) await lockCompany(db, id);

  const { accessKey } = row;
  const source = opened(await findDocument(db, company.id, accessKey));
  if (moveOf(source)?.companyId === branch.id) return findDocument(db, branch.id, accessKey);
  if (source.deletedAt) throw new Refusal('not_found');

  const { document } = await captureDocument(call, {
    companyId: branch.id,
    userId: user.id,
    accessKey,
    // That word would say that the authority sent it to this branch.
    source: source.source === 'feed' ? 'manual' : source.source,
  });
  const judged = await changeDocument(db, document, mergedFacts(source, document));
  const filled = await carryFiles(db, source, judged);
  const move = { at: isoTime(clock), companyId: branch.id, cnpj: branch.cnpj };
  await writeDock(db, source, withMove(source, move));
  await dropLinks(db, source);
  return carryDockWork(db, source, filled);
}
