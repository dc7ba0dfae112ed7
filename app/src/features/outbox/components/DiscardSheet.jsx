import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ConfirmSheet, Notice, notify } from '../../../components';
import { useAction } from '../../../forms';
import { describeError } from '../../../i18n/describeError';
import { discardOperation } from '../../../sync/actions';
import { isUnreachable } from '../../../sync/engine/requests';
import { operationName } from './OperationCard';

export function DiscardSheet({ operation, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { run, busy, failure } = useAction(async () => {
    const result = await dispatch(discardOperation(operation.id));
    onClose();
    (result === 'discarded' ? notify.success : notify.problem)(t(`outbox.${result}`));
  });

  return (
    <ConfirmSheet
      visible
      onClose={onClose}
      title={t('outbox.discardTitle', { name: operationName(t, operation) })}
      message={t(operation.kind === 'create_doc' ? 'outbox.discardCapture' : 'outbox.discardOther')}
      confirm={{ kind: 'danger', label: t('outbox.discard'), busy, onPress: run }}
    >
      {failure && (
        <Notice tone="bad">
          {isUnreachable(failure) ? t('outbox.discardNeedsServer') : describeError(failure)}
        </Notice>
      )}
    </ConfirmSheet>
  );
}
