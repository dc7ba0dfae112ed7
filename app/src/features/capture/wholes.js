import { failure } from '@taxdocs/core';
import { fileOutcome } from '../../store/kinds/files';

// A file that was split travels as one operation a part, and is shown as the one file that it was.

const wholeIdOf = ({ file }) => file.whole?.id;

/** What the parts brought in, counted as if they had come in one request. */
function joinOutcomes(outcomes) {
  const total = name => outcomes.reduce((sum, outcome) => sum + outcome[name], 0);
  const keys = [...new Set(outcomes.flatMap(outcome => outcome.keys))];
  return {
    added: total('added'),
    held: keys.length - total('added'),
    failed: total('failed'),
    flagged: total('flagged'),
    keys,
    results: outcomes.flatMap(outcome => outcome.results),
  };
}

function join(all) {
  const [done, queued, failed] = ['done', 'queued', 'failed'].map(state =>
    all.filter(part => part.state === state),
  );
  // It stands as its next part does: offline, say, or waiting for another try.
  const [next = done[0]] = queued;
  const { whole } = next.file;
  const results = whole.tooLarge.map(file => ({ ...failure('file_too_large'), file }));
  const outcome = !queued.length && {
    ...joinOutcomes([fileOutcome({ results }), ...done.map(part => part.outcome)]),
    missingParts: whole.parts - done.length,
  };
  return { ...next, id: whole.id, file: whole, outcome, parts: { done, queued, failed } };
}

/** The imports with each split file as one. A part that needs the user is listed by itself too. */
export function asWholes(imports) {
  const seen = new Set();
  return imports.flatMap(each => {
    const id = wholeIdOf(each);
    if (!id || !['queued', 'done'].includes(each.state)) return each;
    if (seen.has(id)) return [];
    seen.add(id);
    return join(imports.filter(other => wholeIdOf(other) === id));
  });
}

/**
 * The operations to dismiss once these imports have been seen. While a part may still be tried
 * again the others stay, or the file's outcome would lack them.
 */
export const operationIdsOf = jobs =>
  jobs
    .filter(job => !job.parts?.failed.length)
    .flatMap(job => job.parts?.done ?? job)
    .map(({ id }) => id);
