import { createHash, randomBytes } from 'node:crypto';

export const newToken = () => randomBytes(32).toString('base64url');

/** What the database holds in place of a token. Tokens are random, so a fast hash is enough. */
export const hashOf = token => createHash('sha256').update(token).digest('hex');
