import { CANCELLATION_CODES, isEventInDoubt, isEventUnlinked } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Chip, Text } from '../../../components';
import { describeError } from '../../../i18n/describeError';
import { formatMoment } from '../../../i18n/formatTime';
import { useTheme } from '../../../theme';
import { isCertificateProblem } from '../certificate';

const TONES = { accepted: 'good', rejected: 'bad', unsent: 'bad', imported: 'info' };

const joined = (...parts) => parts.filter(Boolean).join(' · ');

/** How the event stands, which its state alone would sometimes overstate. */
function outcomeOf(event) {
  const { state, origin, authorityCode, inDoubt } = event;
  // A file can claim anything, so only the authority's own word earns "Accepted".
  if (origin === 'imported' && state === 'accepted') return 'imported';
  if (isEventUnlinked(event)) return 'unlinked';
  if (isEventInDoubt(event) || (state === 'rejected' && inDoubt)) return 'unknown';
  if (authorityCode === 'event_registered_elsewhere') return 'elsewhere';
  return authorityCode === 'authority_unreachable' || isCertificateProblem(authorityCode)
    ? 'unsent'
    : state;
}

function authorOf(t, { origin, createdByEmail: email }) {
  if (origin === 'authority') return t('events.timeline.fromAuthority');
  if (origin !== 'standing_order') return email;
  return t(email ? 'events.timeline.orderOf' : 'events.timeline.order', { email });
}

function eventEntry(t, event) {
  const { code, state, authorityCode, authorityMessage, protocol } = event;
  const outcome = outcomeOf(event);
  const tone = TONES[outcome] ?? 'waiting';
  const isExplained = authorityCode && authorityCode !== 'authority_refused';
  const reason = isExplained
    ? describeError({ code: authorityCode })
    : state === 'rejected' && authorityMessage;
  return {
    id: event.id,
    at: event.createdAt,
    title: t([`events.names.${code}`, 'events.names.other'], { code }),
    chip: { tone, label: t(`events.states.${outcome}`) },
    by: authorOf(t, event),
    quote: event.justification,
    protocol,
    problem: reason,
    // The authority's own words end in its code.
    answer: isExplained && /\(\d+\)$/.test(authorityMessage) && authorityMessage,
  };
}

function entriesOf(t, document) {
  const { createdAt, authorizedAt, cancelledAt, verdict, events, arrivedAt, arrivedBy } = document;
  const issued = verdict === 'denied' ? 'denied' : 'authorized';
  const hasCancellation = events.some(event => CANCELLATION_CODES.includes(event.code));
  return [
    cancelledAt &&
      !hasCancellation && {
        id: 'cancelled',
        at: cancelledAt,
        title: t('events.names.110111'),
        by: t('events.timeline.fromAuthority'),
      },
    verdict &&
      authorizedAt && { id: issued, at: authorizedAt, title: t(`events.timeline.${issued}`) },
    { id: 'captured', at: createdAt, title: t('events.timeline.captured') },
    arrivedAt && {
      id: 'arrived',
      at: arrivedAt,
      title: t('events.timeline.arrived'),
      by: arrivedBy,
    },
    ...events.map(event => eventEntry(t, event)),
  ]
    .filter(Boolean)
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .reverse();
}

/** What has happened to the document, latest first. */
export function Timeline({ document }) {
  const { t } = useTranslation();
  const colors = useTheme();
  const entries = entriesOf(t, document);
  return (
    <Card title={t('events.timeline.title')}>
      <View role="list">
        {entries.map(({ id, at, title, chip, by, quote, protocol, problem, answer }, index) => (
          <View key={id} role="listitem" style={styles.entry}>
            <View style={styles.track}>
              <View
                style={[styles.dot, { backgroundColor: colors[chip?.tone] ?? colors.fieldEdge }]}
              />
              {index < entries.length - 1 && (
                <View style={[styles.line, { backgroundColor: colors.hairline }]} />
              )}
            </View>
            <View style={[styles.body, index < entries.length - 1 && styles.spaced]}>
              <View style={styles.head}>
                <Text variant="strong" style={styles.title}>
                  {title}
                </Text>
                {chip ? <Chip {...chip} /> : null}
              </View>
              <Text variant="caption">{joined(formatMoment(at), by)}</Text>
              {protocol ? (
                <Text variant="caption" selectable>
                  {t('events.timeline.protocol', { protocol })}
                </Text>
              ) : null}
              {quote ? <Text selectable>{quote}</Text> : null}
              {problem ? <Text tone={chip.tone}>{problem}</Text> : null}
              {answer ? <Text variant="caption">{answer}</Text> : null}
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: 12 },
  track: { alignItems: 'center', paddingTop: 8 },
  dot: { width: 10, height: 10, borderRadius: 5 },
  line: { flex: 1, width: 2, marginTop: 4, marginBottom: -4 },
  body: { flex: 1, gap: 2 },
  spaced: { paddingBottom: 14 },
  head: {
    minHeight: 26,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
