import { Refusal } from '#core';
import { companyForMember } from '../../accounts/companies/records.js';

// A browser streams a download to disk only from a plain address, which cannot carry a Bearer
// header. The link holds its own permission, sealed, and so needs no state on the server.

const LINK_MS = 2 * 60_000;

export function sealExportLink({ vault, clock }, { userId, companyId, month }) {
  const grant = { userId, companyId, month, exportUntil: clock.now() + LINK_MS };
  return vault.seal(Buffer.from(JSON.stringify(grant))).toString('base64url');
}

function grantOf(vault, ticket) {
  try {
    return JSON.parse(vault.open(Buffer.from(ticket, 'base64url')));
  } catch {
    return null;
  }
}

/** What the link exports, while it lasts and its user is still a member. */
export async function openExportLink({ vault, clock, db }, ticket) {
  const grant = grantOf(vault, ticket);
  if (!(grant?.exportUntil > clock.now())) throw new Refusal('export_link_expired');
  return { company: await companyForMember(db, grant.userId, grant.companyId), month: grant.month };
}
