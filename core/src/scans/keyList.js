import { isNoise, readScan } from './readScan.js';

const LINE_BREAK = /\r\n|[\n\r\u0085\u2028\u2029]/;

/** A line with fewer digits in a row than this is a heading or a greeting, not a key gone wrong. */
const MEANT_AS_KEY = /\d(?:[\s./-]?\d){19,}/;

function readLine(text) {
  const whole = readScan(text);
  // Several keys on a line are taken cell by cell, so that a bad one among them is named too.
  const cells = text.split(/[;,\t]|(?<=\d{44})\s+/).filter(cell => MEANT_AS_KEY.test(cell));
  if (cells.length > 1 && !/[|=]/.test(text)) return cells.flatMap(cell => readLine(cell.trim()));
  if (whole.keys) return whole.keys.map(key => ({ text: key, scan: readScan(key) }));
  const alone = whole.code === 'no_key' && text.match(MEANT_AS_KEY)?.[0];
  const scan = alone && !whole.lookalike ? readScan(alone) : whole;
  return [
    { text, scan, isWords: isNoise(scan) && !MEANT_AS_KEY.test(text) && !/^[\d\s]+$/.test(text) },
  ];
}

/**
 * Accounts for every line of a pasted text that is not blank. `scans` are its keys, each once, and
 * `repeats` counts the rest of them. `refused` are `{ line, text, code, … }`, with lines counted from
 * 1, and `skipped` are the numbers of the lines that hold only words.
 */
export function readKeyList(input) {
  const lines = input.split(LINE_BREAK).map(line => line.trim());
  const list = { scans: [], repeats: 0, refused: [], skipped: [] };
  const seen = new Set();
  for (let index = 0; index < lines.length; index++) {
    if (!lines[index]) continue;
    const line = index + 1;
    let entries = readLine(lines[index]);
    // A narrow screen or a till wraps a key. A CF-e's halves could be of two coupons, and stay apart.
    const { scan: first } = entries[0];
    const joined =
      !first.ok && !first.half && readScan(`${lines[index]} ${lines[index + 1] ?? ''}`);
    if (
      joined.ok &&
      !joined.cautions.length &&
      entries.length === 1 &&
      !readScan(lines[index + 1]).key &&
      !readScan(lines[index + 1]).keys
    ) {
      entries = [{ scan: joined }];
      index++;
    }
    for (const { text, scan, isWords } of entries) {
      if (isWords) list.skipped.push(line);
      else if (!scan.ok) list.refused.push({ ...scan, line, text });
      else if (seen.has(scan.key)) list.repeats++;
      else {
        seen.add(scan.key);
        list.scans.push(scan);
      }
    }
  }
  return list;
}
