import { StyleSheet, View } from 'react-native';
import { sizes, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** The round badge that leads a row: an icon, or a short text such as "NF-e". */
export function Disc({ icon, text, tone }) {
  const colors = useTheme();
  return (
    <View style={[styles.disc, { backgroundColor: colors.disc, borderColor: colors.discEdge }]}>
      {icon ? (
        <Icon name={icon} tone={tone} size={17} />
      ) : (
        <Text allowFontScaling={false} style={styles.text}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: sizes.touch,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { fontSize: 11, lineHeight: 13, fontWeight: '700', textAlign: 'center', maxWidth: 38 },
});
