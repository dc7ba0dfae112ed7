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

/** The places where the shade falls from a light peak to a dark trough: where bars may begin. */
export function findFalls(profile) {
  let change = 0;
  for (let i = 4; i < profile.length; i++) change += Math.abs(profile[i] - profile[i - 4]);
  const threshold = (0.35 * change) / profile.length;
  const falls = [];
  let peak = 0;
  let trough = -1;
  for (let i = 1; i < profile.length; i++) {
    const shade = profile[i];
    if (trough < 0) {
      if (shade >= profile[peak]) peak = i;
      else if (shade < profile[peak] - threshold) trough = i;
    } else if (shade < profile[trough]) {
      trough = i;
    } else if (shade > profile[trough] + threshold) {
      const half = (profile[peak] + profile[trough]) / 2;
      let above = trough - 1;
      while (profile[above] < half) above--;
      falls.push(above + 0.5 + (profile[above] - half) / (profile[above] - profile[above + 1]));
      peak = i;
      trough = -1;
    }
  }
  return falls;
}
