import { ListScreen } from './screens/ListScreen';

export const screens = [
  { name: 'Documents', component: ListScreen, path: 'documents', tab: 'folder-o' },
  { name: 'Bookmarks', component: ListScreen, path: 'bookmarks', tab: 'star-o' },
];
