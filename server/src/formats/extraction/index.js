import { leavesKeyUnknown, Refusal } from '#core';
import { loggable } from '../../base/loggable.js';
import { createCodesLane } from './codesLane.js';
import { createDigitsLane } from './digitsLane.js';
import { kindOfFile } from './fileKind.js';
import { gatherDocuments } from './gatherDocuments.js';

/** One turn is a few pages at most, so only a page that never ends takes this long. */
const TURN_MS = 30_000;

function shared(bytes) {
  const copy = new Uint8Array(new SharedArrayBuffer(bytes.length));
  copy.set(bytes);
  return copy;
}

/**
 * Reads PDFs and images a few pages at a time, in turns between their owners. Printed digits are
 * slow, so they have a process and a queue of their own, and no barcode waits behind them.
 */
export function createReader({ log, turnMs = TURN_MS } = {}) {
  const codes = createCodesLane(turnMs);
  const digits = createDigitsLane(turnMs);
  const readings = new Set();

  const noteFailure = error =>
    void log?.warn({ error: loggable(error) }, 'printed digits not read');

  /** Looks harder for the codes of a page, and reads its digits meanwhile in case that fails. */
  async function readAgain(file, owner, index, { image, ...first }) {
    const wanted = new AbortController();
    // The page is refused anyway, and a failure here must not cost the file's other pages.
    const suggesting = image && digits.run(owner, image, wanted.signal).catch(noteFailure);
    try {
      const page = await codes.run(owner, { ...file, again: { index, page: first } });
      return suggesting && leavesKeyUnknown(page.verdict)
        ? { ...page, suggestions: await suggesting }
        : page;
    } finally {
      wanted.abort();
    }
  }

  async function readPages(file, owner, progress) {
    const pages = [];
    do {
      const turn = await codes.run(owner, { ...file, from: pages.length });
      progress.pageCount = turn.pageCount;
      for (const page of turn.pages) {
        pages.push(page.isDoubtful ? await readAgain(file, owner, pages.length, page) : page);
        progress.pagesRead = pages.length;
      }
    } while (pages.length < progress.pageCount);
    return gatherDocuments(pages);
  }

  /**
   * Accounts for every page of a file, as gatherDocuments does. It throws a Refusal only for a file
   * that cannot be opened. A file that is sent again while it is being read is not read twice.
   */
  async function read(bytes, { owner, name } = {}) {
    const kind = kindOfFile(bytes);
    if (!kind) throw new Refusal('unsupported_file');
    const same = [...readings].find(
      each => each.owner === owner && Buffer.compare(each.bytes, bytes) === 0,
    );
    if (same) return same.done;
    const reading = { owner, bytes, progress: { file: name, pagesRead: 0, pageCount: null } };
    readings.add(reading);
    reading.done = readPages({ kind, bytes: shared(bytes) }, owner, reading.progress);
    return reading.done.finally(() => readings.delete(reading));
  }

  return {
    read,

    /** The documents of a file; or, if it has none, the Refusal that says most. */
    async extractKeys(bytes, options) {
      const { documents, unread } = await read(bytes, options);
      if (!documents.length) throw refusalOf(unread);
      return documents;
    },

    /** `{ file, pagesRead, pageCount }` for each file of an owner that this server is reading. */
    progressOf: owner =>
      [...readings].filter(each => each.owner === owner).map(each => each.progress),

    close: () => Promise.all([codes.close(), digits.close()]),
  };
}

function refusalOf(unread) {
  const named = code => unread.find(page => page.code === code && !page.details.lookalike);
  const { code, details } = named('unsupported_model') ??
    named('invalid_check_digit') ?? { code: 'no_key' };
  const suggested = unread.flatMap(page => page.suggestions ?? []).filter(each => each.confirmable);
  const suggestedKeys = [...new Set(suggested.map(each => each.characters))];
  return new Refusal(code, {
    ...(details?.name && { name: details.name }),
    ...(suggestedKeys.length && { suggestedKeys }),
  });
}
