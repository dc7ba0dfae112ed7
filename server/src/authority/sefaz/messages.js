import { SignedXml } from 'xml-crypto';
import { brasiliaTime, EVENT_CODES, STATE_CODES } from '#core';
import { NAMESPACES, SUFFIX } from './services.js';

const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
const C14N = 'http://www.w3.org/TR/2001/REC-xml-c14n-20010315';
const DSIG = 'http://www.w3.org/2000/09/xmldsig#';
const NATIONAL_ORGAN = '91';

const MANIFESTATION_NAMES = {
  [EVENT_CODES.confirmed]: 'Confirmacao da Operacao',
  [EVENT_CODES.aware]: 'Ciencia da Operacao',
  [EVENT_CODES.unknown]: 'Desconhecimento da Operacao',
  [EVENT_CODES.not_performed]: 'Operacao nao Realizada',
};

/** Text elements in the order given, with nothing between them. A null one is left out. */
const fields = values =>
  Object.entries(values)
    .filter(([, value]) => value != null)
    .map(([name, value]) => `<${name}>${`${value}`.replace(/[&<>]/g, c => ESCAPES[c])}</${name}>`)
    .join('');

const versioned = (family, name, version, content) =>
  `<${name} xmlns="${NAMESPACES[family]}" versao="${version}">${content}</${name}>`;

/** Each request's root element and version. */
const ROOTS = {
  nfe: {
    consult: ['consSitNFe', '4.00'],
    distribution: ['distDFeInt', '1.01'],
    event: ['envEvento', '1.00'],
  },
  cte: {
    consult: ['consSitCTe', '4.00'],
    distribution: ['distDFeInt', '1.00'],
    event: ['eventoCTe', '4.00'],
  },
};

const message = (family, purpose, content) => versioned(family, ...ROOTS[family][purpose], content);

export const emptyMessage = (family, purpose) => message(family, purpose, '');

export const consultMessage = (family, tpAmb, key) =>
  message(family, 'consult', fields({ tpAmb, xServ: 'CONSULTAR', [`ch${SUFFIX[family]}`]: key }));

function distributionQuery({ accessKey, nsu, afterNsu }) {
  const padded = number => String(number).padStart(15, '0');
  if (accessKey) return `<consChNFe>${fields({ chNFe: accessKey })}</consChNFe>`;
  if (nsu) return `<consNSU>${fields({ NSU: padded(nsu) })}</consNSU>`;
  return `<distNSU>${fields({ ultNSU: padded(afterNsu) })}</distNSU>`;
}

/** Asks for one `accessKey`, one `nsu`, or the lot `afterNsu` (NT 2014.002, NT 2015.002). */
export function distributionMessage(family, tpAmb, company, query) {
  const asker = fields({ tpAmb, cUFAutor: STATE_CODES[company.uf], CNPJ: company.cnpj });
  return message(family, 'distribution', asker + distributionQuery(query));
}

/** The schemas fix these algorithms, SHA-1 included. */
function signed(xml, { key, cert }) {
  const signer = new SignedXml({
    privateKey: key,
    publicCert: cert,
    canonicalizationAlgorithm: C14N,
    signatureAlgorithm: `${DSIG}rsa-sha1`,
  });
  signer.addReference({
    xpath: "/*/*[local-name()='infEvento']",
    transforms: [`${DSIG}enveloped-signature`, C14N],
    digestAlgorithm: `${DSIG}sha1`,
  });
  signer.computeSignature(xml);
  return signer.getSignedXml();
}

const eventId = ({ code, accessKey, sequence }, digits) =>
  `ID${code}${accessKey}${String(sequence).padStart(digits, '0')}`;

const eventFacts = ({ code, sequence, now }) =>
  fields({ dhEvento: `${brasiliaTime(now)}-03:00`, tpEvento: code, nSeqEvento: sequence });

/** NT 2020.001. */
function manifestation(tpAmb, event) {
  const { cnpj, accessKey, code, justification } = event;
  const detail = fields({ descEvento: MANIFESTATION_NAMES[code], xJust: justification });
  const info = [
    fields({ cOrgao: NATIONAL_ORGAN, tpAmb, CNPJ: cnpj, chNFe: accessKey }),
    eventFacts(event),
    fields({ verEvento: '1.00' }),
    `<detEvento versao="1.00">${detail}</detEvento>`,
  ].join('');
  return versioned(
    'nfe',
    'evento',
    '1.00',
    `<infEvento Id="${eventId(event, 2)}">${info}</infEvento>`,
  );
}

/** CT-e taxpayer manual 4.00, section 6.5. The name has no accents because MT refuses them. */
function disagreement(tpAmb, event) {
  const { cnpj, accessKey, justification } = event;
  const detail = fields({
    descEvento: 'Prestacao do Servico em Desacordo',
    indDesacordoOper: 1,
    xObs: justification,
  });
  const info = [
    fields({ cOrgao: accessKey.slice(0, 2), tpAmb, CNPJ: cnpj, chCTe: accessKey }),
    eventFacts(event),
    `<detEvento versaoEvento="4.00"><evPrestDesacordo>${detail}</evPrestDesacordo></detEvento>`,
  ].join('');
  return message('cte', 'event', `<infEvento Id="${eventId(event, 3)}">${info}</infEvento>`);
}

/** The signed event, the `payload` that carries it, and `withResult` for the file that is kept. */
export function eventMessage(family, tpAmb, identity, event) {
  const isNfe = family === 'nfe';
  const xml = signed(isNfe ? manifestation(tpAmb, event) : disagreement(tpAmb, event), identity);
  const [root, version] = isNfe ? ['procEventoNFe', '1.00'] : ['procEventoCTe', '4.00'];
  return {
    payload: isNfe ? message(family, 'event', fields({ idLote: event.now }) + xml) : xml,
    withResult: result =>
      `<?xml version="1.0" encoding="UTF-8"?>${versioned(family, root, version, xml + result)}`,
  };
}
