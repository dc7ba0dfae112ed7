import { buffer } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import { holderOf } from './certificates.js';
import { scenarioOf } from './invented/index.js';
import { loadedDocument } from './registry.js';
import { SERVICES } from './services/index.js';
import { commonRejection, openEnvelope, soapFault, soapReply } from './soap.js';

const MAX_BODY_BYTES = 500 * 1024;
const CALLS_KEPT = 2000;

const reworded = (text, words) => text.replace('</xMotivo>', ` ${words}</xMotivo>`);

/** How real authorizers have broken their replies. Each still declares UTF-8. */
const UNTIDY = {
  latin1: text => Buffer.from(reworded(text, '- operação concluída, não há restrição'), 'latin1'),
  'null-entity': text => reworded(text, '&null;'),
  ampersand: text => reworded(text, 'A & B'),
};

function playsUnreachable(memory, body) {
  const key = /<ch(?:NFe|CTe)>(\w{44})</.exec(body)?.[1];
  return key && scenarioOf(key) === 'unreachable' && !loadedDocument(memory, key);
}

/** The request listener: transport checks first, then one service inside one transaction. */
export function createHandler({ memory, clock, faults, calls, inventsTrade }) {
  function process(call, { certificate, bytes, contentType, fault }) {
    const { payload, fault: refused } = openEnvelope(call.service, contentType, call.body);
    if (refused) return refused;
    if (playsUnreachable(memory, call.body)) return { status: 503, text: '' };
    const service = SERVICES[call.service];
    const now = clock.now();
    const request = {
      memory,
      now,
      payload,
      family: service.family,
      authorizer: call.authorizer,
      holder: call.cnpj,
      size: bytes.length,
      holdsXml: fault?.kind === 'hold-xml',
      damage: fault?.damage,
      inventsTrade,
    };
    const rejection =
      fault?.kind === 'reply'
        ? Number(fault.cStat)
        : commonRejection(service, { certificate, bytes, payload, now });
    const { cStat, content } = memory.atomically(() =>
      rejection ? service.refuse(request, rejection) : service.answer(request),
    );
    call.cStat = cStat;
    const text = soapReply(call.service, content);
    return { status: 200, text: fault?.kind === 'untidy' ? UNTIDY[fault.how](text) : text };
  }

  /** Gives the reply, or null where the connection is to drop. */
  async function serve(incoming) {
    const certificate = incoming.socket.getPeerX509Certificate();
    if (!certificate) return { status: 403, text: '' };
    const [, authorizer, service] = incoming.url.split('/');
    if (!SERVICES[service]?.hosts?.includes(authorizer)) return { status: 404, text: '' };
    if (incoming.method !== 'POST') return { status: 405, text: '' };
    if (incoming.headers['content-length'] > MAX_BODY_BYTES) return { status: 413, text: '' };

    const bytes = await buffer(incoming);
    const cnpj = holderOf(certificate);
    const call = { authorizer, service, cnpj, body: bytes.toString(), cStat: null };
    if (calls.push(call) > CALLS_KEPT) calls.shift();
    const fault = faults.take(service);
    if (fault?.kind === 'down') return null;
    if (fault?.kind === 'http') return { status: fault.status, text: '' };
    if (fault?.kind === 'slow') await delay(fault.ms, undefined, { ref: false });
    const contentType = incoming.headers['content-type'];
    const reply = process(call, { certificate, bytes, contentType, fault });
    return fault?.kind === 'lose-reply' ? null : reply;
  }

  return async (incoming, outgoing) => {
    const reply = await serve(incoming).catch(() => soapFault(500, 'Internal error.'));
    if (!reply) return outgoing.destroy();
    outgoing.writeHead(reply.status, { 'content-type': 'application/soap+xml; charset=utf-8' });
    return outgoing.end(reply.text);
  };
}
