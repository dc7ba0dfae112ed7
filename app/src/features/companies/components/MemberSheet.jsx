import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button, ButtonRow, Notice, Pills, Sheet, Text } from '../../../components';
import { Failure, useAction } from '../../../forms';
import { formatMoment } from '../../../i18n/formatTime';
import { refreshSession } from '../../account';
import { useChangeRoleMutation, useRemoveMemberMutation } from '../api/members';
import { roleOptions } from './roleOptions';

export function MemberSheet({ companyId, member, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { userId, email, deletionRequestedAt, erasedOnRemoval, confirmation } = member;
  const [role, setRole] = useState(member.role);
  const [removing, setRemoving] = useState(false);
  const [changeRole] = useChangeRoleMutation();
  const [removeMember] = useRemoveMemberMutation();
  const change = useAction(async request => {
    await request({ companyId, userId, role, confirmation }).unwrap();
    onClose();
    // The member may be the user, and the count of deletion requests may have changed.
    dispatch(refreshSession());
  });

  return (
    <Sheet visible title={email} onClose={onClose}>
      {deletionRequestedAt && (
        <Notice tone="waiting">
          {t('companies.member.requested', { time: formatMoment(deletionRequestedAt) })}
        </Notice>
      )}
      {removing ? (
        <>
          <Text>
            {t(erasedOnRemoval ? 'companies.member.erasure' : 'companies.member.removal')}
          </Text>
          <ButtonRow>
            <Button kind="second" label={t('common.cancel')} onPress={() => setRemoving(false)} />
            <Button
              kind="danger"
              label={t('companies.member.confirm')}
              busy={change.busy}
              onPress={() => change.run(removeMember)}
            />
          </ButtonRow>
        </>
      ) : (
        <>
          <Pills
            label={t('companies.role')}
            options={roleOptions(t)}
            value={role}
            onChange={setRole}
          />
          <Text variant="caption">{t('companies.rolesHint')}</Text>
          <Button
            label={t('common.save')}
            disabled={role === member.role}
            busy={change.busy}
            onPress={() => change.run(changeRole)}
          />
          <Button
            kind="second"
            icon="user-times"
            label={t('companies.member.remove')}
            onPress={() => setRemoving(true)}
          />
        </>
      )}
      <Failure error={change.failure} />
    </Sheet>
  );
}
