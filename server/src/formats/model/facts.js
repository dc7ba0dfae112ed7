import { checkKey, parseCents } from '#core';
import { dayOf } from './nodes.js';

// What the database and the API take from the document model.

const clip = text => text?.slice(0, 200) || null;

const unique = values => [...new Set(values.filter(Boolean))];

const ROLES = ['issuer', 'recipient', 'sender', 'dispatcher', 'receiver', 'payer'];

const isTransport = ({ model }) => model === '57' || model === '67';

const partiesOf = document =>
  [...ROLES.map(role => [role, document[role]]), ['carrier', document.shipping?.carrier]]
    .filter(([, party]) => party?.name || party?.id)
    .map(([role, party]) => ({
      role,
      name: clip(party.name),
      taxId: clip(party.id),
      city: clip(party.city),
      uf: clip(party.state),
    }));

function valuesOf({ totals = {}, cargo, icms, reformTotals, reform }) {
  const amounts = {
    products: totals.vProd,
    cargo: cargo?.vCarga,
    freight: totals.vFrete,
    insurance: totals.vSeg,
    discount: totals.vDesc,
    other: totals.vOutro,
    receivable: totals.vRec,
    icms: totals.vICMS ?? icms?.vICMS,
    icmsSt: totals.vST,
    ipi: totals.vIPI,
    ibsState: reformTotals?.vIBSUF ?? reform?.state.value,
    ibsCity: reformTotals?.vIBSMun ?? reform?.city.value,
    cbs: reformTotals?.vCBS ?? reform?.federal.value,
  };
  return Object.entries(amounts)
    .map(([kind, amount]) => ({ kind, cents: parseCents(amount) }))
    .filter(value => value.cents);
}

/** A decimal without the zeros that its layout pads it with, or null. */
function exact(text = '') {
  const [, whole, fraction] = /^0*(\d{1,15}?)(?:\.(\d{0,10}?)0*)?$/.exec(text) ?? [];
  return whole ? whole + (fraction ? `.${fraction}` : '') : null;
}

/** In thousandths, which is as fine as the layouts write a weight. */
function sumOf(decimals) {
  const sum = decimals.reduce((total, each) => total + Math.round(exact(each) * 1000), 0);
  return sum / 1000 || null;
}

/** The units of a CT-e's measures. */
const [KILOS, TONNES, PIECES] = ['01', '02', '03'];

function cargoOf(measures) {
  // One load is often weighed several ways: gross, declared, cubed.
  const weights = measures.filter(({ cUnid }) => cUnid === KILOS || cUnid === TONNES);
  const weight = weights.find(({ tpMed }) => /BRUTO|REAL|^0[23]$/i.test(tpMed)) ?? weights[0];
  const qVol = measures.find(({ cUnid }) => cUnid === PIECES)?.qCarga;
  const kilos = weight && exact(weight.qCarga) * (weight.cUnid === TONNES ? 1000 : 1);
  return [{ qVol, pesoB: kilos?.toFixed(3) }];
}

function volumesOf({ shipping, measures }) {
  const groups = measures ? cargoOf(measures) : (shipping?.volumes ?? []);
  const [count, grossKg, netKg] = ['qVol', 'pesoB', 'pesoL'].map(name =>
    sumOf(groups.map(group => group[name])),
  );
  const kind = clip(unique(groups.map(group => group.esp)).join(', '));
  return count || grossKg || netKg ? { count, kind, grossKg, netKg } : null;
}

const citedKeysOf = ({ references, sources, earlierDocuments, relatedKeys }) =>
  unique([
    ...[references, sources, earlierDocuments].flatMap(list => list?.map(each => each.key) ?? []),
    ...Object.values(relatedKeys ?? {}).flat(),
  ]).filter(key => checkKey(key).ok);

const itemOf = (item, index) => ({
  position: index + 1,
  code: item.code,
  description: item.name,
  note: item.note || null,
  gtin: item.gtin,
  taxedGtin: item.taxedGtin,
  quantity: Number(exact(item.quantity)),
  unit: item.unit,
  unitPrice: exact(item.unitPrice),
  totalCents: parseCents(item.total),
  orderNumber: item.orderNumber,
  lots: item.particulars
    .filter(group => group.nLote)
    .map(lot => ({
      number: lot.nLote,
      quantity: Number(exact(lot.qLote)),
      expiresOn: dayOf(lot.dVal),
    })),
});

/** What is inside a document. A CT-e has no items: its load is its volumes and its cited keys. */
function contentOf(document) {
  const items = (document.items ?? []).map(itemOf);
  return {
    items,
    volumes: volumesOf(document),
    orderNumbers: unique([document.purchase?.xPed, ...items.map(item => item.orderNumber)]),
    instalments: (document.instalments ?? []).map(each => ({ ...each, number: clip(each.number) })),
    citedKeys: citedKeysOf(document),
    notes: document.notes || document.extra?.xObs || null,
  };
}

/** `fields` are columns of the document's record, and `details` goes with it to every device. */
export function factsOf(document) {
  // A CT-e is owed by its tomador, whoever receives the goods.
  const addressee = isTransport(document) ? document.payer : document.recipient;
  const content = contentOf(document);
  const { verdict, protocol } = document.authorization ?? {};
  return {
    ownProtocol: verdict === 'authorized' ? protocol.slice(0, 20) : null,
    fields: {
      issuerName: clip(document.issuer.name),
      issueDate: document.issueDate,
      totalCents: document.totalCents,
      recipientName: clip(addressee?.name),
      recipientCnpj: clip(addressee?.id),
      purpose: document.purpose,
    },
    details: {
      nature: clip(document.nature),
      parties: partiesOf(document),
      values: valuesOf(document),
      itemCount: content.items.length,
      volumes: content.volumes,
      citedKeys: content.citedKeys,
      ...(verdict === 'denied' && { deniedByFile: true }),
    },
    content,
  };
}
