import { cpfOfIssuer, formatMoney, formatTaxId, keyFields } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Facts, Text } from '../../../components';
import { formatMoment } from '../../../i18n/formatTime';
import { issuedOn, totalOf } from '../../standing';

function Party({ party: { role, name, taxId, city, uf } }) {
  const { t } = useTranslation();
  const place = [city, uf].filter(Boolean).join(' - ');
  return (
    <View>
      <Text variant="caption">{t(`detail.roles.${role}`)}</Text>
      {name ? (
        <Text variant="strong" selectable>
          {name}
        </Text>
      ) : null}
      <Text tone="muted" selectable>
        {[taxId && formatTaxId(taxId), place].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

/** What the key, the authority and the XML say. */
export function DocumentFacts({ document }) {
  const { t } = useTranslation();
  const label = name => t(`detail.${name}`);
  const { issuerCnpj, authorizedAt, lastConsultedAt, details } = document;
  const addressee = ['57', '67'].includes(document.model) ? 'payer' : 'recipient';
  return (
    <>
      <Card title={label('details')}>
        <Facts
          rows={[
            [label(cpfOfIssuer(issuerCnpj) ? 'issuerCpf' : 'issuerCnpj'), formatTaxId(issuerCnpj)],
            [label('state'), keyFields(document.accessKey).uf],
            [t(`detail.roles.${addressee}`), document.recipientName],
            [label('issued'), issuedOn(document)],
            [label('nature'), details?.nature],
            [label('protocol'), document.protocol],
            [label('ownProtocol'), document.protocol ? null : document.ownProtocol],
            [
              label(document.verdict === 'denied' ? 'deniedAt' : 'authorizedAt'),
              authorizedAt && formatMoment(authorizedAt),
            ],
            [label('consultedAt'), lastConsultedAt && formatMoment(lastConsultedAt)],
          ]}
        />
      </Card>
      {details?.parties.length > 0 && (
        <Card title={label('partiesTitle')}>
          {details.parties.map(party => (
            <Party key={party.role} party={party} />
          ))}
        </Card>
      )}
      {details && (
        <Card title={label('valuesTitle')}>
          <Facts
            rows={[
              [label('items'), details.itemCount || null],
              ...details.values.map(({ kind, cents }) => [
                t(`detail.values.${kind}`),
                formatMoney(cents),
              ]),
              [label('total'), totalOf(document)],
            ]}
          />
        </Card>
      )}
    </>
  );
}
