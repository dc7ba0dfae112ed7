import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmSheet, MenuRow, notify } from '../../../components';
import { selectPendingCount } from '../../../store/slices/outbox';
import { selectUser } from '../../../store/slices/session';
import { isFinished, selectImports, selectUnsavedCount } from '../../capture';
import { signOut } from '../session';

/** Queued operations, files on their way in, and batch scans that are not saved yet. */
const selectUnsentCount = state =>
  selectPendingCount(state) +
  selectImports(state).filter(job => !isFinished(job)).length +
  selectUnsavedCount(state);

export function SignOutRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const email = useSelector(selectUser)?.email;
  const unsent = useSelector(selectUnsentCount);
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
        hint={email}
        trailing={null}
        onPress={unsent ? () => setAsking(true) : leave}
      />
      <ConfirmSheet
        visible={asking}
        title={t('account.signOut.title')}
        message={t('account.signOut.unsent', { count: unsent })}
        confirm={{ label: t('account.signOut.anyway'), onPress: leave }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
