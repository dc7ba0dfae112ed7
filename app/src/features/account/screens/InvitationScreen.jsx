import { formatTaxId, FORMS } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { Awaiting, Button, Card, Facts, useGoBack } from '../../../components';
import { Failure, PasswordField, useCheckedForm } from '../../../forms';
import { useInvitationQuery } from '../api/queries';
import { Entrance } from '../components/Entrance';
import { useEnterAndClose } from '../useEnter';

function Acceptance({ invitation: { company, email, role, hasAccount }, onAccept, onForgot }) {
  const { t } = useTranslation();
  const form = useCheckedForm(hasAccount ? FORMS.password : FORMS.newPassword, onAccept, {
    blame: { wrong_credentials: 'password' },
  });
  return (
    <>
      <Card>
        <Facts
          rows={[
            [t('account.settings.company'), company.name],
            ['CNPJ', formatTaxId(company.cnpj)],
            [t('account.email'), email],
            [t('companies.role'), t(`companies.roles.${role}`)],
          ]}
        />
      </Card>
      <PasswordField
        form={form}
        isNew={!hasAccount}
        label={t(hasAccount ? 'account.invitation.yourPassword' : 'account.invitation.newPassword')}
      />
      <Failure error={form.failure} />
      <Button label={t('account.invitation.accept')} busy={form.busy} onPress={form.submit} />
      {hasAccount && <Button kind="link" label={t('account.forgot')} onPress={onForgot} />}
    </>
  );
}

export function InvitationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { token } = route.params;
  const goBack = useGoBack();
  const query = useInvitationQuery(token);
  const enter = useEnterAndClose('/invitations/accept');
  return (
    <Entrance title={t('account.invitation.title')}>
      <Awaiting query={query} />
      {query.data && (
        <Acceptance
          invitation={query.data}
          onAccept={typed => enter({ ...typed, email: query.data.email, token })}
          onForgot={() => navigation.navigate('AskReset')}
        />
      )}
      <Button kind="link" label={t('account.invitation.later')} onPress={goBack} />
    </Entrance>
  );
}
