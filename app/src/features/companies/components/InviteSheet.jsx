import { FORMS } from '@taxdocs/core';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Card, Notice, Sheet, Text } from '../../../components';
import { EmailField, Failure, FormPills, useCheckedForm } from '../../../forms';
import { useInviteMutation } from '../api/members';
import { roleOptions } from './roleOptions';

function InvitationLink({ invitation: { email, link, mailed }, onDone }) {
  const { t } = useTranslation();
  const [copied, setCopied] = useState(false);
  return (
    <>
      <Notice tone={mailed ? 'good' : 'info'}>
        {t(mailed ? 'companies.invite.mailed' : 'companies.invite.notMailed', { email })}
      </Notice>
      <Card>
        <Text variant="key" selectable>
          {link}
        </Text>
      </Card>
      <ButtonRow>
        <Button kind="second" label={t('common.done')} onPress={onDone} />
        <Button
          icon={copied ? 'check' : 'copy'}
          label={t(copied ? 'companies.invite.copied' : 'companies.invite.copy')}
          onPress={() => setStringAsync(link).then(setCopied)}
        />
      </ButtonRow>
    </>
  );
}

export function InviteSheet({ companyId, visible, onClose }) {
  const { t } = useTranslation();
  const [invite, { data: invitation, reset }] = useInviteMutation();
  const form = useCheckedForm(
    FORMS.invitation,
    fields => invite({ companyId, ...fields }).unwrap(),
    {
      initial: { role: 'operator' },
      blame: { already_member: 'email' },
    },
  );
  function close() {
    onClose();
    if (!invitation) return;
    reset();
    form.reset();
  }
  return (
    <Sheet visible={visible} title={t('companies.invite.title')} onClose={close}>
      {invitation ? (
        <InvitationLink invitation={invitation} onDone={close} />
      ) : (
        <>
          <EmailField form={form} autoComplete="off" />
          <FormPills form={form} name="role" label={t('companies.role')} options={roleOptions(t)} />
          <Text variant="caption">{t('companies.rolesHint')}</Text>
          <Failure error={form.failure} />
          <Button label={t('companies.invite.send')} busy={form.busy} onPress={form.submit} />
        </>
      )}
    </Sheet>
  );
}
