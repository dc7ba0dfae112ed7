import { hash, verify, X509Certificate } from 'node:crypto';
import { child, parseXml, textAt } from '../xml/tree.js';
import { isNamespace, sourceOf } from '../xml/write.js';
import { contentsOf } from './document.js';

/** Undoes what editors, browsers and accounting software do on saving: spacing and prefixes. */
const tidied = ({ name, attributes, children, text }) => ({
  tag: name,
  attributes: Object.fromEntries(Object.entries(attributes).filter(([key]) => !isNamespace(key))),
  children: children.map(tidied),
  before: '',
  text: children.length ? '' : text.trim(),
});

const digestOf = source => hash('sha1', source, 'base64');

/**
 * Every one of these layouts fixes RSA-SHA1 over one reference. The certificate is the file's own:
 * that the content is true is for the authority's digest to show.
 */
function isSigned(content, digest) {
  const signature = child(content.parent, 'Signature');
  const info = child(signature, 'SignedInfo');
  const bytesAt = path => Buffer.from(textAt(signature, path), 'base64');
  if (textAt(info, 'Reference/DigestValue') !== digest) return false;
  try {
    const { publicKey } = new X509Certificate(bytesAt('KeyInfo/X509Data/X509Certificate'));
    return verify('sha1', Buffer.from(sourceOf(info)), publicKey, bytesAt('SignatureValue'));
  } catch {
    // The certificate is missing or damaged.
    return false;
  }
}

/**
 * The `digests` that the issuer's signature would hold for this content, as saved and with its
 * formatting undone, and whether its signature verifies. The digests are computed, since a forger
 * can leave the signature's own in place.
 */
export function examine(bytes) {
  const [content] = contentsOf(parseXml(bytes));
  if (!content) return { digests: ['none'], isSigned: false };
  const namespace = `http://www.portalfiscal.inf.br/${content.name === 'infCte' ? 'cte' : 'nfe'}`;
  const digests = [sourceOf(content), sourceOf(tidied(content), namespace)].map(digestOf);
  return { digests, isSigned: isSigned(content, digests[0]) };
}
