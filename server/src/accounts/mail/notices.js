/**
 * Mails `write(language)`, a `{ subject, text }`, to each admin whose address is verified. It does
 * not wait for the mail. Call it after the commit of what it tells of, and not in a transaction.
 */
export function notifyAdmins({ db, mailer }, companyId, write) {
  mailer.inBackground(async () => {
    const admins = await db
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .select(['email', 'language'])
      .where(eb => eb.and({ companyId, role: 'admin' }))
      .where('verifiedAt', 'is not', null)
      .execute();
    for (const { email, language } of admins)
      await mailer.send({ to: email, companyId, ...write(language) });
  });
}
