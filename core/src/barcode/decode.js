// Reads one scan line: finds a start symbol, then follows the symbols one by one, learning the
// module's width, the blur and the ink gain on the way, since all three drift along a real print.
import { FIRST_START, spell, STOP, SYMBOL_MODULES } from './code128.js';
import { createScanLine, findFalls } from './scanLine.js';
import { likeness, START_WINDOW, SYMBOL_WINDOW, symbolTemplates } from './templates.js';

const FEWEST_BARS = 12;
const MOST_SYMBOLS = 90;
const STARTS_TRIED = 4;
const START_LIKENESS = 0.75;
const LOST_LIKENESS = 0.72;
const SURE_LIKENESS = 0.88;

/** What straying by one module from the expected place costs, in likeness. */
const STRAY_COST = 0.12;

/** Bars begin every 11/3 modules on average. Blur merges some, so this errs on the wide side. */
function guessModule(falls) {
  const spans = falls.slice(6).map((fall, i) => fall - falls[i]);
  return spans.sort((a, b) => a - b)[Math.floor(spans.length * 0.4)] / (2 * SYMBOL_MODULES);
}

function findStarts(line, falls) {
  const { starts } = symbolTemplates();
  const guess = guessModule(falls);
  const found = [];
  for (let i = 0; i <= falls.length - FEWEST_BARS / 2; i++) {
    const at = falls[i];
    if (i > 0 && at - falls[i - 1] < 2.6 * guess) continue;
    let best = { fit: START_LIKENESS };
    for (let module = guess * 0.55; module < guess * 1.4; module *= 1.05) {
      const shades = line.sample(START_WINDOW, at, module);
      for (let start = 0; start < starts.length; start++) {
        const fit = likeness(shades, starts[start]);
        if (fit > best.fit) best = { fit, at, module, value: FIRST_START + start };
      }
    }
    if (best.module) found.push(best);
  }
  return found.sort((a, b) => b.fit - a.fit).slice(0, STARTS_TRIED);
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

function bestSymbol(line, look, at, module, shifts) {
  const best = { merit: -Infinity, fit: 0, value: 0, at };
  for (const shift of shifts) {
    const shades = line.sample(SYMBOL_WINDOW, at + shift * module, module);
    const cost = STRAY_COST * shift * shift;
    for (let value = 0; value <= STOP; value = value === FIRST_START - 1 ? STOP : value + 1) {
      const fit = likeness(shades, look[value]);
      if (fit - cost > best.merit) {
        Object.assign(best, { merit: fit - cost, fit, value, at: at + shift * module });
      }
    }
  }
  best.at += slide(line, look[best.value], best.at, module) * module;
  return best;
}

/** The symbols from `start` up to the stop, without it, or null if the trail is lost. */
function follow(line, start) {
  const { looks } = symbolTemplates();
  const merits = new Float64Array(looks.length);
  const symbols = [];
  let { module } = start;
  let symbol = { ...start };
  symbol.at += slide(line, looks[1][start.value], start.at, module) * module;
  let { at } = symbol;
  while (symbol.value !== STOP) {
    symbols.push(symbol);
    const shades = line.sample(SYMBOL_WINDOW, symbol.at, module);
    let look = 0;
    for (let i = 0; i < looks.length; i++) {
      merits[i] = 0.8 * merits[i] + likeness(shades, looks[i][symbol.value]);
      if (merits[i] > merits[look]) look = i;
    }
    symbol.fit = likeness(shades, looks[look][symbol.value]);
    at += SYMBOL_MODULES * module;
    const lost = symbol.fit < LOST_LIKENESS || at + SYMBOL_MODULES * module > line.length;
    if (lost || symbols.length > MOST_SYMBOLS) return null;

    const early = symbols.length < 3;
    const shifts = early ? [0, -0.25, 0.25, -0.5, 0.5] : [0, -0.25, 0.25];
    symbol = bestSymbol(line, looks[look], at, module, shifts);
    const miss = symbol.at - at;
    at += miss * (early ? 1 : 0.8);
    module += (miss / SYMBOL_MODULES) * Math.max(0.3, 0.7 / symbols.length);
  }
  return symbol.fit < LOST_LIKENESS ? null : symbols;
}

function readOneWay(profile) {
  const falls = findFalls(profile);
  if (falls.length < FEWEST_BARS) return [];
  const line = createScanLine(profile);
  const reads = [];
  for (const start of findStarts(line, falls)) {
    if (reads.some(({ from, to }) => start.at >= from && start.at <= to)) continue;
    const symbols = follow(line, start);
    const text = symbols && spell(symbols.map(symbol => symbol.value));
    if (!text) continue;
    const fit = symbols.reduce((sum, symbol) => sum + symbol.fit, 0) / symbols.length;
    if (fit >= SURE_LIKENESS)
      reads.push({ text, from: start.at, to: symbols[symbols.length - 1].at });
  }
  return reads.sort((a, b) => a.from - b.from).map(read => read.text);
}

/** The texts of the barcodes that a row of shades crosses, in either direction. */
export function decodeProfile(profile) {
  const forwards = readOneWay(profile);
  return forwards.length ? forwards : readOneWay(profile.slice().reverse());
}
