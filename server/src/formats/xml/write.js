import { XML_NAME } from './tree.js';

// Canonical XML 1.0, written from our own tree so that a digest covers exactly what was read.
// xml-crypto needs a second parse into a DOM, and takes half a second over a note of 990 items.

const ENTITIES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '\t': '&#x9;',
  '\n': '&#xA;',
  '\r': '&#xD;',
};
const escaping = pattern => text => text && text.replace(pattern, each => ENTITIES[each]);
const escapeText = escaping(/[&<>\r]/g);
const escapeValue = escaping(/[&<"\t\n\r]/g);

export const isNamespace = name => name === 'xmlns' || name.startsWith('xmlns:');

const namespacesAmong = attributes =>
  Object.fromEntries(Object.entries(attributes).filter(([name]) => isNamespace(name)));

const namespacesAt = node =>
  node ? { ...namespacesAt(node.parent), ...namespacesAmong(node.attributes) } : {};

/** Namespaces come first, and then attributes by their namespace and their name. */
function rankOf(name, scope) {
  if (isNamespace(name)) return `0${name}`;
  const [local, prefix] = name.split(':').reverse();
  return `1${prefix ? scope[`xmlns:${prefix}`] : ''} ${local}`;
}

function write({ tag, children, text }, attributes, outerScope) {
  const names = Object.keys(attributes).filter(
    name => XML_NAME.test(name) && !(isNamespace(name) && outerScope[name] === attributes[name]),
  );
  const scope = names.some(isNamespace)
    ? { ...outerScope, ...namespacesAmong(attributes) }
    : outerScope;
  let xml = `<${tag}`;
  for (const name of names.sort((a, b) => (rankOf(a, scope) < rankOf(b, scope) ? -1 : 1))) {
    xml += ` ${name}="${escapeValue(attributes[name])}"`;
  }
  xml += '>';
  for (const each of children) xml += escapeText(each.before) + write(each, each.attributes, scope);
  return `${xml}${escapeText(text)}</${tag}>`;
}

/**
 * A parsed element as XML that stands alone: with its spacing and the namespaces that it inherits,
 * so that a signature over it still holds. `xmlns` is the default where it has none.
 */
export function sourceOf(node, xmlns) {
  const inherited = { ...(xmlns && { xmlns }), ...namespacesAt(node.parent) };
  return write(node, { ...inherited, ...node.attributes }, { xmlns: '' });
}
