import { groupKey, readKeyList, readScan } from '@taxdocs/core';

const SEPARATORS = /[\s./-]/g;

/** Too long a key is shown as too long, never cut: a cut one could pass as another document's. */
const LONGEST_GROUPED = 60;

export const isKeyLike = characters =>
  /^(\d[A-Z\d]*)?$/.test(characters) && characters.length <= LONGEST_GROUPED;

export const charactersOf = text => text.replace(SEPARATORS, '').toUpperCase();

/** readKeyList's account of a text that holds several keys, good or bad; else null. */
export function listIn(text) {
  const list = readKeyList(text);
  return list.scans.length + list.refused.length > 1 && !isKeyLike(charactersOf(text))
    ? list
    : null;
}

/** The field that shows a pasted text: its key alone where it holds one, even with a wrong digit. */
export function pasteKey(pasted) {
  const scan = readScan(pasted);
  const list = listIn(pasted);
  const characters = scan.key ?? scan.characters ?? charactersOf(pasted);
  const text = !list && isKeyLike(characters) ? groupKey(characters) : pasted.trim();
  return { text, caret: text.length, scan: scan.ok && !list ? scan : null };
}

/**
 * The field after an edit changed `before` into `after` and left the caret at `caret`. A key is
 * grouped in fours with the caret kept beside the same character. Other text stays as it is, since
 * a handheld scanner may be halfway through a QR code's address.
 */
export function editKey(before, after, caret, { forward = false } = {}) {
  const grown = after.length - before.length;
  if (listIn(after)) return { text: after, caret };
  if (Math.abs(grown) > 1) {
    const pasted = [after.slice(Math.max(0, caret - grown), caret), after].find(
      text => readScan(text).ok || readScan(text).characters,
    );
    if (pasted) return pasteKey(pasted);
  }

  let head = charactersOf(after.slice(0, caret));
  let tail = charactersOf(after.slice(caret));
  if (!isKeyLike(head + tail)) {
    // A CF-e's QR code begins as a key, whose spaces must go when the rest of it follows.
    const isCoupon =
      caret === after.length && after === `${before}|` && isKeyLike(charactersOf(before));
    const text = isCoupon ? head : after;
    return { text, caret: isCoupon ? text.length : caret };
  }

  // Deleting only a space would change nothing, so the character beyond it goes.
  if (grown === -1 && head + tail === charactersOf(before)) {
    if (forward) tail = tail.slice(1);
    else head = head.slice(0, -1);
  }
  return { text: groupKey(head + tail), caret: groupKey(head).length };
}
