import { FORMS } from '@taxdocs/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { postAnonymously } from '../../../api/client';
import { Button, Notice, useGoBack } from '../../../components';
import { EmailField, Failure, useCheckedForm } from '../../../forms';
import { selectUser } from '../../../store/slices/session';
import { Entrance } from '../components/Entrance';

export function AskResetScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const user = useSelector(selectUser);
  const sendsMail = useSelector(state => state.session.server?.sendsMail);
  const [asked, setAsked] = useState(null);
  const form = useCheckedForm(
    FORMS.askReset,
    async typed => {
      setAsked(null);
      await postAnonymously('/auth/reset', typed);
      setAsked(typed);
    },
    { initial: { email: user?.email ?? '' } },
  );
  return (
    <Entrance title={t('account.reset.title')} hint={t('account.reset.hint')}>
      <EmailField form={form} />
      <Failure error={form.failure} />
      {asked && (
        <Notice tone="good">
          {t(sendsMail ? 'account.reset.sent' : 'account.reset.filed', { email: asked.email })}
        </Notice>
      )}
      <Button label={t('account.reset.send')} busy={form.busy} onPress={form.submit} />
      <Button kind="link" label={t('account.backToSignIn')} onPress={goBack} />
    </Entrance>
  );
}
