import { CompaniesScreen } from './screens/CompaniesScreen';
import { CompanyScreen } from './screens/CompanyScreen';
import { DeleteCompanyScreen } from './screens/DeleteCompanyScreen';
import { MembersScreen } from './screens/MembersScreen';

export const screens = [
  { name: 'Companies', component: CompaniesScreen, path: 'companies', withoutCompany: true },
  { name: 'Company', component: CompanyScreen, path: 'company' },
  { name: 'DeleteCompany', component: DeleteCompanyScreen, path: 'delete-company' },
  { name: 'Members', component: MembersScreen, path: 'members' },
];
