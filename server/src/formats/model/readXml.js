import { gunzipSync } from 'node:zlib';
import { checkKey, LIMITS, Refusal } from '#core';
import { descendant, outermost, parseXml } from '../xml/tree.js';
import { sourceOf } from '../xml/write.js';
import { contentsOf, keyIn, modelOf } from './document.js';
import { eventsIn } from './events.js';
import { factsOf } from './facts.js';

// The elements of documents that we do not keep. Each of these may cite keys that we would.
const OTHER_DOCUMENTS = new Map([
  ['infMDFe', 'MDF-e'],
  ['infBPe', 'BP-e'],
  ['infNF3e', 'NF3e'],
  ['infNFCom', 'NFCom'],
  ['infNFSe', 'NFS-e'],
  ['InfNfse', 'NFS-e'],
]);

const ESCAPED_XML = /<(\w+:)?(infNFe|infCte|infCFe|infEvento)\s+(Id|versao)=/;

function validKey(text) {
  const checked = checkKey(keyIn(text));
  if (!checked.ok) throw new Refusal(checked.code, checked);
  return checked.key;
}

/** As plain data, which can cross between threads. */
export const refused = ({ code, details }) => ({ refusal: { code, details } });

/** A refusal concerns one part, and the others go on. */
function orRefused(read) {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return [refused(error)];
  }
}

const fileOf = node => Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>${sourceOf(node)}`);

/** What is a document's own in a lot: its signed element, with its protocol where they are joined. */
function unitOf({ parent: signed }) {
  return /Proc$/.test(signed.parent?.name) && contentsOf(signed.parent).length === 1
    ? signed.parent
    : signed;
}

/** A key's events are written in one transaction. A real one has a few, and 20 letters at most. */
const MOST_EVENTS = 100;

function eventsAbout(told, accessKey) {
  const own = told.filter(({ key }) => keyIn(key) === accessKey);
  if (own.length > MOST_EVENTS) throw new Refusal('xml_too_many_events');
  return own.map(({ event }) => event);
}

const FREE_TEXT = /^(infCpl|infAdFisco|infAdProd|xObs|X509Certificate)$/;

/** Longer than the layouts allow, apart from free text, which flows over pages. */
const isLong = node =>
  (node.text.length > 1000 && !FREE_TEXT.test(node.name)) || node.children.some(isLong);

const hasLongField = content => isLong(content.parent ?? content);

const documentPart = (content, scope, told, bytes) => {
  const accessKey = validKey(content.attributes.Id);
  const facts = { ...factsOf(modelOf(content, scope)), hasLongField: hasLongField(content) };
  return { kind: 'document', accessKey, bytes, events: eventsAbout(told, accessKey), ...facts };
};

function cutOutDocuments(contents) {
  const units = new Map();
  for (const content of contents) {
    if (units.has(content.parent)) throw new Refusal('xml_several_documents');
    units.set(content.parent, content);
  }
  return contents.flatMap(content =>
    orRefused(() => {
      const unit = unitOf(content);
      return [documentPart(content, unit, eventsIn(unit), fileOf(unit))];
    }),
  );
}

const eventPart = (told, bytes) =>
  orRefused(() => {
    const accessKey = validKey(told[0].key);
    return [{ kind: 'event', accessKey, bytes, events: eventsAbout(told, accessKey) }];
  });

/** A file about one key is kept whole. Of any other, each document and event is cut out. */
function ownParts(root, bytes) {
  const contents = contentsOf(root);
  const told = eventsIn(root);
  if (Math.max(contents.length, told.length) > LIMITS.zipEntries) throw new Refusal('xml_too_many');
  const isOneKey = told.every(({ key }) => keyIn(key) === keyIn(told[0].key));
  if (!contents.length && told.length && isOneKey) return eventPart(told, bytes);

  const documents =
    contents.length === 1
      ? orRefused(() => [documentPart(contents[0], root, told, bytes)])
      : cutOutDocuments(contents);
  const taken = new Set(
    documents.flatMap(({ accessKey, events = [] }) =>
      events.map(event => JSON.stringify([accessKey, event])),
    ),
  );
  const others = told.filter(({ key, event }) => !taken.has(JSON.stringify([keyIn(key), event])));
  const holders = new Map();
  const bytesOf = holder =>
    holders.get(holder) ?? holders.set(holder, holder.tag ? fileOf(holder) : bytes).get(holder);
  return [...documents, ...others.flatMap(each => eventPart([each], bytesOf(each.holder)))];
}

/** The XML that the authority's distribution packs into a "docZip". */
function unzipDocument(node) {
  try {
    return gunzipSync(Buffer.from(node.text, 'base64'), { maxOutputLength: LIMITS.xmlBytes });
  } catch (error) {
    if (error.code === 'ERR_BUFFER_TOO_LARGE') throw new Refusal('xml_too_large');
    throw new Refusal('xml_broken', { reason: 'docZip' });
  }
}

const isWrapper = node =>
  node.name === 'docZip' || (!node.children.length && ESCAPED_XML.test(node.text));

/** The files that a service's reply carries, packed or as text. They open one level deep. */
function wrappedParts(root) {
  let room = LIMITS.fileBytes;
  const signed = new Set(contentsOf(root));
  return outermost(root, node => signed.has(node) || isWrapper(node))
    .filter(node => !signed.has(node))
    .flatMap(node =>
      orRefused(() => {
        if (room < 0) throw new Refusal('file_too_large');
        // Counted as full until it is known to be less, so that no number of failures takes long.
        room -= LIMITS.xmlBytes;
        const bytes = node.name === 'docZip' ? unzipDocument(node) : Buffer.from(node.text.trim());
        room += LIMITS.xmlBytes - bytes.length;
        return partsOf(bytes, () => []);
      }),
    );
}

function partsOf(bytes, unwrap) {
  const root = parseXml(bytes);
  const others = outermost(root, node => OTHER_DOCUMENTS.has(node.name)).map(({ name }) =>
    refused(new Refusal('unsupported_model', { name: OTHER_DOCUMENTS.get(name) })),
  );
  const parts = [...ownParts(root, bytes), ...unwrap(root), ...others];
  if (parts.length) return parts;
  const namesKey = descendant(root, 'chNFe') ?? descendant(root, 'chCTe');
  throw new Refusal(namesKey ? 'xml_summary_only' : 'no_key');
}

/**
 * All that an XML holds, from one parse. Each part is `{ refusal }` or
 * `{ kind: 'document' | 'event', accessKey, bytes, events }`, and a document also has its facts.
 */
export const readXml = bytes => orRefused(() => partsOf(bytes, wrappedParts));
