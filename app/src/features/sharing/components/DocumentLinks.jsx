import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, Card, Text } from '../../../components';
import { Failure } from '../../../forms';
import { formatMoment } from '../../../i18n/formatTime';
import { selectOnline } from '../../../store/slices/documents';
import { useEndLinkMutation, useLinksQuery } from '../api/links';
import { LinkSheet } from './LinkSheet';

/** The live links to a document's PDF and who made them. Nothing while it has no PDF. */
export function DocumentLinks({ document }) {
  const { t } = useTranslation();
  const online = useSelector(selectOnline);
  const { id: documentId, pdfKind } = document;
  const { currentData, isError } = useLinksQuery(documentId, { skip: !pdfKind || !online });
  const [end, ending] = useEndLinkMutation();
  const [creating, setCreating] = useState(false);
  if (!pdfKind) return null;

  const links = currentData?.items;
  const state = (!online && 'offline') || (isError && 'unknown') || (links?.length === 0 && 'none');
  return (
    <Card title={t('sharing.links.title')}>
      {state && <Text tone="muted">{t(`sharing.links.${state}`)}</Text>}
      {links?.map(({ id, createdByEmail, createdAt, expiresAt }) => (
        <View key={id} style={styles.link}>
          <View style={styles.copy}>
            <Text>{createdByEmail}</Text>
            <Text variant="caption">
              {t('sharing.links.period', {
                from: formatMoment(createdAt),
                until: formatMoment(expiresAt),
              })}
            </Text>
          </View>
          <Button
            kind="link"
            label={t('sharing.links.revoke')}
            busy={ending.isLoading && ending.originalArgs.id === id}
            onPress={() => end({ documentId, id })}
          />
        </View>
      ))}
      <Failure error={ending.error} />
      <Button
        kind="second"
        icon="link"
        label={t('sharing.links.create')}
        disabled={!online}
        onPress={() => setCreating(true)}
      />
      {creating && <LinkSheet document={document} onClose={() => setCreating(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  copy: { flex: 1 },
});
