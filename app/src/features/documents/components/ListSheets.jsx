import { useTranslation } from 'react-i18next';
import { Choice, MenuRow, Sheet } from '../../../components';
import { ExportListSheet } from '../../sharing';
import { FilterSheet } from './FilterSheet';
import { MonthSheet } from './MonthSheet';

/** The sorts that a phone offers, with the names of their texts. */
export const NAMED_SORTS = {
  '-captured': 'newest',
  captured: 'oldest',
  '-issued': 'issued',
  '-total': 'total',
  issuer: 'issuer',
  status: 'status',
};

/** The list's one open `sheet`, by name. */
export function ListSheets({ sheet, view, listing, tools, onDeliveries, onClose }) {
  const { t } = useTranslation();
  function choose(changes) {
    view.change(changes);
    onClose();
  }

  switch (sheet) {
    case 'filters':
      return <FilterSheet view={view} count={listing.sum.count} onClose={onClose} />;
    case 'month':
      return (
        <MonthSheet
          documents={listing.all}
          month={view.filters.month}
          onChoose={choose}
          onClose={onClose}
        />
      );
    case 'export': {
      const filters = {
        ...view.filters,
        ...(view.q && { q: view.q }),
        ...(view.bookmarkedOnly && { bookmarked: 'true' }),
      };
      return (
        <ExportListSheet companyIds={listing.companyIds} filters={filters} onClose={onClose} />
      );
    }
    case 'sort':
      return (
        <Sheet visible title={t('documents.sort.title')} onClose={onClose}>
          {Object.entries(NAMED_SORTS).map(([sort, name]) => (
            <Choice
              key={sort}
              title={t(`documents.sort.${name}`)}
              checked={sort === listing.sort}
              onPress={() => choose({ sort })}
            />
          ))}
        </Sheet>
      );
    case 'more':
      return (
        <Sheet visible title={t('documents.more')} onClose={onClose}>
          {tools.map(({ icon, label, disabled, onPress }) => (
            <MenuRow key={icon} icon={icon} title={label} disabled={disabled} onPress={onPress} />
          ))}
          <MenuRow
            icon="truck"
            title={t('dock.delivery.list')}
            onPress={() => {
              onClose();
              onDeliveries();
            }}
          />
        </Sheet>
      );
    default:
      return null;
  }
}
