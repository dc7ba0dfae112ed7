import { documentFileName, LINK_DAYS } from '@taxdocs/core';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, Card, Notice, Pills, Sheet, Text } from '../../../components';
import { Failure, useAction } from '../../../forms';
import { formatMoment } from '../../../i18n/formatTime';
import { shareText } from '../../../platform/handOver';
import { useCreateLinkMutation, useLinksQuery } from '../api/links';

function NewLink({ link: { url, expiresAt }, document }) {
  const { t } = useTranslation();
  const authority = useSelector(({ session }) => session.server.authority);
  const [isCopied, setIsCopied] = useState(false);
  const { run, failure } = useAction(work => work());
  const title = documentFileName(document, 'pdf', authority).replace(/\.pdf$/, '');
  return (
    <>
      <Card>
        <Text selectable variant="key" testID="link">
          {url}
        </Text>
        <Text variant="caption">{t('sharing.links.once', { until: formatMoment(expiresAt) })}</Text>
      </Card>
      {isCopied && <Notice tone="good">{t('sharing.links.copied')}</Notice>}
      <Failure error={failure} />
      <Button
        icon="copy"
        label={t('sharing.links.copy')}
        onPress={() => run(() => setStringAsync(url).then(setIsCopied))}
      />
      <Button
        kind="second"
        icon="paper-plane-o"
        label={t('sharing.links.send')}
        onPress={() => run(() => shareText({ title, text: `${title}\n${url}` }))}
      />
    </>
  );
}

/** Makes a link to the document's PDF. Its address is shown this once: the server keeps only a hash. */
export function LinkSheet({ document, onClose }) {
  const { t } = useTranslation();
  const [days, setDays] = useState(LINK_DAYS.usual);
  const [create, { data: link, error, isLoading }] = useCreateLinkMutation();
  const known = useLinksQuery(document.id).data;
  const reach = (link ?? known)?.reach ?? 'public';
  return (
    <Sheet visible title={t('sharing.links.create')} onClose={onClose}>
      <Text tone="muted">{t('sharing.links.intro')}</Text>
      {reach !== 'public' && (
        <Notice tone="waiting" icon="exclamation-triangle">
          {t(`sharing.links.reach.${reach}`)}
        </Notice>
      )}
      {document.pdfKind === 'summary' && !document.hasXml && (
        <Notice>{t('sharing.links.summary')}</Notice>
      )}
      {link ? (
        <NewLink link={link} document={document} />
      ) : (
        <>
          <Pills
            label={t('sharing.links.lasts')}
            options={LINK_DAYS.offered.map(count => ({
              value: count,
              label: t('sharing.links.days', { count }),
            }))}
            value={days}
            onChange={setDays}
          />
          <Failure error={error} />
          <Button
            icon="link"
            label={t('sharing.links.confirm')}
            busy={isLoading}
            onPress={() => create({ documentId: document.id, days })}
          />
        </>
      )}
    </Sheet>
  );
}
