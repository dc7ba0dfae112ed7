import { formatTaxId, isRed, keyFields, notesCarriedBy } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card, Chip } from '../../../components';
import { selectDocument } from '../../../store/slices/documents';
import { nameOfKey, StandingChips, useOpenDocument } from '../../standing';
import { selectBillsOf } from '../selectors';
import { issuerOf } from '../words';
import { Row, Rows } from './Rows';

function Link({ accessKey }) {
  const { t } = useTranslation();
  const open = useOpenDocument();
  const document = useSelector(state => selectDocument(state, accessKey));
  const title = nameOfKey(accessKey);
  if (!document) {
    return (
      <Row title={title} caption={formatTaxId(keyFields(accessKey).issuerCnpj)}>
        <Chip tone="waiting" label={t('dock.freight.notHeld')} />
      </Row>
    );
  }
  return (
    <Row title={title} caption={issuerOf(document)} onPress={() => open(accessKey)}>
      {isRed(document) ? (
        <StandingChips document={document} />
      ) : (
        document.arrivedAt && <Chip tone="good" label={t('dock.freight.arrived')} />
      )}
    </Row>
  );
}

const renderLink = accessKey => <Link key={accessKey} accessKey={accessKey} />;

/** A CT-e's notes, or a note's CT-e. */
export function FreightCard({ document }) {
  const { t } = useTranslation();
  const bills = useSelector(state => selectBillsOf(state, document.accessKey));
  const keys = bills.length ? bills : notesCarriedBy(document);
  if (!keys.length) return null;
  return (
    <Card title={t(bills.length ? 'dock.freight.bills' : 'dock.freight.notes')}>
      <Rows data={keys} first={12} renderRow={renderLink} />
    </Card>
  );
}
