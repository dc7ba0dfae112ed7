import { isVoid, RED_FLAGS } from '@taxdocs/core';
import { refusedAs } from '../operations';

/** A ZIP may hold thousands, and Android stores no value over 2 MB. Beyond these, they are counted. */
const PLAIN_RESULTS_KEPT = 200;

/** The red standings of an imported document, worst first. It must not pass for just "Imported". */
export const warningsOf = ({ verdict, flags = [] }) => [
  ...(isVoid(verdict) ? [verdict] : []),
  ...flags.filter(flag => RED_FLAGS.includes(flag)),
];

const isNoteworthy = result =>
  !result.ok || result.skipped?.length > 0 || warningsOf(result).length > 0;

/**
 * The counts `added`, `held`, `failed` and `flagged`, the first `keys`, and whatever else the reply
 * said. `results` has each entry whole: all that are refused or noteworthy, and the first of the rest.
 */
export function fileOutcome({ results, ...said }, keysKept = PLAIN_RESULTS_KEPT) {
  const saved = results.filter(result => result.ok);
  const keys = [...new Set(saved.map(result => result.accessKey))];
  const added = new Set(saved.filter(each => each.created).map(each => each.accessKey)).size;
  let room = PLAIN_RESULTS_KEPT;
  return {
    ...said,
    added,
    held: keys.length - added,
    failed: results.length - saved.length,
    flagged: new Set(saved.filter(each => warningsOf(each).length).map(each => each.accessKey))
      .size,
    keys: keys.slice(0, keysKept),
    results: results.filter(result => isNoteworthy(result) || room-- > 0),
  };
}

/** A file that gave nothing but one refusal is itself refused. */
function ending(reply, operation) {
  const [{ ok, code, message, ...details }, another] = reply.results;
  if (!ok && !another) return { ...refusedAs({ code, message, details }), settled: true };
  // A document may be in several parts of a split file, and must be counted once.
  const keysKept = operation?.file.whole && Infinity;
  return { state: 'done', settled: true, outcome: fileOutcome(reply, keysKept) };
}

const shown = {
  name: () => 'outbox.kinds.file',
  ifDiscarded: () => 'outbox.ifDiscarded.file',
};

export const fileKinds = {
  /** Uploaded and read by the server. Its payload is the form's other fields. */
  file: {
    request: ({ companyId, payload }) => ({
      method: 'post',
      url: `/companies/${companyId}/files`,
      data: payload,
    }),
    receipt: 'results',
    settle: ending,
    icon: 'file-o',
    ...shown,
  },

  /** Read on the device, with or without a connection. Its keys become captures. */
  picture: {
    async work(file, { payload }, { readPicture, draftCaptures, ...options }) {
      let reading;
      try {
        reading = payload.captures
          ? payload
          : await readPicture(file, { ...options, forDigits: payload.forDigits });
      } catch (error) {
        // The server knows formats that the device does not.
        if (error.code === 'image_broken') return () => ({ fields: { kind: 'file' } });
        throw error;
      }
      if (reading.forDigits) return () => ({ fields: { payload: reading } });
      const { captures, unread = [], ...said } = reading;
      return () => {
        const { drafts, results } = draftCaptures(captures);
        return { add: drafts, fields: ending({ ...said, results: [...results, ...unread] }) };
      };
    },
    icon: 'photo',
    ...shown,
  },
};

export const isImport = ({ kind }) => kind in fileKinds;
