import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Card, Icon, IconButton, notify, ProgressBar, Text } from '../../../components';
import { describeError } from '../../../i18n/describeError';
import { errorOf, isFaultless, isUnsent } from '../../../store/operations';
import { selectOnline, selectProgress } from '../../../store/slices/outbox';
import { retryOperations } from '../../../sync/actions';
import { sizes, useTheme } from '../../../theme';
import { canRetry, describeRefusal, isOver, useDiscard } from '../../outbox';
import { describeCounts } from '../describeKey';
import { useReadingProgress } from '../useReadingProgress';
import { ImportOutcome, WaysOn } from './ImportOutcome';

const refusalOf = job => ({ ...job.errorDetails, code: job.errorCode });

/** `[icon, tone, text]` for a file's state. */
function standingOf(job, share, online, t) {
  const { state, outcome } = job;
  const error = errorOf(job);
  if (state === 'rejected' && job.errorDetails?.suggestions)
    return ['question-circle', 'waiting', describeRefusal(refusalOf(job), t)];
  if (state === 'failed' || state === 'rejected')
    return ['exclamation-circle', 'bad', describeError(error)];
  if (state === 'discarding') return ['clock-o', 'waiting', t('outbox.hints.discarding')];
  if (state === 'too_late') return ['exclamation-circle', 'bad', t('outbox.hints.too_late')];
  if (state === 'done') {
    // A PDF or an XML for a document that is already held is still kept with it.
    const held = job.kind === 'picture' ? 'held' : 'completed';
    const { added: imported, failed, missingParts } = outcome;
    const text = describeCounts({ imported, [held]: outcome.held, failed, missingParts }, t);
    if (outcome.flagged) return ['exclamation-triangle', 'bad', text];
    return isFaultless(job)
      ? ['check-circle', 'good', text]
      : ['exclamation-triangle', 'waiting', text];
  }
  if (share !== undefined && job.parts) {
    const parts = { done: job.parts.done.length, count: job.file.parts };
    return [null, 'muted', t('capture.file.parts', parts)];
  }
  if (share !== undefined) {
    const isSending = job.kind === 'file' && share < 1;
    return [null, 'muted', t(isSending ? 'capture.file.sending' : 'capture.file.reading')];
  }
  if (!online && job.kind !== 'picture') return ['clock-o', 'waiting', t('capture.file.offline')];
  return error
    ? ['clock-o', 'waiting', t('capture.file.retrying', { reason: describeError(error) })]
    : ['clock-o', 'muted', t('capture.file.queued')];
}

/** A part is half done when it has been uploaded, and the server has yet to read it. */
function selectShare(state, { id, file, parts }) {
  if (!parts) return selectProgress(state, id);
  const shares = parts.queued.flatMap(part => selectProgress(state, part.id) ?? []);
  if (!shares.length) return undefined;
  return shares.reduce((sum, share) => sum + share / 2, parts.done.length) / file.parts;
}

/** One file: how it stands, and what can be done about it. */
export const ImportCard = memo(function ImportCard({ job }) {
  const colors = useTheme();
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const online = useSelector(selectOnline);
  const share = useSelector(state => selectShare(state, job));
  const discard = useDiscard();
  const reading = useReadingProgress(job, job.kind === 'file' && share === 1);
  const [icon, tone, standing] = standingOf(job, share, online, t);
  const text = reading
    ? t('reading.pages.progress', {
        page: Math.min(reading.pagesRead + 1, reading.pageCount),
        count: reading.pageCount,
      })
    : standing;
  const done = reading ? reading.pagesRead / reading.pageCount : share;
  const unsent = job.parts?.queued ?? [job];
  const retry = () => dispatch(retryOperations(unsent.map(({ id }) => id))).catch(notify.error);
  const { state, file } = job;

  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <View style={styles.mark}>
          {icon ? (
            <Icon name={icon} tone={tone} size={20} />
          ) : (
            <ActivityIndicator aria-hidden color={colors.accent} />
          )}
        </View>
        <View style={styles.copy}>
          <Text variant="strong" numberOfLines={2}>
            {file.name}
          </Text>
          <Text role={tone === 'bad' ? 'alert' : 'status'} tone={tone}>
            {text}
          </Text>
        </View>
        {isUnsent(job) && !isOver(job) && (
          <IconButton
            icon="trash-o"
            label={t('capture.file.discard', { name: file.name })}
            onPress={() => Promise.all(unsent.map(discard)).catch(notify.error)}
          />
        )}
      </View>
      {done > 0 && done < 1 && <ProgressBar value={done} label={text} />}
      {canRetry(job) && online && share === undefined && (
        <Button kind="second" label={t('common.retry')} onPress={retry} />
      )}
      {state === 'done' && <ImportOutcome job={job} />}
      {state === 'rejected' && <WaysOn refusal={refusalOf(job)} job={job} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 14, gap: 10 },
  head: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: sizes.gap },
  mark: { width: 24, alignItems: 'center' },
  copy: { flex: 1 },
});
