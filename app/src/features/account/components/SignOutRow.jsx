import { isDemoUser } from '@taxdocs/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmSheet, MenuRow, notify } from '../../../components';
import { selectUnsentCount } from '../../../store/slices/outbox';
import { selectUser } from '../../../store/slices/session';
import { selectUnsavedCount } from '../../capture';
import { signOut } from '../session';

/** The outbox's work and files, and batch scans that are not saved yet. */
const selectUnsent = state => selectUnsentCount(state) + selectUnsavedCount(state);

export function SignOutRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const isDemo = isDemoUser(user);
  const unsent = useSelector(selectUnsent);
  const [asking, setAsking] = useState(false);
  const leave = () => {
    setAsking(false);
    dispatch(signOut()).catch(notify.error);
  };
  return (
    <>
      <MenuRow
        icon="sign-out"
        title={t('account.signOut.action')}
        hint={user?.email}
        trailing={null}
        onPress={unsent || isDemo ? () => setAsking(true) : leave}
      />
      <ConfirmSheet
        visible={asking}
        title={t(isDemo ? 'account.signOut.demoTitle' : 'account.signOut.title')}
        message={t(isDemo ? 'account.signOut.demo' : 'account.signOut.unsent', { count: unsent })}
        confirm={{ label: t('account.signOut.anyway'), onPress: leave }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
