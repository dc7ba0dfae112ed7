import { useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { sessionChanged } from '../../../store/slices/session';
import { useLayout } from '../../../theme';
import { idOf } from '../identity';

/**
 * Opens a listed document: beside the list where there is room, with a step of Back's history for
 * each but those opened `inPassing`. Its branch becomes the open company, so that whatever is then
 * done to it is done under that company.
 */
export function useOpenRow({ accessKey, visit, change }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { sideBySide } = useLayout();
  const companyId = useSelector(state => state.session.companyId);
  const openId = accessKey && idOf({ companyId, accessKey });
  const latest = useRef(openId);
  useLayoutEffect(() => {
    latest.current = openId;
  });

  const open = useCallback(
    (document, { inPassing = false } = {}) => {
      if (idOf(document) === latest.current) return undefined;
      const params = { accessKey: document.accessKey };
      dispatch(sessionChanged({ companyId: document.companyId }));
      if (!sideBySide) return navigation.navigate('Document', params);
      return (inPassing ? change : visit)(params);
    },
    [dispatch, navigation, sideBySide, visit, change],
  );
  return { openId, open, close: () => change({ accessKey: undefined }) };
}
