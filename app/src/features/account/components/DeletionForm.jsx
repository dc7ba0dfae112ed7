import { useNavigation } from '@react-navigation/native';
import { formatTaxId } from '@taxdocs/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Awaiting, Button, Card, Field, Notice, Text } from '../../../components';
import { Failure, useAction } from '../../../forms';

function DoomedCompany({ company: { id, name, cnpj, members } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Text variant="title">{name}</Text>
      <Text variant="caption">{formatTaxId(cnpj)}</Text>
      {members.length > 0 && (
        <Text variant="strong">{t('account.deletion.members', { count: members.length })}</Text>
      )}
      {members.map(({ email, accountErased }) => (
        <Text key={email}>
          {accountErased ? t('account.deletion.erasedToo', { email }) : email}
        </Text>
      ))}
      <Button
        kind="second"
        icon="file-archive-o"
        label={t('account.deletion.export')}
        onPress={() => navigation.navigate('Export', { everything: true, companyId: id })}
      />
    </Card>
  );
}

/**
 * Shows what the server says that a deletion would erase, and passes that answer's confirmation to
 * `onDelete`. `describe(answer)` gives `{ warning, companies }`.
 */
export function DeletionForm({ query, describe, action, onDelete }) {
  const { t } = useTranslation();
  // The word counts only for the description under which it was typed.
  const [typed, setTyped] = useState({});
  const deletion = useAction(onDelete, {
    once: true,
    onFailure: ({ code }) => code === 'confirmation_outdated' && query.refetch(),
  });
  if (!query.data) return <Awaiting query={query} />;

  const { confirmation } = query.data;
  const { warning, companies } = describe(query.data);
  const word = t('account.deletion.word');
  const text = typed[confirmation] ?? '';
  return (
    <>
      <Awaiting query={query} />
      <Notice tone="bad" icon="exclamation-triangle">
        {warning}
      </Notice>
      {companies.length > 0 && <Text>{t('account.deletion.exportFirst')}</Text>}
      {companies.map(company => (
        <DoomedCompany key={company.id} company={company} />
      ))}
      <Field
        label={t('account.deletion.type', { word })}
        value={text}
        onChangeText={value => setTyped({ [confirmation]: value })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Failure error={deletion.failure} />
      <Button
        kind="danger"
        label={action}
        disabled={text.trim().toUpperCase() !== word}
        busy={deletion.busy}
        onPress={() => deletion.run(confirmation)}
      />
    </>
  );
}
