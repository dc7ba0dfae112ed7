import { useNavigation } from '@react-navigation/native';
import { checkConsult, hasGoods, moveOf, standingOf } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Card, Chip, notify } from '../../../components';
import { useAction } from '../../../forms';
import { selectOperationsFor } from '../../../store/slices/outbox';
import { queueConsults } from '../../../sync/actions';
import {
  DeclarationChip,
  nameOfKey,
  TONES,
  useOpenDocument,
  useStandingLabel,
} from '../../standing';
import { checkChip, destinationOf, issuerOf, itemCountOf, joined, volumesOf } from '../words';
import { Row, Rows } from './Rows';

const flagChips = (labelOf, document) =>
  standingOf(document, Date.now())
    .filter(({ quiet }) => !quiet)
    .map(({ code, weight }) => ({ tone: TONES[weight], label: labelOf(code, document) }));

const latestDeclaration = ({ events }) => events.findLast(({ origin }) => origin === 'user');

/** Leads to the note's check where it has goods, and to its detail otherwise. */
function LoadRow({ document }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useOpenDocument();
  const labelOf = useStandingLabel();
  const { accessKey, status, manifestation } = document;
  const declaration = latestDeclaration(document);
  const isAsking = useSelector(state =>
    selectOperationsFor(state, accessKey).some(
      each => each.kind === 'consult' && ['queued', 'waiting'].includes(each.state),
    ),
  );
  const chips = [
    status !== 'authorized' &&
      (isAsking || document.consulting
        ? { tone: 'info', label: t('dock.delivery.consulting') }
        : { tone: 'waiting', label: labelOf(status, document) }),
    ...flagChips(labelOf, document),
    checkChip(t, document),
    declaration?.state === 'rejected' && { tone: 'bad', label: t('events.states.rejected') },
  ].filter(Boolean);
  return (
    <Row
      title={issuerOf(document)}
      caption={joined(nameOfKey(accessKey), itemCountOf(t, document), volumesOf(t, document))}
      onPress={() =>
        hasGoods(document) ? navigation.navigate('Check', { accessKey }) : open(accessKey)
      }
    >
      {chips.map(chip => (
        <Chip key={chip.label} {...chip} />
      ))}
      {(manifestation !== 'none' || declaration) && <DeclarationChip document={document} />}
    </Row>
  );
}

const renderRow = ({ document }) => <LoadRow key={document.accessKey} document={document} />;

function ConsultButton({ entries }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const keys = entries
    .filter(({ document }) => checkConsult(document).ok && !document.consulting)
    .map(({ document }) => document.accessKey);
  const { run, busy } = useAction(
    async () => {
      const refusal = (await dispatch(queueConsults(keys))).find(({ ok }) => ok === false);
      if (refusal) notify.error(refusal);
    },
    { onFailure: notify.error },
  );
  if (!keys.length) return null;
  return <Button kind="second" label={t('dock.delivery.consult')} busy={busy} onPress={run} />;
}

function GoneRow({ document }) {
  const { t } = useTranslation();
  const companies = useSelector(state => state.session.companies);
  const move = moveOf(document);
  const said = document.syncState === 'local' ? 'dock.move.moving' : 'dock.move.done';
  return (
    <Row
      icon={move ? 'building' : 'trash-o'}
      tone="muted"
      title={nameOfKey(document.accessKey)}
      caption={
        move ? t(said, { name: destinationOf(move, companies) }) : t('dock.delivery.deleted')
      }
    />
  );
}

/** The documents of a reviewed delivery that nothing is known against. */
export function LoadCards({ delivery: { unverified, inOrder, moved, deleted } }) {
  const { t } = useTranslation();
  const gone = [...moved, ...deleted];
  return (
    <>
      {unverified.length > 0 && (
        <Card title={t('dock.delivery.unverified')} testID="unverified">
          <Rows data={unverified} renderRow={renderRow} />
          <ConsultButton entries={unverified} />
        </Card>
      )}
      {inOrder.length > 0 && (
        <Card title={t('dock.delivery.inOrder')} testID="in-order">
          <Rows data={inOrder} renderRow={renderRow} />
        </Card>
      )}
      {gone.length > 0 && (
        <Card title={t('dock.delivery.gone')}>
          <Rows
            data={gone}
            renderRow={({ document }) => <GoneRow key={document.accessKey} document={document} />}
          />
        </Card>
      )}
    </>
  );
}
