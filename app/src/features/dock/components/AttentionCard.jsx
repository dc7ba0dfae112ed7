import { branchesToOffer, formatTaxId, keyFields } from '@taxdocs/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { Card } from '../../../components';
import { selectDocument } from '../../../store/slices/documents';
import { nameOfKey, selectBranchCopies, useObjectionWords, useOpenDocument } from '../../standing';
import { issuerOf, joined, whenOf } from '../words';
import { MoveSheet } from './MoveSheet';
import { Row, Rows } from './Rows';

function Problem({ document, objection }) {
  const { t } = useTranslation();
  const open = useOpenDocument();
  const { icon, message } = useObjectionWords()(objection, document);
  const { accessKey } = document;
  const branches = useSelector(
    state => branchesToOffer(document, selectBranchCopies(state, accessKey)),
    shallowEqual,
  );
  const [moving, setMoving] = useState(false);
  const move = { label: t('dock.move.action'), onPress: () => setMoving(true) };
  return (
    <>
      <Row
        icon={icon}
        tone="bad"
        title={`${nameOfKey(accessKey)}: ${message}`}
        caption={joined(objection.branch && formatTaxId(objection.branch.cnpj), issuerOf(document))}
        action={branches.length > 0 && move}
        onPress={() => open(accessKey)}
      />
      {moving && (
        <MoveSheet accessKey={accessKey} branches={branches} onClose={() => setMoving(false)} />
      )}
    </>
  );
}

function Missing({ accessKey, bill, onScan }) {
  const { t } = useTranslation();
  const issuerName = useSelector(state => selectDocument(state, accessKey)?.issuerName);
  return (
    <Row
      icon="question-circle"
      tone="waiting"
      title={t('dock.delivery.missing', { title: nameOfKey(accessKey) })}
      caption={joined(
        issuerOf({ ...keyFields(accessKey), issuerName }),
        t('dock.delivery.listedBy', { title: nameOfKey(bill.accessKey) }),
      )}
      action={{ label: t('dock.delivery.scan'), onPress: onScan }}
    />
  );
}

function Repeat({ document: { accessKey, arrivedAt, arrivedBy } }) {
  const { t } = useTranslation();
  const open = useOpenDocument();
  return (
    <Row
      icon="repeat"
      tone="waiting"
      title={t('dock.delivery.repeat', { title: nameOfKey(accessKey) })}
      caption={joined(whenOf(t, arrivedAt), arrivedBy)}
      onPress={() => open(accessKey)}
    />
  );
}

/** What to settle while the driver is still there, worst first, each with its action. */
export function AttentionCard({ delivery: { problems, missing, repeats }, onScan }) {
  const { t } = useTranslation();
  const rows = [
    ...problems.map(each => <Problem key={each.document.accessKey} {...each} />),
    ...missing.map(each => <Missing key={each.accessKey} {...each} onScan={onScan} />),
    ...repeats.map(each => <Repeat key={each.document.accessKey} {...each} />),
  ];
  if (!rows.length) return null;
  return (
    <Card title={t('dock.delivery.attention')} testID="attention">
      <Rows data={rows} renderRow={row => row} />
    </Card>
  );
}
