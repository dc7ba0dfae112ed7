import { daysToManifest } from './standing.js';

// Screens, forms, file names and the index all take these words. "@" is the ending that agrees with
// the document: an NF-e or NFC-e is feminine, and a CT-e or CF-e masculine.

const WORDS = {
  pending: ['Pending', 'Não consultad@'],
  authorized: ['Authorized', 'Autorizad@'],
  cancelled: ['Cancelled', 'Cancelad@'],
  denied: ['Denied', 'Denegad@'],
  not_found: ['Not found', 'Não encontrad@'],
  error: ['Error', 'Falha na consulta'],

  cancelled_by_file: ['Cancelled, says a file', 'Cancelad@ segundo arquivo'],
  cancelled_after_arrival: ['Cancelled after arrival', 'Cancelad@ após a chegada'],
  differs: ['Content differs', 'Conteúdo divergente'],
  other_recipient: ['For another CNPJ', 'Para outro CNPJ'],
  deadline_near: ['Deadline is near', 'Prazo próximo'],
  not_arrived: ['Not arrived', 'Sem chegada'],
  no_xml: ['No XML', 'Sem XML'],
  corrected: ['Corrected', 'Carta de correção'],
  not_a_purchase: ['Not a purchase', 'Não é compra'],
};

const PURPOSES = {
  adjustment: ['Adjustment', 'Ajuste'],
  return: ['Return', 'Devolução'],
  credit: ['Credit note', 'Nota de crédito'],
  debit: ['Debit note', 'Nota de débito'],
  entry: ['Issuer’s own entry', 'Entrada do emitente'],
};

function deadlineWords(days) {
  if (days === 0) return ['Last day to manifest', 'Último dia para manifestar'];
  const plural = days > 1 ? 's' : '';
  return [`${days} day${plural} to manifest`, `${days} dia${plural} para manifestar`];
}

function wordsFor(code, document, now) {
  if (code === 'not_a_purchase') return PURPOSES[document?.purpose];
  if (code === 'deadline_near' && document && now) {
    return deadlineWords(daysToManifest(document, now));
  }
  if (code === 'cancelled_after_arrival' && document?.cancelledAt < document?.arrivedAt) {
    return ['Cancelled before arrival', 'Cancelad@ antes da chegada'];
  }
  if (code === 'cancelled_after_arrival' && document && !document.arrivedAt) {
    return ['Cancelled after confirmation', 'Cancelad@ após a confirmação'];
  }
  return undefined;
}

/** A status or a flag in words: as it applies to `document`, or with none, as a filter names it. */
export function standingLabel(code, { document, language = 'en', now } = {}) {
  const [english, portuguese] = wordsFor(code, document, now) ?? WORDS[code];
  const isFeminine = !document || document.model === '55' || document.model === '65';
  return language === 'pt' ? portuguese.replace('@', isFeminine ? 'a' : 'o') : english;
}
