import { toQR } from 'toqr';
import { STOP, SYMBOL_WIDTHS } from '#core/barcode/code128.js';

// bwip-js has both patterns, but takes about 1 ms for a Code 128 and 15 ms for a QR, when a whole
// form takes 1 to 2. So the bars are ours, from the scanner's own table, and the QR is toqr's.

const [TO_SET_C, TO_SET_A, START_C] = [99, 101, 105];
const LAST_DIGIT = '9'.charCodeAt(0);
const BAR_MARGIN = 10;
/** In modules. Ink spreads and screens round outwards, which would close the narrowest spaces. */
const BAR_SHAVE = 0.1875;
/** The rest of a bar's rectangle, by its width. */
const BARS = [0, 1, 2, 3, 4].map(width => ` 0 ${width - BAR_SHAVE} 1 re\n`);
const QR_MARGIN = 4;

/** Pairs of digits in set C, and the rest in set A, as NT Conjunta 2025.001 lays down for keys. */
export function code128Symbols(text) {
  const symbols = [START_C];
  let paired = true;
  for (let i = 0; i < text.length; i += paired ? 2 : 1) {
    let digits = 0;
    while (text.charCodeAt(i + digits) <= LAST_DIGIT) digits++;
    // Going back to set C pays only for an even run that is long or ends the text.
    const worthIt = digits % 2 === 0 && (digits >= 4 || i + digits === text.length);
    const pair = paired ? digits >= 2 : worthIt;
    if (pair !== paired) symbols.push(pair ? TO_SET_C : TO_SET_A);
    paired = pair;
    symbols.push(paired ? Number(text.slice(i, i + 2)) : text.charCodeAt(i) - 32);
  }
  const check = symbols.reduce((sum, symbol, i) => sum + symbol * Math.max(i, 1), 0) % 103;
  return [...symbols, check, STOP];
}

/** A Code 128 of digits and capitals, as rectangles on a grid of modules, quiet zones included. */
export function barPattern(text) {
  // The stop symbol ends in one more bar.
  const widths = [].concat(...code128Symbols(text).map(each => SYMBOL_WIDTHS[each]), 2);
  let x = BAR_MARGIN;
  let shapes = '';
  widths.forEach((width, i) => {
    if (i % 2 === 0) shapes += x + BARS[width];
    x += width;
  });
  return { columns: x + BAR_MARGIN, rows: 1, shapes };
}

/** The same for a QR code, at error correction level M. */
export function qrPattern(text) {
  const modules = toQR(text);
  const side = Math.sqrt(modules.length);
  let shapes = '';
  for (let y = 0; y < side; y++) {
    for (let x = 0; x < side; x++) {
      const start = x;
      while (x < side && modules[y * side + x]) x++;
      if (x > start) shapes += `${start + QR_MARGIN} ${y + QR_MARGIN} ${x - start} 1 re\n`;
    }
  }
  return { columns: side + 2 * QR_MARGIN, rows: side + 2 * QR_MARGIN, shapes };
}
