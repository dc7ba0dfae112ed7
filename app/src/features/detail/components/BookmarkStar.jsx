import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';
import { useMarks } from '../useMarks';

export function BookmarkStar({ document: { accessKey, bookmarked }, style }) {
  const { t } = useTranslation();
  const { bookmark } = useMarks();
  return (
    <IconButton
      icon={bookmarked ? 'star' : 'star-o'}
      tone={bookmarked ? 'star' : 'muted'}
      size={20}
      label={t(bookmarked ? 'documents.unbookmark' : 'documents.bookmark')}
      onPress={() => bookmark([accessKey], !bookmarked)}
      style={style}
    />
  );
}
