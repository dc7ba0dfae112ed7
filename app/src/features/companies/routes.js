import { CompaniesScreen } from './screens/CompaniesScreen';
import { MembersScreen } from './screens/MembersScreen';

export const screens = [
  { name: 'Companies', component: CompaniesScreen, path: 'companies', withoutCompany: true },
  { name: 'Members', component: MembersScreen, path: 'members' },
];
