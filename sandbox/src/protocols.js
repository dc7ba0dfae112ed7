import { createHash } from 'node:crypto';
import { ENVIRONMENT, outcome } from './reasons.js';
import { stamp } from './time.js';
import { NAMESPACES, toXml } from './xml.js';

export const SUFFIX = { nfe: 'NFe', cte: 'CTe' };

const C14N = 'http://www.w3.org/TR/2001/REC-xml-c14n-20010315';

/** The only algorithms that the schemas allow, in the order in which a signature names them. */
export const ALGORITHMS = [
  C14N,
  `${NAMESPACES.signature}rsa-sha1`,
  `${NAMESPACES.signature}enveloped-signature`,
  C14N,
  `${NAMESPACES.signature}sha1`,
];

/** The schemas demand a signature. Nobody signed what the sandbox invents, so this one is blank. */
export function blankSignature(id) {
  const [canonical, method, enveloped, , digest] = ALGORITHMS.map(Algorithm => ({
    $: { Algorithm },
  }));
  return {
    $: { xmlns: NAMESPACES.signature },
    SignedInfo: {
      CanonicalizationMethod: canonical,
      SignatureMethod: method,
      Reference: {
        $: { URI: `#${id}` },
        Transforms: { Transform: [enveloped, canonical] },
        DigestMethod: digest,
        DigestValue: '',
      },
    },
    SignatureValue: '',
    KeyInfo: { X509Data: { X509Certificate: '' } },
  };
}

/** A whole number below `bound` that is always the same for the same seed. */
export const drawn = (seed, bound) =>
  createHash('sha256').update(seed).digest().readUIntBE(0, 6) % bound;

export const protocolNumber = (organ, time, seed) =>
  `9${organ}${stamp(time).slice(2, 4)}${String(drawn(seed, 1e10)).padStart(10, '0')}`;

export function authorizationXml({ family, key, authorizedAt, nProt, digest, cStat }) {
  return toXml({
    [`prot${SUFFIX[family]}`]: {
      $: { versao: '4.00' },
      infProt: {
        ...ENVIRONMENT,
        [`ch${SUFFIX[family]}`]: key,
        dhRecbto: stamp(authorizedAt),
        nProt,
        digVal: digest,
        ...outcome(family, cStat),
      },
    },
  });
}

/** An event of the issuer's and its result, as consultations and feeds carry it. */
function issuerEventXml({ family, key, issuer }, { tpEvento, at, detail }) {
  const isNfe = family === 'nfe';
  const versao = isNfe ? '1.00' : '4.00';
  const cOrgao = key.slice(0, 2);
  const Id = `ID${tpEvento}${key}${isNfe ? '01' : '001'}`;
  const subject = { [`ch${SUFFIX[family]}`]: key };
  const infEvento = {
    $: { Id },
    cOrgao,
    tpAmb: ENVIRONMENT.tpAmb,
    ...issuer.id,
    ...subject,
    dhEvento: stamp(at),
    tpEvento,
    nSeqEvento: 1,
    verEvento: isNfe ? versao : null,
    detEvento: isNfe
      ? { $: { versao }, ...detail }
      : { $: { versaoEvento: versao }, evCancCTe: detail },
  };
  const result = {
    ...ENVIRONMENT,
    cOrgao,
    ...outcome(family, 135),
    ...subject,
    tpEvento,
    xEvento: detail.descEvento,
    nSeqEvento: 1,
    dhRegEvento: stamp(at),
    nProt: protocolNumber(cOrgao, at, Id),
  };
  return toXml({
    [`procEvento${SUFFIX[family]}`]: {
      $: { xmlns: NAMESPACES[family], versao },
      [isNfe ? 'evento' : 'eventoCTe']: { $: { versao }, infEvento, Signature: blankSignature(Id) },
      [isNfe ? 'retEvento' : 'retEventoCTe']: { $: { versao }, infEvento: result },
    },
  });
}

export const cancellationXml = document =>
  issuerEventXml(document, {
    tpEvento: 110111,
    at: document.cancelledAt,
    detail: {
      descEvento: 'Cancelamento',
      nProt: document.nProt,
      xJust: 'Cancelamento ficticio do sandbox',
    },
  });

/** Only an NF-e is ever corrected here. */
export const correctionXml = document =>
  issuerEventXml(document, {
    tpEvento: 110110,
    at: document.correctedAt,
    detail: {
      descEvento: 'Carta de Correcao',
      xCorrecao: 'Correção fictícia do sandbox: a entrega é na doca 2, e não na doca 1.',
      xCondUso:
        'A Carta de Correcao e disciplinada pelo paragrafo 1o-A do art. 7o do Convenio S/N, de 15 de dezembro de 1970',
    },
  });
