import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Column, EmptyState, IconButton, ListSkeleton, Screen } from '../../../components';
import { selectDocument, selectDocumentsLoaded } from '../../../store/slices/documents';
import { ConnectionBanner } from '../../outbox';
import { useMarks } from '../useMarks';
import { BookmarkStar } from './BookmarkStar';
import { DocumentDetail } from './DocumentDetail';

/** One document under its header, as a screen (`back`) or beside the list. */
export function DocumentPane({ accessKey, back, onDeleted }) {
  const { t } = useTranslation();
  const { remove } = useMarks();
  const loaded = useSelector(selectDocumentsLoaded);
  const document = useSelector(state => selectDocument(state, accessKey));

  const actions = document && (
    <>
      <BookmarkStar document={document} />
      <IconButton
        icon="trash-o"
        size={20}
        label={t('documents.delete')}
        onPress={async () => (await remove([accessKey])) && onDeleted()}
      />
    </>
  );
  return (
    <Screen title={t('detail.title')} back={back} actions={actions} scroll={false}>
      {document ? (
        <DocumentDetail key={accessKey} document={document}>
          {back && <ConnectionBanner />}
        </DocumentDetail>
      ) : (
        <Column>
          {loaded ? (
            <EmptyState icon="file-o" title={t('standing.gone')} hint={t('standing.goneHint')} />
          ) : (
            <ListSkeleton />
          )}
        </Column>
      )}
    </Screen>
  );
}
