import { Refusal } from '#core';
import { companyForMember } from '../../accounts/companies/records.js';
import { userOfToken } from '../../accounts/users/sessions.js';
import { checkDeviceScope } from './deviceScope.js';
import { isRepeat } from './idempotency.js';

export async function documentForMember(db, userId, documentId, { evenDeleted = false } = {}) {
  const document = await db
    .selectFrom('documents')
    .selectAll()
    .where('id', '=', documentId)
    .executeTakeFirst();
  if (!document || (document.deletedAt && !evenDeleted)) throw new Refusal('not_found');
  return { document, company: await companyForMember(db, userId, document.companyId) };
}

/** Applies a route's rule (public, user, member or admin) and gives who and what it is about. */
export async function authorize(services, route, request) {
  if (route.access === 'public') return {};
  const user = await userOfToken(services, request.get('authorization')?.replace(/^Bearer /i, ''));
  checkDeviceScope({ ...services, user, request });
  if (route.access === 'user') return { user };

  const { companyId, documentId } = request.params;
  // An event whose reply was lost must not look refused because the document was deleted since.
  const evenDeleted =
    route.evenDeleted || (documentId && (await isRepeat(services.db, user, request)));
  const subject = documentId
    ? await documentForMember(services.db, user.id, documentId, { evenDeleted })
    : { company: await companyForMember(services.db, user.id, companyId) };
  if (route.access !== 'member' && subject.company.role !== 'admin')
    throw new Refusal('admin_only');
  return { user, ...subject };
}
