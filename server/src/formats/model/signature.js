import { createHash } from 'node:crypto';
import { DOMParser } from '@xmldom/xmldom';
import { C14nCanonicalization, SignedXml } from 'xml-crypto';
import { child, parseXml, textAt } from '../xml/tree.js';
import { isNamespace, sourceOf } from '../xml/write.js';
import { contentsOf } from './document.js';

// The signature library gets our own tree written out, so that it judges exactly what we read.

function domOf(source) {
  const errorHandler = () => {
    throw new SyntaxError('Not well formed');
  };
  return new DOMParser({ errorHandler }).parseFromString(source, 'text/xml').documentElement;
}

/** Undoes what editors, browsers and accounting software do on saving: spacing and prefixes. */
const tidied = ({ name, attributes, children, text }) => ({
  tag: name,
  attributes: Object.fromEntries(Object.entries(attributes).filter(([key]) => !isNamespace(key))),
  children: children.map(tidied),
  before: '',
  text: children.length ? '' : text.trim(),
});

function digestOf(source) {
  try {
    const canonical = new C14nCanonicalization().process(domOf(source), {});
    return createHash('sha1').update(canonical).digest('base64');
  } catch {
    // What has no canonical form, such as an undeclared prefix, cannot have been signed.
    return 'none';
  }
}

/** Against the certificate in the file. That the content is true is for the digest to show. */
function isSigned(content) {
  const signature = child(content.parent, 'Signature');
  const certificate = textAt(signature, 'KeyInfo/X509Data/X509Certificate');
  if (!certificate) return false;
  try {
    const publicCert = `-----BEGIN CERTIFICATE-----\n${certificate}\n-----END CERTIFICATE-----`;
    const checker = new SignedXml({ publicCert });
    checker.loadSignature(sourceOf(signature));
    return (
      checker.checkSignature(sourceOf(content.parent)) &&
      checker.getReferences().some(({ uri }) => uri === `#${content.attributes.Id}`)
    );
  } catch {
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
  const sources = new Set([sourceOf(content), sourceOf(tidied(content), namespace)]);
  return { digests: [...sources].map(digestOf), isSigned: isSigned(content) };
}
