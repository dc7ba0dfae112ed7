import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, useTheme } from '../theme';
import { Card } from './Card';

export function ListSkeleton() {
  const shade = { backgroundColor: useTheme().hairline };
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {[0, 1, 2, 3].map(row => (
        <Card key={row} style={styles.card}>
          <View style={[styles.disc, shade]} />
          <View style={styles.lines}>
            {['80%', '55%', '35%'].map(width => (
              <View key={width} style={[styles.line, shade, { width }]} />
            ))}
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: sizes.gap, paddingHorizontal: sizes.gutter },
  card: { height: 113, flexDirection: 'row', gap: 10, padding: 12 },
  disc: { width: sizes.touch, height: sizes.touch, borderRadius: sizes.touch },
  lines: { flex: 1, gap: 16, paddingTop: 6 },
  line: { height: 13, borderRadius: 7 },
});
