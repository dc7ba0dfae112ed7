/** Loaded on demand, so that a thread that meets only text PDFs stays small. */
export const loadPictureTools = async () => ({
  ...(await import('./pictures.js')),
  ...(await import('./scanPicture.js')),
});

/** Whether the codes of a page have left its key unknown, rather than shown it to be a wrong one. */
export const isUnread = ({ verdict }) =>
  !verdict.ok &&
  (['no_key', 'partial_key'].includes(verdict.code) || Boolean(verdict.lookalike && !verdict.name));
