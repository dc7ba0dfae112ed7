import { FORMS } from '#core';
import { formSchema } from './formSchema.js';
import { presentCompany } from './presentCompany.js';
import { companiesOf, createCompany } from '../../accounts/companies/records.js';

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
];
