import https from 'node:https';
import { text } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import forge from 'node-forge';
import { SignedXml } from 'xml-crypto';
import { makeTestCertificate } from '../src/index.js';
import { ALGORITHMS } from '../src/protocols.js';
import { SERVICES } from '../src/services/index.js';
import { stamp } from '../src/time.js';
import { NAMESPACES, toXml } from '../src/xml.js';

const MANIFESTATIONS = {
  210210: 'Ciencia da Operacao',
  210200: 'Confirmacao da Operacao',
  210220: 'Desconhecimento da Operacao',
  210240: 'Operacao nao Realizada',
};

/** A CNPJ with the PEM key and certificate out of its test .pfx. */
export async function makeHolder(cnpj, options) {
  const { pfx, password } = await makeTestCertificate({ cnpj, ...options });
  const file = forge.pkcs12.pkcs12FromAsn1(forge.asn1.fromDer(pfx.toString('latin1')), password);
  const bags = file.safeContents.flatMap(({ safeBags }) => safeBags);
  return {
    cnpj,
    key: forge.pki.privateKeyToPem(bags.find(bag => bag.key).key),
    cert: forge.pki.certificateToPem(bags.find(bag => bag.cert).cert),
  };
}

function sign(xml, { key, cert }) {
  const [canonicalizationAlgorithm, signatureAlgorithm, enveloped, , digestAlgorithm] = ALGORITHMS;
  const signer = new SignedXml({
    privateKey: key,
    publicCert: cert,
    canonicalizationAlgorithm,
    signatureAlgorithm,
  });
  const transforms = [enveloped, canonicalizationAlgorithm];
  signer.addReference({ xpath: "//*[local-name()='infEvento']", transforms, digestAlgorithm });
  signer.computeSignature(xml);
  return signer.getSignedXml();
}

function readReply(status, body) {
  const last = name => [...body.matchAll(new RegExp(`<${name}>([^<]*)`, 'g'))].at(-1)?.[1];
  const codes = [...body.matchAll(/<cStat>(\d+)/g)].map(match => Number(match[1]));
  return {
    status,
    payload: /<(ret\w+) .*<\/\1>/s.exec(body)?.[0],
    cStat: codes[0] === 128 ? codes[1] : codes[0],
    last: Number(last('ultNSU')),
    items: [...body.matchAll(/<docZip[^>]*>([^<]*)/g)].map(match =>
      gunzipSync(Buffer.from(match[1], 'base64')).toString(),
    ),
  };
}

/** A bare client whose every request can be spoiled through `edit`, `host` and `contentType`. */
export function clientOf(sandbox, holder, clock) {
  const { cnpj, key, cert } = holder;

  function call(name, fields, { host = 'AN', edit = xml => xml, contentType } = {}) {
    const { family, method, wrappers, root, version } = SERVICES[name];
    const xmlns = `${NAMESPACES[family]}/wsdl/${name}`;
    const $ = { xmlns: NAMESPACES[family], versao: version };
    const payload = typeof fields === 'string' ? fields : toXml({ [root]: { $, ...fields } });
    const Body = wrappers.reduceRight((inner, each) => ({ [each]: { $: { xmlns }, ...inner } }), {
      _: edit(payload),
    });
    const body = toXml({ 's:Envelope': { $: { 'xmlns:s': NAMESPACES.soap }, 's:Body': Body } });
    const action = `application/soap+xml; charset=utf-8; action="${xmlns}/${method}"`;
    const headers = { 'content-type': contentType ?? action };
    const options = { method: 'POST', ca: sandbox.ca, key, cert, headers, agent: false };
    return new Promise((resolve, reject) => {
      https
        .request(`${sandbox.url}/${host}/${name}`, options, async response =>
          resolve(readReply(response.statusCode, await text(response))),
        )
        .on('error', reject)
        .end(body);
    });
  }

  const distribute = (name, query, options) =>
    call(name, { tpAmb: 2, cUFAutor: 35, CNPJ: options?.cnpj ?? cnpj, ...query }, options);

  function event(root, versao, family, Id, fields) {
    const $ = { xmlns: NAMESPACES[family], versao };
    return sign(toXml({ [root]: { $, infEvento: { $: { Id }, ...fields } } }), holder);
  }

  return {
    consult(accessKey, options) {
      const isNfe = ['55', '65'].includes(accessKey.slice(20, 22));
      const fields = { tpAmb: 2, xServ: 'CONSULTAR', [isNfe ? 'chNFe' : 'chCTe']: accessKey };
      const name = isNfe ? 'NFeConsultaProtocolo4' : 'CTeConsultaV4';
      return call(name, fields, { host: 'SP', ...options });
    },
    fetch: (chNFe, options) => distribute('NFeDistribuicaoDFe', { consChNFe: { chNFe } }, options),
    feed: (family, after) =>
      distribute(`${family}DistribuicaoDFe`, {
        distNSU: { ultNSU: String(after).padStart(15, '0') },
      }),
    manifest(chNFe, type, { sequence = 1, xJust, fields, ...options } = {}) {
      const signed = event('evento', '1.00', 'nfe', `ID${type}${chNFe}0${sequence}`, {
        cOrgao: 91,
        tpAmb: 2,
        CNPJ: cnpj,
        chNFe,
        dhEvento: stamp(clock.now()),
        tpEvento: type,
        nSeqEvento: sequence,
        verEvento: '1.00',
        detEvento: { $: { versao: '1.00' }, descEvento: MANIFESTATIONS[type], xJust },
        ...fields,
      });
      return call('NFeRecepcaoEvento4', { idLote: 1, _: signed }, options);
    },
    disagree(chCTe, { xObs = 'Valor do frete acima do combinado', fields, ...options } = {}) {
      const descEvento = 'Prestacao do Servico em Desacordo';
      const signed = event('eventoCTe', '4.00', 'cte', `ID610110${chCTe}001`, {
        cOrgao: chCTe.slice(0, 2),
        tpAmb: 2,
        CNPJ: cnpj,
        chCTe,
        dhEvento: stamp(clock.now()),
        tpEvento: 610110,
        nSeqEvento: 1,
        detEvento: {
          $: { versaoEvento: '4.00' },
          evPrestDesacordo: { descEvento, indDesacordoOper: 1, xObs },
        },
        ...fields,
      });
      return call('CTeRecepcaoEventoV4', signed, { host: 'SP', ...options });
    },
  };
}
