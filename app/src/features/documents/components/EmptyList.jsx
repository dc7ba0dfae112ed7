import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../../components';
import { NotLoaded } from '../../outbox';

/** Why nothing is listed. It says that there is nothing only when that is known. */
export function EmptyList({ view, listing: { all, partial, items } }) {
  const { t } = useTranslation();
  const state = (icon, name, button) => (
    <EmptyState
      icon={icon}
      title={t(`documents.empty.${name}`)}
      hint={button && t(`documents.empty.${name}Hint`)}
    >
      {button && <Button kind="second" {...button} />}
    </EmptyState>
  );

  if (all.length && items.reach === 'asking') return state('search', 'asking');
  if (all.length) {
    return state('search', 'search', {
      label: t('documents.empty.showAll'),
      onPress: () => view.showOnly({}),
    });
  }
  if (partial) return <NotLoaded />;
  if (view.filters.deleted) return state('trash-o', 'deleted');
  return view.bookmarkedOnly ? state('star-o', 'Bookmarks') : state('folder-open-o', 'Documents');
}
