import {
  CANCELLATION_CODES,
  EVENT_CODES,
  eventDeadline,
  formatDay,
  formatTaxId,
  latestCorrection,
  standingOf,
} from '@taxdocs/core';
import { formatMoment } from '../../i18n/formatTime';

// Each entry of a document's standing in a few sentences. `say(name, values)` gives one of them.

const cancellationOf = ({ events = [] }) =>
  events.find(({ code, state }) => CANCELLATION_CODES.includes(code) && state === 'accepted');

function cancellationLines(say, document, at = cancellationOf(document)?.createdAt) {
  const reason = cancellationOf(document)?.justification;
  return [
    at && say('cancelledOn', { time: formatMoment(at) }),
    reason && say('reason', { reason }),
  ];
}

/** Whether the authority, asked after the time that the file gives, knew of no cancellation. */
const isContradicted = document =>
  document.verdict === 'authorized' && document.verdictAt > cancellationOf(document)?.createdAt;

const SENTENCES = {
  cancelled: (say, document) => [
    say('cancelled'),
    ...cancellationLines(say, document, document.cancelledAt ?? undefined),
  ],
  denied: say => [say('denied')],
  cancelled_after_arrival: (say, document) => [
    say(document.arrivedAt ? 'afterArrival' : 'afterConfirmation'),
    ...cancellationLines(say, document, document.cancelledAt ?? undefined),
  ],
  cancelled_by_file: (say, document) => [
    say(document.model === '59' ? 'couponCancelled' : 'cancelledByFile'),
    ...cancellationLines(say, document),
    isContradicted(document) && say('stillAuthorized', { time: formatMoment(document.verdictAt) }),
  ],
  differs: say => [say('differs')],
  other_recipient: (say, { addressedElsewhere, recipientName, recipientCnpj }) => [
    say('elsewhere'),
    addressedElsewhere &&
      recipientCnpj &&
      say('addressee', {
        name: [recipientName, formatTaxId(recipientCnpj)].filter(Boolean).join(', '),
      }),
  ],
  deadline_near: (say, document) => [
    say('deadline', { day: formatDay(eventDeadline(document, EVENT_CODES.confirmed)) }),
  ],
  corrected: (say, { events = [], correctedAt }) => [
    say('corrected', { time: formatMoment(correctedAt) }),
    // The timeline and the PDF have all of it.
    latestCorrection(events)?.justification?.replace(/^(.{240}).+/s, '$1…'),
  ],
  not_a_purchase: say => [say('notAPurchase')],
};

/** What is false in a file, though the document's standing does not suffer by it. */
const doubtsOf = ({ details, xmlCheck, verdict }) =>
  [
    details?.deniedByFile && !verdict && { code: 'deniedByFile', weight: 'red' },
    details?.importedCopyDiffers && xmlCheck !== 'mismatch' && { code: 'replaced' },
    details?.protocolDiffers && { code: 'protocolDiffers' },
  ].filter(Boolean);

/** `{ code, weight, text }`, worst first. One that is no part of the standing has `isDoubt`. */
export function standingNotices(say, document, now = Date.now()) {
  const standing = standingOf(document, now).filter(({ quiet }) => !quiet);
  const saysMore = standing.some(({ code }) => code === 'cancelled_after_arrival');
  const notices = standing
    .filter(({ code }) => !(saysMore && code === 'cancelled'))
    .map(({ code, weight }) => {
      const text = SENTENCES[code](say, document).filter(Boolean).join(' ');
      return { code, weight, text };
    });
  const doubts = doubtsOf(document).map(({ code, weight = 'amber' }) => ({
    code,
    weight,
    text: say(code),
    isDoubt: true,
  }));
  const all = [...notices, ...doubts];
  return ['red', 'amber', 'blue'].flatMap(weight => all.filter(each => each.weight === weight));
}
