import {
  brasiliaDay,
  checkCertificate,
  cleanJustification,
  EVENT_KINDS,
  eventDeadline,
  formatDay,
  JUSTIFICATION_LENGTH,
  whyNotOffered,
} from '@taxdocs/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, ButtonRow, Choice, Field, Notice, Sheet, Text } from '../../../components';
import { describeError } from '../../../i18n/describeError';
import { sizes } from '../../../theme';
import { nameOfKey } from '../../standing';
import { recheckCertificate } from '../certificate';
import { useDeclaration } from '../useDeclaration';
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

function Justification({ declaration: { text, type, check }, wasBlocked }) {
  const { t } = useTranslation();
  const sent = cleanJustification(text);
  const isAltered = sent !== text.normalize().trim().replace(/\s+/g, ' ');
  const showsError = !check.ok && (wasBlocked || check.code === 'justification_too_long');
  return (
    <>
      <Field
        multiline
        autoFocus
        label={t('events.sheet.justification')}
        value={text}
        onChangeText={type}
        error={showsError && describeError(check)}
        hint={t('events.sheet.count', { length: sent.length, ...JUSTIFICATION_LENGTH })}
      />
      {isAltered && sent ? (
        <Text variant="caption">{t('events.sheet.sentAs', { sent })}</Text>
      ) : null}
    </>
  );
}

function Choices({ declaration: { documents, codes, code, choose, justified } }) {
  const { t } = useTranslation();
  return (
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
  );
}

/** How many of several documents take the event, or why the only one has stopped taking it. */
function Eligibility({ declaration: { documents, code, eligible, submit } }) {
  const { t } = useTranslation();
  const total = documents.length;
  if (!code || submit.busy || (total === 1 && eligible)) return null;
  return (
    <Notice tone={eligible < total ? 'waiting' : 'info'}>
      {total === 1
        ? describeError({ code: whyNotOffered(documents[0], code) })
        : t('events.sheet.eligible', { eligible, total })}
    </Notice>
  );
}

function OpenSheet(props) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const declaration = useDeclaration(props);
  const { documents, codes, isDispute, code, eligible, text, check, close, submit } = declaration;
  const hasCertificate = useSelector(({ session }) =>
    session.companies.some(
      company =>
        props.documents.some(({ companyId }) => companyId === company.id) &&
        checkCertificate(company).ok,
    ),
  );
  // One of: checked (a submission was blocked), leaving (asked to close over typed text).
  const [stage, setStage] = useState(null);

  useEffect(() => void dispatch(recheckCertificate()), [dispatch]);

  if (!hasCertificate && props.documents.length)
    return <CertificatePrompt onClose={props.onClose} />;

  const footer =
    stage === 'leaving' ? (
      <>
        <Text variant="strong" role="alert">
          {t('events.sheet.discardText')}
        </Text>
        <ButtonRow>
          <Button kind="second" label={t('events.sheet.keep')} onPress={() => setStage(null)} />
          <Button kind="danger" label={t('events.sheet.discard')} onPress={close} />
        </ButtonRow>
      </>
    ) : (
      <Button
        label={t('events.sheet.submit')}
        disabled={!eligible}
        busy={submit.busy}
        onPress={check.ok ? submit.run : () => setStage('checked')}
      />
    );

  return (
    <Sheet
      visible
      title={t(isDispute ? 'events.sheet.disagree' : 'events.sheet.manifest')}
      onClose={text.trim() ? () => setStage('leaving') : close}
      footer={footer}
    >
      {documents.length === 1 && (
        <Text variant="strong">
          {[nameOfKey(documents[0].accessKey), documents[0].issuerName].filter(Boolean).join(' · ')}
        </Text>
      )}
      <Text tone="muted">{t(codes.length ? 'events.sheet.legalAct' : 'events.sheet.nothing')}</Text>
      {isDispute ? (
        <Text>{explanation(t, code, documents)}</Text>
      ) : (
        <Choices declaration={declaration} />
      )}
      {declaration.justified && (
        <Justification declaration={declaration} wasBlocked={stage === 'checked'} />
      )}
      <Eligibility declaration={declaration} />
      {submit.failure ? <Notice tone="bad">{describeError(submit.failure)}</Notice> : null}
    </Sheet>
  );
}

/**
 * Asks for a manifestation or a disagreement on `documents`, among the codes in `only` if given. It
 * is a legal act, so no conclusive one is chosen beforehand.
 */
export const EventSheet = ({ visible, ...props }) => (visible ? <OpenSheet {...props} /> : null);
