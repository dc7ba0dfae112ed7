import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { notify } from '../../components';
import { discardImports, isFaultless, selectImports } from './imports';

/** Tells of files that were imported after their screen was left, once a connection came back, say. */
export function useBackgroundImports() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const jobs = useSelector(selectImports);
  const isWatched = useNavigationState(state =>
    state.routes.some(route => route.name === 'FileImport'),
  );

  useEffect(() => {
    const done = jobs.filter(isFaultless);
    if (isWatched || !done.length) return;
    notify.success(t('capture.file.imported', { count: done.length, name: done[0].name }));
    dispatch(discardImports(done));
  }, [jobs, isWatched, dispatch, t]);
}
