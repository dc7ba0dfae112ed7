import { FORMS } from '#core';
import { closeCompany } from '../erasure/closing.js';
import { describeCompanyDeletion } from '../erasure/confirmation.js';
import { erasing } from '../erasure/eraser.js';
import { formSchema } from './formSchema.js';
import { presentCompany } from './presentCompany.js';
import { companiesOf, correctCompany, createCompany } from '../../accounts/companies/records.js';

export const companyRoutes = [
  {
    method: 'get',
    path: '/companies',
    access: 'user',
    summary: "The user's companies",
    async handle({ db, user }) {
      const companies = await companiesOf(db, user.id);
      return { items: await Promise.all(companies.map(company => presentCompany(db, company))) };
    },
  },
  {
    method: 'post',
    path: '/companies',
    access: 'user',
    summary: 'Add a company, as its admin',
    status: 201,
    body: formSchema(FORMS.company),
    handle: async call => presentCompany(call.db, await createCompany(call, call.user, call.body)),
  },
  {
    method: 'patch',
    path: '/companies/:companyId',
    access: 'admin',
    summary: "Correct the company's name or state",
    body: formSchema(FORMS.companyDetails).partial(),
    handle: async ({ db, company, body }) =>
      presentCompany(db, await correctCompany(db, company, body)),
  },
  {
    method: 'get',
    path: '/companies/:companyId/deletion',
    access: 'admin',
    summary: 'Who would lose the company if it were deleted, and the confirmation of that',
    handle: ({ db, user, company }) => describeCompanyDeletion(db, user, company),
  },
  {
    method: 'delete',
    path: '/companies/:companyId',
    access: 'admin',
    summary: 'Delete the company, with all of its documents and files',
    ...erasing(call => closeCompany(call, call.query)),
  },
];
