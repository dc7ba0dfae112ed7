import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { notify } from '../../components';
import { deleteDocuments, setBookmarked, undoDelete } from '../../sync/actions';

/** Bookmarking, deleting and restoring. Each resolves to whether it was saved, and tells the user if not. */
export function useMarks() {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  return useMemo(() => {
    async function saved(action) {
      try {
        await dispatch(action);
        return true;
      } catch (error) {
        notify.error(error);
        return false;
      }
    }
    const restore = keys => saved(undoDelete(keys));
    async function remove(keys, message = t('documents.deleted')) {
      const done = await saved(deleteDocuments(keys));
      if (done)
        notify.success(message, {
          label: t('common.undo'),
          onPress: () => restore(keys),
        });
      return done;
    }
    return {
      bookmark: (keys, bookmarked) => saved(setBookmarked(keys, bookmarked)),
      remove,
      restore,
    };
  }, [dispatch, t]);
}
