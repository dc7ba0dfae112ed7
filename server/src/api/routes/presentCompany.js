import { certificateOf } from '../../authority/certificates/store.js';
import { membersOf } from '../../accounts/members/memberships.js';

/** A company as its member sees it. Only an admin learns of deletion requests. */
export async function presentCompany(db, { changeSeq, erasedAt, ...company }) {
  const members = company.role === 'admin' ? await membersOf(db, company.id) : [];
  const { subjectCnpj, validUntil } = (await certificateOf(db, company.id)) ?? {};
  return {
    ...company,
    certificate: subjectCnpj ? { subjectCnpj, validUntil } : null,
    consultAfterCapture: Boolean(company.consultAfterCapture),
    receiveAutomatically: Boolean(company.receiveAutomatically),
    deletionRequests: members.filter(member => member.deletionRequestedAt).length,
  };
}
