import { randomUUID } from 'node:crypto';
import argon2 from 'argon2';
import { z } from 'zod';
import { Refusal } from '#core';
import { isoTime } from '../clock.js';
import { openSession } from './sessions.js';

const credentials = z.object({ email: z.string().trim().toLowerCase(), password: z.string() });

export const accountRoutes = [
  {
    method: 'post',
    path: '/auth/sign-up',
    access: 'public',
    summary: 'Create an account',
    body: credentials,
    transaction: false,
    async handle(call) {
      const passwordHash = await argon2.hash(call.body.password, {
        memoryCost: 19_456,
        timeCost: 2,
        parallelism: 1,
      });
      const user = await call.db
        .insertInto('users')
        .values({
          id: randomUUID(),
          email: call.body.email,
          passwordHash,
          createdAt: isoTime(call.clock),
        })
        .onConflict(conflict => conflict.doNothing())
        .returningAll()
        .executeTakeFirst();
      if (!user) throw new Refusal('email_taken');
      return openSession(call, user);
    },
  },
  {
    method: 'post',
    path: '/auth/sign-in',
    access: 'public',
    summary: 'Sign in',
    body: credentials,
    transaction: false,
    async handle(call) {
      const { email, password } = call.body;
      const user = await call.db
        .selectFrom('users')
        .selectAll()
        .where('email', '=', email)
        .executeTakeFirst();
      if (!user || !(await argon2.verify(user.passwordHash, password)))
        throw new Refusal('wrong_credentials');
      return openSession(call, user);
    },
  },
];
