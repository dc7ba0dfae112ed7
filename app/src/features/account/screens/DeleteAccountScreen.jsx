import { formatTaxId } from '@taxdocs/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Awaiting, Button, Card, Field, Notice, Screen, Text } from '../../../components';
import { Failure, useAction } from '../../../forms';
import { useAccountQuery } from '../api/queries';
import { deleteAccount } from '../session';

export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const account = useAccountQuery();
  const current = useSelector(state => state.session.companyId);
  const [typed, setTyped] = useState('');
  const deletion = useAction(() => dispatch(deleteAccount()));
  const word = t('account.deletion.word');
  const doomed = account.data?.soleAdminOf;

  return (
    <Screen title={t('account.deletion.title')}>
      <Awaiting query={account} />
      {doomed && (
        <>
          <Notice tone="bad" icon="exclamation-triangle">
            {t(doomed.length ? 'account.deletion.withCompanies' : 'account.deletion.alone', {
              email: account.data.email,
            })}
          </Notice>
          {doomed.length > 0 && <Text>{t('account.deletion.exportFirst')}</Text>}
          {doomed.map(company => (
            <Card key={company.id}>
              <Text variant="title">{company.name}</Text>
              <Text variant="caption">{formatTaxId(company.cnpj)}</Text>
              {/* The export screen needs an open company. */}
              {current && (
                <Button
                  kind="second"
                  icon="file-archive-o"
                  label={t('account.deletion.export')}
                  onPress={() =>
                    navigation.navigate('Export', { everything: true, companyId: company.id })
                  }
                />
              )}
            </Card>
          ))}
          <Field
            label={t('account.deletion.type', { word })}
            value={typed}
            onChangeText={setTyped}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
          <Failure error={deletion.failure} />
          <Button
            kind="danger"
            label={t('account.deletion.action')}
            disabled={typed.trim().toUpperCase() !== word}
            busy={deletion.busy}
            onPress={deletion.run}
          />
        </>
      )}
    </Screen>
  );
}
