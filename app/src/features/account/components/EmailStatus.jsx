import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { api } from '../../../api/client';
import { Button, Card, Chip, Notice, Text } from '../../../components';
import { Failure, useAction } from '../../../forms';

/** Whether notices reach the user's address, with the way to make them. */
export function EmailStatus({ account: { email, verifiedAt } }) {
  const { t } = useTranslation();
  const sendsMail = useSelector(state => state.session.server?.sendsMail);
  const [outcome, setOutcome] = useState(null);
  const resend = useAction(async () => {
    setOutcome(null);
    const { data } = await api.post('/account/confirmation-link');
    const unmailed = sendsMail ? ['bad', 'refused'] : ['info', 'filed'];
    setOutcome(data.mailed ? ['good', 'sent'] : unmailed);
  });
  const state = verifiedAt ? 'verified' : 'unverified';
  return (
    <Card style={{ alignItems: 'flex-start' }}>
      <Text variant="strong" style={{ maxWidth: '100%' }}>
        {email}
      </Text>
      <Chip tone={verifiedAt ? 'good' : 'waiting'} label={t(`account.confirm.${state}`)} />
      {!verifiedAt && (
        <>
          <Text tone="muted">{t('account.confirm.why')}</Text>
          {outcome && (
            <Notice tone={outcome[0]} style={{ alignSelf: 'stretch' }}>
              {t(`account.confirm.${outcome[1]}`)}
            </Notice>
          )}
          <Failure error={resend.failure} />
          <Button
            kind="second"
            icon="envelope-o"
            label={t('account.confirm.resend')}
            busy={resend.busy}
            onPress={resend.run}
          />
        </>
      )}
    </Card>
  );
}
