import { formatTaxId, FORMS } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button, MenuRow, notify, Screen, Text, useGoBack } from '../../../components';
import { Failure, useCheckedForm } from '../../../forms';
import { selectCompany } from '../../../store/slices/session';
import { saveCompany } from '../api/companies';
import { CompanyFields } from '../components/CompanyFields';

function CompanyForm({ company: { id, name, cnpj, uf }, onDelete }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const form = useCheckedForm(
    FORMS.companyDetails,
    async data => {
      await dispatch(saveCompany({ method: 'patch', url: `/companies/${id}`, data }));
      notify.success(t('companies.details.saved'));
      goBack();
    },
    { initial: { name, uf } },
  );
  return (
    <>
      <CompanyFields form={form}>
        <Text variant="caption">{t('companies.details.cnpj', { cnpj: formatTaxId(cnpj) })}</Text>
      </CompanyFields>
      <Failure error={form.failure} />
      <Button label={t('common.save')} busy={form.busy} onPress={form.submit} />
      <MenuRow
        icon="trash-o"
        tone="bad"
        title={t('companies.deletion.title')}
        style={{ marginTop: 24 }}
        onPress={onDelete}
      />
    </>
  );
}

export function CompanyScreen({ navigation }) {
  const { t } = useTranslation();
  const company = useSelector(selectCompany);
  return (
    <Screen title={t('account.settings.Company.title')}>
      {company?.role === 'admin' ? (
        <CompanyForm company={company} onDelete={() => navigation.navigate('DeleteCompany')} />
      ) : (
        <Failure error={{ code: 'admin_only' }} />
      )}
    </Screen>
  );
}
