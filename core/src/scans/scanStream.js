import { joinHalves } from './pickKeys.js';
import { isNoise, readScan } from './readScan.js';

/** Poor light hides a code for many frames, so it must be gone this long to have left the view. */
const GONE_MS = 3000;
/** Once another document was read meanwhile, a shorter absence shows that the sheet was changed. */
const SWAPPED_MS = 1200;
/** Two sheets in view take turns on Android; neither is announced again sooner than this. */
const REPEAT_MS = 2500;
/** A wrong code this soon after a key is on the same sheet, like the Pix code on a receipt. */
const SAME_SHEET_MS = 600;
const HALF_WAITS_MS = 5000;

/**
 * Turns the many sightings of a live camera into what is worth telling. `see` and `enter` give a
 * scan or a refusal, as readScan does, or null. A scan marked `quiet` only adds a date or total.
 */
export function createScanStream() {
  const inView = new Map();
  const halves = new Map();
  let lastKey = { key: '', at: -Infinity };

  function sightingOf(id, now) {
    for (const [other, { seenAt }] of inView) if (now - seenAt > GONE_MS) inView.delete(other);
    const before = inView.get(id);
    const swapped = before && lastKey.newAt > before.seenAt && now - before.seenAt > SWAPPED_MS;
    const isBack = swapped && !(now - before.toldAt < REPEAT_MS);
    const sighting = before && !isBack ? before : { count: 0 };
    inView.set(id, Object.assign(sighting, { seenAt: now, count: sighting.count + 1 }));
    return sighting;
  }

  /** A CF-e's key from this half and one seen just before; else the half's refusal, or null. */
  function withOtherHalf(refusal, now) {
    const { half } = refusal;
    for (const [other, seenAt] of halves) if (now - seenAt > HALF_WAITS_MS) halves.delete(other);
    // The halves of the coupon just read must not be paired with those of the next.
    if (now - lastKey.at <= GONE_MS) {
      if (lastKey.key.endsWith(half)) return readScan(lastKey.key);
      if (lastKey.key.startsWith(half) && halves.size === 0) return null;
    }
    halves.set(half, now);
    const joined = joinHalves([...halves.keys()]).find(scan => scan.key.includes(half));
    if (joined) halves.clear();
    return joined ?? refusal;
  }

  function interpret(text, now) {
    const scan = readScan(text);
    return scan.half ? withOtherHalf(scan, now) : scan;
  }

  function seeKey(scan, now) {
    const sighting = sightingOf(scan.key, now);
    const told = sighting.toldAt !== undefined;
    lastKey = { key: scan.key, at: now, newAt: told ? lastKey.newAt : now };
    const addsDetails = !sighting.detailed && 'totalCents' in scan;
    sighting.detailed ||= addsDetails;
    if (told) return addsDetails ? { ...scan, quiet: true } : null;
    // A key that makes no sense may be a misread frame that passed its checks by luck.
    if (scan.cautions.length > 0 && sighting.count < 2) return null;
    sighting.toldAt = now;
    return scan;
  }

  function seeRefusal(refusal, text, now) {
    const sighting = sightingOf(text, now);
    const isDoubtful = sighting.count < 2 || now - lastKey.at < SAME_SHEET_MS;
    if (isDoubtful || sighting.toldAt !== undefined) return null;
    sighting.toldAt = now;
    return refusal;
  }

  return {
    /** A text that the camera decoded at the time `now`, in milliseconds. */
    see(text, now) {
      const scan = interpret(text, now);
      if (!scan || isNoise(scan)) return null;
      return scan.ok ? seeKey(scan, now) : seeRefusal(scan, text, now);
    },

    /** A text sent on purpose, by a handheld scanner, which always gets an answer. */
    enter(text, now) {
      const scan = interpret(text, now) ?? readScan(text);
      if (scan.half) halves.set(scan.half, now);
      return scan;
    },

    /** When the camera last saw a key, new or not. */
    lastKeyAt: () => lastKey.at,

    /** For a key that could not be taken just now: its next sighting is news again. */
    forget: key => inView.delete(key),
  };
}
