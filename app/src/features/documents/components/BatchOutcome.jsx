import { isRed } from '@taxdocs/core';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text } from '../../../components';
import { describeError } from '../../../i18n/describeError';
import { formatClock, formatMoment } from '../../../i18n/formatTime';
import { useTheme } from '../../../theme';
import { nameOfKey, StandingChips } from '../../standing';

const MARKS = {
  red: { name: 'ban', tone: 'bad' },
  failed: { name: 'exclamation-circle', tone: 'bad' },
  pending: { name: 'clock-o', tone: 'waiting' },
  succeeded: { name: 'check-circle', tone: 'good' },
};

function waitText(t, { waitingUntil, error }) {
  if (!waitingUntil) return t('documents.batch.pending');
  const time = (dayjs().isSame(waitingUntil, 'day') ? formatClock : formatMoment)(waitingUntil);
  return error
    ? `${describeError(error)} · ${t('documents.batch.retriesAt', { time })}`
    : t('documents.batch.waitsUntil', { time });
}

function textOf(t, kind, outcome) {
  if (outcome.pending) return waitText(t, outcome);
  if (!outcome.ok) return describeError(outcome);
  return kind === 'event' ? t('documents.batch.registered') : null;
}

/** One document of a batch. A good answer about a bad document gets no green tick. */
export function BatchOutcome({ kind, outcome, branch }) {
  const colors = useTheme();
  const { t } = useTranslation();
  const { document, pending, ok } = outcome;
  const stage = (pending && 'pending') || (ok ? 'succeeded' : 'failed');
  const mark = document && isRed(document) ? 'red' : stage;
  const text = textOf(t, kind, outcome);
  const about = [document?.issuerName, branch].filter(Boolean).join(' · ');
  return (
    <Card
      role="listitem"
      testID={`outcome-${mark}`}
      style={[styles.outcome, mark === 'red' && { borderColor: colors.bad }]}
    >
      <Icon {...MARKS[mark]} size={20} />
      <View style={styles.copy}>
        <Text variant="strong">{nameOfKey(outcome.accessKey)}</Text>
        {about ? <Text variant="caption">{about}</Text> : null}
        {text ? <Text tone={stage === 'failed' ? 'bad' : 'muted'}>{text}</Text> : null}
        {document && (mark === 'red' || ok) && (
          <View style={styles.chips}>
            <StandingChips document={document} />
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  outcome: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  copy: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 4 },
});
