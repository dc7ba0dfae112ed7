import { useIsFocused } from '@react-navigation/native';
import { Platform, View } from 'react-native';

/** In a browser the other tabs stay in the page, where the keyboard would wander into them. */
export function HiddenWhenBlurred({ children }) {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={{ flex: 1, display: hidden ? 'none' : 'flex' }}>{children}</View>;
}
