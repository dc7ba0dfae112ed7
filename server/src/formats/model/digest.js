import { createHash } from 'node:crypto';
import { C14nCanonicalization, findAncestorNs } from 'xml-crypto';
import { parseDom } from '../xml/dom.js';
import { parseXml } from '../xml/tree.js';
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

function digestOf(element, ancestorNamespaces = []) {
  try {
    const canonical = new C14nCanonicalization().process(element, { ancestorNamespaces });
    return createHash('sha1').update(canonical).digest('base64');
  } catch {
    // What has no canonical form, such as an undeclared prefix, cannot have been signed.
    return 'none';
  }
}

/**
 * The digests that the issuer's signature would hold for this content: as saved, and with its
 * formatting undone. They are computed, since a forger can leave the signature's own in place.
 */
export function digestsOf(bytes) {
  const [content] = contentNodes(parseXml(bytes));
  const owner = parseDom(bytes);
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
