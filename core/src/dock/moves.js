import { hasFlag } from '../documents/standing.js';
import { cnpjRoot } from '../keys/taxId.js';

export const isBranchOf = (company, other) =>
  other.id !== company.id && cnpjRoot(other.cnpj) === cnpjRoot(company.cnpj);

/** A moved document stays behind as a deleted one, with the events that its company declared. */
export const withMove = (document, { at, companyId, cnpj }) => ({
  deletedAt: at,
  dock: { ...document.dock, moved: { at, companyId, cnpj } },
});

/** `{ at, companyId, cnpj }` while the document is gone because it was moved, and otherwise null. */
export const moveOf = ({ dock, deletedAt }) =>
  deletedAt && dock?.moved?.at === deletedAt ? dock.moved : null;

const isAddressedTo = (company, copy) =>
  copy?.model === '55' &&
  !hasFlag(copy, 'other_recipient') &&
  (copy.recipientCnpj ? copy.recipientCnpj === company.cnpj : copy.source === 'feed');

/**
 * The branch that a document belongs to instead, if one is known. Each of `branches` is
 * `{ company, copy }`: the feed may have brought it to the right branch before the paper strayed.
 */
export function rightfulBranch(document, branches) {
  const { recipientCnpj, source } = document;
  if (hasFlag(document, 'other_recipient') && recipientCnpj) {
    return branches.find(({ company }) => company.cnpj === recipientCnpj)?.company;
  }
  if (recipientCnpj || source === 'feed') return undefined;
  return branches.find(({ company, copy }) => isAddressedTo(company, copy))?.company;
}

/** Where Move may send it: its own branch, or any when the authority says only that it is not ours. */
export function branchesToOffer(document, branches) {
  const rightful = rightfulBranch(document, branches);
  if (rightful) return [rightful];
  return document.notAParty && !document.recipientCnpj ? branches.map(each => each.company) : [];
}
