import { formatTaxId, keyFields, MODEL_NAMES } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, ButtonRow, Card, Chip, Disc, Text } from '../../../components';
import { describeError } from '../../../i18n/describeError';
import { formatClock, formatMoment } from '../../../i18n/formatTime';
import { selectCollection } from '../../../store/slices/documents';
import { sizes } from '../../../theme';
import { MAX_ATTEMPTS } from '../../../sync/engine/send';

const ICONS = {
  create_doc: 'barcode',
  consult: 'refresh',
  event: 'gavel',
  bookmark: 'star-o',
  delete: 'trash-o',
};
const TONES = { failed: 'bad', rejected: 'bad', sending: 'info', waiting: 'info' };

export function operationName(t, { kind, payload }) {
  if (payload.bookmarked === false) return t('outbox.kinds.unbookmark');
  if (payload.deleted === false) return t('outbox.kinds.restore');
  return t(`outbox.kinds.${payload.code ?? kind}`);
}

/** An operation that went wrong at least once can be sent again at the user's word. */
export const canRetry = ({ state, lastError }) => state !== 'waiting' && Boolean(lastError);

function progressOf(t, { attempts, notBefore, lastError }, state) {
  if (state === 'held') return t('outbox.heldHint');
  if (state === 'failed') return t('outbox.gaveUp', { attempts });
  if (state !== 'queued' || !lastError || !notBefore) return null;
  return t('outbox.nextAttempt', {
    attempt: attempts + 1,
    attempts: MAX_ATTEMPTS,
    time: formatClock(notBefore),
  });
}

function Subject({ operation: { companyId, accessKey, createdAt } }) {
  const { t } = useTranslation();
  const { model, number, issuerCnpj } = keyFields(accessKey);
  const issuer = useSelector(
    state => selectCollection(state, companyId).byKey.get(accessKey)?.issuerName,
  );
  const otherCompany = useSelector(({ session }) =>
    session.companyId === companyId
      ? null
      : (session.companies.find(({ id }) => id === companyId)?.name ?? t('outbox.formerCompany')),
  );
  return (
    <>
      <Text>
        {t('outbox.document', { model: MODEL_NAMES[model], number })} ·{' '}
        {issuer ?? formatTaxId(issuerCnpj)}
      </Text>
      <Text variant="caption">
        {[formatMoment(createdAt), otherCompany].filter(Boolean).join(' · ')}
      </Text>
    </>
  );
}

export function OperationCard({ operation, held, onRetry, onDiscard }) {
  const { t } = useTranslation();
  const sending = useSelector(({ outbox }) => outbox.sendingId === operation.id);
  const state = sending ? 'sending' : held ? 'held' : operation.state;
  const { lastError, errorCode, errorDetails } = operation;
  const progress = progressOf(t, operation, state);

  return (
    <Card role="group" aria-label={operationName(t, operation)} style={styles.card}>
      <View style={styles.top}>
        <Disc icon={ICONS[operation.kind]} />
        <View style={styles.copy}>
          <View style={styles.heading}>
            <Text variant="strong">{operationName(t, operation)}</Text>
            <Chip label={t(`outbox.states.${state}`)} tone={TONES[state] ?? 'waiting'} />
          </View>
          <Subject operation={operation} />
        </View>
      </View>
      {lastError ? (
        <Text tone="bad">
          {describeError({
            code: errorCode,
            details: errorDetails,
            message: lastError,
            status: 400,
          })}
        </Text>
      ) : null}
      {progress ? <Text variant="caption">{progress}</Text> : null}
      <ButtonRow>
        {canRetry(operation) && (
          <Button label={t('common.retry')} disabled={sending} onPress={onRetry} />
        )}
        <Button kind="second" label={t('outbox.discard')} disabled={sending} onPress={onDiscard} />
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
