import { useTranslation } from 'react-i18next';
import { Button, Column, EmptyState, Screen } from '../../../components';

/** What the error boundary shows in place of a blank screen. */
export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  function reopen() {
    // In the panel, the address would lead straight back to the screen that failed.
    globalThis.history?.replaceState(null, '', '/');
    resetErrorBoundary();
  }
  return (
    <Screen scroll={false}>
      <Column style={{ flexGrow: 1, justifyContent: 'center' }}>
        <EmptyState
          icon="life-ring"
          title={t('account.crash.title')}
          hint={t('account.crash.hint')}
        >
          <Button label={t('account.crash.reopen')} onPress={reopen} />
        </EmptyState>
      </Column>
    </Screen>
  );
}
