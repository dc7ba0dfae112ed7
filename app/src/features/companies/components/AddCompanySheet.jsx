import { cleanCnpj, formatTaxId, FORMS, isCnpj } from '@taxdocs/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button, Sheet } from '../../../components';
import { Failure, FormField, useCheckedForm } from '../../../forms';
import { newId } from '../../../platform/ids';
import { goToCompany } from '../../../store/slices/session';
import { saveCompany } from '../api/companies';
import { CompanyFields } from './CompanyFields';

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
      const { id } = await dispatch(
        saveCompany({ method: 'post', url: '/companies', data: fields, headers }),
      );
      onClose();
      dispatch(goToCompany(id));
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
      <CompanyFields form={form} next="cnpj">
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
      </CompanyFields>
    </Sheet>
  );
}
