import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Screen } from '../../../components';
import { useAccountQuery } from '../api/queries';
import { DeletionForm } from '../components/DeletionForm';
import { deleteAccount } from '../session';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const describe = ({ email, soleAdminOf }) => ({
    warning: t(`account.deletion.${soleAdminOf.length ? 'withCompanies' : 'alone'}`, { email }),
    companies: soleAdminOf,
  });
  return (
    <Screen title={t('account.deletion.title')}>
      <DeletionForm
        query={useAccountQuery()}
        describe={describe}
        action={t('account.deletion.action')}
        onDelete={confirmation => dispatch(deleteAccount(confirmation))}
      />
    </Screen>
  );
}
