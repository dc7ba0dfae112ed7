import assert from 'node:assert/strict';

// Refusals that are right when two users act on one document unknown to each other.
const FAIR_REFUSALS = [
  'not_found',
  'event_on_its_way',
  'event_already_registered',
  'captured_elsewhere',
];

const byKey = documents =>
  JSON.stringify([...documents].sort((a, b) => a.accessKey.localeCompare(b.accessKey)));

/** The device shows what the server lists, and still does after a restart with no connection. */
export async function checkAgreement(server, device, listed) {
  await server.services.jobs.idle();
  await device.sync();
  const expected = byKey(await listed());
  assert.equal(byKey(device.documents()), expected, 'The device and the server disagree');
  await device.restart();
  assert.equal(byKey(device.documents()), expected, 'The disk and the server disagree');
  assert.deepEqual(device.faults, []);
}

/** Every operation that ever reached a disk, in the order it was saved. */
const operationsOn = ({ disk }) =>
  disk.writes.flatMap(Object.values).filter(value => value.kind && value.revision === 0);

/** Where one user's operations leave a document, worked out with none of the app's code. */
function replay(operations) {
  let state = null;
  for (const { kind, payload } of operations) {
    if (kind === 'create_doc' && (!state || state.deleted))
      state = { deleted: false, bookmarked: false };
    if (kind === 'bookmark') state = { ...state, bookmarked: payload.bookmarked };
    if (kind === 'delete') state = { ...state, deleted: payload.deleted };
  }
  return state;
}

/** Nothing lost, doubled, out of order or done in another's name. Gives how much work there was. */
export async function checkOutcome({ db, company, seats, saved, ownKeys }) {
  const ofCompany = table =>
    db.selectFrom(table).selectAll().where('companyId', '=', company.id).execute();
  const documents = new Map((await ofCompany('documents')).map(row => [row.accessKey, row]));
  const served = new Map((await ofCompany('idempotentReplies')).map(row => [row.key, row.userId]));
  const events = await db.selectFrom('events').selectAll().where('origin', '=', 'user').execute();
  const operations = seats.flatMap(seat => operationsOn(seat.device));
  const rejected = new Map(
    seats.flatMap(seat => seat.rejected).map(each => [each.id, each.errorCode]),
  );

  for (const key of saved) assert.ok(documents.has(key), 'A saved capture is not on the server');
  for (const { id, kind, userId, accessKey } of operations) {
    if (rejected.has(id)) {
      const isFair = FAIR_REFUSALS.includes(rejected.get(id)) && kind !== 'create_doc';
      assert.ok(isFair && !served.has(id), `A ${kind} was rejected with ${rejected.get(id)}`);
    } else if (served.has(id))
      assert.equal(served.get(id), userId, `A ${kind} went in another's name`);
    else assert.ok(kind === 'create_doc' && documents.has(accessKey), `A ${kind} was lost`);
  }
  for (const key of ownKeys) {
    const row = documents.get(key);
    assert.deepEqual(
      row ? { deleted: Boolean(row.deletedAt), bookmarked: Boolean(row.bookmarked) } : null,
      replay(operations.filter(operation => operation.accessKey === key)),
    );
  }
  const asked = operations.filter(({ id, kind }) => kind === 'event' && !rejected.has(id));
  assert.deepEqual(
    events
      .map(event => `${event.documentId} ${event.createdBy}`)
      .sort()
      .join(),
    asked
      .map(each => `${documents.get(each.accessKey).id} ${each.userId}`)
      .sort()
      .join(),
  );
  return { operations: operations.length, events: events.length };
}
