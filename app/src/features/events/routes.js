import { CertificateScreen } from './screens/CertificateScreen';
import { ReceivingScreen } from './screens/ReceivingScreen';

export const screens = [
  { name: 'Certificate', component: CertificateScreen, path: 'certificate' },
  { name: 'Receiving', component: ReceivingScreen, path: 'receiving' },
];
