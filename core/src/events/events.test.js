import fc from 'fast-check';
import {
  brasiliaDay,
  checkCertificate,
  checkEvent,
  checkEventRequest,
  cleanJustification,
  eventDeadline,
  eventsReleasingXml,
  offeredEvents,
} from './index.js';

const nfe = { model: '55', status: 'authorized', manifestation: 'none', events: [] };
const cte = { ...nfe, model: '57', disputed: false };
const CONCLUSIVE = ['210200', '210220', '210240'];
const NOW = Date.parse('2027-01-20T12:00:00-03:00');
const since = day => ({ ...nfe, authorizedAt: `${day}T12:00:00-03:00` });
const after = (document, code, authorityCode, state = 'rejected') => ({
  ...document,
  events: [{ code, state, authorityCode }],
});

test.each([
  ['a new NF-e', nfe, ['210200', '210210', '210220', '210240']],
  ['an NF-e after "Aware"', { ...nfe, manifestation: 'aware' }, CONCLUSIVE],
  [
    'an NF-e with "Aware" queued',
    { ...nfe, events: [{ code: '210210', state: 'queued' }] },
    CONCLUSIVE,
  ],
  ['an NF-e being confirmed', { ...nfe, events: [{ code: '210200', state: 'sending' }] }, []],
  ['a confirmed NF-e', { ...nfe, manifestation: 'confirmed' }, []],
  ['an unknown operation', { ...nfe, manifestation: 'unknown' }, []],
  ['an operation not performed', { ...nfe, manifestation: 'not_performed' }, []],
  ['a cancelled NF-e, even in error', { ...nfe, status: 'error', verdict: 'cancelled' }, []],
  ['an NFC-e', { ...nfe, model: '65' }, []],
  ['a CF-e', { ...nfe, model: '59' }, []],
  ['a CT-e', cte, ['610110']],
  [
    'a CT-e OS after a rejection',
    { ...cte, model: '67', events: [{ code: '610110', state: 'rejected' }] },
    ['610110'],
  ],
  ['a disputed CT-e', { ...cte, disputed: true }, []],
  ['an NF-e on its tenth day', since('2027-01-10'), ['210200', '210210', '210220', '210240']],
  ['an NF-e past ten days', since('2027-01-09'), CONCLUSIVE],
  ['an NF-e past 90 days, until the authority says so', since('2026-01-09'), CONCLUSIVE],
  ['an NF-e too late for "Aware"', after(nfe, '210210', 'event_too_late'), CONCLUSIVE],
  ['an NF-e too late for a conclusion', after(nfe, '210220', 'event_too_late'), []],
  [
    'an NF-e with an unlinked "Aware"',
    after(nfe, '210210', 'event_unlinked', 'accepted'),
    CONCLUSIVE,
  ],
  ['an NF-e with an unlinked conclusion', after(nfe, '210200', 'event_unlinked', 'accepted'), []],
  ['an NF-e concluded elsewhere', { ...nfe, concludedElsewhere: true }, []],
  ["another's NF-e, says the authority", { ...nfe, notAParty: true }, []],
  ["another's CT-e, says its XML", { ...cte, addressedElsewhere: true }, []],
  ["the company's own NF-e", { ...nfe, notServed: 'own_issue' }, []],
  ['a CT-e of another tomador', after(cte, '610110', 'event_not_tomador'), []],
  ['a CT-e disputed elsewhere', after(cte, '610110', 'event_registered_elsewhere'), []],
])('%s is offered the right events', (_, document, codes) => {
  expect(offeredEvents(document, NOW)).toEqual(codes);
});

test('the way to the XML is "Aware", then a conclusive event, and none once it cannot come', () => {
  const ways = document => eventsReleasingXml(document, NOW);
  expect(ways(nfe)).toEqual(['210210', '210200', '210240']);
  expect(ways(since('2027-01-01'))).toEqual(['210200', '210240']);
  expect(ways({ ...nfe, notServed: 'too_old' })).toEqual([]);
  expect(ways({ ...nfe, manifestation: 'aware' })).toEqual([]);
});

test('a person is not let send a late "Aware", but a program may put it to the authority', () => {
  const [late, aware] = [since('2027-01-01'), { code: '210210' }];
  expect(checkEvent(late, aware, NOW)).toEqual({ ok: false, code: 'event_too_late' });
  expect(checkEventRequest(late, aware).ok).toBe(true);
});

test.each([
  ['x'.repeat(14), 'justification_too_short'],
  ['x'.repeat(15), undefined],
  ['x'.repeat(255), undefined],
  ['x'.repeat(256), 'justification_too_long'],
  [`curto${' '.repeat(20)}\n\n🙂🙂`, 'justification_too_short'],
  ['a\u0303'.repeat(8), 'justification_too_short'],
  [null, 'justification_too_short'],
])('a justification is counted after it is cleaned (%#)', (justification, code) => {
  expect(checkEvent(nfe, { code: '210240', justification }).code).toBe(code);
  expect(checkEvent(cte, { code: '610110', justification }).code).toBe(code);
});

test('an event that takes no justification is sent without the one typed', () => {
  const typed = { code: '210200', justification: 'left over from another choice' };
  expect(checkEvent(nfe, typed)).toEqual({ ok: true, justification: null });
});

test('what keyboards put in unasked becomes plain text, and accents stay', () => {
  expect(cleanJustification(' “Na\u0303o”\u00a0veio —\r\nd’água… 👍 Škoda ')).toBe(
    '"Não" veio - d\'água... Skoda',
  );
});

test("any text is cleaned, once and for all, into the schema's characters", () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.string({ unit: 'grapheme' }), (a, b) => {
      const cleaned = cleanJustification(a + b);
      expect(cleaned).toMatch(/^([!-ÿ]([ -ÿ]*[!-ÿ])?)?$/);
      expect(cleanJustification(cleaned)).toBe(cleaned);
    }),
    { seed: 5 },
  );
});

test('a certificate warns from 30 days before, and serves through its last day in Brasília', () => {
  const on = today => checkCertificate({ certificate: { validUntil: '2027-03-31' } }, today);
  expect(on('2027-02-28').expiresSoon).toBe(false);
  expect(on('2027-03-01')).toEqual({ ok: true, daysLeft: 30, expiresSoon: true });
  expect(on(brasiliaDay(Date.parse('2027-04-01T02:59:00Z'))).ok).toBe(true);
  expect(on('2027-04-01')).toEqual({ ok: false, code: 'certificate_expired', date: '31/03/2027' });
  expect(checkCertificate({ certificate: null }).code).toBe('certificate_missing');
});

test('deadlines count from authorization', () => {
  const document = { authorizedAt: '2027-01-06T01:00:00.000Z' };
  const deadlines = ['210210', '210200', '610110'].map(code => eventDeadline(document, code));
  expect(deadlines).toEqual(['2027-01-15', '2027-04-05', '2027-02-19']);
});
