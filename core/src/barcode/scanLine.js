import { evenOut, STOP_WINDOW } from './templates.js';

/** A row of shades across the bars, which can be sampled at any place and scale. */
export function createScanLine(profile) {
  const { length } = profile;
  const totals = new Float64Array(length + 2);
  for (let i = 0; i < length; i++) totals[i + 1] = totals[i] + profile[i];
  const shades = new Float64Array(STOP_WINDOW.cells);

  /** The evened-out cells of `window` for a symbol at `at`. The next call overwrites them. */
  function sample(window, at, module) {
    let position = at - window.lead * module;
    let previous = 0;
    for (let cell = -1; cell < window.cells; cell++) {
      const inside = position < 0 ? 0 : position > length ? length : position;
      const whole = inside | 0;
      const total = totals[whole] + (totals[whole + 1] - totals[whole]) * (inside - whole);
      if (cell >= 0) shades[cell] = total - previous;
      previous = total;
      position += module / 2;
    }
    return evenOut(shades, window);
  }

  return { length, sample };
}

/** Halfway down the steep part, since a shadow's edge may lead into the fall with a gentle slope. */
function middleOfFall(profile, peak, trough) {
  let steepest = peak;
  const dropAt = i => profile[i] - profile[i + 1];
  for (let i = peak + 1; i < trough; i++) if (dropAt(i) > dropAt(steepest)) steepest = i;
  const top = Math.max(peak, steepest - Math.max(4, trough - steepest));
  const half = (profile[top] + profile[trough]) / 2;
  let above = trough - 1;
  while (profile[above] < half) above--;
  return above + 0.5 + (profile[above] - half) / dropAt(above);
}

/** The places where the shade falls from a light peak to a dark trough: where bars may begin. */
export function findFalls(profile) {
  let change = 0;
  for (let i = 4; i < profile.length; i++) {
    change += Math.abs(profile[i] - profile[i - 4]) / (profile[i] + profile[i - 4] + 1);
  }
  // A share of the light, and not an amount, so that it holds in a shadow too.
  const share = Math.min(0.15, (0.6 * change) / profile.length);
  const falls = [];
  let peak = 0;
  let trough = -1;
  for (let i = 1; i < profile.length; i++) {
    const shade = profile[i];
    if (trough < 0) {
      if (shade >= profile[peak]) peak = i;
      else if (shade < profile[peak] * (1 - share)) trough = i;
    } else if (shade < profile[trough]) {
      trough = i;
    } else if (shade * (1 - share) > profile[trough]) {
      falls.push(middleOfFall(profile, peak, trough));
      peak = i;
      trough = -1;
    }
  }
  return falls;
}
