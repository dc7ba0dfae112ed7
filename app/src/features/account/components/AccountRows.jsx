import { useIsFocused } from '@react-navigation/native';
import { isDemoUser } from '@taxdocs/core';
import { useSelector } from 'react-redux';
import { useAccountQuery } from '../api/queries';
import { DeleteAccountRow } from './DeleteAccountRow';
import { DeletionRequestRow } from './DeletionRequestRow';
import { EmailStatus } from './EmailStatus';
import { SignOutRow } from './SignOutRow';

export function AccountRows() {
  const { companies, user } = useSelector(state => state.session);
  // The link is followed in a mail program, and Settings stays mounted in its tab.
  const { data: account } = useAccountQuery(undefined, {
    skip: !useIsFocused(),
    refetchOnFocus: true,
  });
  const isAdmin = companies.some(({ role }) => role === 'admin');
  return (
    <>
      {account && !isDemoUser(user) && <EmailStatus account={account} />}
      <SignOutRow />
      {/* A request made as an operator can be withdrawn whatever the role has become. */}
      {(!isAdmin || account?.deletionRequestedAt) && <DeletionRequestRow account={account} />}
      {isAdmin && <DeleteAccountRow />}
    </>
  );
}
