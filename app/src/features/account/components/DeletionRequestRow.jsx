import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { api } from '../../../api/client';
import { ConfirmSheet, MenuRow } from '../../../components';
import { Failure, useAction } from '../../../forms';
import { formatMoment } from '../../../i18n/formatTime';
import { accountChanged } from '../api/queries';

/** An operator cannot delete the account, but can ask the admins to. */
export function DeletionRequestRow({ account }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [asking, setAsking] = useState(false);
  const askedAt = account?.deletionRequestedAt;
  const step = askedAt ? 'withdraw' : 'ask';
  const change = useAction(async () => {
    const { data } = await api.request({
      method: askedAt ? 'delete' : 'post',
      url: '/account/deletion-request',
    });
    await dispatch(accountChanged(data));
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
