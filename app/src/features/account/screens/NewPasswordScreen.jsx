import { FORMS } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { Awaiting, Button, useGoBack } from '../../../components';
import { Failure, PasswordField, useCheckedForm } from '../../../forms';
import { useResetLinkQuery } from '../api/queries';
import { Entrance } from '../components/Entrance';
import { useEnterAndClose } from '../useEnter';

export function NewPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { token } = route.params;
  const goBack = useGoBack();
  const link = useResetLinkQuery(token);
  const enter = useEnterAndClose('/auth/reset/complete');
  const form = useCheckedForm(FORMS.newPassword, typed => enter({ ...typed, ...link.data, token }));
  const isSpent = (link.error ?? form.failure)?.code === 'link_expired';
  const email = !isSpent && link.data?.email;
  return (
    <Entrance
      title={t('account.reset.choose')}
      hint={email && t('account.reset.chooseHint', { email })}
    >
      <Awaiting query={link} />
      {email ? <PasswordField form={form} isNew label={t('account.reset.newPassword')} /> : null}
      <Failure error={form.failure} />
      {email ? (
        <Button label={t('account.reset.save')} busy={form.busy} onPress={form.submit} />
      ) : null}
      {isSpent && (
        <Button
          label={t('account.reset.askAgain')}
          onPress={() => navigation.replace('AskReset')}
        />
      )}
      <Button kind="link" label={t('common.cancel')} onPress={goBack} />
    </Entrance>
  );
}
