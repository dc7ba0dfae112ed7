import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../../components';
import { checkChip, joined, whenOf } from '../words';

/** For a document's card: when it arrived, and what its check found. */
export function ArrivalLine({ document }) {
  const { t } = useTranslation();
  if (!document.arrivedAt) return null;
  const arrival = t('dock.arrival.at', { when: whenOf(t, document.arrivedAt) });
  return (
    <View style={styles.line}>
      <Icon name="truck" tone="muted" size={12} />
      <Text variant="caption" style={styles.words}>
        {joined(arrival, checkChip(t, document)?.label)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  words: { flexShrink: 1 },
});
