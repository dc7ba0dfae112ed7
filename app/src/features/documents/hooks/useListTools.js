import { useTranslation } from 'react-i18next';
import { monthName } from '../labels';

/** What can be done with the list as a whole, each `{ icon, label, on, disabled, onPress }`. */
export function useListTools(view, { sum }, openSheet) {
  const { t } = useTranslation();
  const { month } = view.filters;
  const bySupplier = view.view === 'suppliers';
  return [
    {
      icon: 'calendar',
      label: month ? monthName(t, month) : t('documents.month.all'),
      on: Boolean(month),
      onPress: () => openSheet('month'),
    },
    {
      icon: bySupplier ? 'list' : 'bar-chart',
      label: t(bySupplier ? 'documents.byDocument' : 'documents.bySupplier'),
      onPress() {
        openSheet(null);
        view.change({ view: bySupplier ? undefined : 'suppliers' });
      },
    },
    {
      icon: 'download',
      label: t('documents.export'),
      disabled: !sum.count,
      onPress: () => openSheet('export'),
    },
  ];
}
