import { child, children } from '../xml/tree.js';
import {
  all,
  allTexts,
  allValues,
  plainText,
  readBilling,
  readParty,
  readReformTaxes,
  readRemarks,
  texts,
  variant,
} from './nodes.js';

const ROLES = ['rem', 'exped', 'receb', 'dest'];

/** The tomador is one of the four parties, named by its code, or a party of its own. */
function readPayer(info) {
  const ide = child(info, 'ide');
  const own = child(info, 'toma') ?? child(ide, 'toma4') ?? child(ide, 'toma04');
  const role = texts(own ?? child(ide, 'toma3') ?? child(ide, 'toma03')).toma;
  return { payerRole: role, payer: readParty(own ?? child(info, ROLES[Number(role)] ?? 'toma')) };
}

/** The documents of the cargo, which layouts before 2.00 kept under the sender. */
function readSources(info, normal) {
  const holders = [child(normal, 'infDoc'), child(info, 'rem'), ...children(info, 'det')];
  const kinds = /^(infNFe|infNF|infOutros|infDCe|infDocAnt|infDocRef)$/;
  return [...holders, normal]
    .flatMap(holder => holder?.children.filter(each => kinds.test(each.name)) ?? [])
    .map(node => {
      const own = texts(node);
      return { ...own, kind: node.name, key: own.chave ?? own.chNFe ?? own.chCTe ?? own.chBPe };
    });
}

const readEarlierDocuments = normal =>
  all(normal, 'docAnt/emiDocAnt').flatMap(issuer =>
    all(issuer, 'idDocAnt')
      .flatMap(each => each.children)
      .map(node => {
        const own = texts(node);
        return { ...own, issuer: readParty(issuer), key: own.chCTe ?? own.chave };
      }),
  );

const readRelatedKeys = (info, normal) => ({
  complemented: allTexts(info, 'infCteComp').map(each => each.chCTe ?? each.chave),
  annulled: allValues(info, 'infCteAnu/chCte'),
  replaced: allValues(normal, 'infCteSub/chCte'),
  cancelled: allValues(normal, 'refCTeCanc'),
  multimodal: allValues(normal, 'infServVinc/infCTeMultimodal/chCTeMultimodal'),
  valuables: allValues(normal, 'infGTVe/chCTe'),
});

/** Every text under a node, by name, since each mode nests its few fields in its own way. */
function leaves(node, found = new Map()) {
  for (const each of node?.children ?? []) {
    if (each.children.length > 0) leaves(each, found);
    else if (found.has(each.name)) found.get(each.name).push(plainText(each));
    else found.set(each.name, [plainText(each)]);
  }
  return found;
}

function readMode(normal) {
  const node = child(normal, 'infModal')?.children[0] ?? child(normal, 'rodo');
  return {
    modeFields: leaves(node),
    containers: all(node, 'detCont').map(each => ({
      number: texts(each).nCont,
      seals: allValues(each, 'lacre/nLacre'),
    })),
    railways: [...all(node, 'trafMut/ferroEnv'), ...all(node, 'ferroEnv')].map(readParty),
    vehicles: all(node, 'veic').map(each => ({
      ...texts(each),
      owner: readParty(child(each, 'prop')),
    })),
    charterTerms: texts(node),
    hazards: [...all(node, 'peri'), ...all(normal, 'peri')].map(each => ({
      ...texts(each),
      ...texts(each, 'infTotAP'),
    })),
    insurance: [...all(normal, 'seg'), ...all(node, 'seg')].map(each => ({
      ...texts(each),
      ...texts(each, 'infSeg'),
    })),
  };
}

/** A CT-e, simplified CT-e or CT-e OS. */
export function readTransport(info) {
  const ide = texts(info, 'ide');
  // A simplified CT-e has no infCTeNorm, and keeps the same groups one level up.
  const normal = child(info, 'infCTeNorm') ?? info;
  const extra = child(info, 'compl');
  const taxes = child(info, 'imp');
  const totals = { ...texts(taxes), ...texts(info, 'vPrest'), ...texts(info, 'total') };
  return {
    number: ide.nCT ?? '',
    issuedAt: ide.dhEmi ?? '',
    ide,
    route: allValues(info, 'ide/infPercurso/UFPer'),
    sender: readParty(child(info, 'rem')),
    dispatcher: readParty(child(info, 'exped')),
    receiver: readParty(child(info, 'receb')),
    recipient: readParty(child(info, 'dest')),
    ...readPayer(info),
    cargo: texts(normal, 'infCarga'),
    measures: allTexts(normal, 'infCarga/infQ'),
    service: { ...texts(normal, 'infServico'), ...texts(normal, 'infServico/infQ') },
    legs: children(info, 'det').map(each => ({ ...texts(each), position: each.attributes.nItem })),
    charges: [
      ...allTexts(info, 'vPrest/Comp'),
      ...children(info, 'det').flatMap(leg =>
        allTexts(leg, 'Comp').map(each => ({ ...each, leg: leg.attributes.nItem })),
      ),
    ],
    totals,
    total: totals.vTPrest,
    icms: variant(taxes, 'ICMS'),
    icmsAtDestination: texts(taxes, 'ICMSUFFim'),
    federalTaxes: texts(taxes, 'infTribFed'),
    reform: readReformTaxes(child(taxes, 'IBSCBS')),
    sources: readSources(info, normal),
    earlierDocuments: readEarlierDocuments(normal),
    relatedKeys: readRelatedKeys(info, normal),
    newVehicles: allTexts(normal, 'veicNovos'),
    ...readBilling(child(normal, 'cobr')),
    ...readMode(normal),
    extra: texts(extra),
    flow: { ...texts(extra, 'fluxo'), stops: allValues(extra, 'fluxo/pass/xPass') },
    schedule: Object.assign(
      {},
      ...(child(extra, 'Entrega')?.children.map(each => texts(each)) ?? []),
    ),
    globalizedNotes: texts(normal, 'infGlobalizado').xObs,
    remarks: readRemarks(extra, 'ObsCont'),
    fiscalRemarks: readRemarks(extra, 'ObsFisco'),
    qr: texts(info.parent, 'infCTeSupl').qrCodCTe,
  };
}
