import { keyFields } from '#core';
import { authorizersToAsk, NATIONAL, realAddress, usualAuthorizer } from './addresses.js';
import { consultMessage, distributionMessage, eventMessage } from './messages.js';
import { readConsultReply, readDistributionReply, readEventReply } from './replies.js';
import { familyOf, soapRequest } from './services.js';
import { createTransport } from './transport.js';
import { trustedRoots } from './trust.js';

const READERS = {
  consult: readConsultReply,
  event: readEventReply,
  distribution: readDistributionReply,
};

export const eventAuthorizer = accessKey =>
  keyFields(accessKey).model === '55' ? NATIONAL : usualAuthorizer(accessKey);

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

/** The three things that a recipient asks of Sefaz. None throws: see the meanings in codes.js. */
export function createSefazClient({ tpAmb, locate, ...connection }) {
  const transport = createTransport(connection);

  async function call(identity, { family, purpose, ...target }, payload) {
    const request = soapRequest(family, purpose, payload);
    const url = locate({ ...target, service: request.service });
    const { xml, failure } = await transport.send(identity, url, request);
    return failure ? { meaning: failure, message: null } : READERS[purpose](family, xml);
  }

  return {
    async consult(identity, accessKey) {
      const { model } = keyFields(accessKey);
      const family = familyOf(model);
      const payload = consultMessage(family, tpAmb, accessKey);
      let answer;
      for (const authorizer of authorizersToAsk(accessKey)) {
        answer = await call(identity, { family, purpose: 'consult', authorizer, model }, payload);
        if (answer.meaning !== 'not_found') break;
      }
      return answer;
    },

    async register(identity, event) {
      const { model } = keyFields(event.accessKey);
      const family = familyOf(model);
      const authorizer = eventAuthorizer(event.accessKey);
      const { payload, withResult } = eventMessage(family, tpAmb, identity, event);
      const answer = await call(identity, { family, purpose: 'event', authorizer, model }, payload);
      const isProof = answer.meaning === 'registered' && answer.resultXml;
      return { ...answer, eventXml: isProof ? withResult(answer.resultXml) : null };
    },

    distribute: (identity, family, company, query) =>
      call(
        identity,
        { family, purpose: 'distribution', authorizer: NATIONAL },
        distributionMessage(family, tpAmb, company, query),
      ),

    close: transport.close,
  };
}
