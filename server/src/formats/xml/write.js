import { XML_NAME } from './tree.js';

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
const escaping = pattern => text =>
  text.replace(pattern, each => ENTITIES[each] ?? `&#${each.charCodeAt(0)};`);
const escapeText = escaping(/[&<>\r]/g);
const escapeValue = escaping(/[&<"\t\n\r]/g);

export const isNamespace = name => name === 'xmlns' || name.startsWith('xmlns:');

const namespacesAt = node =>
  node
    ? {
        ...namespacesAt(node.parent),
        ...Object.fromEntries(
          Object.entries(node.attributes).filter(([name]) => isNamespace(name)),
        ),
      }
    : {};

function write({ tag, children, text }, attributes) {
  let xml = `<${tag}`;
  for (const [name, value] of Object.entries(attributes)) {
    if (XML_NAME.test(name)) xml += ` ${name}="${escapeValue(value)}"`;
  }
  xml += '>';
  for (const each of children) xml += escapeText(each.before) + write(each, each.attributes);
  return `${xml}${escapeText(text)}</${tag}>`;
}

/**
 * A parsed element as well-formed XML that stands alone: with its spacing and the namespaces that
 * it inherits, so that a signature over it still holds. `xmlns` is the default where it has none.
 */
export const sourceOf = (node, xmlns) =>
  write(node, { ...(xmlns && { xmlns }), ...namespacesAt(node.parent), ...node.attributes });
