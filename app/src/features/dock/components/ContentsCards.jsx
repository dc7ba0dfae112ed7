import { formatDay, formatMoney, formatQuantity, hasGoods } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { Awaiting, Card, Facts, Text } from '../../../components';
import { useContents } from '../useContents';
import { amountOf, joined, kilosOf } from '../words';
import { Row, Rows } from './Rows';

const FIRST_ITEMS = 5;

const moneyOf = cents => (cents == null ? '—' : formatMoney(cents));

const renderItem = item => (
  <Row
    key={item.position}
    title={item.description}
    caption={joined(amountOf(item.quantity, item), item.code)}
  >
    <Text>{moneyOf(item.totalCents)}</Text>
  </Row>
);

/** What the XML says is in the load, and how it is to be paid. */
export function ContentsCards({ document }) {
  const { t } = useTranslation();
  const label = (name, values) => t(`dock.contents.${name}`, values);
  const contents = useContents(document);
  const volumes = document.details?.volumes;
  const instalments = document.instalments ?? [];
  const facts = [
    [label('order'), contents.data?.orderNumbers.join(', ')],
    [label('volumes'), volumes?.count && joined(formatQuantity(volumes.count), volumes.kind)],
    [label('gross'), kilosOf(volumes?.grossKg)],
    [label('net'), kilosOf(volumes?.netKg)],
  ].filter(([, value]) => value);
  return (
    <>
      {(hasGoods(document) || facts.length > 0) && (
        <Card title={label('title')} style={{ gap: 14 }}>
          {facts.length > 0 && <Facts rows={facts} />}
          {hasGoods(document) && <Awaiting query={contents} />}
          {contents.data && (
            <Rows data={contents.data.items} first={FIRST_ITEMS} renderRow={renderItem} />
          )}
        </Card>
      )}
      {instalments.length > 0 && (
        <Card title={label('instalments')}>
          <Facts
            rows={instalments.map(({ dueDate, cents }) => [
              dueDate ? label('due', { day: formatDay(dueDate) }) : label('undated'),
              moneyOf(cents),
            ])}
          />
        </Card>
      )}
    </>
  );
}
