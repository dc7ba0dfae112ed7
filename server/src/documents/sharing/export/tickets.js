import { Refusal } from '#core';

// A browser streams a download to disk only from a plain address, which cannot carry a Bearer
// header. The ticket in that address holds its own permission, sealed.

const TICKET_MS = 2 * 60_000;

export function sealTicket({ vault, clock }, grant) {
  const sealed = { ...grant, exportUntil: clock.now() + TICKET_MS };
  return vault.seal(Buffer.from(JSON.stringify(sealed))).toString('base64url');
}

function grantOf(vault, ticket) {
  try {
    return JSON.parse(vault.open(Buffer.from(ticket, 'base64url')));
  } catch {
    return null;
  }
}

export function openTicket({ vault, clock }, ticket) {
  const grant = grantOf(vault, ticket);
  if (!grant?.exportId || grant.exportUntil <= clock.now())
    throw new Refusal('export_link_expired');
  return grant;
}
