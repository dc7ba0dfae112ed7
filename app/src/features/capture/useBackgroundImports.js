import { useNavigationState } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { notify } from '../../components';
import { isFaultless } from '../../store/operations';
import { dismissOperations } from '../../sync/actions';
import { selectAllImports } from './imports';
import { operationIdsOf } from './wholes';

function onAppStateChange(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Tells of files that were imported after their screen was left, once a connection came back, say. */
export function useBackgroundImports() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const imports = useSelector(selectAllImports);
  const companyId = useSelector(state => state.session.companyId);
  const isHidden = useSyncExternalStore(
    onAppStateChange,
    () => AppState.currentState === 'background',
  );
  const isWatched = useNavigationState(state =>
    state.routes.some(route => route.name === 'FileImport'),
  );

  useEffect(() => {
    const done = imports.filter(
      each => isFaultless(each) && !(isWatched && each.companyId === companyId),
    );
    if (isHidden || !done.length) return;
    notify.success(t('capture.file.imported', { count: done.length, name: done[0].file.name }));
    dispatch(dismissOperations(operationIdsOf(done))).catch(notify.error);
  }, [imports, companyId, isHidden, isWatched, dispatch, t]);
}
