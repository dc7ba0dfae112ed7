import { z } from 'zod';
import { companyForMember } from '../../accounts/companies/records.js';
import { lockCompany } from '../../accounts/members/memberships.js';
import { giveOrder, liftOrder } from '../../authority/events/standingOrder.js';
import { feedReport, unreadableFile } from '../../authority/feed/report.js';
import { startFeed, stopFeed } from '../../authority/feed/subscription.js';
import { presentCompany, SWITCHES } from './presentCompany.js';

async function changeSwitches(call, { receiveAutomatically, awareAutomatically, ...plain }) {
  const { db, user, company } = call;
  const current = () => companyForMember(db, user.id, company.id);
  await lockCompany(db, company.id);
  for (const [name, isOn] of Object.entries(plain)) {
    await db
      .updateTable('companies')
      .set({ [name]: Number(isOn) })
      .where('id', '=', company.id)
      .execute();
  }
  if (receiveAutomatically) await startFeed(call, await current());
  if (receiveAutomatically === false) await stopFeed(db, company);
  if (awareAutomatically) await giveOrder(call, await current());
  if (awareAutomatically === false) await liftOrder(db, company);
  return presentCompany(db, await current());
}

export const feedRoutes = [
  {
    method: 'patch',
    path: '/companies/:companyId/receiving',
    access: 'admin',
    summary: 'Turn on or off what the server does unasked: consulting, receiving, awareness, mail',
    body: z.object(Object.fromEntries(SWITCHES.map(name => [name, z.boolean().optional()]))),
    handle: call => changeSwitches(call, call.body),
  },
  {
    method: 'get',
    path: '/companies/:companyId/feed',
    access: 'member',
    summary: 'How automatic receiving stands: last reads, failures, gaps and unreadable items',
    handle: ({ db, company }) => feedReport(db, company),
  },
  {
    method: 'get',
    path: '/companies/:companyId/feed/items/:itemId',
    access: 'admin',
    summary: 'An item from the authority that could not be read, as it came',
    async handle({ db, company, params, response }) {
      const { name, bytes } = await unreadableFile(db, company, params.itemId);
      response.attachment(name).send(bytes);
    },
  },
];
