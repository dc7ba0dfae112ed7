import { CheckScreen } from './screens/CheckScreen';
import { DeliveriesScreen } from './screens/DeliveriesScreen';
import { DeliveryScreen } from './screens/DeliveryScreen';

export const screens = [
  { name: 'Deliveries', component: DeliveriesScreen, path: 'deliveries' },
  { name: 'Delivery', component: DeliveryScreen, path: 'delivery/:deliveryId' },
  { name: 'Check', component: CheckScreen, path: 'check/:accessKey' },
];
