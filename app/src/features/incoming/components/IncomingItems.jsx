import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text } from '../../../components';

const NAMED = 4;

/** The first few files by name, and texts by their start. */
export function IncomingItems({ items }) {
  const { t } = useTranslation();
  return (
    <Card>
      {items.slice(0, NAMED).map(({ id, name, text }) => (
        <View key={id} style={styles.row}>
          <Icon name={name ? 'file-o' : 'align-left'} tone="muted" />
          <Text variant="strong" numberOfLines={2} style={styles.name}>
            {name ?? text}
          </Text>
        </View>
      ))}
      {items.length > NAMED && (
        <Text tone="muted">{t('incoming.more', { count: items.length - NAMED })}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  name: { flex: 1 },
});
