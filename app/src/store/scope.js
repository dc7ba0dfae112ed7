import { createAction } from '@reduxjs/toolkit';

/** One user on one database, or null. Everything that the device stores begins with it. */
export const selectScope = ({ session: { phase, user, server } }) =>
  phase === 'signedIn' && user && server ? `${server.databaseId}.${user.id}` : null;

export const scopeChanged = createAction('scope/changed');

/** The server says that the session's companies, user or database are not what we hold. */
export const sessionOutdated = createAction('scope/sessionOutdated');
