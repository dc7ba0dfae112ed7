import { XMLSerializer } from '@xmldom/xmldom';
import { checkKey, parseCents, Refusal } from '#core';
import { readDocument } from '../printing/reading/document.js';
import { parseDom } from '../xml/dom.js';
import { child, descendant, parseXml, textAt } from '../xml/tree.js';
import { readEvent } from './readEvent.js';

const CONTENT_NAMES = ['infNFe', 'infCte', 'infCFe'];

// The elements of documents that we do not keep. Each of these may cite keys that we would.
const OTHER_DOCUMENTS = {
  infMDFe: 'MDF-e',
  infBPe: 'BP-e',
  infNF3e: 'NF3e',
  infNFCom: 'NFCom',
  infNFSe: 'NFS-e',
  InfNfse: 'NFS-e',
};

/** The signed part of each document in the tree. A CT-e's "infNFe" is a citation, and has no "ide". */
export const contentNodes = node =>
  CONTENT_NAMES.includes(node.name) && child(node, 'ide')
    ? [node]
    : node.children.flatMap(contentNodes);

function validKey(text = '') {
  const checked = checkKey(
    text
      .trim()
      .toUpperCase()
      .replace(/^[A-Z]+/, ''),
  );
  if (!checked.ok) throw new Refusal(checked.code, checked);
  return checked.key;
}

const clip = text => text?.slice(0, 200) || null;

function partiesOf(read) {
  const { issuer, recipient, sender, dispatcher, receiver, payer, shipping } = read;
  const roles = {
    issuer,
    recipient,
    sender,
    dispatcher,
    receiver,
    payer,
    carrier: shipping?.carrier,
  };
  return Object.entries(roles)
    .filter(([, party]) => party?.name || party?.id)
    .map(([role, party]) => ({
      role,
      name: clip(party.name),
      taxId: clip(party.id),
      city: clip(party.city),
      uf: clip(party.state),
    }));
}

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

/** What a document's XML adds to its record. It is read by the code that prints it, so both agree. */
function readFields(bytes) {
  const read = readDocument(bytes, {});
  // A CT-e is owed by its tomador, whoever receives the goods.
  const addressee = read.model === '57' || read.model === '67' ? read.payer : read.recipient;
  return {
    hasProtocol: Boolean(read.protocol),
    fields: {
      issuerName: clip(read.issuer.name),
      issueDate: /^\d{4}-\d\d-\d\d/.exec(read.issuedAt)?.[0] ?? null,
      totalCents: parseCents(read.total),
      recipientName: clip(addressee?.name),
      recipientCnpj: clip(addressee?.id),
    },
    details: {
      nature: clip(read.nature ?? read.ide?.natOp),
      parties: partiesOf(read),
      values: valuesOf(read),
      itemCount: read.items?.length ?? 0,
    },
  };
}

/** What an XML is: `{ kind: 'document' | 'event' | 'lot', accessKey, … }`. Anything else is refused. */
export function readXml(bytes) {
  const root = parseXml(bytes);
  const contents = contentNodes(root);
  if (contents.length > 1) return { kind: 'lot' };

  const [content] = contents;
  if (content && !content.attributes.chCanc) {
    return { kind: 'document', accessKey: validKey(content.attributes.Id), ...readFields(bytes) };
  }
  const found = readEvent(root, content);
  if (found) return { kind: 'event', accessKey: validKey(found.key), event: found.event };

  const other = Object.keys(OTHER_DOCUMENTS).find(name => descendant(root, name));
  if (other) throw new Refusal('unsupported_model', { name: OTHER_DOCUMENTS[other] });
  throw new Refusal(textAt(root, 'chNFe') ? 'xml_summary_only' : 'no_key');
}

/** The documents of a lot, each as an XML of its own with its protocol where it has one. */
export function splitLot(bytes) {
  const lot = parseDom(bytes);
  return Array.from(lot.getElementsByTagNameNS('*', 'ide'))
    .filter(ide => CONTENT_NAMES.includes(ide.parentNode.localName))
    .map(ide => {
      const signed = ide.parentNode.parentNode;
      const whole = /Proc$/.test(signed.parentNode.localName) ? signed.parentNode : signed;
      if (whole === lot.documentElement) throw new Refusal('xml_several_documents');
      return Buffer.from(
        `<?xml version="1.0" encoding="UTF-8"?>${new XMLSerializer().serializeToString(whole)}`,
      );
    });
}
