import { groupKey } from '@taxdocs/core';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, IconButton, notify, Text } from '../../../components';
import { DeclarationChip, nameOfKey, StandingChips, totalOf } from '../../standing';

/** Until its XML or the authority's summary comes, all that is known was read off a PDF or a code. */
const isProvisional = ({ hasXml, summarizedAt, issuerName, issueDate, totalCents }) =>
  !hasXml && !summarizedAt && (issuerName ?? issueDate ?? totalCents) != null;

/** Who issued it, for how much, and its key. The children are its actions. */
export function DocumentHero({ document, children }) {
  const { t } = useTranslation();
  const { accessKey, model, series } = document;
  const seriesName = t(model === '59' ? 'detail.device' : 'detail.series');
  const copy = () =>
    setStringAsync(accessKey).then(
      copied => copied && notify.success(t('detail.copied')),
      notify.error,
    );
  return (
    <Card testID="document-hero">
      <View style={styles.head}>
        <Text
          variant="section"
          style={styles.name}
        >{`${nameOfKey(accessKey)} · ${seriesName} ${series}`}</Text>
        <View style={styles.chips}>
          <StandingChips document={document} all />
        </View>
      </View>
      <View>
        <Text variant="title" selectable>
          {document.issuerName ?? t('standing.unknownIssuer')}
        </Text>
        <View style={styles.head}>
          {document.totalCents != null && <Text variant="figure">{totalOf(document)}</Text>}
          <DeclarationChip document={document} />
        </View>
        {isProvisional(document) && <Text variant="caption">{t('detail.provisional')}</Text>}
      </View>
      <View style={styles.key}>
        <Text variant="key" tone="muted" selectable style={styles.name}>
          {groupKey(accessKey)}
        </Text>
        <IconButton
          icon="clone"
          tone="muted"
          size={16}
          label={t('detail.copyKey')}
          onPress={copy}
          style={styles.copy}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 6 },
  name: { flexShrink: 1, textTransform: 'none' },
  key: { flexDirection: 'row', alignItems: 'center' },
  copy: { marginRight: -12, marginVertical: -6 },
});
