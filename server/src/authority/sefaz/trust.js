import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { rootCertificates } from 'node:tls';
import { SetupError } from '../../base/setupError.js';

const ROOT_ADDRESS = 'https://acraiz.icpbrasil.gov.br/credenciadas/RAIZ/ICP-Brasilv10.crt';
const ROOT_FINGERPRINT = '6E0BFF069A26994C15DE2C4888CC54AF84882E5495B7FBF66BE9CCFFEC7489F6'
  .match(/../g)
  .join(':');

const refusal = problem =>
  new SetupError(
    [
      `${problem} Most Sefaz servers are signed by the ICP-Brasil root v10, which Node does not include.`,
      `Download it from ${ROOT_ADDRESS} and set AUTHORITY_CA_FILE to its path.`,
      'Check it first with: openssl x509 -in ICP-Brasilv10.crt -noout -fingerprint -sha256',
      `The fingerprint must be ${ROOT_FINGERPRINT}`,
    ].join('\n'),
  );

function certificatesIn(file) {
  try {
    const bytes = readFileSync(file);
    const blocks = bytes.toString().match(/-----BEGIN CERTIFICATE-[^]+?END CERTIFICATE-----/g);
    return (blocks ?? [bytes]).map(each => new X509Certificate(each));
  } catch {
    throw refusal('AUTHORITY_CA_FILE is not a readable certificate file.');
  }
}

/** The host's roots and Node's own: the national services use public authorities. */
export function trustedRoots({ AUTHORITY, AUTHORITY_CA_FILE }, log) {
  if (!AUTHORITY_CA_FILE) throw refusal(`AUTHORITY=${AUTHORITY} needs AUTHORITY_CA_FILE.`);
  const roots = certificatesIn(AUTHORITY_CA_FILE);
  if (!roots.some(root => root.fingerprint256 === ROOT_FINGERPRINT)) {
    log.warn({ expected: ROOT_FINGERPRINT }, 'AUTHORITY_CA_FILE lacks the ICP-Brasil root v10');
  }
  return [...roots.map(String), ...rootCertificates];
}
