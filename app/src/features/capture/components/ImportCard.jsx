import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Card, Icon, IconButton, notify, ProgressBar, Text } from '../../../components';
import { describeError } from '../../../i18n/describeError';
import { selectOnline } from '../../../store/slices/documents';
import { sizes, useTheme } from '../../../theme';
import { useOpenDocument } from '../../standing';
import { describeCounts } from '../describeKey';
import { chooseDocuments, discardImports, isFaultless, retryImport } from '../imports';
import { DocumentChoice } from './DocumentChoice';
import { KeyRow } from './KeyRow';

/** `[icon, tone, text]` for a file's state. */
function standingOf(job, online, t) {
  const { state, error, outcome } = job;
  if (state === 'failed') return ['exclamation-circle', 'bad', describeError(error)];
  if (state === 'choosing')
    return ['list-ul', 'accent', t('capture.file.choose', { count: job.found.length })];
  if (state === 'done') {
    // A PDF or an XML for a document that is already held is still kept with it.
    const held = job.kind === 'picture' ? 'held' : 'completed';
    const text = describeCounts(
      { imported: outcome.added, [held]: outcome.held, failed: outcome.failed },
      t,
    );
    return isFaultless(job)
      ? ['check-circle', 'good', text]
      : ['exclamation-triangle', 'waiting', text];
  }
  if (state === 'working') return [null, 'muted', t('capture.file.reading')];
  if (!online && job.kind !== 'picture') return ['clock-o', 'waiting', t('capture.file.offline')];
  return error
    ? ['clock-o', 'waiting', t('capture.file.retrying', { reason: describeError(error) })]
    : ['clock-o', 'muted', t('capture.file.queued')];
}

function Outcome({ outcome }) {
  const openDocument = useOpenDocument();
  return (
    <>
      {outcome.failures.map((failure, index) => (
        <Text key={index} variant="caption" tone="bad">
          {`${failure.file}: ${describeError(failure)}`}
        </Text>
      ))}
      {outcome.keys.map(accessKey => (
        <KeyRow
          key={accessKey}
          capture={{ accessKey }}
          markHeld={false}
          onPress={() => openDocument(accessKey)}
        >
          <Icon name="angle-right" size={18} style={styles.chevron} />
        </KeyRow>
      ))}
    </>
  );
}

/** One file: how it stands, and what can be done about it. */
export const ImportCard = memo(function ImportCard({ job }) {
  const colors = useTheme();
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const online = useSelector(selectOnline);
  const [icon, tone, text] = standingOf(job, online, t);
  const act = action => dispatch(action).catch(notify.error);
  const { state } = job;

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
            {job.name}
          </Text>
          <Text role={state === 'failed' ? 'alert' : 'status'} tone={tone}>
            {text}
          </Text>
        </View>
        {(state === 'waiting' || state === 'choosing') && (
          <IconButton
            icon="trash-o"
            label={t('capture.file.discard', { name: job.name })}
            onPress={() => act(discardImports([job]))}
          />
        )}
      </View>
      {state === 'working' && job.progress > 0 && <ProgressBar value={job.progress} label={text} />}
      {state === 'waiting' && job.error && online && (
        <Button kind="second" label={t('common.retry')} onPress={() => act(retryImport(job))} />
      )}
      {state === 'choosing' && (
        <DocumentChoice found={job.found} onChoose={chosen => act(chooseDocuments(job, chosen))} />
      )}
      {state === 'done' && <Outcome outcome={job.outcome} />}
      {state === 'failed' && job.error.code !== 'unsupported_model' && (
        <Button
          kind="second"
          icon="keyboard-o"
          label={t('capture.manual.name')}
          onPress={() => navigation.navigate('ManualKey')}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 14, gap: 10 },
  head: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: sizes.gap },
  mark: { width: 24, alignItems: 'center' },
  copy: { flex: 1 },
  chevron: { width: 14 },
});
