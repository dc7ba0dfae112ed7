import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useLayout } from '../../theme';

/** Opens a document beside the list where there is room, and on a screen of its own otherwise. */
export function useOpenDocument() {
  const navigation = useNavigation();
  const { sideBySide } = useLayout();
  return useCallback(
    (accessKey, { replace = false } = {}) => {
      const params = { accessKey };
      if (sideBySide) navigation.navigate('Tabs', { screen: 'Documents', params }, { pop: true });
      else navigation.dispatch(StackActions[replace ? 'replace' : 'push']('Document', params));
    },
    [navigation, sideBySide],
  );
}
