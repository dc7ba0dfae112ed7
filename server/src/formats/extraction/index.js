import { subtle } from 'node:crypto';
import { leavesKeyUnknown, Refusal } from '#core';
import { loggable } from '../../base/loggable.js';
import { kindOfFile } from './fileKind.js';
import { gatherDocuments } from './gatherDocuments.js';
import { createLane } from './lane.js';

/** One turn is a few pages at most, so only a page that never ends takes this long. */
const TURN_MS = 30_000;

function shared(bytes) {
  const copy = new Uint8Array(new SharedArrayBuffer(bytes.length));
  copy.set(bytes);
  return copy;
}

/**
 * Reads PDFs and images a few pages at a time, in turns between their owners. Printed digits are
 * slow, so they have a thread and a queue of their own, and no barcode waits behind them.
 */
export function createReader({ log, turnMs = TURN_MS } = {}) {
  const codes = createLane(new URL('./readPages.js', import.meta.url), turnMs);
  const digits = createLane(new URL('./readDigits.js', import.meta.url), turnMs);
  const readings = new Map();

  /** Looks harder for the codes of a page, and reads its digits meanwhile in case that fails. */
  async function readAgain(file, owner, index, { image, ...first }) {
    const wanted = new AbortController();
    const suggesting = image && digits.run(owner, image, wanted.signal).catch(error => ({ error }));
    const page = await codes.run(owner, { ...file, again: { index, page: first } });
    if (!suggesting || !leavesKeyUnknown(page.verdict)) {
      wanted.abort();
      return page;
    }
    const { suggestions, error } = await suggesting;
    // The page is refused anyway, and a failure here must not cost the file's other pages.
    if (error) log?.error({ error: loggable(error) }, 'Printed digits could not be read');
    return { ...page, suggestions };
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
    const id = `${owner} ${Buffer.from(await subtle.digest('SHA-256', bytes)).toString('hex')}`;
    if (!readings.has(id)) {
      const progress = { file: name, pagesRead: 0, pageCount: null };
      const done = readPages({ kind, bytes: shared(bytes) }, owner, progress).finally(() =>
        readings.delete(id),
      );
      readings.set(id, { owner, progress, done });
    }
    return readings.get(id).done;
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
      [...readings.values()].filter(each => each.owner === owner).map(each => each.progress),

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
