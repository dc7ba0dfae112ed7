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

/** The issuer's cancellation and its result, as consultations and feeds carry it. */
export function cancellationXml({ family, key, issuer, nProt, cancelledAt }) {
  const isNfe = family === 'nfe';
  const versao = isNfe ? '1.00' : '4.00';
  const cOrgao = key.slice(0, 2);
  const Id = `ID110111${key}${isNfe ? '01' : '001'}`;
  const subject = { [`ch${SUFFIX[family]}`]: key };
  const detail = { descEvento: 'Cancelamento', nProt, xJust: 'Cancelamento ficticio do sandbox' };
  const infEvento = {
    $: { Id },
    cOrgao,
    tpAmb: ENVIRONMENT.tpAmb,
    ...issuer.id,
    ...subject,
    dhEvento: stamp(cancelledAt),
    tpEvento: 110111,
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
    tpEvento: 110111,
    xEvento: 'Cancelamento',
    nSeqEvento: 1,
    dhRegEvento: stamp(cancelledAt),
    nProt: protocolNumber(cOrgao, cancelledAt, Id),
  };
  return toXml({
    [`procEvento${SUFFIX[family]}`]: {
      $: { xmlns: NAMESPACES[family], versao },
      [isNfe ? 'evento' : 'eventoCTe']: { $: { versao }, infEvento, Signature: blankSignature(Id) },
      [isNfe ? 'retEvento' : 'retEventoCTe']: { $: { versao }, infEvento: result },
    },
  });
}
