import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, useLayout } from '../theme';

/** Buttons of equal width, which stack when there is no room. */
export function ButtonRow({ children }) {
  const cell = { flexGrow: 1, flexShrink: 1, flexBasis: 130 * useLayout().textScale };
  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: sizes.gap },
});
