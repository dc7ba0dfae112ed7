import { moveOf } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { Button, Column, Notice } from '../../../components';
import { formatMoment } from '../../../i18n/formatTime';
import { MovedNotice } from '../../dock';
import { Timeline } from '../../events';
import { useMarks } from '../useMarks';
import { DocumentFacts } from './DocumentFacts';
import { DocumentHero } from './DocumentHero';
import { StandingNotices } from './StandingNotices';

/** What is still known of a deleted document, and the way back. */
export function DeletedDocument({ document, children }) {
  const { t } = useTranslation();
  const { restore } = useMarks();
  return (
    <Column>
      {children}
      {moveOf(document) ? (
        <MovedNotice document={document} />
      ) : (
        <Notice tone="waiting" icon="trash-o">
          {t('detail.deleted.notice', { time: formatMoment(document.deletedAt) })}
        </Notice>
      )}
      <Button
        icon="undo"
        label={t('detail.deleted.restore')}
        onPress={() => restore([document.accessKey])}
      />
      <StandingNotices document={document} />
      <DocumentHero document={document} />
      <DocumentFacts document={document} />
      <Timeline document={document} />
    </Column>
  );
}
