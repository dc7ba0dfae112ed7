import { z } from 'zod';
import { presentCompany } from './presentCompany.js';
import { companyForMember } from '../../accounts/companies/records.js';
import { lockCompany } from '../../accounts/members/memberships.js';
import { startFeed, stopFeed } from '../../authority/feed/subscription.js';

export const feedRoutes = [
  {
    method: 'patch',
    path: '/companies/:companyId/receiving',
    access: 'admin',
    summary: 'Turn "Consult after capture" and "Receive documents automatically" on or off',
    body: z.object({
      consultAfterCapture: z.boolean().optional(),
      receiveAutomatically: z.boolean().optional(),
    }),
    async handle(call) {
      const { db, user, company, body } = call;
      await lockCompany(db, company.id);
      if (body.consultAfterCapture !== undefined) {
        await db
          .updateTable('companies')
          .set({ consultAfterCapture: Number(body.consultAfterCapture) })
          .where('id', '=', company.id)
          .execute();
      }
      if (body.receiveAutomatically) await startFeed(call, company);
      if (body.receiveAutomatically === false) await stopFeed(db, company);
      return presentCompany(db, await companyForMember(db, user.id, company.id));
    },
  },
];
