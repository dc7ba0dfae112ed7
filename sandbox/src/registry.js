import { checkKey, cnpjRoot } from '#core';
import { inventContent, inventDocument, recentIssueTime } from './invented/index.js';
import { authorizationXml, cancellationXml, correctionXml } from './protocols.js';
import { stamp } from './time.js';
import { NAMESPACES, toXml } from './xml.js';

const ISSUERS = 'issuers';
const MODELS = { nfe: ['55', '65'], cte: ['57', '67'] };
const PROCESSED_ROOTS = { 55: 'nfeProc', 57: 'cteProc', 67: 'cteOSProc' };

/** The rejection that a key earns at a family's services, or undefined. */
export function keyRejection(key, family, models = MODELS[family]) {
  const checked = checkKey(key);
  if (checked.code === 'invalid_check_digit') return 236;
  if (!checked.ok && checked.code !== 'unsupported_model') return 215;
  if (!models.includes(checked.model)) return 618;
  return checked.uf ? undefined : 614;
}

export const loadedDocument = (memory, key) => memory.get(ISSUERS, `document/${key}`);

const inventedFacts = (memory, key, asker) => memory.get(cnpjRoot(asker), `invented/${key}`);

/** Fixes facts of an invented document for one asker: its times, or the keys that it cites. */
export const settleFacts = (memory, key, asker, facts) =>
  memory.set(cnpjRoot(asker), `invented/${key}`, {
    ...inventedFacts(memory, key, asker),
    ...facts,
  });

function inventFor({ memory, now }, key, asker) {
  if (!asker) return inventDocument(key, asker);
  const issuedAt = !inventedFacts(memory, key, asker) && recentIssueTime(key, now);
  if (issuedAt) settleFacts(memory, key, asker, { issuedAt });
  return inventDocument(key, asker, inventedFacts(memory, key, asker));
}

/** What the authority knows of a key: what was loaded, else what it invents for this asker. */
export function findDocument(context, key, asker) {
  const { memory } = context;
  const document = loadedDocument(memory, key) ?? inventFor(context, key, asker);
  if (!document) return null;
  const cancelledAt = memory.get(ISSUERS, `cancelled/${key}`) ?? document.cancelledAt;
  return { ...document, cancelledAt, denied: [110, 301, 302, 303].includes(document.cStat) };
}

/** Puts an item in the way of an addressee's feed, once. A root addresses all of its branches. */
export function deliver({ memory, now }, addressee, { family, key }, kind, more) {
  const name = `delivery/${family}/${kind}/${key}`;
  if (!memory.get(addressee, name)) memory.set(addressee, name, { key, kind, at: now, ...more });
}

/** An invented CT-e has no parties of its own, so it goes to whoever asked about it. */
export function noteInterest(context, cnpj, document) {
  if (!document.invented || document.denied) return;
  const root = cnpjRoot(cnpj);
  context.memory.set(root, `interest/${document.key}`, true);
  if (document.family !== 'cte') return;
  deliver(context, root, document, 'full');
  if (document.cancelledAt) deliver(context, root, document, 'cancellation');
}

const isDistributed = key => key.slice(20, 22) !== '65';

export function authorize(context, document) {
  context.memory.set(ISSUERS, `document/${document.key}`, document);
  if (!isDistributed(document.key)) return;
  for (const reader of document.readers) deliver(context, reader, document, 'full');
  if (document.family === 'nfe' && document.recipient) {
    deliver(context, document.recipient, document, 'summary');
  }
}

export function cancelDocument(context, key) {
  const { memory, now } = context;
  const document = findDocument(context, key, null);
  if (!document) throw new Error('The sandbox cannot cancel a document that it does not know');
  memory.set(ISSUERS, `cancelled/${key}`, now);
  if (!isDistributed(key)) return;
  const addressees = document.invented
    ? memory.ownersOf(`interest/${key}`)
    : [document.recipient, ...document.readers].filter(Boolean);
  for (const addressee of addressees) deliver(context, addressee, document, 'cancellation');
}

function fullXml(document) {
  if (document.hasProtocol) return document.xml;
  const content = document.xml?.replace(/^<\?xml[^>]*>/, '').trim() ?? inventContent(document);
  const processed = {
    $: { xmlns: NAMESPACES[document.family], versao: '4.00' },
    _: content + authorizationXml(document),
  };
  const root = PROCESSED_ROOTS[document.key.slice(20, 22)];
  return `<?xml version="1.0" encoding="UTF-8"?>${toXml({ [root]: processed })}`;
}

const summaryXml = document =>
  toXml({
    resNFe: {
      $: { xmlns: NAMESPACES.nfe, versao: '1.01' },
      chNFe: document.key,
      ...document.issuer.id,
      xNome: document.issuer.name,
      IE: document.issuer.registration,
      dhEmi: stamp(document.issuedAt),
      tpNF: document.direction,
      vNF: document.total,
      digVal: document.digest,
      dhRecbto: stamp(document.authorizedAt),
      nProt: document.nProt,
      cSitNFe: (document.denied && 2) || (document.cancelledAt ? 3 : 1),
    },
  });

/** One item of a distribution lot: `kind` is summary, full, cancellation or correction. */
export function distributedItem(document, kind) {
  const isNfe = document.family === 'nfe';
  if (kind === 'summary') return { schema: 'resNFe_v1.01.xsd', xml: summaryXml(document) };
  if (kind !== 'full') {
    const schema = isNfe ? 'procEventoNFe_v1.00.xsd' : 'procEventoCTe_v4.00.xsd';
    return { schema, xml: (kind === 'correction' ? correctionXml : cancellationXml)(document) };
  }
  const name = { 55: 'procNFe', 57: 'procCTe', 67: 'procCTeOS' }[document.key.slice(20, 22)];
  return { schema: `${name}_v4.00.xsd`, xml: fullXml(document) };
}
