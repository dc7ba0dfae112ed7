import { isEventInDoubt, isEventOnItsWay, isEventUnlinked } from '@taxdocs/core';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { Notice } from '../../../components';
import { describeError } from '../../../i18n/describeError';
import { formatClock, formatMoment } from '../../../i18n/formatTime';
import { certificatePrompted } from '../../../store/slices/certificatePrompt';
import { selectOnline } from '../../../store/slices/outbox';
import { useStandingLabel } from '../../standing';
import { isCertificateProblem, useCertificateAction } from '../certificate';
import { selectDraft, subjectOf } from '../draft';
import { selectQueuedConsult } from '../useConsult';
import { CertificatePrompt } from './CertificatePrompt';
import { EventSheet } from './EventSheet';

function awaited({ consulting, events, manifestation, concludedElsewhere }) {
  if (consulting) return 'consult';
  if (events.some(isEventOnItsWay)) return 'event';
  return manifestation === 'none' && !concludedElsewhere ? 'summary' : 'xml';
}

function waitingText(t, document) {
  const { waitingUntil } = document;
  const isToday = dayjs(waitingUntil).isSame(dayjs(), 'day');
  const time = (isToday ? formatClock : formatMoment)(waitingUntil);
  const when = t(`events.waiting.${isToday ? 'at' : 'on'}`, { time });
  return t(`events.waiting.${awaited(document)}`, { when });
}

function Problem({ document }) {
  const { t } = useTranslation();
  const labelOf = useStandingLabel();
  const toCertificate = useCertificateAction();
  const { status, verdict, verdictAt, authorityCode, authorityMessage } = document;
  if (!authorityCode) {
    return status === 'denied' && authorityMessage ? (
      <Notice tone="bad">{authorityMessage}</Notice>
    ) : null;
  }
  const lines = [describeError({ code: authorityCode, reason: authorityMessage })];
  if (authorityMessage && authorityCode !== 'authority_refused') lines.push(authorityMessage);
  if (status === 'error' && verdict) {
    const last = { status: labelOf(verdict, document), time: formatMoment(verdictAt) };
    lines.push(t('events.lastVerdict', last));
  }
  return (
    <Notice tone="bad" action={isCertificateProblem(authorityCode) && toCertificate}>
      {lines.join('\n')}
    </Notice>
  );
}

/** Opens the sheet again over a justification that was being typed when its screen was replaced. */
function ResumedSheet({ document }) {
  const store = useStore();
  const [visible, setVisible] = useState(() =>
    Boolean(selectDraft(store.getState(), subjectOf([document]))),
  );
  return <EventSheet visible={visible} documents={[document]} onClose={() => setVisible(false)} />;
}

/** What stands between the document and the authority's answer, if anything. */
export function AuthorityNotice({ document }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { accessKey, waitingUntil, notServed, hasXml, events } = document;
  const prompted = useSelector(state => state.certificatePrompt === accessKey);
  const queuedOffline = useSelector(
    state => !selectOnline(state) && Boolean(selectQueuedConsult(state, document)),
  );
  const unsettled = events.find(isEventInDoubt) ?? events.find(isEventUnlinked);

  return (
    <>
      {queuedOffline ? <Notice tone="waiting">{t('events.waiting.connection')}</Notice> : null}
      {unsettled ? (
        <Notice tone="waiting" icon="question-circle">
          {`${t(`events.names.${unsettled.code}`)}. ${describeError({ code: unsettled.authorityCode })}.`}
        </Notice>
      ) : null}
      {waitingUntil ? <Notice tone="waiting">{waitingText(t, document)}</Notice> : null}
      <Problem document={document} />
      {notServed && !hasXml ? <Notice>{t(`events.notServed.${notServed}`)}</Notice> : null}
      {prompted ? <CertificatePrompt onClose={() => dispatch(certificatePrompted(null))} /> : null}
      <ResumedSheet key={accessKey} document={document} />
    </>
  );
}
