import { askAbout, joinHalves, pairsOf } from './pickKeys.js';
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
/** Halves that take turns this quickly are in view together: nobody swaps two coupons so fast. */
const TOGETHER_MS = 1000;
/** A half is seen this long without its partner before the user is asked about an earlier one. */
const ALONE_MS = 700;

/**
 * Turns the many sightings of a live camera into what is worth telling. `see` and `enter` give a
 * scan or a refusal, as readScan does, or null. A scan marked `quiet` only adds a date or total.
 * A CF-e's halves are joined when seen together; one after the other, they give `unconfirmed_halves`.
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

  /** Notes a half, newest last, and gives the others that were seen since it was last. */
  function noteHalf(half, now) {
    for (const [other, { seenAt }] of halves)
      if (now - seenAt > HALF_WAITS_MS) halves.delete(other);
    const before = halves.get(half);
    const stayed = before && now - before.seenAt <= TOGETHER_MS;
    const order = [...halves.keys()];
    halves.delete(half);
    halves.set(half, { seenAt: now, since: stayed ? before.since : now });
    return stayed ? order.slice(order.indexOf(half) + 1) : [];
  }

  /** The question whether this half belongs with the latest one that fits it, or else its refusal. */
  function withEarlierHalf(refusal) {
    const others = [...halves.keys()].filter(other => other !== refusal.half).reverse();
    const [scan] = others.flatMap(other => pairsOf([other, refusal.half]));
    return scan ? askAbout([scan]) : refusal;
  }

  function seeHalf(refusal, now) {
    const { half } = refusal;
    const beside = noteHalf(half, now);
    // The coupon just read is still in view. Its first half alone could be the same shop's next.
    const isKnown = each => now - lastKey.at <= GONE_MS && lastKey.key.includes(each);
    if (isKnown(half))
      return lastKey.key.endsWith(half) ? seeKey(readScan(lastKey.key), now) : null;
    const { scans, sure } = joinHalves([half, ...beside]);
    if (sure)
      return seeKey(
        scans.find(scan => scan.key.includes(half)),
        now,
      );
    if (now - halves.get(half).since < ALONE_MS) return null;
    const answer = withEarlierHalf(refusal);
    return seeRefusal(answer, answer.suggestions?.[0].characters ?? half, now, 1);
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

  function seeRefusal(refusal, text, now, sightingsNeeded = 2) {
    const sighting = sightingOf(`refused ${text}`, now);
    const isDoubtful = sighting.count < sightingsNeeded || now - lastKey.at < SAME_SHEET_MS;
    if (isDoubtful || sighting.toldAt !== undefined) return null;
    sighting.toldAt = now;
    return refusal;
  }

  return {
    /** A text that the camera decoded at the time `now`, in milliseconds. */
    see(text, now) {
      const scan = readScan(text);
      if (isNoise(scan)) return null;
      if (scan.half) return seeHalf(scan, now);
      return scan.ok ? seeKey(scan, now) : seeRefusal(scan, text, now);
    },

    /** A text sent on purpose, by a handheld scanner, which always gets an answer. */
    enter(text, now) {
      const scan = readScan(text);
      if (!scan.half) return scan;
      noteHalf(scan.half, now);
      return withEarlierHalf(scan);
    },

    /** When the camera last saw a key, new or not. */
    lastKeyAt: () => lastKey.at,

    /** For a key or a refused text that could not be taken just now: its next sighting is news again. */
    forget: text => [text, `refused ${text}`].forEach(id => inView.delete(id)),
  };
}
