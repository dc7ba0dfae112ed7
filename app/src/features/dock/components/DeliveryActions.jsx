import { LIMITS, offeredEvents } from '@taxdocs/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button, ButtonRow, notify } from '../../../components';
import { awaitOutcomes } from '../../../sync/actions';
import { EventSheet } from '../../events';
import { ShareSeveralSheet } from '../../sharing';
import { Footer } from './Footer';

/** One PDF of the load, and one manifestation for the notes that are in order. */
export function DeliveryActions({ delivery: { documents, inOrder } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  // Answers keep coming, and a sheet must act on the documents that it was opened for.
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const held = documents.filter(document => !document.deletedAt);
  const eligible = inOrder
    .map(({ document }) => document)
    .filter(document => document.model === '55' && offeredEvents(document).length)
    .slice(0, LIMITS.batch);

  async function follow(queued) {
    close();
    const outcomes = await dispatch(awaitOutcomes(queued));
    const failed = outcomes.filter(outcome => !outcome.ok).length;
    const summary = t('common.outcome', { succeeded: outcomes.length - failed, failed });
    (failed ? notify.problem : notify.success)(summary);
  }

  return (
    <Footer>
      <ButtonRow>
        <Button
          icon="share-alt"
          label={t('dock.delivery.share')}
          disabled={!held.length}
          onPress={() => setSheet({ sharing: held })}
        />
        {eligible.length > 0 && (
          <Button
            kind="second"
            label={t('dock.delivery.manifest', { count: eligible.length })}
            onPress={() => setSheet({ declaring: eligible })}
          />
        )}
      </ButtonRow>
      {sheet?.sharing && <ShareSeveralSheet visible documents={sheet.sharing} onClose={close} />}
      {sheet?.declaring && (
        <EventSheet visible documents={sheet.declaring} onClose={close} onQueued={follow} />
      )}
    </Footer>
  );
}
