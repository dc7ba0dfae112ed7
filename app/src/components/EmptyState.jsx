import { StyleSheet, View } from 'react-native';
import { sizes } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Says why there is nothing to show. Its children are the way on. */
export function EmptyState({ icon, title, hint, children }) {
  return (
    <View style={styles.state}>
      <Icon name={icon} tone="accent" size={44} />
      <Text variant="title" style={styles.text}>
        {title}
      </Text>
      {hint ? (
        <Text tone="muted" style={styles.text}>
          {hint}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: sizes.gap,
    paddingVertical: 48,
    paddingHorizontal: sizes.gutter,
  },
  text: { textAlign: 'center', width: '100%', maxWidth: 380 },
});
