import { bytesType } from '../columns.js';

/** Empty but for an instant: a write here tells whether a full database has room again. */
export const addRoomProbes = db =>
  db.schema.createTable('roomProbes').addColumn('bytes', bytesType(db)).execute();
