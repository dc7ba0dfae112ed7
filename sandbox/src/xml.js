import { DOMParser } from '@xmldom/xmldom';

export const NAMESPACES = {
  nfe: 'http://www.portalfiscal.inf.br/nfe',
  cte: 'http://www.portalfiscal.inf.br/cte',
  soap: 'http://www.w3.org/2003/05/soap-envelope',
  signature: 'http://www.w3.org/2000/09/xmldsig#',
};

const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
const escapeText = value => String(value).replace(/[&<>"]/g, character => ESCAPES[character]);

/**
 * Writes an object as elements, in key order. An array repeats its element, `$` holds attributes,
 * `_` holds ready-made markup, and null leaves the element out.
 */
export function toXml(fields) {
  let xml = '';
  for (const name in fields) if (name !== '$') xml += element(name, fields[name]);
  return xml;
}

function element(name, value) {
  if (value == null) return '';
  if (Array.isArray(value)) return value.map(each => element(name, each)).join('');
  if (name === '_') return value;
  if (typeof value !== 'object') return `<${name}>${escapeText(value)}</${name}>`;
  let attributes = '';
  for (const key in value.$) attributes += ` ${key}="${escapeText(value.$[key])}"`;
  return `<${name}${attributes}>${toXml(value)}</${name}>`;
}

/** The root element, or null when the text is not well-formed XML. */
export function readXml(text) {
  if (text.includes('<!DOCTYPE')) return null;
  let broken = false;
  const parser = new DOMParser({ errorHandler: () => (broken = true) });
  const root = parser.parseFromString(text, 'text/xml')?.documentElement;
  return broken ? null : (root ?? null);
}

export const elementsOf = node => Array.from(node?.childNodes ?? []).filter(n => n.nodeType === 1);

export const at = (node, path) =>
  path.split('/').reduce((from, name) => elementsOf(from).find(n => n.localName === name), node);

export const valueAt = (node, path) => at(node, path)?.textContent ?? null;

export const findAll = (node, name) => Array.from(node.getElementsByTagNameNS('*', name));

/** Whether the children are exactly these, in this order: "tpAmb cUFAutor? CNPJ (a|b)". */
export function hasShape(node, shape) {
  const pattern = shape.replace(/\w+/g, '(?:<$&>)').replaceAll(' ', '');
  const names = elementsOf(node).map(each => `<${each.localName}>`);
  return Boolean(node) && new RegExp(`^${pattern}$`).test(names.join(''));
}
