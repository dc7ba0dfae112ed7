import { createAccountTables } from './firstRelease/accounts.js';
import { createAuthorityTables } from './firstRelease/authority.js';
import { createDocumentTables } from './firstRelease/documents.js';
import { createFileTables } from './firstRelease/files.js';
import { addAccountStates } from './secondRelease/accounts.js';
import { addDock } from './secondRelease/dock.js';
import { addAuthorityFacts } from './secondRelease/authority.js';
import { addRoomProbes } from './secondRelease/host.js';
import { addListing } from './secondRelease/listing.js';
import { addRecords } from './secondRelease/records.js';
import { addSharing } from './secondRelease/sharing.js';
import { addStanding } from './secondRelease/standing.js';
import { addSync } from './secondRelease/sync.js';

/** A released migration never changes: add the next one below it. */
export const migrations = {
  '001-first-release': {
    async up(db) {
      await createAccountTables(db);
      await createDocumentTables(db);
      await createFileTables(db);
      await createAuthorityTables(db);
    },
  },
  '002-second-release': {
    async up(db) {
      await addRoomProbes(db);
      await addStanding(db);
      await addAuthorityFacts(db);
      await addSync(db);
      await addRecords(db);
      await addListing(db);
      await addAccountStates(db);
      await addSharing(db);
      await addDock(db);
    },
  },
};
