import { useTranslation } from 'react-i18next';
import { Choice, Sheet } from '../../../components';
import { monthName } from '../labels';

/** The months of issue that have documents, the latest first. */
export function MonthSheet({ documents, month, onChoose, onClose }) {
  const { t } = useTranslation();
  const counts = new Map(month ? [[month, 0]] : []);
  for (const { issueMonth } of documents) counts.set(issueMonth, (counts.get(issueMonth) ?? 0) + 1);

  const choice = (value, count) => (
    <Choice
      key={value ?? 'all'}
      title={value ? monthName(t, value) : t('documents.month.all')}
      hint={t('documents.count', { count })}
      checked={value === month}
      onPress={() => onChoose({ month: value, from: undefined, to: undefined })}
    />
  );
  return (
    <Sheet visible title={t('documents.month.title')} onClose={onClose}>
      {choice(undefined, documents.length)}
      {[...counts.keys()]
        .sort()
        .reverse()
        .map(each => choice(each, counts.get(each)))}
    </Sheet>
  );
}
