import { useFocusEffect } from '@react-navigation/native';
import { DEMO, isDemoUser } from '@taxdocs/core';
import Constants from 'expo-constants';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Heading, Notice, Screen, Text } from '../../../components';
import { selectCompany } from '../../../store/slices/session';
import { sizes } from '../../../theme';
import { ConnectionBanner } from '../../outbox';
import { AccountRows } from '../components/AccountRows';
import { CompanyRows } from '../components/CompanyRows';
import { LanguagePills } from '../components/LanguagePills';
import { PlanCard } from '../components/PlanCard';
import { refreshSession } from '../session';

function Section({ title, children }) {
  return (
    <View style={styles.section}>
      {title ? <Heading>{title}</Heading> : null}
      {children}
    </View>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const company = useSelector(selectCompany);
  const { address, user } = useSelector(state => state.session);
  useFocusEffect(useCallback(() => void dispatch(refreshSession()), [dispatch]));
  if (!company) return null;

  const version = `${t('common.appName')} ${Constants.expoConfig?.version ?? ''}`;
  return (
    <Screen title={t('common.tabs.Settings')} back={false}>
      <ConnectionBanner />
      {isDemoUser(user) && (
        <Notice icon="flask">{t('account.demoNotice', { days: DEMO.idleDays })}</Notice>
      )}
      <Section title={t('account.settings.company')}>
        <CompanyRows company={company} />
        <PlanCard key={company.id} company={company} />
      </Section>
      <Section>
        <LanguagePills />
      </Section>
      <Section title={t('account.settings.account')}>
        <AccountRows />
      </Section>
      <Text variant="caption" style={styles.version}>
        {address ? `${version}\n${address}` : version}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: sizes.gap, marginBottom: sizes.gap },
  version: { textAlign: 'center' },
});
