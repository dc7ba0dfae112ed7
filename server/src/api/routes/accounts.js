import { z } from 'zod';
import { FORMS, Refusal } from '#core';
import { isoTime } from '../../base/clock.js';
import { addressLimit, countAttempt } from '../../accounts/users/attempts.js';
import { membershipsOf } from '../../accounts/members/memberships.js';
import { closeAccount } from '../erasure/closing.js';
import { describeAccountDeletion } from '../erasure/confirmation.js';
import { erasing } from '../erasure/eraser.js';
import { formSchema } from './formSchema.js';
import { askForReset, completeReset, describeReset } from '../../accounts/users/reset.js';
import { closeSession, openSession, refreshSession } from '../../accounts/users/sessions.js';
import { admit, checkCredentials } from '../../accounts/users/signIn.js';
import { inTransaction } from '../../base/db/transaction.js';
import { createUser, hashPassword, presentUser } from '../../accounts/users/users.js';
import {
  confirmAddress,
  newConfirmation,
  resendConfirmation,
} from '../../accounts/users/verification.js';

const linkBody = z.object({ token: z.string() });
const refreshBody = z.object({ refreshToken: z.string() });

async function setDeletionRequest({ db, user }, deletionRequestedAt) {
  await db.updateTable('users').set({ deletionRequestedAt }).where('id', '=', user.id).execute();
  return presentUser({ ...user, deletionRequestedAt });
}

export const accountRoutes = [
  {
    method: 'post',
    path: '/auth/sign-up',
    access: 'public',
    summary: 'Create an account, and mail the link that confirms its address',
    body: formSchema(FORMS.signUp),
    transaction: false,
    async handle(call) {
      if (call.settings.SIGN_UP === 'closed') throw new Refusal('sign_up_closed');
      await countAttempt(call, [addressLimit(call, 'sign-up')]);
      const passwordHash = await hashPassword(call.body.password);
      const [session, message] = await inTransaction(call, async call => {
        const user = await createUser(call, { email: call.body.email, passwordHash });
        return [await openSession(call, user), await newConfirmation(call, user)];
      });
      call.mailer.inBackground(() => call.mailer.send(message));
      return session;
    },
  },
  {
    method: 'post',
    path: '/auth/sign-in',
    access: 'public',
    summary: 'Sign in',
    body: formSchema(FORMS.signIn),
    transaction: false,
    async handle(call) {
      const user = await checkCredentials(call, call.body);
      return inTransaction(call, call => admit(call, user));
    },
  },
  {
    method: 'post',
    path: '/auth/refresh',
    access: 'public',
    summary: 'Trade a refresh token for a new pair of tokens',
    body: refreshBody,
    transaction: false,
    handle: call => refreshSession(call, call.body.refreshToken),
  },
  {
    method: 'post',
    path: '/auth/sign-out',
    access: 'public',
    summary: "End a refresh token's session",
    body: refreshBody,
    handle: async ({ db, body }) => void (await closeSession(db, body.refreshToken)),
  },
  {
    method: 'post',
    path: '/auth/reset',
    access: 'public',
    summary: 'Mail a reset link, if the email has an account',
    body: formSchema(FORMS.askReset),
    transaction: false,
    handle: call => askForReset(call, call.body.email),
  },
  {
    method: 'post',
    path: '/auth/reset/describe',
    access: 'public',
    summary: "The email that a reset link's token is for",
    body: linkBody,
    transaction: false,
    handle: call => describeReset(call, call.body.token),
  },
  {
    method: 'post',
    path: '/auth/reset/complete',
    access: 'public',
    summary: "Set a new password with a reset link's token, and sign in",
    body: formSchema(FORMS.newPassword).extend({ token: z.string() }),
    transaction: false,
    handle: call => completeReset(call, call.body),
  },
  {
    method: 'post',
    path: '/auth/confirm',
    access: 'public',
    summary: "Verify an email with a confirmation link's token",
    body: linkBody,
    handle: call => confirmAddress(call, call.body.token),
  },
  {
    method: 'post',
    path: '/account/confirmation-link',
    access: 'user',
    summary: "Mail a new link that confirms the user's email",
    transaction: false,
    handle: resendConfirmation,
  },
  {
    method: 'get',
    path: '/account',
    access: 'user',
    summary: 'The user, what deleting the account would remove, and the confirmation of that',
    handle: async ({ db, user }) => ({
      ...presentUser(user),
      ...(await describeAccountDeletion(db, user)),
    }),
  },
  {
    method: 'delete',
    path: '/account',
    access: 'user',
    summary: 'Delete the account, and the companies that have no other admin. Not for operators',
    ...erasing(async call => {
      const roles = (await membershipsOf(call.db, call.user.id)).map(({ role }) => role);
      if (roles.length && !roles.includes('admin')) throw new Refusal('admin_only');
      return closeAccount(call, call.user.id, call.query);
    }),
  },
  {
    method: 'post',
    path: '/account/deletion-request',
    access: 'user',
    summary: "Ask the admins of the user's companies to delete the user's data",
    handle: call => setDeletionRequest(call, call.user.deletionRequestedAt ?? isoTime(call.clock)),
  },
  {
    method: 'delete',
    path: '/account/deletion-request',
    access: 'user',
    summary: 'Withdraw the deletion request',
    handle: call => setDeletionRequest(call, null),
  },
];
