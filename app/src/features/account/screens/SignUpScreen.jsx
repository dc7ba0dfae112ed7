import { FORMS } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { Button, useGoBack } from '../../../components';
import { EmailField, Failure, PasswordField, useCheckedForm } from '../../../forms';
import { Entrance } from '../components/Entrance';
import { useEnter } from '../useEnter';

export function SignUpScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const form = useCheckedForm(FORMS.signUp, useEnter('/auth/sign-up'), {
    blame: { email_taken: 'email' },
  });
  return (
    <Entrance title={t('account.signUp.title')} hint={t('account.signUp.hint')}>
      <EmailField form={form} next="password" />
      <PasswordField form={form} isNew />
      <Failure error={form.failure} />
      <Button label={t('account.signUp.action')} busy={form.busy} onPress={form.submit} />
      <Button kind="link" label={t('account.backToSignIn')} onPress={goBack} />
    </Entrance>
  );
}
