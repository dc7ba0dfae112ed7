import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { notify, Screen } from '../../../components';
import { DeletionForm } from '../../account';
import { deleteCompany, useCompanyDeletionQuery } from '../api/companies';

export function DeleteCompanyScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const companyId = useSelector(state => state.session.companyId);
  const query = useCompanyDeletionQuery(companyId, { skip: !companyId });

  async function onDelete(confirmation) {
    const { id, name } = query.data;
    await dispatch(deleteCompany(id, confirmation));
    notify.success(t('companies.deletion.done', { name }));
  }

  return (
    <Screen title={t('companies.deletion.title')}>
      <DeletionForm
        query={query}
        describe={company => ({ warning: t('companies.deletion.warning'), companies: [company] })}
        action={t('companies.deletion.action')}
        onDelete={onDelete}
      />
    </Screen>
  );
}
