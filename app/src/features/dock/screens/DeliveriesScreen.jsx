import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import {
  Button,
  EmptyState,
  ListSkeleton,
  Screen,
  Text,
  Touchable,
  useCardStyle,
} from '../../../components';
import { selectDocumentsLoaded } from '../../../store/slices/documents';
import { sizes } from '../../../theme';
import { DeliverySummary } from '../components/DeliverySummary';
import { selectDeliveries, selectReviewed } from '../selectors';
import { joined, whenOf } from '../words';

function DeliveryCard({ id }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const card = useCardStyle();
  const delivery = useSelector(state => selectReviewed(state, id));
  if (!delivery) return null;
  return (
    <Touchable style={card} onPress={() => navigation.navigate('Delivery', { deliveryId: id })}>
      <Text variant="caption">{joined(whenOf(t, delivery.at), delivery.by)}</Text>
      <DeliverySummary delivery={delivery} variant="title" />
    </Touchable>
  );
}

const renderDelivery = ({ item }) => <DeliveryCard id={item.id} />;

export function DeliveriesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const deliveries = useSelector(selectDeliveries);
  const loaded = useSelector(selectDocumentsLoaded);
  const none = (
    <EmptyState icon="truck" title={t('dock.delivery.none')} hint={t('dock.delivery.noneHint')}>
      <Button label={t('capture.batch.name')} onPress={() => navigation.navigate('BatchScan')} />
    </EmptyState>
  );
  return (
    <Screen scroll={false} title={t('dock.delivery.list')}>
      <FlatList
        data={deliveries}
        renderItem={renderDelivery}
        windowSize={5}
        contentContainerStyle={[styles.list, { paddingBottom: bottom + sizes.gutter }]}
        ListEmptyComponent={loaded ? none : <ListSkeleton />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    padding: sizes.gutter,
    gap: sizes.gap,
  },
});
