// What a recognizer's text says of a key. No digit is ever changed to make the check digit pass.
import { checkKey, KEY_LENGTH } from '../keys/accessKey.js';
import { lookalikeOf } from '../scans/lookalikes.js';
import { readPageText } from '../scans/pageText.js';
import { roleBy } from '../scans/printedKeys.js';
import { readScan } from '../scans/readScan.js';

/** Further than this from a key's length, a reading is no help to whoever types it. */
const MOST_LOST = 4;

const TRANSPORT_MODELS = ['57', '67', '58'];

const digitsIn = word => word.replace(/\D/g, '').length;

/** The key in a line; or else its longest run of words that are mostly digits. */
export function charactersIn(text) {
  const { key } = readScan(text);
  if (key) return key;
  const runs = [''];
  for (const word of text.toUpperCase().match(/[\dA-Z]+/g) ?? []) {
    // A CNPJ, and so a key from its 7th character to its 18th, may be all letters.
    const inIssuer =
      runs.at(-1).length >= 4 && runs.at(-1).length + word.length <= 20 && word.length === 4;
    if (2 * digitsIn(word) >= word.length || inIssuer) runs.push(runs.pop() + word);
    else runs.push('');
  }
  return runs.sort((a, b) => b.length - a.length)[0];
}

export const isConfirmable = characters => checkKey(characters).ok;

const isNearMiss = characters =>
  Math.abs(characters.length - KEY_LENGTH) <= MOST_LOST && !lookalikeOf(characters);

/** Each reading once, less the notes that a transport document lists. A near miss stays only alone. */
export function withoutCargo(readings) {
  const modelOf = ({ characters }) => characters.slice(20, 22);
  const hasCargo = readings.some(reading => TRANSPORT_MODELS.includes(modelOf(reading)));
  const own = readings.filter(reading => !hasCargo || modelOf(reading) !== '55');
  const confirmable = own.filter(reading => reading.confirmable);
  return confirmable.length
    ? [...new Map(confirmable.map(reading => [reading.characters, reading])).values()]
    : own.filter(reading => isNearMiss(reading.characters)).slice(0, 1);
}

/** The own keys, as `{ characters, confirmable }`, in the text that was recognized on a whole page. */
export function suggestFromText(text) {
  const { keys, role } = readPageText(text);
  const rows = role === 'foreign' ? [] : text.split('\n');
  const labelled = rows.filter(
    (row, i) =>
      roleBy(
        rows
          .slice(Math.max(0, i - 2), i + 1)
          .join(' ')
          .replace(/\d/g, ''),
      ) === 'own',
  );
  // A key with a digit lost or misread as a letter is no key to readPageText.
  const misses = (role === 'picture' || rows.length < 3 ? rows : labelled).map(charactersIn);
  return withoutCargo([
    ...keys.map(characters => ({ characters, confirmable: isConfirmable(characters) })),
    ...misses.map(characters => ({ characters, confirmable: false })),
  ]);
}
