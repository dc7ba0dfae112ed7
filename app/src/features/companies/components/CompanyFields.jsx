import { STATES } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { FormField, FormPills } from '../../../forms';

const STATE_OPTIONS = STATES.map(uf => ({ value: uf, label: uf }));

/** A company's name and state, with its CNPJ as `children` between them. */
export function CompanyFields({ form, next, children }) {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        form={form}
        name="name"
        next={next}
        label={t('companies.name')}
        autoCapitalize="words"
      />
      {children}
      <FormPills
        form={form}
        name="uf"
        label={t('companies.state')}
        options={STATE_OPTIONS}
        pillStyle={{ minWidth: 48, paddingHorizontal: 8 }}
      />
    </>
  );
}
