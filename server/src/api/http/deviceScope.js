import { Refusal } from '#core';

/**
 * A device names the user and database that its work belongs to, and the history it has seen.
 * Another tab's sign-in, a move to production or a restore then cannot receive it by mistake.
 */
export function checkDeviceScope({ installation, user, request }) {
  const scope = request.get('device-scope');
  const epoch = request.get('device-epoch');
  const otherScope = scope && scope !== `${installation.databaseId}.${user.id}`;
  if (otherScope || (epoch && epoch !== installation.epoch)) throw new Refusal('scope_outdated');
}
