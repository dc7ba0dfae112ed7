import { MANIFESTATIONS, MODEL_NAMES, MODELS, STATUSES } from '@taxdocs/core';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Choice, Pills, Sheet } from '../../../components';
import { DayField } from './DayField';

function monthRange(monthsAgo) {
  const month = dayjs().subtract(monthsAgo, 'month');
  return [month.startOf('month'), month.endOf('month')]
    .map(day => day.format('YYYY-MM-DD'))
    .join(' ');
}

/** Each choice applies at once, and the main button counts what is left. */
export function FilterSheet({ filters, count, bookmarkedOnly, onChange, onClose }) {
  const { t } = useTranslation();
  const { from = null, to = null } = filters;
  const set = changes => onChange({ ...filters, ...changes });
  const all = { value: '', label: t('documents.filters.all') };

  const pills = (name, values, labelOf = value => t(`documents.${name}.${value}`)) => (
    <Pills
      label={t(`documents.filters.${name}`)}
      options={[all, ...values.map(value => ({ value, label: labelOf(value) }))]}
      value={filters[name] ?? ''}
      onChange={value => set({ [name]: value })}
    />
  );

  function setRange(range) {
    const [first, last] = range.split(' ');
    set({ from: first || null, to: last ?? null });
  }

  const footer = (
    <ButtonRow>
      <Button kind="second" label={t('documents.filters.clear')} onPress={() => onChange({})} />
      <Button label={t('documents.filters.show', { count: count ?? 0 })} onPress={onClose} />
    </ButtonRow>
  );
  return (
    <Sheet visible title={t('documents.filters.title')} footer={footer} onClose={onClose}>
      {pills('type', MODELS, model => MODEL_NAMES[model])}
      {pills('status', STATUSES)}
      {pills('manifestation', MANIFESTATIONS)}
      <Pills
        label={t('documents.filters.issued')}
        options={[
          all,
          { value: monthRange(0), label: t('documents.filters.thisMonth') },
          { value: monthRange(1), label: t('documents.filters.lastMonth') },
        ]}
        value={from || to ? `${from} ${to}` : ''}
        onChange={setRange}
      />
      <ButtonRow>
        <DayField
          label={t('documents.filters.from')}
          value={from}
          onChange={day => set({ from: day })}
        />
        <DayField
          label={t('documents.filters.to')}
          value={to}
          error={from && to && to < from && t('documents.filters.reversed')}
          onChange={day => set({ to: day })}
        />
      </ButtonRow>
      {!bookmarkedOnly && (
        <Choice
          role="switch"
          title={t('documents.filters.bookmarked')}
          checked={Boolean(filters.bookmarked)}
          onPress={() => set({ bookmarked: !filters.bookmarked })}
        />
      )}
    </Sheet>
  );
}
