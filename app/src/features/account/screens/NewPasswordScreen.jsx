import { FORMS } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { Button, useGoBack } from '../../../components';
import { Failure, PasswordField, useCheckedForm } from '../../../forms';
import { Entrance } from '../components/Entrance';
import { useEnterAndClose } from '../useEnterAndClose';

export function NewPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const enter = useEnterAndClose('/auth/reset/complete');
  const form = useCheckedForm(FORMS.newPassword, typed =>
    enter({ ...typed, token: route.params.token }),
  );
  return (
    <Entrance title={t('account.reset.choose')} hint={t('account.reset.chooseHint')}>
      <PasswordField form={form} isNew label={t('account.reset.newPassword')} />
      <Failure error={form.failure} />
      {form.failure?.code === 'link_expired' ? (
        <Button
          label={t('account.reset.askAgain')}
          onPress={() => navigation.replace('AskReset')}
        />
      ) : (
        <Button label={t('account.reset.save')} busy={form.busy} onPress={form.submit} />
      )}
      <Button kind="link" label={t('common.cancel')} onPress={goBack} />
    </Entrance>
  );
}
