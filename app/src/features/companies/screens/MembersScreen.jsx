import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Awaiting, Button, ConfirmSheet, Heading, MenuRow, Screen } from '../../../components';
import { Failure, useAction } from '../../../forms';
import { formatMoment } from '../../../i18n/formatTime';
import { useMembersQuery, useWithdrawInvitationMutation } from '../api/members';
import { InviteSheet } from '../components/InviteSheet';
import { MemberSheet } from '../components/MemberSheet';

function WithdrawSheet({ companyId, invitation: { id, email }, onClose }) {
  const { t } = useTranslation();
  const [withdraw] = useWithdrawInvitationMutation();
  const { run, busy, failure } = useAction(() =>
    withdraw({ companyId, id }).unwrap().then(onClose),
  );
  return (
    <ConfirmSheet
      visible
      title={email}
      message={t('companies.invite.withdrawal')}
      confirm={{ kind: 'danger', label: t('companies.invite.withdraw'), busy, onPress: run }}
      onClose={onClose}
    >
      <Failure error={failure} />
    </ConfirmSheet>
  );
}

export function MembersScreen() {
  const { t } = useTranslation();
  const { companyId, user } = useSelector(state => state.session);
  const query = useMembersQuery(companyId, { skip: !companyId });
  const [open, setOpen] = useState({});
  const sheet = { companyId, onClose: () => setOpen({}) };
  const { items = [], invitations = [] } = (!query.error && query.data) || {};
  // As the server last described them, since a removal sends that description back.
  const opened = query.data?.items.find(({ userId }) => userId === open.userId);

  const describe = ({ userId, role, deletionRequestedAt, expiresAt }) =>
    [
      t(`companies.roles.${role}`),
      userId === user?.id && t('companies.member.you'),
      deletionRequestedAt && t('companies.member.wantsDeletion'),
      expiresAt && t('companies.invite.expires', { time: formatMoment(expiresAt) }),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <Screen title={t('account.settings.Members.title')}>
      <Awaiting query={query} />
      {items.map(member => (
        <MenuRow
          key={member.userId}
          icon="user-o"
          title={member.email}
          hint={describe(member)}
          hintTone={member.deletionRequestedAt ? 'bad' : undefined}
          onPress={() => setOpen({ userId: member.userId })}
        />
      ))}
      {invitations.length > 0 && <Heading>{t('companies.invite.open')}</Heading>}
      {invitations.map(invitation => (
        <MenuRow
          key={invitation.id}
          icon="envelope-o"
          title={invitation.email}
          hint={describe(invitation)}
          onPress={() => setOpen({ invitation })}
        />
      ))}
      {items.length > 0 && (
        <Button
          icon="user-plus"
          label={t('companies.invite.title')}
          onPress={() => setOpen({ inviting: true })}
        />
      )}
      <InviteSheet visible={Boolean(open.inviting)} {...sheet} />
      {opened && <MemberSheet member={opened} {...sheet} />}
      {open.invitation && <WithdrawSheet invitation={open.invitation} {...sheet} />}
    </Screen>
  );
}
