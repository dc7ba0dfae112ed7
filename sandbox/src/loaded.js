import { protocolNumber } from './protocols.js';
import { at, findAll, readXml, valueAt } from './xml.js';

const taxIdOf = node => valueAt(node, 'CNPJ') ?? valueAt(node, 'CPF');

const CTE_PARTIES = ['rem', 'exped', 'receb', 'dest'];

function tomadorOf(info) {
  const role = valueAt(info, 'ide/toma3/toma') ?? valueAt(info, 'ide/toma03/toma');
  return taxIdOf(at(info, CTE_PARTIES[role] ?? 'ide/toma4') ?? at(info, 'toma'));
}

/** The facts of an issuer's XML, which the authority then holds as it was signed. */
export function readIssuedDocument(xml, { authorizedAt, now }) {
  const root = readXml(xml);
  const [info] = root ? [...findAll(root, 'infNFe'), ...findAll(root, 'infCte')].filter(hasId) : [];
  if (!info) throw new Error('The sandbox loads only the XML of an NF-e, NFC-e, CT-e or CT-e OS');
  const family = info.localName === 'infNFe' ? 'nfe' : 'cte';
  const key = info.getAttribute('Id').slice(3);
  const [protocol] = findAll(root, 'infProt');
  const received = authorizedAt ?? (Date.parse(valueAt(protocol, 'dhRecbto')) || now);
  const tomador = family === 'cte' ? tomadorOf(info) : null;
  const parties = family === 'cte' ? CTE_PARTIES : ['transp/transporta'];
  const readers = [...parties.map(path => at(info, path)), ...findAll(info, 'autXML')].map(taxIdOf);
  return {
    key,
    family,
    xml,
    hasProtocol: Boolean(protocol),
    issuer: {
      id: { [at(info, 'emit/CPF') ? 'CPF' : 'CNPJ']: taxIdOf(at(info, 'emit')) },
      name: valueAt(info, 'emit/xNome'),
      registration: valueAt(info, 'emit/IE') ?? '',
    },
    recipient: taxIdOf(at(info, 'dest')),
    tomador,
    readers: [...new Set([...readers, tomador].filter(Boolean))],
    total: valueAt(info, 'total/ICMSTot/vNF'),
    direction: valueAt(info, 'ide/tpNF'),
    issuedAt: Math.min(Date.parse(valueAt(info, 'ide/dhEmi')) || received, received),
    authorizedAt: received,
    cancelledAt: null,
    nProt: valueAt(protocol, 'nProt') ?? protocolNumber(key.slice(0, 2), received, key),
    digest: valueAt(protocol, 'digVal') ?? findAll(root, 'DigestValue')[0]?.textContent ?? null,
    cStat: Number(valueAt(protocol, 'cStat') ?? 100),
  };
}

const hasId = node => node.hasAttribute('Id');
