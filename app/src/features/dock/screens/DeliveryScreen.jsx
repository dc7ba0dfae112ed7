import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  Card,
  Column,
  EmptyState,
  IconButton,
  ListSkeleton,
  Screen,
  Text,
} from '../../../components';
import { selectDocumentsLoaded } from '../../../store/slices/documents';
import { selectOnline } from '../../../store/slices/outbox';
import { useBranchCopies } from '../../standing';
import { AttentionCard } from '../components/AttentionCard';
import { DeliveryActions } from '../components/DeliveryActions';
import { DeliverySummary } from '../components/DeliverySummary';
import { LoadCards } from '../components/LoadCards';
import { selectReviewed } from '../selectors';
import { joined, whenOf } from '../words';

/** One load: its count and sum, what needs attention before the driver leaves, and the rest. */
export function DeliveryScreen({ route }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deliveryId } = route.params;
  const delivery = useSelector(state => selectReviewed(state, deliveryId));
  const loaded = useSelector(selectDocumentsLoaded);
  const online = useSelector(selectOnline);
  useBranchCopies();

  if (!delivery) {
    return (
      <Screen title={t('dock.delivery.title')}>
        {loaded ? (
          <EmptyState
            icon="truck"
            title={t('dock.delivery.unknown')}
            hint={t('dock.delivery.unknownHint')}
          />
        ) : (
          <ListSkeleton />
        )}
      </Screen>
    );
  }

  const scan = () => navigation.navigate('BatchScan', { deliveryId });
  return (
    <Screen
      scroll={false}
      title={joined(t('dock.delivery.title'), whenOf(t, delivery.at))}
      actions={
        <IconButton icon="barcode" size={22} label={t('dock.delivery.scanMore')} onPress={scan} />
      }
    >
      <Column>
        <Card>
          <DeliverySummary delivery={delivery} />
          {!online && <Text variant="caption">{t('dock.delivery.offline')}</Text>}
        </Card>
        <AttentionCard delivery={delivery} onScan={scan} />
        <LoadCards delivery={delivery} />
      </Column>
      <DeliveryActions delivery={delivery} />
    </Screen>
  );
}
