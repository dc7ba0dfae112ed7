import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Chip, Text } from '../../../components';
import { describeError } from '../../../i18n/describeError';
import { formatMoment } from '../../../i18n/formatTime';
import { useTheme } from '../../../theme';

const TONES = { queued: 'waiting', sending: 'waiting', accepted: 'good', rejected: 'bad' };

const joined = (...parts) => parts.filter(Boolean).join(' · ');

function eventEntry(t, event) {
  const { code, state, origin, authorityCode, authorityMessage, protocol } = event;
  const isOurs = authorityCode && authorityCode !== 'authority_refused';
  const reason = isOurs ? describeError({ code: authorityCode }) : authorityMessage;
  // A file can claim anything, so only the authority's own word earns "Registered".
  const isClaim = origin === 'imported' && state === 'accepted';
  return {
    id: event.id,
    at: event.createdAt,
    title: t([`events.names.${code}`, 'events.names.other'], { code }),
    chip: isClaim
      ? { tone: 'info', label: t('events.states.imported') }
      : { tone: TONES[state], label: t(`events.states.${state}`) },
    by: origin === 'authority' ? t('events.timeline.fromAuthority') : event.createdByEmail,
    quote: event.justification,
    protocol,
    problem: state === 'rejected' && reason,
  };
}

function entriesOf(t, { createdAt, authorizedAt, verdict, events, arrivedAt, arrivedBy }) {
  const issued = verdict === 'denied' ? 'denied' : 'authorized';
  return [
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
        {entries.map(({ id, at, title, chip, by, quote, protocol, problem }, index) => (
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
              {problem ? <Text tone="bad">{problem}</Text> : null}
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
  head: { minHeight: 26, flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
