import { CompanyHeader } from './components/CompanyHeader';

export const screens = [
  { name: 'Documents', component: CompanyHeader, path: 'documents', tab: 'folder-o' },
];
