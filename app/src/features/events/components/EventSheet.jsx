import {
  brasiliaDay,
  checkCertificate,
  checkJustification,
  cleanJustification,
  EVENT_CODES,
  EVENT_KINDS,
  eventDeadline,
  formatDay,
  JUSTIFICATION_LENGTH,
  offeredEvents,
} from '@taxdocs/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, ButtonRow, Choice, Field, Notice, notify, Sheet, Text } from '../../../components';
import { useAction } from '../../../forms';
import { describeError } from '../../../i18n/describeError';
import { selectOnline } from '../../../store/slices/documents';
import { selectCompany } from '../../../store/slices/session';
import { sizes } from '../../../theme';
import { awaitOutcomes, queueEvents } from '../../../sync/actions';
import { recheckCertificate } from '../certificate';
import { CertificatePrompt } from './CertificatePrompt';

/** The event's consequence, then its deadline: a date for one consulted document, else the rule. */
function explanation(t, code, documents) {
  const day = documents.length === 1 && eventDeadline(documents[0], code);
  const which = day && (day < brasiliaDay(Date.now()) ? 'passed' : 'until');
  const deadline = t(`events.deadline.${which || 'days'}`, {
    date: day && formatDay(day),
    days: EVENT_KINDS.get(code).days,
  });
  return `${t(`events.consequences.${code}`)} ${deadline}`;
}

/** Asks for a manifestation or a disagreement. It is a legal act, so no choice is made beforehand. */
export function EventSheet({ documents, visible, onClose, onQueued }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const online = useSelector(selectOnline);
  const hasCertificate = useSelector(state => checkCertificate(selectCompany(state)).ok);
  const [chosen, choose] = useState(null);
  const [text, setText] = useState('');
  // One of: checked (a submission was blocked), leaving (asked to close over typed text).
  const [stage, setStage] = useState(null);

  useEffect(() => {
    if (visible) dispatch(recheckCertificate());
  }, [dispatch, visible]);

  const offers = documents.map(document => offeredEvents(document));
  const codes = [...EVENT_KINDS.keys()].filter(code => offers.some(offer => offer.includes(code)));
  const isDispute = codes.length === 1 && codes[0] === EVENT_CODES.disagreement;
  const code = isDispute ? codes[0] : codes.find(each => each === chosen);
  const justified = Boolean(code && EVENT_KINDS.get(code).justified);
  const check = justified ? checkJustification(text) : { ok: true };
  const eligible = offers.filter(offer => offer.includes(code)).length;

  async function report(queued) {
    if (!online) notify.info(t('events.sheet.queued'));
    const [outcome] = await dispatch(awaitOutcomes(queued));
    if (outcome.ok)
      notify.success(t('events.sheet.registered', { name: t(`events.names.${code}`) }));
    else if (outcome.code !== 'operation_discarded') notify.error(outcome);
  }

  const { run, busy, failure } = useAction(
    async () => {
      const keys = documents.map(document => document.accessKey);
      const queued = await dispatch(queueEvents(keys, { code, justification: text }));
      if (!queued.some(item => item.operationId)) throw queued[0];
      onClose();
      (onQueued ?? report)(queued);
    },
    { once: true },
  );

  if (!visible) return null;
  if (!hasCertificate) return <CertificatePrompt onClose={onClose} />;

  const footer =
    stage === 'leaving' ? (
      <>
        <Text variant="strong" role="alert">
          {t('events.sheet.discardText')}
        </Text>
        <ButtonRow>
          <Button kind="second" label={t('events.sheet.keep')} onPress={() => setStage(null)} />
          <Button kind="danger" label={t('events.sheet.discard')} onPress={onClose} />
        </ButtonRow>
      </>
    ) : (
      <Button
        label={t('events.sheet.submit')}
        disabled={!code}
        busy={busy}
        onPress={check.ok ? run : () => setStage('checked')}
      />
    );

  return (
    <Sheet
      visible
      title={t(isDispute ? 'events.sheet.disagree' : 'events.sheet.manifest')}
      onClose={justified && text.trim() ? () => setStage('leaving') : onClose}
      footer={footer}
    >
      <Text tone="muted">
        {t(codes.length || busy ? 'events.sheet.legalAct' : 'events.sheet.nothing')}
      </Text>
      {isDispute ? (
        <Text>{explanation(t, code, documents)}</Text>
      ) : (
        <View role="radiogroup" aria-label={t('events.sheet.manifest')} style={{ gap: sizes.gap }}>
          {codes.map(each => (
            <Choice
              key={each}
              title={t(`events.names.${each}`)}
              // With a field to fill, the other explanations make room for it.
              hint={(!justified || each === code) && explanation(t, each, documents)}
              checked={each === code}
              onPress={() => choose(each)}
            />
          ))}
        </View>
      )}
      {justified && (
        <Field
          multiline
          autoFocus
          label={t('events.sheet.justification')}
          value={text}
          onChangeText={setText}
          error={
            !check.ok &&
            (stage === 'checked' || check.code === 'justification_too_long') &&
            describeError(check)
          }
          hint={t('events.sheet.count', {
            length: cleanJustification(text).length,
            ...JUSTIFICATION_LENGTH,
          })}
        />
      )}
      {code && documents.length > 1 ? (
        <Notice tone={eligible < documents.length ? 'waiting' : 'info'}>
          {t('events.sheet.eligible', { eligible, total: documents.length })}
        </Notice>
      ) : null}
      {failure ? <Notice tone="bad">{describeError(failure)}</Notice> : null}
    </Sheet>
  );
}
