import { useNavigation } from '@react-navigation/native';
import { deliveriesOf, hasGoods } from '@taxdocs/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button, Card, Chip, ConfirmSheet, notify, Text } from '../../../components';
import { useAction } from '../../../forms';
import { markArrived, undoArrival } from '../../../sync/dockActions';
import { checkChip, itemCountOf, whenOf } from '../words';
import { Row, Rows } from './Rows';

/** Who scanned the paper and when, the deliveries that it came in, and the way to its check. */
export function ArrivalCard({ document }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [undoing, setUndoing] = useState(false);
  const { accessKey, arrivedAt, arrivedBy, dock } = document;
  const { run, busy } = useAction(
    async action => {
      await dispatch(action);
      setUndoing(false);
    },
    { onFailure: notify.error },
  );
  const chip = checkChip(t, document);

  return (
    <Card title={t('dock.arrival.title')}>
      <Rows>
        {arrivedAt ? (
          <Row
            icon="truck"
            tone="good"
            title={t('dock.arrival.at', { when: whenOf(t, arrivedAt) })}
            caption={arrivedBy && t('dock.arrival.by', { who: arrivedBy })}
            action={{ label: t('common.undo'), onPress: () => setUndoing(true) }}
          />
        ) : (
          <Row icon="truck" tone="muted" title={t('dock.arrival.none')} />
        )}
        {deliveriesOf(document).map(({ id, at }) => (
          <Row
            key={id}
            icon="cubes"
            tone="muted"
            title={t('dock.delivery.title')}
            caption={whenOf(t, at)}
            onPress={() => navigation.navigate('Delivery', { deliveryId: id })}
          />
        ))}
        {hasGoods(document) && (
          <Row
            icon="check-square-o"
            tone="muted"
            title={t('dock.check.title')}
            caption={itemCountOf(t, document)}
            onPress={() => navigation.navigate('Check', { accessKey })}
          >
            {chip && <Chip {...chip} />}
          </Row>
        )}
      </Rows>
      {dock?.clockWasOff && <Text variant="caption">{t('dock.arrival.clock')}</Text>}
      {!arrivedAt && (
        <Button
          kind="second"
          label={t('dock.arrival.set')}
          busy={busy}
          onPress={() => run(markArrived([document]))}
        />
      )}
      {undoing && (
        <ConfirmSheet
          visible
          title={t('dock.arrival.undo')}
          message={t('dock.arrival.undoing')}
          confirm={{
            label: t('dock.arrival.undo'),
            busy,
            onPress: () => run(undoArrival(document)),
          }}
          onClose={() => setUndoing(false)}
        />
      )}
    </Card>
  );
}
