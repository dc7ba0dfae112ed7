import { generateKeyPair, randomBytes } from 'node:crypto';
import { isIP } from 'node:net';
import { promisify } from 'node:util';
import forge from 'node-forge';
import { DAY } from './time.js';

const { asn1, pki } = forge;
const CNPJ_OID = '2.16.76.1.3.3';
const CNPJ_OID_BYTES = Buffer.from(asn1.oidToDer(CNPJ_OID).getBytes(), 'latin1');

export const makeKeyPair = () => promisify(generateKeyPair)('rsa', { modulusLength: 2048 });

async function selfSigned({ commonName, validUntil, extensions, keyPair = makeKeyPair() }) {
  const { privateKey } = await keyPair;
  const key = pki.privateKeyFromPem(privateKey.export({ type: 'pkcs1', format: 'pem' }));
  const subject = [
    { name: 'countryName', value: 'BR' },
    { name: 'organizationName', value: 'Sandbox sem valor legal' },
    { name: 'commonName', value: commonName, valueTagClass: asn1.Type.UTF8 },
  ];
  const certificate = pki.createCertificate();
  certificate.publicKey = pki.setRsaPublicKey(key.n, key.e);
  certificate.serialNumber = `01${randomBytes(8).toString('hex')}`;
  certificate.validity.notBefore = new Date(Math.min(Date.now(), validUntil) - 365 * DAY);
  certificate.validity.notAfter = new Date(validUntil);
  certificate.setSubject(subject);
  certificate.setIssuer(subject);
  certificate.setExtensions(extensions);
  certificate.sign(key, forge.md.sha256.create());
  return { key, certificate };
}

/** A self-signed key and certificate, as PEM, for an HTTPS server at these names or addresses. */
export async function makeServerIdentity({ commonName, hosts, days }) {
  const altNames = hosts.map(host =>
    isIP(host) ? { type: 7, ip: host } : { type: 2, value: host },
  );
  const { key, certificate } = await selfSigned({
    commonName,
    validUntil: Date.now() + days * DAY,
    extensions: [
      { name: 'subjectAltName', altNames },
      { name: 'extKeyUsage', serverAuth: true },
    ],
  });
  return { key: pki.privateKeyToPem(key), cert: pki.certificateToPem(certificate) };
}

function cnpjAltName(cnpj) {
  const { UNIVERSAL, CONTEXT_SPECIFIC } = asn1.Class;
  const otherName = asn1.create(CONTEXT_SPECIFIC, 0, true, [
    asn1.create(UNIVERSAL, asn1.Type.OID, false, asn1.oidToDer(CNPJ_OID).getBytes()),
    asn1.create(CONTEXT_SPECIFIC, 0, true, [
      asn1.create(UNIVERSAL, asn1.Type.OCTETSTRING, false, cnpj),
    ]),
  ]);
  return { id: '2.5.29.17', value: asn1.create(UNIVERSAL, asn1.Type.SEQUENCE, true, [otherName]) };
}

/** A self-signed .pfx shaped like an e-CNPJ A1. `cipher` is "3des" or "aes256". */
export async function makeTestCertificate({
  cnpj,
  name = 'Empresa de teste',
  validUntil = Date.now() + 365 * DAY,
  password = randomBytes(12).toString('base64url'),
  cipher = '3des',
  keyPair,
}) {
  const { key, certificate } = await selfSigned({
    keyPair,
    commonName: `${name.toUpperCase().slice(0, 49).toWellFormed()}:${cnpj}`,
    validUntil: new Date(validUntil).getTime(),
    extensions: [
      { name: 'keyUsage', digitalSignature: true, nonRepudiation: true, keyEncipherment: true },
      { name: 'extKeyUsage', clientAuth: true, emailProtection: true },
      cnpjAltName(cnpj),
    ],
  });
  const file = forge.pkcs12.toPkcs12Asn1(key, certificate, password, { algorithm: cipher });
  return { pfx: Buffer.from(asn1.toDer(file).getBytes(), 'latin1'), password };
}

/** The CNPJ of a node:crypto X509Certificate, which does not decode that alternative name. */
export function holderOf(certificate) {
  const found = certificate.raw.indexOf(CNPJ_OID_BYTES);
  // Two tags and their lengths lie between the OID and the 14 characters.
  const start = found + CNPJ_OID_BYTES.length + 4;
  if (found >= 0) return certificate.raw.toString('latin1', start, start + 14);
  return /^CN=.*:([A-Z0-9]{14})$/m.exec(certificate.subject)?.[1] ?? null;
}

export const hasExpired = (certificate, now) => Date.parse(certificate.validTo) < now;
