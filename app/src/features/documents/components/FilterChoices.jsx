import { FLAGS, MANIFESTATIONS, MODEL_NAMES, MODELS, STATUSES } from '@taxdocs/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice, Pills } from '../../../components';
import { useStandingLabel } from '../../standing';

// Each filter draws again only when its own value changes: the sheet has some forty controls.

export const FilterPills = memo(function FilterPills({ name, value = '', change }) {
  const { t } = useTranslation();
  const labelOf = useStandingLabel();
  const [values, nameOf] = {
    type: [MODELS, model => MODEL_NAMES[model]],
    status: [STATUSES, labelOf],
    manifestation: [MANIFESTATIONS, each => t(`standing.manifestation.${each}`)],
    flag: [FLAGS, labelOf],
  }[name];
  const options = values.map(each => ({ value: each, label: nameOf(each) }));
  return (
    <Pills
      label={t(`documents.filters.${name}`)}
      options={[{ value: '', label: t('documents.filters.all') }, ...options]}
      value={value}
      onChange={chosen => change({ [name]: chosen || undefined })}
    />
  );
});

export const FilterSwitch = memo(function FilterSwitch({ name, value, change }) {
  const { t } = useTranslation();
  return (
    <Choice
      role="switch"
      title={t(`documents.filters.${name}`)}
      checked={Boolean(value)}
      onPress={() => change({ [name]: value ? undefined : 'true' })}
    />
  );
});
