import { formatDay } from '@taxdocs/core';
import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components';

dayjs.extend(customParseFormat);

const FORMATS = ['DD/MM/YYYY', 'D/M/YYYY', 'D/MM/YYYY', 'DD/M/YYYY'];

/** A number pad has no slash, so one follows the day and the month by itself. */
const withSlashes = text =>
  text.replace(/^(\d\d)(?=\d)/, '$1/').replace(/^(\d\d?\/\d\d)(?=\d)/, '$1/');

/** A typed date. `value` is an ISO day, or null while the text is empty or is no date. */
export function DayField({ value, error, onChange, ...props }) {
  const { t } = useTranslation();
  // Holds the text only while it is being typed or is no date; otherwise the value is shown.
  const [draft, setDraft] = useState({ text: '', value: null });
  const [left, setLeft] = useState(false);
  const text = draft.value === value ? draft.text : formatDay(value ?? '');
  const invalid = text !== '' && !value && (left || text.length >= 10);

  function type(typed) {
    const next = withSlashes(typed.trim().replace(/[.-]/g, '/'));
    const day = dayjs(next, FORMATS, true);
    const iso = day.isValid() ? day.format('YYYY-MM-DD') : null;
    setDraft({ text: next, value: iso });
    setLeft(false);
    onChange(iso);
  }

  return (
    <Field
      inputMode="numeric"
      maxLength={10}
      placeholder={t('documents.filters.dayFormat')}
      value={text}
      error={invalid ? t('documents.filters.invalidDay') : error}
      onChangeText={type}
      onBlur={() => setLeft(true)}
      {...props}
    />
  );
}
