import { cnpjRoot, formatTaxId } from '@taxdocs/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, EmptyState, Icon, MenuRow, Notice, Screen, useGoBack } from '../../../components';
import { branchesOf, sessionChanged } from '../../../store/slices/session';
import { sizes } from '../../../theme';
import { DeleteAccountRow, refreshSession, SignOutRow } from '../../account';
import { ConnectionBanner, StrandedWork } from '../../outbox';
import { AddCompanySheet } from '../components/AddCompanySheet';

function PlaceRow({ companyId, allBranches = false, isOpen, ...row }) {
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const { destination } = useSelector(state => state.session);
  // An address that names no company opens in whichever is chosen.
  const waiting = !destination?.companyId && destination;
  const open = () =>
    dispatch(sessionChanged({ destination: { ...waiting, companyId, allBranches } }));
  return (
    <MenuRow
      aria-current={isOpen}
      trailing={isOpen ? <Icon name="check-circle" tone="accent" size={22} /> : undefined}
      onPress={isOpen ? goBack : open}
      {...row}
    />
  );
}

export function CompaniesScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { companies, companiesKnown, companyId, allBranches, destination } = useSelector(
    state => state.session,
  );
  const [adding, setAdding] = useState(false);
  useEffect(() => void dispatch(refreshSession()), [dispatch]);

  const groups = companies
    .map(({ id }) => branchesOf(companies, id))
    .filter((branches, index) => branches.length > 1 && branches[0] === companies[index]);
  const retry = { label: t('common.retry'), onPress: () => dispatch(refreshSession()) };

  return (
    <Screen title={t('companies.title')} back={Boolean(companyId)}>
      <ConnectionBanner />
      <StrandedWork />
      {!companiesKnown && (
        <Notice tone="bad" action={retry}>
          {t('companies.notLoaded')}
        </Notice>
      )}
      {companiesKnown && !companyId && destination?.companyId && (
        <Notice>{t('companies.notYours')}</Notice>
      )}
      {companies.map(({ id, name, cnpj, uf, role }) => (
        <PlaceRow
          key={id}
          companyId={id}
          isOpen={id === companyId && !allBranches}
          icon="building-o"
          title={name}
          hint={[formatTaxId(cnpj), uf, t(`companies.roles.${role}`)].join(' · ')}
        />
      ))}
      {groups.map(branches => {
        const open = branches.find(({ id }) => id === companyId);
        const { id, cnpj } = open ?? branches[0];
        return (
          <PlaceRow
            key={cnpjRoot(cnpj)}
            companyId={id}
            allBranches
            isOpen={Boolean(open) && allBranches}
            icon="sitemap"
            title={t('companies.allBranches')}
            hint={t('companies.branches', {
              count: branches.length,
              root: formatTaxId(cnpj).split('/')[0],
            })}
          />
        );
      })}
      {companiesKnown && !companies.length && (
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
          {companiesKnown && !companies.length && <DeleteAccountRow />}
        </View>
      )}
      <AddCompanySheet visible={adding} onClose={() => setAdding(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ account: { gap: sizes.gap, marginTop: 24 } });
