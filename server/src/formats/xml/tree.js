import { decodeBuffer } from 'encoding-sniffer';
import { Parser } from 'htmlparser2';
import { chardet } from 'jschardet';
import { LIMITS, Refusal } from '#core';

// Left to choose among all encodings, or from the head of a file alone, the detector is often wrong.
const DETECTION = { includeEncodings: ['utf-8', 'windows-1252'], maxBytes: LIMITS.xmlBytes };

/** Labels lie, so the bytes decide, and the sniffer looks only for UTF-16's first few. */
export const decodeXml = bytes =>
  decodeBuffer(bytes, {
    userEncoding: chardet.detect(bytes, DETECTION).encoding,
    defaultEncoding: 'UTF-8',
    maxBytes: 8,
  });

/** What fails this, such as an address in angle brackets, is rubbish and no tag. */
export const XML_NAME = /^[A-Za-z_][\w.:-]*$/;

/** Nor is the spacing of a web page or an email that the XML was copied from. */
const HTML_SPACING = new Set(['html', 'body', 'meta', 'pre', 'p', 'br', 'BR', 'hr']);

const broken = reason => new Refusal('xml_broken', { reason });

// Most elements have neither, and a long note has 50,000 elements for the collector to move about.
const NO_ATTRIBUTES = {};
const NO_CHILDREN = [];

function ownOrShared(attributes) {
  for (const _ in attributes) return attributes;
  return NO_ATTRIBUTES;
}

const kindOf = tag => ({
  tag,
  name: tag.slice(tag.indexOf(':') + 1),
  isSpacing: HTML_SPACING.has(tag),
  isName: XML_NAME.test(tag),
});

const element = ({ name, tag }, attributes, parent) => ({
  name,
  tag,
  attributes: ownOrShared(attributes),
  parent,
  children: NO_CHILDREN,
  // The text between the previous sibling and this element, and the text after its own last child.
  before: parent?.text ?? '',
  text: '',
});

/**
 * Parses bytes or text into `{ name, attributes, parent, children, text }` nodes, named without
 * prefixes. Rubbish around the elements is passed over, but an element left open is refused. Gives
 * the root, or a nameless node that holds several.
 */
export function parseXml(input) {
  if (input.length > LIMITS.xmlBytes) throw new Refusal('xml_too_large');
  const top = element(kindOf(''), {}, null);
  // A file repeats a few tags, so each is looked into once and its text is shared.
  const kinds = new Map();
  const outer = [];
  let current = top;
  let count = 0;
  let lastOpenedAt;
  let hasEnded = false;

  const handlers = {
    onprocessinginstruction(name) {
      if (/^!(doctype|entity)/i.test(name)) throw new Refusal('xml_has_dtd');
    },
    onopentag(tag, attributes) {
      if (outer.push(current) > LIMITS.xmlDepth) throw new Refusal('xml_too_deep');
      if (++count > LIMITS.xmlElements) throw new Refusal('xml_too_many');
      const kind = kinds.get(tag) ?? kinds.set(tag, kindOf(tag)).get(tag);
      if (kind.isSpacing) current.text += '\n';
      if (kind.isSpacing || !kind.isName) return;
      const node = element(kind, attributes, current);
      current.text = '';
      if (current.children === NO_CHILDREN) current.children = [node];
      else current.children.push(node);
      current = node;
      lastOpenedAt = parser.endIndex;
    },
    onclosetag(tag, isImplied) {
      const closed = current;
      current = outer.pop() ?? top;
      if (!isImplied || closed === current) return;
      const isSelfClosing = !hasEnded && parser.endIndex === lastOpenedAt;
      if (!isSelfClosing) throw broken(`<${tag.slice(0, 40)}>`);
    },
    ontext(text) {
      current.text += text;
    },
  };
  const parser = new Parser(handlers, { xmlMode: true });
  const text = typeof input === 'string' ? input : decodeXml(input);
  // XML reads every line ending as a line feed, and has no NUL. Signatures depend on the first.
  parser.write(text.replace(/\r\n?/g, '\n').replaceAll('\0', ''));
  hasEnded = true;
  parser.end();
  if (!top.children.length) throw broken(text.trim().slice(-20));
  return top.children.length === 1 ? top.children[0] : top;
}

/** The node at a path of child names such as "emit/enderEmit", or undefined. */
export function child(node, path) {
  const slash = path.indexOf('/');
  if (slash >= 0) return child(child(node, path.slice(0, slash)), path.slice(slash + 1));
  if (node) for (const each of node.children) if (each.name === path) return each;
  return undefined;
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

/** The nodes that pass the test, in the file's order, without looking inside them. */
export function outermost(node, isWanted, found = []) {
  if (isWanted(node)) found.push(node);
  else for (const each of node.children) outermost(each, isWanted, found);
  return found;
}
