import { useIsFocused } from '@react-navigation/native';
import { Platform, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../theme';

/** Keeps a tab clear of the notch and the system's bars, on the sides that the tab bar leaves open. */
export function TabScene({ children }) {
  const { wide } = useLayout();
  const { top, left, right, bottom } = useSafeAreaInsets();
  // In a browser the other tabs stay in the page, where the keyboard would wander into them.
  const hidden = !useIsFocused() && Platform.OS === 'web';
  const style = {
    flex: 1,
    display: hidden ? 'none' : 'flex',
    paddingLeft: wide ? 0 : left,
    paddingRight: right,
    paddingBottom: wide ? bottom : 0,
  };
  // A narrow window's sheets cover the tab bar, and still need the bottom inset.
  const remaining = { top, left: 0, right: 0, bottom: wide ? 0 : bottom };
  return (
    <View style={style}>
      <SafeAreaInsetsContext.Provider value={remaining}>{children}</SafeAreaInsetsContext.Provider>
    </View>
  );
}
