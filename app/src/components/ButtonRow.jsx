import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../theme';

/** Buttons of equal width, which stack when there is no room. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: sizes.gap },
  cell: { flexGrow: 1, flexBasis: 130 },
});
