import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/client';
import { ConfirmSheet, MenuRow } from '../../../components';
import { Failure, useAction } from '../../../forms';
import { formatMoment } from '../../../i18n/formatTime';
import { useAccountQuery } from '../api/queries';

/** An operator cannot delete the account, but can ask the admins to. */
export function DeletionRequestRow() {
  const { t } = useTranslation();
  const account = useAccountQuery();
  const [asking, setAsking] = useState(false);
  const askedAt = account.data?.deletionRequestedAt;
  const step = askedAt ? 'withdraw' : 'ask';
  const change = useAction(async () => {
    await api.request({ method: askedAt ? 'delete' : 'post', url: '/account/deletion-request' });
    await account.refetch();
    setAsking(false);
  });
  return (
    <>
      <MenuRow
        icon="user-times"
        title={t(`account.request.${step}.title`)}
        hint={t(`account.request.${step}.hint`, { time: askedAt && formatMoment(askedAt) })}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title={t(`account.request.${step}.title`)}
        message={t(`account.request.${step}.message`)}
        confirm={{
          label: t(`account.request.${step}.action`),
          kind: askedAt ? 'main' : 'danger',
          busy: change.busy,
          onPress: change.run,
        }}
        onClose={() => setAsking(false)}
      >
        <Failure error={change.failure} />
      </ConfirmSheet>
    </>
  );
}
