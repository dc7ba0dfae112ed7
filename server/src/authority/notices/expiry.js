import { brasiliaDay, CERTIFICATE_WARNING_DAYS } from '#core';
import { DAY } from '../jobs/pacing.js';
import { mailNotice } from './mail.js';

/** The nearer first, so that a certificate inside both gets one mail. */
const WARNING_DAYS = [7, CERTIFICATE_WARNING_DAYS];

/** Marking and choosing are one statement, so that of several servers only one mails. */
export async function warnOfExpiries(services) {
  const { db, clock } = services;
  for (const days of WARNING_DAYS) {
    const expiring = await db
      .updateTable('certificates')
      .set({ warnedDays: days })
      .where('validUntil', '>=', brasiliaDay(clock.now()))
      .where('validUntil', '<=', brasiliaDay(clock.now() + days * DAY))
      .where(eb => eb('warnedDays', 'is', null).or('warnedDays', '>', days))
      .returning(['companyId', 'validUntil'])
      .execute();
    for (const { companyId, validUntil } of expiring) {
      const company = await db
        .selectFrom('companies')
        .selectAll()
        .where('id', '=', companyId)
        .executeTakeFirst();
      if (company) mailNotice(services, company, 'expiry', { validUntil });
    }
  }
}
