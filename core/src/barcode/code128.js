/**
 * The widths of each symbol's three bars and three spaces, by value (ISO/IEC 15417, table 1).
 * The stop symbol's closing bar is left out, so that every symbol is 11 modules wide.
 */
export const SYMBOL_WIDTHS = `
  212222 222122 222221 121223 121322 131222 122213 122312 132212 221213 221312 231212 112232
  122132 122231 113222 123122 123221 223211 221132 221231 213212 223112 312131 311222 321122
  321221 312212 322112 322211 212123 212321 232121 111323 131123 131321 112313 132113 132311
  211313 231113 231311 112133 112331 132131 113123 113321 133121 313121 211331 231131 213113
  213311 213131 311123 311321 331121 312113 312311 332111 314111 221411 431111 111224 111422
  121124 121421 141122 141221 112214 112412 122114 122411 142112 142211 241211 221114 413111
  241112 134111 111242 121142 121241 114212 124112 124211 411212 421112 421211 212141 214121
  412121 111143 111341 131141 114113 114311 411113 411311 113141 114131 311141 411131 211412
  211214 211232 233111`
  .trim()
  .split(/\s+/)
  .map(widths => widths.split('').map(Number));

export const SYMBOL_MODULES = 11;
export const FIRST_START = 103;
export const STOP = 106;

const SETS = ['A', 'B', 'C'];
const SHIFT = 98;
const SET_OF_SWITCH = { 99: 'C', 100: 'B', 101: 'A' };

function hasValidChecksum(values) {
  const last = values.length - 1;
  let sum = values[0];
  for (let i = 1; i < last; i++) sum += values[i] * i;
  return sum % 103 === values[last];
}

/**
 * The text that `values` spell, from the start symbol to the checksum, or null if they are not a
 * valid message. Function characters carry no text, and are dropped.
 */
export function spell(values) {
  if (values.length < 3 || !hasValidChecksum(values)) return null;
  let set = SETS[values[0] - FIRST_START];
  let shifted = false;
  let text = '';
  for (const value of values.slice(1, -1)) {
    const inSetA = (set === 'A') !== shifted;
    shifted = false;
    if (set === 'C' && value < 100) text += String(value).padStart(2, '0');
    else if (value < 96)
      text += String.fromCharCode(inSetA && value >= 64 ? value - 64 : value + 32);
    else if (value === SHIFT) shifted = true;
    else set = SET_OF_SWITCH[value] ?? set;
  }
  return text || null;
}
