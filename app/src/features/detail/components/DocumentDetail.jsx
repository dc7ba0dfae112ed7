import { offeredEvents, whyNoPdf } from '@taxdocs/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTiles, Button, ButtonRow, Column, Text } from '../../../components';
import { describeError } from '../../../i18n/describeError';
import { DockSections, MoveNotice } from '../../dock';
import { AuthorityNotice, EventSheet, Timeline, useConsult } from '../../events';
import { DocumentProblems } from '../../outbox';
import { DocumentLinks, PdfNotice, usePdfActions } from '../../sharing';
import { useSettlingActions } from '../useSettlingActions';
import { DocumentFacts } from './DocumentFacts';
import { DocumentFiles } from './DocumentFiles';
import { DocumentHero } from './DocumentHero';
import { StandingNotices } from './StandingNotices';

export function DocumentDetail({ document, onDelete, children }) {
  const { t } = useTranslation();
  const pdf = usePdfActions(document);
  const { consult, busy: consulting } = useConsult(document);
  const [declaring, setDeclaring] = useState(false);
  const declare = () => setDeclaring(true);
  const disabled = !pdf.available;
  const settling = useSettlingActions(document, {
    consult,
    declare,
    view: pdf.view,
    remove: onDelete,
  });

  return (
    <Column>
      {children}
      <StandingNotices document={document} actions={settling} weights={['red', 'amber']} />
      <MoveNotice document={document} />
      <DocumentHero document={document}>
        <ActionTiles
          actions={[
            { icon: 'file-pdf-o', label: t('detail.view'), onPress: pdf.view, disabled },
            {
              icon: 'print',
              label: t('detail.print'),
              onPress: pdf.print,
              disabled,
              busy: pdf.busy === 'print',
            },
            {
              icon: 'download',
              label: t('detail.download'),
              onPress: pdf.download,
              disabled,
              busy: pdf.busy === 'download',
            },
            { icon: 'refresh', label: t('documents.consult'), onPress: consult, busy: consulting },
          ]}
        />
        {disabled && <Text variant="caption">{describeError({ code: whyNoPdf(document) })}</Text>}
      </DocumentHero>
      <AuthorityNotice document={document} />
      <DocumentProblems document={document} />
      <PdfNotice document={document} />
      <ButtonRow>
        <Button
          icon="share-alt"
          label={t('detail.sharePdf')}
          disabled={disabled}
          busy={pdf.busy === 'share'}
          onPress={() => pdf.share()}
        />
        {offeredEvents(document).length > 0 && (
          <Button
            kind="second"
            label={t(document.model === '55' ? 'documents.manifest' : 'documents.disagree')}
            onPress={declare}
          />
        )}
      </ButtonRow>
      <StandingNotices document={document} actions={settling} weights={['blue']} />
      <DockSections document={document} />
      <DocumentFacts document={document} />
      <DocumentFiles document={document} onShareXml={pdf.shareXml} />
      <DocumentLinks document={document} />
      <Timeline document={document} />
      {declaring && (
        <EventSheet visible documents={[document]} onClose={() => setDeclaring(false)} />
      )}
    </Column>
  );
}
