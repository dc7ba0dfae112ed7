import { certificateOf } from '../../authority/certificates/store.js';
import { feedSummary } from '../../authority/feed/report.js';
import { membersOf } from '../../accounts/members/memberships.js';

/** What an admin may have the server do unasked. */
export const SWITCHES = [
  'consultAfterCapture',
  'receiveAutomatically',
  'awareAutomatically',
  'mailCancellations',
  'mailFeedDown',
  'mailCertificateExpiry',
];

/** A company as its member sees it. Only an admin learns of deletion requests. */
export async function presentCompany(db, { changeSeq, erasedAt, ...company }) {
  const members = company.role === 'admin' ? await membersOf(db, company.id) : [];
  const { subjectCnpj, validUntil } = (await certificateOf(db, company.id)) ?? {};
  return {
    ...company,
    certificate: subjectCnpj ? { subjectCnpj, validUntil } : null,
    ...Object.fromEntries(SWITCHES.map(name => [name, Boolean(company[name])])),
    feed: await feedSummary(db, company),
    deletionRequests: members.filter(member => member.deletionRequestedAt).length,
  };
}
