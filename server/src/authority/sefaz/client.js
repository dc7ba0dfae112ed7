import { keyFields } from '#core';
import { authorizerOf, authorizersToAsk, FALLBACK, NATIONAL, realAddress } from './addresses.js';
import { consultMessage, distributionMessage, emptyMessage, eventMessage } from './messages.js';
import { readConsultReply, readDistributionReply, readEventReply } from './replies.js';
import { familyOf, SERVICES, soapRequest } from './services.js';
import { createTransport } from './transport.js';
import { trustedRoots } from './trust.js';

const READERS = {
  consult: readConsultReply,
  event: readEventReply,
  distribution: readDistributionReply,
};

/** A person waits for a test, and the app gives a request 15 seconds. */
const PROBE_TIMEOUT_MS = 10_000;

/** All that the fallback authorizer can tell about another state's key. */
const FALLBACK_MEANINGS = ['authorized', 'cancelled', 'denied', 'blocked'];

export function eventAuthorizer(accessKey) {
  const fields = keyFields(accessKey);
  return fields.model === '55' ? NATIONAL : authorizerOf(fields);
}

/** Whom a mode talks to: its environment code, the roots it trusts and its addresses. */
export function authorityOf(settings, { sandbox, log }) {
  const mode = settings.AUTHORITY;
  if (mode === 'sandbox') {
    const locate = ({ authorizer, service }) => `${sandbox.url}/${authorizer}/${service}`;
    return { tpAmb: 2, ca: sandbox.ca, locate };
  }
  return {
    tpAmb: mode === 'production' ? 1 : 2,
    ca: trustedRoots(settings, log),
    locate: target => realAddress(mode, target),
  };
}

/**
 * What a recipient asks of Sefaz. Nothing throws: see the meanings in codes.js. A `target` is
 * `{ purpose, model, authorizer }`.
 */
export function createSefazClient({ tpAmb, locate, ...connection }) {
  const transport = createTransport(connection);

  const urlOf = target =>
    locate({ ...target, service: SERVICES[familyOf(target.model)][target.purpose][0] });

  async function call(identity, target, payload, timeoutMs) {
    const family = familyOf(target.model);
    const request = soapRequest(family, target.purpose, payload);
    const { xml, ...failed } = await transport.send(identity, urlOf(target), request, timeoutMs);
    if (failed.failure) return { meaning: 'unreachable', message: null, ...failed };
    return READERS[target.purpose](family, xml);
  }

  return {
    /** The answer also has the number of `calls` that it took. */
    async consult(identity, accessKey) {
      const { model } = keyFields(accessKey);
      const payload = consultMessage(familyOf(model), tpAmb, accessKey);
      const asked = [];
      function ask(authorizer) {
        asked.push(authorizer);
        return call(identity, { purpose: 'consult', model, authorizer }, payload);
      }
      let answer;
      for (const authorizer of authorizersToAsk(accessKey)) {
        answer = await ask(authorizer);
        if (answer.meaning !== 'not_found') break;
      }
      if (model === '55' && answer.cStat === 217 && !asked.includes(FALLBACK)) {
        const other = await ask(FALLBACK);
        if (FALLBACK_MEANINGS.includes(other.meaning)) answer = other;
      }
      return { ...answer, calls: asked.length };
    },

    async register(identity, event) {
      const { model } = keyFields(event.accessKey);
      const target = { purpose: 'event', model, authorizer: eventAuthorizer(event.accessKey) };
      const { payload, withResult } = eventMessage(familyOf(model), tpAmb, identity, event);
      const answer = await call(identity, target, payload);
      const isProof = ['registered', 'unlinked'].includes(answer.meaning) && answer.resultXml;
      return { ...answer, eventXml: isProof ? withResult(answer.resultXml) : null };
    },

    distribute: (identity, family, company, query) =>
      call(
        identity,
        { purpose: 'distribution', model: family === 'nfe' ? '55' : '57', authorizer: NATIONAL },
        distributionMessage(family, tpAmb, company, query),
      ),

    /** Sends a message with nothing in it, which a working service refuses for its schema. */
    probe: (identity, target) =>
      call(
        identity,
        target,
        emptyMessage(familyOf(target.model), target.purpose),
        PROBE_TIMEOUT_MS,
      ),

    hostOf: target => new URL(urlOf(target)).hostname,

    close: transport.close,
  };
}
