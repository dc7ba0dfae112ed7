import { isWhole } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '../../../components';
import { describeError } from '../../../i18n/describeError';
import { nameOfKey, StandingChips } from '../../standing';

const MOST_LISTED = 50;

function sentencesOf(t, { pdf, xml }) {
  const why = part => (part.failure ? describeError(part.failure) : t(`sharing.why.${part.why}`));
  const isSameReason = pdf?.why === 'no_xml' && xml;
  return [
    pdf?.why &&
      [t(`sharing.gets.${pdf.kind ?? 'noPdf'}`), !isSameReason && why(pdf)]
        .filter(Boolean)
        .join(': '),
    xml?.why && [t('sharing.gets.noXml'), xml.failure && why(xml)].filter(Boolean).join(': '),
  ].filter(Boolean);
}

/** The entries of a plan that are short of whole or carry a mark, each with its reason. */
export function Shortfalls({ entries }) {
  const { t } = useTranslation();
  const listed = entries.filter(entry => !isWhole(entry) || entry.marks.length > 0);
  if (!listed.length) return null;
  return (
    <Card title={t('sharing.several.attention')} style={styles.card}>
      {listed.slice(0, MOST_LISTED).map(({ document, ...entry }) => (
        <View key={document.id ?? document.accessKey} testID="shortfall" style={styles.entry}>
          <Text variant="strong">
            {[nameOfKey(document.accessKey), document.issuerName].filter(Boolean).join(' · ')}
          </Text>
          {entry.marks.length > 0 && (
            <View style={styles.chips}>
              <StandingChips document={document} />
            </View>
          )}
          {sentencesOf(t, entry).map(sentence => (
            <Text key={sentence} tone="muted">
              {sentence}
            </Text>
          ))}
        </View>
      ))}
      {listed.length > MOST_LISTED && (
        <Text tone="muted">
          {t('sharing.several.more', { count: listed.length - MOST_LISTED })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  entry: { gap: 2 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginVertical: 2 },
});
