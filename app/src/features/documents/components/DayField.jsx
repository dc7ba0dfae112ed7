import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components';

dayjs.extend(customParseFormat);

const FORMATS = ['DD/MM/YYYY', 'D/M/YYYY', 'D/MM/YYYY', 'DD/M/YYYY'];

/** The ISO day that the text names, if it names one. */
export function dayOf(text) {
  const day = dayjs(text, FORMATS, true);
  return day.isValid() ? day.format('YYYY-MM-DD') : undefined;
}

/** A number pad has no slash, so one follows the day and the month by itself. */
const withSlashes = text =>
  text.replace(/^(\d\d)(?=\d)/, '$1/').replace(/^(\d\d?\/\d\d)(?=\d)/, '$1/');

export function DayField({ onChangeText, ...props }) {
  const { t } = useTranslation();
  return (
    <Field
      inputMode="numeric"
      maxLength={10}
      placeholder={t('documents.filters.dayFormat')}
      onChangeText={typed => onChangeText(withSlashes(typed.trim().replace(/[.-]/g, '/')))}
      {...props}
    />
  );
}
