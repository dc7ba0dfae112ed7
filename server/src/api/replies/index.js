import { accountReplies } from './accounts.js';
import { authorityReplies } from './authority.js';
import { documentReplies } from './documents.js';
import { sharingReplies } from './sharing.js';

export { components } from './parts.js';

/** What each route answers when it succeeds, by "METHOD path". */
export const replies = {
  ...accountReplies,
  ...authorityReplies,
  ...documentReplies,
  ...sharingReplies,
};

/** The routes that answer 202, with the same body, while the authority's answer is due. */
export const MAY_BE_PENDING = ['POST /documents/:documentId/consult', 'POST /documents/batch'];
