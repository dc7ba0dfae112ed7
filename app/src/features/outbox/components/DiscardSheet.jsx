import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ConfirmSheet, Notice, notify } from '../../../components';
import { describeError } from '../../../i18n/describeError';
import { discardOperation } from '../../../sync/actions';
import { isUnreachable } from '../../../sync/engine/requests';
import { operationName } from './OperationCard';

export function DiscardSheet({ operation, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState(null);

  async function discard() {
    setBusy(true);
    try {
      const result = await dispatch(discardOperation(operation.id));
      onClose();
      (result === 'discarded' ? notify.success : notify.problem)(t(`outbox.${result}`));
    } catch (failure) {
      setError(failure);
      setBusy(false);
    }
  }

  return (
    <ConfirmSheet
      visible
      onClose={onClose}
      title={t('outbox.discardTitle', { name: operationName(t, operation) })}
      message={t(operation.kind === 'create_doc' ? 'outbox.discardCapture' : 'outbox.discardOther')}
      confirm={{ kind: 'danger', label: t('outbox.discard'), busy, onPress: discard }}
    >
      {error && (
        <Notice tone="bad">
          {isUnreachable(error) ? t('outbox.discardNeedsServer') : describeError(error)}
        </Notice>
      )}
    </ConfirmSheet>
  );
}
