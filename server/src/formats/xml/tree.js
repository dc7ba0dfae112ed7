import { decodeBuffer } from 'encoding-sniffer';
import { SaxesParser } from 'saxes';
import { LIMITS, Refusal } from '#core';

export const decodeXml = bytes =>
  decodeBuffer(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), {
    defaultEncoding: 'UTF-8',
  });

/** Parses bytes or text into `{ name, attributes, children, text }` nodes, named without prefixes. */
export function parseXml(input) {
  if (input.length > LIMITS.xmlBytes) throw new Refusal('xml_too_large');
  const open = [{ children: [], text: '' }];
  const addText = text => (open[open.length - 1].text += text);
  const parser = new SaxesParser();
  parser.on('doctype', () => {
    throw new Refusal('xml_has_dtd');
  });
  parser.on('error', error => {
    throw new Refusal('xml_broken', { reason: error.message });
  });
  parser.on('opentag', ({ name, attributes }) => {
    if (open.length > LIMITS.xmlDepth) throw new Refusal('xml_too_deep');
    const node = { name: name.slice(name.indexOf(':') + 1), attributes, children: [], text: '' };
    open[open.length - 1].children.push(node);
    open.push(node);
  });
  parser.on('closetag', () => open.pop());
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.write((typeof input === 'string' ? input : decodeXml(input)).trimStart()).close();
  return open[0].children[0];
}

/** The node at a path of child names such as "emit/enderEmit", or undefined. */
export function child(node, path) {
  for (const name of path.split('/')) node = node?.children.find(each => each.name === name);
  return node;
}

export const children = (node, name) => node?.children.filter(each => each.name === name) ?? [];

/** The trimmed text at a path, or "". */
export const textAt = (node, path) => child(node, path)?.text.trim() ?? '';

/** The first node with this name at any depth, the node itself included. */
export function descendant(node, name) {
  if (!node || node.name === name) return node;
  for (const each of node.children) {
    const found = descendant(each, name);
    if (found) return found;
  }
  return undefined;
}
