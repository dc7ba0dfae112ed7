import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Column, EmptyState, ListSkeleton } from '../../../components';
import { selectDocumentsLoaded, selectDocumentsPartial } from '../../../store/slices/documents';
import { NotLoaded } from './NotLoaded';

/** In place of a document that the device lacks. It is gone only if all the others have loaded. */
export function NoDocument() {
  const { t } = useTranslation();
  const loaded = useSelector(selectDocumentsLoaded);
  const partial = useSelector(selectDocumentsPartial);
  const gone = <EmptyState icon="file-o" title={t('outbox.gone')} hint={t('outbox.goneHint')} />;
  return <Column>{partial ? <NotLoaded /> : loaded ? gone : <ListSkeleton />}</Column>;
}
