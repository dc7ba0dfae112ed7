import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Notice, ProgressBar, Text } from '../../../components';
import { usePlanQuery } from '../api/queries';

const MEASURES = ['documentsPerMonth', 'members', 'companies'];

function Usage({ measure, used, limit }) {
  const { t } = useTranslation();
  const label = t(`account.plan.${measure}`);
  return (
    <View style={styles.measure}>
      <View style={styles.line}>
        <Text tone="muted" style={styles.label}>
          {label}
        </Text>
        <Text variant="strong">
          {limit === null ? used : t('account.plan.used', { used, limit })}
        </Text>
      </View>
      {limit !== null && <ProgressBar label={label} value={used / limit} />}
    </View>
  );
}

export function PlanCard({ company }) {
  const { t } = useTranslation();
  // Settings stays mounted in its tab, so the figures are fetched again at each visit.
  const { data: plan, error } = usePlanQuery(company.id, { skip: !useIsFocused() });
  if (!plan) {
    return (
      <Card title={t('account.plan.title')}>
        <Text tone="muted">{t(error ? 'account.plan.offline' : 'common.loading')}</Text>
      </Card>
    );
  }

  const { name, limits, usage } = plan;
  const allowance = limits.documentsPerMonth ?? Infinity;
  return (
    <Card title={t('account.plan.title')}>
      <Text variant="title">{t(`account.plan.names.${name}`, { defaultValue: name })}</Text>
      {usage.documentsPerMonth > allowance && (
        <Notice tone="waiting" icon="exclamation-triangle">
          {t('account.plan.over')}
        </Notice>
      )}
      {(company.role === 'admin' ? MEASURES : MEASURES.slice(0, 1)).map(measure => (
        <Usage key={measure} measure={measure} used={usage[measure]} limit={limits[measure]} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  measure: { gap: 6, marginTop: 4 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  label: { flexGrow: 1, maxWidth: '100%' },
});
