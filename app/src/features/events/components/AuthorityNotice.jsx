import { useNavigation } from '@react-navigation/native';
import { isEventOnItsWay } from '@taxdocs/core';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Notice } from '../../../components';
import { describeError } from '../../../i18n/describeError';
import { formatClock, formatMoment } from '../../../i18n/formatTime';
import { certificatePrompted } from '../../../store/slices/certificatePrompt';
import { selectOnline } from '../../../store/slices/documents';
import { isCertificateProblem } from '../certificate';
import { selectIsConsultQueued } from '../useConsult';
import { CertificatePrompt } from './CertificatePrompt';

function waitingText(t, { waitingUntil, consulting, events }) {
  const isToday = dayjs(waitingUntil).isSame(dayjs(), 'day');
  const time = (isToday ? formatClock : formatMoment)(waitingUntil);
  const what = (consulting && 'consult') || (events.some(isEventOnItsWay) ? 'event' : 'content');
  return t(`events.waiting.${what}`, { time });
}

function problemText(t, { status, verdict, verdictAt, authorityCode, authorityMessage }) {
  const lines = [describeError({ code: authorityCode, reason: authorityMessage })];
  if (authorityMessage && authorityCode !== 'authority_refused') lines.push(authorityMessage);
  if (status === 'error' && verdict) {
    const last = { status: t(`standing.status.${verdict}`), time: formatMoment(verdictAt) };
    lines.push(t('events.lastVerdict', last));
  }
  return lines.join('\n');
}

/** What stands between the document and the authority's answer, if anything. */
export function AuthorityNotice({ document }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { accessKey, authorityCode, authorityMessage, waitingUntil } = document;
  const prompted = useSelector(state => state.certificatePrompt === accessKey);
  const queuedOffline = useSelector(
    state => !selectOnline(state) && selectIsConsultQueued(state, accessKey),
  );
  const toCertificate = {
    label: t('events.prompt.open'),
    onPress: () => navigation.navigate('Certificate'),
  };

  return (
    <>
      {queuedOffline ? <Notice tone="waiting">{t('events.waiting.connection')}</Notice> : null}
      {waitingUntil ? <Notice tone="waiting">{waitingText(t, document)}</Notice> : null}
      {authorityCode ? (
        <Notice tone="bad" action={isCertificateProblem(authorityCode) && toCertificate}>
          {problemText(t, document)}
        </Notice>
      ) : null}
      {document.status === 'denied' && !authorityCode && authorityMessage ? (
        <Notice tone="bad">{authorityMessage}</Notice>
      ) : null}
      {prompted ? <CertificatePrompt onClose={() => dispatch(certificatePrompted(null))} /> : null}
    </>
  );
}
