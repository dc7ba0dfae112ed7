import { DocumentScreen } from './screens/DocumentScreen';

export const screens = [
  { name: 'Document', component: DocumentScreen, path: 'document/:accessKey' },
];
