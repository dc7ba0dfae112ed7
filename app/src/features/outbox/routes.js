import { selectPendingCount } from '../../store/slices/outbox';
import { PendingScreen } from './screens/PendingScreen';

export const screens = [
  {
    name: 'Pending',
    component: PendingScreen,
    path: 'pending',
    tab: 'cloud-upload',
    selectCount: selectPendingCount,
  },
];
