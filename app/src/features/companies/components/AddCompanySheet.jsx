import { cleanCnpj, formatTaxId, FORMS, isCnpj, STATES } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { api } from '../../../api/client';
import { Button, Sheet } from '../../../components';
import { Failure, FormField, FormPills, useCheckedForm } from '../../../forms';
import { refreshCompanies, sessionChanged } from '../../../store/slices/session';

const STATE_OPTIONS = STATES.map(uf => ({ value: uf, label: uf }));

const punctuated = text => (isCnpj(cleanCnpj(text)) ? formatTaxId(cleanCnpj(text)) : text);

/** What is typed survives closing the sheet. */
export function AddCompanySheet({ visible, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useCheckedForm(
    FORMS.company,
    async fields => {
      // Also after a refusal: "already exists" may be the echo of a reply that was lost.
      const { data } = await api
        .post('/companies', fields)
        .finally(() => dispatch(refreshCompanies()));
      onClose();
      dispatch(sessionChanged({ companyId: data.id }));
    },
    { blame: { company_exists: 'cnpj' } },
  );
  const footer = (
    <>
      <Failure error={form.failure} />
      <Button label={t('common.save')} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Sheet visible={visible} title={t('companies.add')} footer={footer} onClose={onClose}>
      <FormField
        form={form}
        name="name"
        next="cnpj"
        label={t('companies.name')}
        autoCapitalize="words"
      />
      {/* The whole keyboard, since a CNPJ may hold letters. */}
      <FormField
        form={form}
        name="cnpj"
        label="CNPJ"
        placeholder="00.000.000/0000-00"
        tidy={punctuated}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormPills
        form={form}
        name="uf"
        label={t('companies.state')}
        options={STATE_OPTIONS}
        pillStyle={{ minWidth: 48, paddingHorizontal: 8 }}
      />
    </Sheet>
  );
}
