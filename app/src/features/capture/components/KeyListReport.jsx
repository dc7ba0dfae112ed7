import { useTranslation } from 'react-i18next';
import { Button, Card, Text } from '../../../components';
import { describeError } from '../../../i18n/describeError';
import { FirstFew } from './FirstFew';

/** What became of every line of a pasted list, as readKeyList gives it. `onFix` takes a refused line. */
export function KeyListReport({ list: { scans, repeats, refused, skipped }, onFix }) {
  const { t } = useTranslation();
  const counts = { keys: scans.length, repeats, refused: refused.length, skipped: skipped.length };
  const summary = Object.entries(counts)
    .filter(([name, count]) => count > 0 || name === 'keys')
    .map(([name, count]) => t(`reading.list.${name}`, { count }));
  return (
    <>
      <Text variant="strong" role="status">
        {summary.join(', ')}
      </Text>
      <FirstFew items={refused}>
        {(entry, index) => (
          <Card key={index} title={t('reading.list.line', entry)}>
            <Text variant="key" numberOfLines={3}>
              {entry.text}
            </Text>
            <Text tone="bad">
              {entry.code === 'no_key' && !entry.lookalike
                ? t('capture.manual.noKey')
                : describeError(entry)}
            </Text>
            {onFix && !entry.name && (
              <Button
                kind="second"
                icon="keyboard-o"
                label={t('capture.manual.name')}
                onPress={() => onFix(entry)}
              />
            )}
          </Card>
        )}
      </FirstFew>
    </>
  );
}
