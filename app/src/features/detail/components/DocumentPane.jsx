import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { IconButton, Screen } from '../../../components';
import { selectAnyDocument } from '../../../store/slices/documents';
import { ConnectionBanner, NoDocument } from '../../outbox';
import { useDeleteAndLeave } from '../useDeleteAndLeave';
import { BookmarkStar } from './BookmarkStar';
import { DeletedDocument } from './DeletedDocument';
import { DocumentDetail } from './DocumentDetail';

/** One document under its header, as a screen (`back`) or beside the list, with `onClose`. */
export function DocumentPane({ accessKey, back, onClose, onDeleted }) {
  const { t } = useTranslation();
  const { leaving, remove } = useDeleteAndLeave(accessKey, onDeleted);
  const document = useSelector(state => selectAnyDocument(state, accessKey));

  const isDeleted = Boolean(document?.deletedAt) && !leaving;
  const Detail = isDeleted ? DeletedDocument : DocumentDetail;

  const actions = document && !isDeleted && (
    <>
      <BookmarkStar document={document} />
      <IconButton icon="trash-o" size={20} label={t('documents.delete')} onPress={remove} />
    </>
  );
  return (
    <Screen
      title={t('detail.title')}
      back={back}
      onBack={onClose}
      scroll={false}
      actions={
        <>
          {actions}
          {onClose && !back && (
            <IconButton icon="close" label={t('documents.closePane')} onPress={onClose} />
          )}
        </>
      }
    >
      {document ? (
        <Detail key={accessKey} document={document} onDelete={remove}>
          {back && <ConnectionBanner />}
        </Detail>
      ) : (
        <NoDocument />
      )}
    </Screen>
  );
}
