import { X509Certificate } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { isIP } from 'node:net';
import os from 'node:os';
import path from 'node:path';
import bwip from 'bwip-js';
import { makeServerIdentity } from '../../../sandbox/src/certificates.js';
import { isEveryAddress } from '../api/listen.js';
import { SetupError } from '../base/setupError.js';

const QUIET_ZONE = 2;

/** The addresses at which a phone may reach this computer, home and office ranges first. */
export function lanAddresses(host, interfaces = os.networkInterfaces()) {
  if (!isEveryAddress(host)) return [host];
  const rank = address => [/^192\.168\./, /^10\./, /./].findIndex(range => range.test(address));
  const addresses = Object.values(interfaces)
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address)
    .sort((a, b) => rank(a) - rank(b));
  if (addresses.length) return addresses;
  throw new SetupError('This computer is on no network, so --lan has no address to offer.');
}

function covers(file, hosts) {
  const certificate = existsSync(file) && new X509Certificate(readFileSync(file));
  return (
    certificate &&
    Date.parse(certificate.validTo) > Date.now() &&
    hosts.every(host => (isIP(host) ? certificate.checkIP(host) : certificate.checkHost(host)))
  );
}

/**
 * A browser opens the camera only over HTTPS. The self-signed certificate is kept for as long as
 * it fits, so that a phone is asked to accept it once.
 */
export async function withLanCertificate(settings, addresses) {
  if (settings.TLS_CERT_FILE) return settings;
  const file = path.join(settings.DATA_DIR, 'lan.pem');
  const hosts = [...new Set([...addresses, '127.0.0.1', 'localhost'])];
  if (!covers(file, hosts)) {
    const { key, cert } = await makeServerIdentity({ commonName: 'taxdocs', hosts, days: 365 });
    mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
    writeFileSync(file, cert + key, { mode: 0o600 });
  }
  return { ...settings, TLS_CERT_FILE: file, TLS_KEY_FILE: file };
}

/** Two rows of modules to a line, in black on white whatever the terminal's own colours. */
export function terminalQrCode(text) {
  const [{ pixs, pixx: size }] = bwip.raw('qrcode', text, {});
  const span = Array.from({ length: size + 2 * QUIET_ZONE }, (_, index) => index - QUIET_ZONE);
  const dark = (x, y) => (x >= 0 && x < size && pixs[y * size + x]) || 0;
  return span
    .filter((_, index) => index % 2 === 0)
    .map(y => span.map(x => ' ▀▄█'[dark(x, y) + 2 * dark(x, y + 1)]).join(''))
    .map(line => `\x1b[30;107m${line}\x1b[0m`)
    .join('\n');
}
