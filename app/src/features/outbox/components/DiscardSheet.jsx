import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Text } from '../../../components';
import { Failure, useAction } from '../../../forms';
import { kindOf } from '../../../store/kinds';
import { operationName } from '../describeOperation';
import { useDiscard } from '../useDiscard';

export function DiscardSheet({ operation, onClose }) {
  const { t } = useTranslation();
  const discard = useDiscard();
  const { run, busy, failure } = useAction(() => discard(operation).then(onClose));

  return (
    <ConfirmSheet
      visible
      onClose={onClose}
      title={t('outbox.discardTitle', { name: operationName(t, operation) })}
      message={t(kindOf(operation).ifDiscarded(operation))}
      confirm={{ kind: 'danger', label: t('outbox.discard'), busy, onPress: run }}
    >
      {!operation.untried && !operation.settled && (
        <Text tone="muted">{t('outbox.mayHaveArrived')}</Text>
      )}
      <Failure error={failure} />
    </ConfirmSheet>
  );
}
