import { isDemoUser } from '@taxdocs/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmSheet, MenuRow, notify } from '../../../components';
import { selectUnsentCount } from '../../../store/slices/outbox';
import { selectUser } from '../../../store/slices/session';
import { selectUnsavedEverywhere } from '../../capture';
import { signOut } from '../session';

export function SignOutRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const isDemo = isDemoUser(user);
  const unsent = useSelector(selectUnsentCount);
  const unsaved = useSelector(selectUnsavedEverywhere);
  const leftBehind = Object.entries({ unsent, unsaved })
    .filter(([, count]) => count > 0)
    .map(([name, count]) => t(`account.signOut.${name}`, { count }))
    .join(' ');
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
        onPress={leftBehind || isDemo ? () => setAsking(true) : leave}
      />
      <ConfirmSheet
        visible={asking}
        title={t(isDemo ? 'account.signOut.demoTitle' : 'account.signOut.title')}
        message={isDemo ? t('account.signOut.demo') : leftBehind}
        confirm={{ label: t('account.signOut.anyway'), onPress: leave }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
