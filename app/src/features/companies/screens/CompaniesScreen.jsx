import { formatTaxId } from '@taxdocs/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, EmptyState, Icon, MenuRow, Screen, useGoBack } from '../../../components';
import { sessionChanged } from '../../../store/slices/session';
import { sizes } from '../../../theme';
import { DeleteAccountRow, refreshSession, SignOutRow } from '../../account';
import { ConnectionBanner } from '../../outbox';
import { AddCompanySheet } from '../components/AddCompanySheet';

export function CompaniesScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const { companies, companyId } = useSelector(state => state.session);
  const [adding, setAdding] = useState(false);
  useEffect(() => void dispatch(refreshSession()), [dispatch]);

  return (
    <Screen title={t('companies.title')} back={Boolean(companyId)}>
      <ConnectionBanner />
      {companies.map(({ id, name, cnpj, uf, role }) => (
        <MenuRow
          key={id}
          icon="building-o"
          title={name}
          hint={[formatTaxId(cnpj), uf, t(`companies.roles.${role}`)].join(' · ')}
          aria-current={id === companyId}
          trailing={
            id === companyId ? <Icon name="check-circle" tone="accent" size={22} /> : undefined
          }
          onPress={id === companyId ? goBack : () => dispatch(sessionChanged({ companyId: id }))}
        />
      ))}
      {!companies.length && (
        <EmptyState icon="building-o" title={t('companies.none')} hint={t('companies.noneHint')} />
      )}
      <Button
        kind={companies.length ? 'second' : 'main'}
        icon="plus"
        label={t('companies.add')}
        onPress={() => setAdding(true)}
      />
      {/* Settings is out of reach until a company is open. */}
      {!companyId && (
        <View style={styles.account}>
          <SignOutRow />
          {!companies.length && <DeleteAccountRow />}
        </View>
      )}
      <AddCompanySheet visible={adding} onClose={() => setAdding(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ account: { gap: sizes.gap, marginTop: 24 } });
