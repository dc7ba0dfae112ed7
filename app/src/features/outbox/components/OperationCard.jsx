import { formatTaxId, keyFields } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, ButtonRow, Card, Chip, Disc, ProgressBar, Text } from '../../../components';
import { formatClock, formatMoment } from '../../../i18n/formatTime';
import { kindOf } from '../../../store/kinds';
import { warningsOf } from '../../../store/kinds/files';
import { isStuck } from '../../../store/operations';
import { selectCollection } from '../../../store/slices/documents';
import { selectProgress } from '../../../store/slices/outbox';
import { MAX_ATTEMPTS } from '../../../sync/engine/order';
import { sizes } from '../../../theme';
import { nameOfKey, useStandingLabel } from '../../standing';
import { canRetry, errorText, isOver, operationName } from '../describeOperation';
import { atPlace, describeRefusal } from '../describeRefusal';

const FINDINGS_LISTED = 5;

function stateOf(operation, share, held) {
  if (operation.state !== 'queued') return operation.state;
  if (share === undefined) return held ? 'held' : 'queued';
  return kindOf(operation).work || (operation.kind === 'file' && share === 1)
    ? 'reading'
    : 'sending';
}

const toneOf = (operation, state) =>
  (isStuck(operation) && 'bad') ||
  (['sending', 'reading', 'waiting'].includes(state) ? 'info' : 'waiting');

function hintOf(t, { attempts, notBefore, lastError, outcome }, state) {
  if (['held', 'discarding', 'too_late'].includes(state)) return t(`outbox.hints.${state}`);
  if (state === 'failed') return t('outbox.hints.failed', { attempts });
  if (state === 'done')
    return t('outbox.hints.done', { saved: outcome.added + outcome.held, failed: outcome.failed });
  if (state !== 'queued' || !lastError || !notBefore) return null;
  const time = formatClock(notBefore);
  return t('outbox.hints.queued', { attempt: attempts + 1, attempts: MAX_ATTEMPTS, time });
}

function DocumentName({ companyId, accessKey }) {
  const { issuerCnpj } = keyFields(accessKey);
  const issuer = useSelector(
    state => selectCollection(state, companyId).byKey.get(accessKey)?.issuerName,
  );
  return (
    <Text>
      {nameOfKey(accessKey)} · {issuer ?? formatTaxId(issuerCnpj)}
    </Text>
  );
}

function Subject({ operation: { companyId, accessKey, accessKeys, file, createdAt } }) {
  const { t } = useTranslation();
  const otherCompany = useSelector(({ session }) =>
    session.companyId === companyId
      ? null
      : (session.companies.find(({ id }) => id === companyId)?.name ?? t('outbox.formerCompany')),
  );
  return (
    <>
      {accessKey ? <DocumentName companyId={companyId} accessKey={accessKey} /> : null}
      {accessKeys ? <Text>{t('outbox.documents', { count: accessKeys.length })}</Text> : null}
      {file && !accessKey ? <Text>{file.name}</Text> : null}
      <Text variant="caption">
        {[formatMoment(createdAt), otherCompany].filter(Boolean).join(' · ')}
      </Text>
    </>
  );
}

/** What was refused, and what was imported with something against it. */
function Findings({ operation: { file, outcome } }) {
  const { t } = useTranslation();
  const labelOf = useStandingLabel();
  function lineOf(result) {
    if (!result.ok) return atPlace(result, file?.name, describeRefusal(result, t), t);
    const [worst] = warningsOf(result);
    const { model } = keyFields(result.accessKey);
    return worst ? `${nameOfKey(result.accessKey)}: ${labelOf(worst, { model })}` : [];
  }
  const lines = [...new Set(outcome.results.flatMap(lineOf))];
  return (
    <>
      {lines.slice(0, FINDINGS_LISTED).map(line => (
        <Text key={line} variant="caption" tone="bad">
          {line}
        </Text>
      ))}
      {lines.length > FINDINGS_LISTED && (
        <Text variant="caption">{t('outbox.more', { count: lines.length - FINDINGS_LISTED })}</Text>
      )}
    </>
  );
}

/** `onShowFiles` leads to the screen that has a file's whole outcome, where that can be reached. */
export function OperationCard({ operation, held, onRetry, onDiscard, onDismiss, onShowFiles }) {
  const { t } = useTranslation();
  const share = useSelector(state => selectProgress(state, operation.id));
  const state = stateOf(operation, share, held);
  const isWorking = state === 'sending' || state === 'reading';
  const hint = hintOf(t, operation, state);
  const name = operationName(t, operation);
  const label = t(`outbox.states.${state}`);

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <View style={styles.top}>
        <Disc icon={kindOf(operation).icon} />
        <View style={styles.copy}>
          <View style={styles.heading}>
            <Text variant="strong">{name}</Text>
            <Chip label={label} tone={toneOf(operation, state)} />
          </View>
          <Subject operation={operation} />
        </View>
      </View>
      {isWorking && operation.file && share < 1 ? (
        <ProgressBar value={share} label={label} />
      ) : null}
      {operation.lastError && !isWorking ? <Text tone="bad">{errorText(operation)}</Text> : null}
      {hint ? <Text variant="caption">{hint}</Text> : null}
      {state === 'done' && <Findings operation={operation} />}
      <ButtonRow>
        {canRetry(operation) && (
          <Button label={t('common.retry')} disabled={isWorking} onPress={onRetry} />
        )}
        {isOver(operation) && onShowFiles && (
          <Button label={t('outbox.showFile')} onPress={onShowFiles} />
        )}
        {isOver(operation) && (
          <Button kind="second" label={t('outbox.dismiss')} onPress={onDismiss} />
        )}
        {!isOver(operation) && state !== 'discarding' && (
          <Button kind="second" label={t('outbox.discard')} onPress={onDiscard} />
        )}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: sizes.gap },
  top: { flexDirection: 'row', gap: sizes.gap },
  copy: { flex: 1, gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
});
