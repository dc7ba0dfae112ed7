import { z } from 'zod';
import { FORMS } from '#core';
import { removeMember } from '../erasure/closing.js';
import { describeRemoval } from '../erasure/confirmation.js';
import { erasing } from '../erasure/eraser.js';
import { formSchema } from './formSchema.js';
import {
  acceptInvitation,
  describeInvitation,
  invite,
  openInvitations,
} from '../../accounts/members/invitations.js';
import { changeRole, membersOf, requireReplaceable } from '../../accounts/members/memberships.js';

export const memberRoutes = [
  {
    method: 'get',
    path: '/companies/:companyId/members',
    access: 'admin',
    summary: 'The members, with their deletion requests, and the open invitations',
    async handle(call) {
      const { db, company } = call;
      const described = async member => ({
        ...member,
        ...(await describeRemoval(db, company.id, member)),
      });
      return {
        items: await Promise.all((await membersOf(db, company.id)).map(described)),
        invitations: await openInvitations(call, company.id),
      };
    },
  },
  {
    method: 'patch',
    path: '/companies/:companyId/members/:userId',
    access: 'admin',
    summary: "Change a member's role",
    body: formSchema(FORMS.role),
    async handle({ db, company, params: { userId }, body: { role } }) {
      await requireReplaceable(db, company.id, userId, role);
      await changeRole(db, company.id, userId, role);
      return { userId, companyId: company.id, role };
    },
  },
  {
    method: 'delete',
    path: '/companies/:companyId/members/:userId',
    access: 'admin',
    summary: 'Remove a member. One who asked for deletion and has no other company is erased',
    ...erasing(call => removeMember(call, call.params.userId, call.query)),
  },
  {
    method: 'post',
    path: '/companies/:companyId/invitations',
    access: 'admin',
    summary: 'Invite someone by email. The reply holds the link, which is not shown again',
    status: 201,
    body: formSchema(FORMS.invitation),
    transaction: false,
    handle: call => invite(call, call.body),
  },
  {
    method: 'delete',
    path: '/companies/:companyId/invitations/:invitationId',
    access: 'admin',
    summary: 'Withdraw an invitation',
    async handle({ db, company, params }) {
      await db
        .deleteFrom('invitations')
        .where(eb => eb.and({ id: params.invitationId, companyId: company.id }))
        .execute();
    },
  },
  {
    method: 'post',
    path: '/invitations/describe',
    access: 'public',
    summary: "Who an invitation link's token is for, and to which company",
    body: z.object({ token: z.string() }),
    transaction: false,
    handle: call => describeInvitation(call, call.body.token),
  },
  {
    method: 'post',
    path: '/invitations/accept',
    access: 'public',
    summary: "Join a company and sign in, with the account's password or a new account's",
    body: formSchema(FORMS.password).extend({ token: z.string() }),
    transaction: false,
    handle: call => acceptInvitation(call, call.body),
  },
];
