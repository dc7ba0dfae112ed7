import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button, EmptyState } from '../../../components';
import { useAction } from '../../../forms';
import { syncNow } from '../../../store/slices/documents';

/** In place of "No documents", while the device has never had all of a company's. */
export function NotLoaded() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { run, busy } = useAction(() => dispatch(syncNow()));
  return (
    <EmptyState
      icon="cloud-download"
      title={t('outbox.notLoaded')}
      hint={t('outbox.notLoadedHint')}
    >
      <Button kind="second" label={t('common.retry')} busy={busy} onPress={run} />
    </EmptyState>
  );
}
