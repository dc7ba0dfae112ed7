import { createHash } from 'node:crypto';
import { DOMParser } from '@xmldom/xmldom';
import { C14nCanonicalization, findAncestorNs } from 'xml-crypto';
import { decodeXml, parseXml } from '../xml/tree.js';
import { contentNodes } from './readXml.js';

const XMLNS = /^xmlns(:|$)/;

/** Undoes what editors and accounting software do on saving: indentation and namespace prefixes. */
function tidyCopy(owner, node, namespace) {
  const element = owner.createElementNS(namespace, node.name);
  for (const [name, value] of Object.entries(node.attributes)) {
    if (!XMLNS.test(name)) element.setAttribute(name, value);
  }
  const text = node.text.trim();
  if (text) element.appendChild(owner.createTextNode(text));
  for (const each of node.children) element.appendChild(tidyCopy(owner, each, namespace));
  return element;
}

const digestOf = (element, ancestorNamespaces = []) =>
  createHash('sha1')
    .update(new C14nCanonicalization().process(element, { ancestorNamespaces }))
    .digest('base64');

/**
 * The digests that the issuer's signature would hold for this content: as saved, and with its
 * formatting undone. They are computed, since a forger can leave the signature's own in place.
 */
export function digestsOf(bytes) {
  const [content] = contentNodes(parseXml(bytes));
  const owner = new DOMParser().parseFromString(decodeXml(bytes).trimStart(), 'text/xml');
  const { parentNode: saved } = Array.from(owner.getElementsByTagNameNS('*', 'ide')).find(
    ide => ide.parentNode.localName === content.name,
  );
  const inherited = findAncestorNs(
    owner,
    `//*[local-name()='${content.name}'][*[local-name()='ide']]`,
  );
  const namespace = `http://www.portalfiscal.inf.br/${content.name === 'infCte' ? 'cte' : 'nfe'}`;
  return [digestOf(saved, inherited), digestOf(tidyCopy(owner, content, namespace))];
}
