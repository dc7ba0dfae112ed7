import { checkKey } from '../keys/accessKey.js';
import { isNoise, readScan } from './readScan.js';

/**
 * The CF-e keys that these 22-digit barcodes spell, in any order. One wrong pair in eleven passes
 * the check digit, so a second half that fits two first halves is left out.
 */
export function joinHalves(halves) {
  return halves.flatMap(tail => {
    const fits = halves
      .map(head => checkKey(head + tail))
      .filter(scan => scan.ok && scan.model === '59' && scan.cautions.length === 0);
    return fits.length === 1 ? fits : [];
  });
}

const weightOf = refusal => {
  if (isNoise(refusal)) return 0;
  if (refusal.code === 'unsupported_model') return 3;
  return refusal.lookalike ? 1 : 2;
};

/** The documents behind all the strings read from one picture, or the most telling refusal. */
export function pickKeys(texts) {
  const results = [...new Set(texts)].map(readScan);
  const byKey = new Map();
  const add = scan => byKey.set(scan.key, { ...byKey.get(scan.key), ...scan });
  results.filter(scan => scan.ok).forEach(add);

  const whole = [...byKey.keys()];
  const halves = new Set(results.map(scan => scan.half).filter(Boolean));
  joinHalves([...halves].filter(half => !whole.some(key => key.endsWith(half)))).forEach(add);

  if (byKey.size > 0) return { ok: true, scans: [...byKey.values()] };
  const [refusal] = results.sort((a, b) => weightOf(b) - weightOf(a));
  return refusal && !isNoise(refusal) ? refusal : { ok: false, code: 'no_key' };
}
