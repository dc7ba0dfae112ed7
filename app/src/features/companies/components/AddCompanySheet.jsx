import { cleanCnpj, formatTaxId, FORMS, isCnpj, Refusal, STATES } from '@taxdocs/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { api } from '../../../api/client';
import { Button, Sheet } from '../../../components';
import { Failure, FormField, FormPills, useCheckedForm } from '../../../forms';
import { newId } from '../../../platform/ids';
import { changeCompanies, goToCompany } from '../../../store/slices/session';

const STATE_OPTIONS = STATES.map(uf => ({ value: uf, label: uf }));

const punctuated = text => (isCnpj(cleanCnpj(text)) ? formatTaxId(cleanCnpj(text)) : text);

/** What is typed survives closing the sheet. */
export function AddCompanySheet({ visible, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  // The same fields keep their key, so saving again after a lost reply gives the same company.
  const keys = useRef({});
  const form = useCheckedForm(
    FORMS.company,
    async fields => {
      const headers = { 'Idempotency-Key': (keys.current[JSON.stringify(fields)] ??= newId()) };
      const { data } = await api.post('/companies', fields, { headers });
      if (!data?.id) throw new Refusal('unreachable');
      onClose();
      dispatch(changeCompanies(held => [...held.filter(({ id }) => id !== data.id), data]));
      dispatch(goToCompany(data.id));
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
