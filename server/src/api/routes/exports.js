import { z } from 'zod';
import { CONTENTS, Refusal } from '#core';
import { companyForMember } from '../../accounts/companies/records.js';
import { listFilters } from '../../documents/listing/filters.js';
import { findExport, lastExport, updateExport } from '../../documents/sharing/export/history.js';
import { isEmpty, planExport } from '../../documents/sharing/export/selection.js';
import { announceExport, exportName, sendExport } from '../../documents/sharing/export/send.js';
import { openTicket, sealTicket } from '../../documents/sharing/export/tickets.js';

const MOST_BRANCHES = 100;

const choice = listFilters
  .extend({
    month: z
      .string()
      .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'expected YYYY-MM')
      .optional(),
    contents: z.enum(Object.keys(CONTENTS)).default('all'),
    changed: z.stringbool().default(false),
    branches: z
      .string()
      .transform(ids => ids.split(','))
      .pipe(z.array(z.string()).max(MOST_BRANCHES))
      .optional(),
  })
  .refine(({ changed, branches }) => !(changed && branches), {
    path: ['changed'],
    message: 'each branch keeps its own last export, so ask for one at a time',
  });

/** What was asked for, in companies of which the user is a member at this moment. */
async function selectionOf({ db }, userId, companyId, asked) {
  const { month, contents, changed, branches = [], ...filters } = asked;
  const ids = [...new Set([companyId, ...branches])];
  const companies = await Promise.all(ids.map(id => companyForMember(db, userId, id)));
  return { companies, month, contents, changed, filters };
}

const selected = (call, asked) => selectionOf(call, call.user.id, call.company.id, asked);

export const exportRoutes = [
  {
    method: 'get',
    path: '/companies/:companyId/export',
    access: 'member',
    summary:
      "A ZIP of PDFs, XMLs, events and a CSV index: of a month, of the list's filters, of what changed, or of everything",
    query: choice,
    async handle(call) {
      const selection = await selected(call, call.query);
      await sendExport(call, selection, await announceExport(call, selection));
    },
  },
  {
    method: 'get',
    path: '/companies/:companyId/export-plan',
    access: 'member',
    summary: 'What that export would hold and lack',
    query: choice,
    handle: async call => planExport(call, await selected(call, call.query)),
  },
  {
    method: 'post',
    path: '/companies/:companyId/export-links',
    access: 'member',
    summary: 'An address that downloads that export with no token, for the next two minutes',
    body: choice,
    transaction: false,
    async handle(call) {
      const { user, company, body: asked } = call;
      const selection = await selected(call, asked);
      if (await isEmpty(call, selection)) {
        throw new Refusal(asked.changed ? 'nothing_changed' : 'nothing_to_export');
      }
      const exportId = await announceExport(call, selection);
      const ticket = sealTicket(call, { userId: user.id, companyId: company.id, exportId, asked });
      return { id: exportId, url: `/exports/${ticket}`, name: exportName(call, selection) };
    },
  },
  {
    method: 'get',
    path: '/exports/:ticket',
    access: 'public',
    summary: 'The export that a link was made for',
    async handle(call) {
      const { userId, companyId, exportId, asked } = openTicket(call, call.params.ticket);
      await sendExport(call, await selectionOf(call, userId, companyId, asked), exportId);
    },
  },
  {
    method: 'get',
    path: '/companies/:companyId/exports/:exportId',
    access: 'member',
    summary: 'How far an export is, as `{ export }`. The id "last" gives the last finished one',
    handle: async ({ db, company, params: { exportId } }) => ({
      export: await (exportId === 'last'
        ? lastExport(db, company.id)
        : findExport(db, company.id, exportId)),
    }),
  },
  {
    method: 'delete',
    path: '/companies/:companyId/exports/:exportId',
    access: 'member',
    summary: 'Says that an export never arrived, so that its documents count as not sent',
    async handle({ db, company, params: { exportId } }) {
      if (await findExport(db, company.id, exportId)) {
        await updateExport(db, exportId, { state: 'failed' });
      }
    },
  },
];
