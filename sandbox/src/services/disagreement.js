import { isCnpj } from '#core';
import { authorizersOf } from '../authorizers.js';
import { abuseGuard } from '../limits.js';
import { ENVIRONMENT, outcome } from '../reasons.js';
import { findDocument, keyRejection } from '../registry.js';
import { DAY, stamp } from '../time.js';
import { at, hasShape, NAMESPACES, valueAt } from '../xml.js';
import * as events from './events.js';

// CT-e taxpayer manual 4.00, section 6.5.
const DISAGREEMENT = '610110';
const NAMES = ['Prestacao do Servico em Desacordo', 'Prestação do Serviço em Desacordo'];
const DEADLINE = 45 * DAY;
const HIGHEST_SEQUENCE = 20;
const SHAPE = 'cOrgao tpAmb CNPJ chCTe dhEvento tpEvento nSeqEvento detEvento';

function formRejection({ authorizer }, event) {
  const detail = at(event.detail, 'evPrestDesacordo');
  if (event.environment !== '2') return 252;
  if (!isCnpj(event.author)) return 627;
  if (event.id !== events.expectedId(event, 3)) return 628;
  if (event.type !== DISAGREEMENT) return 629;
  const isValidDetail =
    event.detail.getAttribute('versaoEvento') === '4.00' &&
    hasShape(detail, 'descEvento indDesacordoOper xObs') &&
    NAMES.includes(valueAt(detail, 'descEvento')) &&
    valueAt(detail, 'indDesacordoOper') === '1' &&
    events.isJustification(valueAt(detail, 'xObs'));
  if (!isValidDetail) return 630;
  const badKey = keyRejection(event.key, 'cte');
  if (badKey) return badKey;
  if (event.organ !== event.key.slice(0, 2)) return 677;
  return authorizersOf(event.key).usual === authorizer ? undefined : 226;
}

function documentRejection(request, event) {
  const { memory, now } = request;
  const document = findDocument(request, event.key, event.author);
  if (events.sameEvent(memory, event)) return 631;
  const next = events.eventsOf(memory, event.author, event.key).length + 1;
  if (event.sequence > Math.min(next, HIGHEST_SEQUENCE)) return 636;
  if (event.time > now + events.CLOCK_TOLERANCE) return 635;
  if (!document) return 217;
  if (document.cancelledAt) return 218;
  if (document.denied) return 205;
  if (document.tomador !== event.author) return 755;
  if (document.invented) return undefined;
  if (event.time < document.issuedAt - events.CLOCK_TOLERANCE) return 634;
  if (event.time < document.authorizedAt - events.CLOCK_TOLERANCE) return 637;
  return now > document.authorizedAt + DEADLINE ? 787 : undefined;
}

function reply({ payload, memory, now }, cStat, nProt) {
  const event = events.readEvent(payload, SHAPE, 'chCTe');
  const result = outcome('cte', cStat);
  const original = cStat === 631 && event && events.sameEvent(memory, event);
  if (original) result.xMotivo += ` [nProt:${original.nProt}][dhRegEvento:${stamp(original.at)}]`;
  const retEventoCTe = {
    $: { xmlns: NAMESPACES.cte, versao: '4.00' },
    infEvento: {
      ...ENVIRONMENT,
      cOrgao: event?.key.slice(0, 2) ?? 35,
      ...result,
      chCTe: event?.key,
      tpEvento: event?.type,
      xEvento: event?.type === DISAGREEMENT ? NAMES[0] : null,
      nSeqEvento: event?.sequence,
      dhRegEvento: stamp(now),
      nProt,
    },
  };
  return { cStat, content: { retEventoCTe } };
}

function answer(request) {
  const event = events.readEvent(request.payload, SHAPE, 'chCTe');
  if (!event) return reply(request, 215);
  const guard = abuseGuard(request, request.holder, `disagreement/${request.authorizer}`);
  if (guard.isBlocked()) return reply(request, 678);
  const rejection =
    formRejection(request, event) ??
    events.signatureRejection(event, request.now) ??
    documentRejection(request, event);
  if (!rejection) return reply(request, 135, events.register(request, event));
  const isAbuse = guard.overuses(`${event.id}/${rejection}`, events.REPEATED_REJECTIONS);
  return reply(request, isAbuse ? 678 : rejection);
}

export const disagreement = { answer, refuse: reply };
