import { randomUUID } from 'node:crypto';
import argon2 from 'argon2';
import { Refusal } from '#core';
import { isoTime } from '../../base/clock.js';

export const USER_FIELDS = ['id', 'email', 'createdAt', 'verifiedAt', 'deletionRequestedAt'];

export const presentUser = user => Object.fromEntries(USER_FIELDS.map(name => [name, user[name]]));

/** Argon2id at OWASP's recommended cost. It is slow on purpose: call it outside a transaction. */
export const hashPassword = password =>
  argon2.hash(password, { memoryCost: 19_456, timeCost: 2, parallelism: 1 });

/** Takes as long for a user who does not exist, so that timing tells nothing. */
export async function passwordMatches(user, password) {
  if (user) return argon2.verify(user.passwordHash, password);
  await hashPassword(password);
  return false;
}

export const findUser = (db, email) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export async function createUser({ db, clock }, { email, passwordHash }) {
  const user = await db
    .insertInto('users')
    .values({ id: randomUUID(), email, passwordHash, createdAt: isoTime(clock) })
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!user) throw new Refusal('email_taken');
  return user;
}

/** Holds off other changes to the user until the transaction ends, and gives the row if they live. */
export const lockUser = (db, id) =>
  db
    .updateTable('users')
    .set(eb => ({ plan: eb.ref('plan') }))
    .where('id', '=', id)
    .where('erasedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
