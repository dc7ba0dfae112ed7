import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, Card, Icon, Sheet, Text } from '../../../components';
import { describeError } from '../../../i18n/describeError';
import { selectDocument } from '../../../store/slices/documents';
import { selectOnline } from '../../../store/slices/outbox';
import { useTheme } from '../../../theme';
import { nameOfKey } from '../../standing';
import { summaryOf } from '../useBatchReport';

function Outcome({ kind, outcome }) {
  const { t } = useTranslation();
  const status = useSelector(state => selectDocument(state, outcome.accessKey)?.status);
  const success =
    kind === 'event'
      ? t('documents.selection.registered')
      : t(`standing.status.${status ?? 'pending'}`);
  return (
    <Card style={styles.outcome}>
      <Icon
        name={outcome.ok ? 'check-circle' : 'exclamation-circle'}
        tone={outcome.ok ? 'good' : 'bad'}
        size={20}
      />
      <View style={styles.copy}>
        <Text variant="strong">{nameOfKey(outcome.accessKey)}</Text>
        <Text tone={outcome.ok ? 'muted' : 'bad'}>
          {outcome.ok ? success : describeError(outcome)}
        </Text>
      </View>
    </Card>
  );
}

/** Each document's outcome, failures first. `outcomes` is absent until every answer is in. */
export function BatchReport({ kind, outcomes, onClose }) {
  const colors = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useSelector(selectOnline);

  if (!outcomes) {
    return (
      <Sheet
        visible
        leading={online && <ActivityIndicator aria-hidden color={colors.accent} />}
        title={t(online ? 'documents.selection.waiting' : 'documents.selection.offline')}
        onClose={onClose}
      >
        <Text tone="muted">{t('documents.selection.waitingHint')}</Text>
      </Sheet>
    );
  }

  function openCertificate() {
    onClose();
    navigation.navigate('Certificate');
  }
  const needsCertificate = outcomes.some(outcome => outcome.code?.startsWith('certificate_'));
  const footer = (
    <Button
      {...(needsCertificate
        ? { label: t('documents.selection.certificate'), onPress: openCertificate }
        : { label: t('common.done'), onPress: onClose })}
    />
  );
  return (
    <Sheet visible title={summaryOf(t, outcomes)} footer={footer} onClose={onClose}>
      {[...outcomes]
        .sort((a, b) => a.ok - b.ok)
        .map(outcome => (
          <Outcome key={outcome.accessKey} kind={kind} outcome={outcome} />
        ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  outcome: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  copy: { flex: 1 },
});
