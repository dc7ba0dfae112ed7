// Reads one scan line: finds a start symbol, then follows the symbols one by one, learning the
// module's width, the blur and the ink gain on the way, since all three drift along a real print.
import { FIRST_START, spell, STOP, SYMBOL_MODULES } from './code128.js';
import { createScanLine, findFalls } from './scanLine.js';
import {
  likeness,
  START_WINDOW,
  STOP_WINDOW,
  SYMBOL_WINDOW,
  symbolTemplates,
} from './templates.js';

const FEWEST_BARS = 12;
const MOST_SYMBOLS = 90;
const FALSE_STARTS = 4;

/** The least likeness of a start or stop, of any one symbol, and of the last few together. */
const EDGE_LIKENESS = 0.83;
const LOST_LIKENESS = 0.72;
const FADING_LIKENESS = 0.87;

/** Widths of module are tried a step apart. After one that fits this badly, the next cannot fit. */
const MODULE_STEP = 1.05;
const HOPELESS_LIKENESS = 0.55;

/** Poor photographs of real symbols average over 0.95; lettering that resembles them, under 0.91. */
const SURE_LIKENESS = 0.93;

/** Where a symbol is sought, in modules from where it is due, unless the best so far is enough. */
const SHIFTS = [0, -0.3, 0.3, -0.6, 0.6];
const ENOUGH_LIKENESS = [1, 0.93, 0.93, 0.88, 0.88];

/** What straying by one module from the expected place costs, in likeness. */
const STRAY_COST = 0.12;

/** Bars begin every 11/3 modules on average. Blur merges some, so this errs on the wide side. */
const guessModule = (falls, first) => (falls[first + 9] - falls[first]) / (3 * SYMBOL_MODULES);

function findStarts(line, falls) {
  const { starts } = symbolTemplates();
  const found = [];
  for (let i = 0; i <= falls.length - FEWEST_BARS; i++) {
    const at = falls[i];
    const guess = guessModule(falls, i);
    // Only a bar after a wide space can be the first.
    if (i > 0 && at - falls[i - 1] < 3.3 * guess) continue;
    let best = { fit: EDGE_LIKENESS };
    for (let module = guess * 0.58; module < guess * 1.3; module *= MODULE_STEP) {
      const shades = line.sample(START_WINDOW, at, module);
      let nearest = 0;
      for (let start = 0; start < starts.length; start++) {
        const fit = likeness(shades, starts[start]);
        if (fit > nearest) nearest = fit;
        if (fit > best.fit) best = { fit, at, module, value: FIRST_START + start };
      }
      if (nearest < HOPELESS_LIKENESS) module *= MODULE_STEP;
    }
    if (best.module) found.push(best);
  }
  return found.sort((a, b) => b.fit - a.fit);
}

/** How far, in modules, a symbol must slide from `at` to match `template` best. */
function slide(line, template, at, module) {
  const step = 0.2;
  const fitAt = shift =>
    likeness(line.sample(SYMBOL_WINDOW, at + shift * module, module), template);
  const [before, here, after] = [fitAt(-step), fitAt(0), fitAt(step)];
  const curvature = Math.max(2 * here - before - after, 0.01);
  return Math.max(-0.3, Math.min(0.3, (step * (after - before)) / (2 * curvature)));
}

function bestSymbol(line, look, at, module) {
  let best = { merit: -Infinity, fit: 0, value: 0, at };
  for (let i = 0; i < SHIFTS.length && best.fit < ENOUGH_LIKENESS[i]; i++) {
    const shifted = at + SHIFTS[i] * module;
    const shades = line.sample(SYMBOL_WINDOW, shifted, module);
    const cost = STRAY_COST * SHIFTS[i] * SHIFTS[i];
    for (let value = 0; value <= STOP; value = value === FIRST_START - 1 ? STOP : value + 1) {
      const fit = likeness(shades, look[value]);
      if (fit - cost > best.merit) best = { merit: fit - cost, fit, value, at: shifted };
    }
  }
  best.at += slide(line, look[best.value], best.at, module) * module;
  return best;
}

/** Follows the symbols from `start` until the stop, or until they no longer look like symbols. */
function follow(line, start) {
  const { looks, stop } = symbolTemplates();
  const merits = new Float64Array(looks.length);
  const values = [];
  let { module, value } = start;
  let at = start.at + slide(line, looks[1][value], start.at, module) * module;
  let seenAt = at;
  let growth = 0;
  let fits = 0;
  let recentFit = 0.9;
  for (;;) {
    const shades = line.sample(SYMBOL_WINDOW, seenAt, module);
    let look = 0;
    for (let i = 0; i < looks.length; i++) {
      merits[i] = 0.8 * merits[i] + likeness(shades, looks[i][value]);
      if (merits[i] > merits[look]) look = i;
    }
    const fit = likeness(shades, looks[look][value]);
    recentFit += (fit - recentFit) / 3;
    const lost = fit < LOST_LIKENESS || recentFit < FADING_LIKENESS || values.length > MOST_SYMBOLS;
    if (lost || value === STOP) {
      const endFit = lost ? 0 : likeness(line.sample(STOP_WINDOW, seenAt, module), stop);
      return {
        values,
        whole: endFit >= EDGE_LIKENESS,
        fit: fits / values.length,
        from: start.at,
        to: at,
      };
    }
    values.push(value);
    fits += fit;

    // Perspective widens or narrows the module steadily, so the width and its growth are both tracked.
    at += SYMBOL_MODULES * (module + growth / 2);
    module += growth;
    ({ value, at: seenAt } = bestSymbol(line, looks[look], at, module));
    const miss = seenAt - at;
    at += miss * 0.95;
    module += (miss / SYMBOL_MODULES) * 0.8;
    if (values.length > 1) growth += (miss / SYMBOL_MODULES) * 0.05;
  }
}

/**
 * Reads a row of shades from its beginning to its end. Gives the `texts` of the barcodes that it
 * crosses, and the most symbols in one `trail` that came to nothing.
 */
export function decodeProfile(profile) {
  const falls = findFalls(profile);
  if (falls.length < FEWEST_BARS) return { texts: [], trail: 0 };
  const line = createScanLine(profile);
  const reads = [];
  let trail = 0;
  let falseStarts = 0;
  for (const start of findStarts(line, falls)) {
    if (reads.some(({ from, to }) => start.at >= from && start.at <= to)) continue;
    const { values, whole, fit, from, to } = follow(line, start);
    const sure = fit >= SURE_LIKENESS;
    const text = sure && whole && spell(values);
    if (text) reads.push({ text, from, to });
    else if (sure) trail = Math.max(trail, values.length);
    if (!text && ++falseStarts === FALSE_STARTS) break;
  }
  return { texts: reads.sort((a, b) => a.from - b.from).map(read => read.text), trail };
}
