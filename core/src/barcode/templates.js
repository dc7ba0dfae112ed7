// What each symbol looks like in a picture. Blur erases narrow bars long before it makes two
// symbols alike, so we compare shades of grey with these templates and never measure a bar.
import { FIRST_START, STOP, SYMBOL_MODULES, SYMBOL_WIDTHS } from './code128.js';

/** A stretch of a scan line, in cells of half a module, from `lead` before a symbol to `tail` after. */
function windowOf(lead, tail) {
  const cells = 2 * (lead + SYMBOL_MODULES + tail);
  const middle = (cells - 1) / 2;
  const length = Math.sqrt((cells * (cells * cells - 1)) / 12);
  const ramp = Float64Array.from({ length: cells }, (_, cell) => (cell - middle) / length);
  return { lead, cells, ramp };
}

export const SYMBOL_WINDOW = windowOf(0.5, 0.5);

/** Takes in part of the quiet zone: three modules, since many forms leave less than the ten due. */
export const START_WINDOW = windowOf(3, 0.5);

/** Takes in the closing bar, two modules wide, and as much of the quiet zone. */
export const STOP_WINDOW = windowOf(0.5, 5);

/** Standard deviations of the blur, in modules. */
const BLURS = [0.3, 0.5, 0.7, 0.9];

/** How much wider than it should be each bar came out, in modules. */
const INK_GAINS = [0, 0.25, -0.25, 0.5, -0.5];

/** Removes brightness, its slope and contrast, so that neither shade nor glare changes a match. */
export function evenOut(shades, { cells, ramp }) {
  let mean = 0;
  let slope = 0;
  for (let cell = 0; cell < cells; cell++) {
    mean += shades[cell];
    slope += shades[cell] * ramp[cell];
  }
  mean /= cells;
  let energy = 1e-6;
  for (let cell = 0; cell < cells; cell++) {
    const shade = shades[cell] - mean - slope * ramp[cell];
    shades[cell] = shade;
    energy += shade * shade;
  }
  const gain = 1 / Math.sqrt(energy);
  for (let cell = 0; cell < cells; cell++) shades[cell] *= gain;
  return shades;
}

/** How much of a blurred edge has passed at a distance from it. Few distances occur. */
function edgeResponse(blur, shift) {
  const responses = new Map();
  return distance => {
    if (!responses.has(distance)) {
      responses.set(distance, 1 / (1 + Math.exp((-1.7 * (distance + shift)) / blur)));
    }
    return responses.get(distance);
  };
}

function drawTemplates(values, window, blur, inkGain) {
  const barBegins = edgeResponse(blur, inkGain / 2);
  const barEnds = edgeResponse(blur, -inkGain / 2);
  return values.map(value => {
    const shades = new Float64Array(window.cells);
    const paint = (from, to, ink) => {
      for (let cell = 0; cell < window.cells; cell++) {
        const at = cell / 2 + 0.25 - window.lead;
        shades[cell] -= ink * (barBegins(at - from) - barEnds(at - to));
      }
    };
    SYMBOL_WIDTHS[value].reduce((from, width, element) => {
      if (element % 2 === 0) paint(from, from + width, 1);
      return from + width;
    }, 0);
    // Of the neighbours we know only that a space comes before and a bar after. The rest is grey.
    paint(SYMBOL_MODULES, SYMBOL_MODULES + (value === STOP ? 2 : 1), 0.5);
    paint(SYMBOL_MODULES, SYMBOL_MODULES + (value === STOP ? 2 : 4), 0.5);
    if (value < FIRST_START || value === STOP) paint(-4, -1, 0.5);
    return evenOut(shades, window);
  });
}

let templates;

/** `looks` holds every symbol once for each blur and ink gain. `starts` and `stop` hold quiet zone. */
export function symbolTemplates() {
  if (!templates) {
    const values = SYMBOL_WIDTHS.map((_, value) => value);
    templates = {
      starts: drawTemplates(values.slice(FIRST_START, STOP), START_WINDOW, 0.55, 0),
      stop: drawTemplates([STOP], STOP_WINDOW, 0.55, 0)[0],
      looks: INK_GAINS.flatMap(inkGain =>
        BLURS.map(blur => drawTemplates(values, SYMBOL_WINDOW, blur, inkGain)),
      ),
    };
  }
  return templates;
}

/** From -1 to 1, for shades that were evened out. */
export function likeness(shades, template) {
  let sum = 0;
  for (let cell = 0, cells = template.length; cell < cells; cell++) {
    sum += shades[cell] * template[cell];
  }
  return sum;
}
