import { checkKey } from '../keys/accessKey.js';
import { isNoise, readScan } from './readScan.js';

/** The CF-e keys that some two of these 22-digit barcodes spell. One wrong pair in eleven does too. */
export const pairsOf = halves =>
  halves
    .flatMap(tail => halves.map(head => checkKey(head + tail)))
    .filter(scan => scan.ok && scan.model === '59' && scan.cautions.length === 0);

/**
 * The keys of halves that were seen together. They are `sure` only when each half has one partner
 * and no more, since a half left over shows that some coupon was seen in part.
 */
export function joinHalves(halves) {
  const scans = pairsOf(halves);
  const used = new Set(scans.flatMap(({ key }) => [key.slice(0, 22), key.slice(22)]));
  return { scans, sure: used.size === halves.length && used.size === 2 * scans.length };
}

/** The refusal that asks the user to compare these keys with the paper. */
export const askAbout = scans => ({
  ok: false,
  code: 'unconfirmed_halves',
  suggestions: scans.map(({ key }) => ({ characters: key, confirmable: true })),
});

/** Whether a picture's codes have left its key unknown, rather than given it or shown it to be wrong. */
export const leavesKeyUnknown = ({ ok, code, lookalike, name }) =>
  !ok && (lookalike ? !name : ['no_key', 'partial_key'].includes(code));

const weightOf = refusal => {
  if (isNoise(refusal)) return 0;
  if (refusal.code === 'unsupported_model') return 3;
  return refusal.lookalike ? 1 : 2;
};

/**
 * The documents behind all the strings read from one picture, or the most telling refusal. Beside
 * its `scans`, `refusals` name what else looked like a document.
 */
export function pickKeys(texts) {
  const results = [...new Set(texts)].map(readScan);
  const byKey = new Map();
  const add = scan => byKey.set(scan.key, { ...byKey.get(scan.key), ...scan });
  results.filter(scan => scan.ok).forEach(add);

  const whole = [...byKey.keys()];
  const halves = [...new Set(results.map(scan => scan.half).filter(Boolean))].filter(
    half => !whole.some(key => key.startsWith(half) || key.endsWith(half)),
  );
  const joined = joinHalves(halves);
  if (joined.sure) joined.scans.forEach(add);

  const refusals = results
    .filter(scan => !scan.ok && !isNoise(scan) && !scan.half)
    .sort((a, b) => weightOf(b) - weightOf(a));
  if (!joined.sure) {
    // Two coupons of one shop and month share their first half.
    const heads = whole.map(key => key.slice(0, 22));
    const possible = pairsOf([...new Set([...halves, ...heads])]);
    if (possible.length) refusals.unshift(askAbout(possible));
    else refusals.push(readScan(halves[0]));
  }
  if (byKey.size === 0) return refusals[0] ?? { ok: false, code: 'no_key' };
  // A Pix code or a slip beside a key is part of the same paper.
  const others = refusals.filter(refusal => !refusal.lookalike || refusal.name);
  return { ok: true, scans: [...byKey.values()], refusals: others };
}
