/** For routes that hash a password or send mail, which must stay outside their transaction. */
export const inTransaction = (call, work) =>
  call.db.transaction().execute(db => work({ ...call, db }));
