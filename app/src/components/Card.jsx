import { StyleSheet, View } from 'react-native';
import { sizes, useTheme } from '../theme';
import { Heading } from './Heading';

export function useCardStyle() {
  const colors = useTheme();
  return [styles.card, { backgroundColor: colors.surface, borderColor: colors.hairline }];
}

export function Card({ title, style, children, ...props }) {
  return (
    <View style={[useCardStyle(), style]} {...props}>
      {title ? <Heading>{title}</Heading> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: sizes.radius, borderWidth: 1, padding: 16, gap: 8 },
});
