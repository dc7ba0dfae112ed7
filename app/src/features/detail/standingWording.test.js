import { FLAGS } from '@taxdocs/core';
import { i18n, LANGUAGES } from '../../i18n';
import { standingNotices } from './standingWording';
import './strings';

const NOW = Date.parse('2027-04-01T12:00:00Z');
const AT = '2027-01-05T15:00:00.000Z';
const note = { model: '55', verdict: 'authorized', manifestation: 'confirmed', hasXml: true };
const event = (code, justification, sequence = 1) => ({
  code,
  justification,
  sequence,
  state: 'accepted',
  createdAt: AT,
});
const cancellation = { events: [event('110111', 'Pedido desfeito')] };

const noticesOf = (facts, lng = 'en') =>
  standingNotices(
    (name, values) => i18n.t(`detail.standing.${name}`, { ...values, lng }),
    { ...note, ...facts },
    NOW,
  );

const CASES = [
  [
    'cancelled',
    { verdict: 'cancelled', manifestation: 'none', ...cancellation },
    /05\/01\/2027.*Pedido desfeito/,
  ],
  ['denied', { verdict: 'denied' }, /denied its use/],
  ['cancelled_after_arrival', { verdict: 'cancelled', arrivedAt: AT }, /goods arrived/],
  ['cancelled_after_arrival', { verdict: 'cancelled' }, /was confirmed/],
  [
    'cancelled_by_file',
    { cancelledByFile: true, verdictAt: '2027-01-06T15:00:00.000Z', ...cancellation },
    /On 06\/01\/2027.*still/,
  ],
  ['cancelled_by_file', { cancelledByFile: true, model: '59', verdict: null }, /cannot be asked/],
  ['differs', { xmlCheck: 'mismatch', details: { importedCopyDiffers: true } }, /not what/],
  ['other_recipient', { notAParty: true }, /not addressed.*CNPJ\.$/],
  [
    'other_recipient',
    { addressedElsewhere: true, recipientCnpj: '11444777000161' },
    /11\.444\.777\/0001-61/,
  ],
  ['deadline_near', { manifestation: 'aware', authorizedAt: AT }, /by 05\/04\/2027/],
  [
    'corrected',
    { correctedAt: AT, events: [event('110110', 'nova', 2), event('110110', 'velha')] },
    /nova$/,
  ],
  ['not_a_purchase', { purpose: 'return' }, /sums leave it out/],
  [
    'replaced',
    { xmlCheck: 'verified', details: { importedCopyDiffers: true } },
    /uses the authorized/,
  ],
  ['protocolDiffers', { xmlCheck: 'unverified', details: { protocolDiffers: true } }, /protocol/],
  ['deniedByFile', { verdict: null, details: { deniedByFile: true } }, /was denied/],
];

test.each(CASES)('%s is told once, in both languages', (code, facts, text) => {
  expect(noticesOf(facts)).toMatchObject([{ code, text: expect.stringMatching(text) }]);
  for (const language of LANGUAGES) {
    expect(noticesOf(facts, language)[0].text).not.toMatch(/detail\.|{{|undefined|Invalid/);
  }
});

test('only the quiet flags have no notice', () => {
  const told = CASES.map(([code]) => code);
  expect(FLAGS.filter(flag => !told.includes(flag))).toEqual(['not_arrived', 'no_xml']);
});
