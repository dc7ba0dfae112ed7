import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../../../theme';

/** A screen's main actions, fixed under its scrolling part. */
export function Footer({ children }) {
  const { bottom } = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: bottom + 14 }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    paddingHorizontal: sizes.gutter,
    paddingTop: 10,
  },
});
