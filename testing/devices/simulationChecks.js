import assert from 'node:assert/strict';
import { succeeded } from '../apiClient.js';
import { app } from './device.js';

/** By kind, the refusals that are right when users act on one document unknown to each other. */
const FAIR_REFUSALS = {
  event: ['not_found', 'event_on_its_way', 'event_already_registered', 'event_on_void_document'],
  consult: ['not_found'],
  delete: ['captured_elsewhere'],
};

const byKey = documents =>
  JSON.stringify([...documents].sort((a, b) => a.accessKey.localeCompare(b.accessKey)));

/** Each device shows what the server lists, and still does after a restart with no connection. */
export async function checkAgreement({ server, seats, companies, users, apiOf }) {
  await server.services.jobs.idle();
  const api = await apiOf(users[0]);
  for (const { id } of companies) {
    const expected = byKey((await succeeded(api.get(`/companies/${id}/documents`))).items);
    for (const { device } of seats) {
      device.changeSession({ companyId: id });
      await device.sync();
      assert.equal(byKey(device.documents()), expected, 'The device and the server disagree');
      await device.restart();
      assert.equal(byKey(device.documents()), expected, 'The disk and the server disagree');
      assert.deepEqual(device.faults, []);
    }
  }
}

/** Every request that was ever queued on a disk, in the order it was saved, with its `key`. */
export function operationsOn({ disk }) {
  const written = disk.writes.flatMap(Object.values).filter(value => value.kind);
  const firsts = new Map();
  for (const operation of written) {
    const key = app.idempotencyKeyOf(operation);
    if (!firsts.has(key)) firsts.set(key, { ...operation, key });
  }
  return [...firsts.values()];
}

/** What the server holds, and how each operation fared there and with its user. */
async function takeStock({ server, seats, story }) {
  const all = table => server.services.db.selectFrom(table).selectAll().execute();
  const rows = await all('documents');
  const replies = new Map((await all('idempotentReplies')).map(row => [row.key, row]));
  const events = (await all('events')).filter(event => event.origin === 'user');

  function fateOf(operation) {
    const row = replies.get(operation.key);
    const reply = row?.status > 0 ? { ...row, body: JSON.parse(row.body) } : undefined;
    const event = operation.kind === 'event' && events.find(({ id }) => id === reply?.body.id);
    const withdrawn = JSON.parse(replies.get(`${operation.key}.cancel`)?.body ?? '{}').cancelled;
    const results = reply?.body?.results ?? [{ ok: Boolean(reply) && !withdrawn }];
    const tookEffect = operation.kind === 'event' ? Boolean(event) : results.some(({ ok }) => ok);
    const [told, seen] = [story.told, story.seen].map(each => each.get(operation.key));
    // A wish that ends with no notice tells the user that it came true.
    const isDiscarded =
      told === 'discarded' || (told === 'discarding' && seen?.state !== 'too_late');
    return { ...operation, reply, event, tookEffect, told, seen, isDiscarded };
  }

  return {
    events,
    documentAt: (companyId, accessKey) =>
      rows.find(row => row.companyId === companyId && row.accessKey === accessKey),
    operations: seats.flatMap(seat => operationsOn(seat.device)).map(fateOf),
  };
}

const sent = operations => operations.filter(({ kind }) => kind !== 'picture');

function discardsAreTrue(_, { operations }) {
  for (const { kind, isDiscarded, tookEffect, reply, seen } of sent(operations)) {
    assert.ok(!(isDiscarded && tookEffect), `A ${kind} that was called discarded took effect`);
    const hasArrived = tookEffect || (kind === 'file' && reply);
    assert.ok(seen?.state !== 'too_late' || hasArrived, `A ${kind} was wrongly called too late`);
  }
}

function nothingIsLost(_, { operations, documentAt }) {
  for (const { kind, told, seen, reply, userId, companyId, accessKey } of sent(operations)) {
    if (seen?.state === 'rejected' && kind !== 'file') {
      const isFair = FAIR_REFUSALS[kind]?.includes(seen.errorCode);
      assert.ok(isFair, `A ${kind} was rejected with ${seen.errorCode}`);
      assert.ok(!(reply && seen.settled), `A ${kind} that was called rejected was served`);
    } else if (reply) {
      assert.equal(reply.userId, userId, `A ${kind} went in another's name`);
      assert.equal(reply.companyId, companyId, `A ${kind} went to another company`);
    } else {
      const wasAdopted = kind === 'create_doc' && documentAt(companyId, accessKey);
      assert.ok(told || wasAdopted, `A ${kind} was lost`);
    }
  }
}

function refusalsAreSeen(_, { operations }) {
  for (const { kind, accessKey, event, tookEffect, told, seen } of operations) {
    const isUnknown = kind === 'consult' && tookEffect && accessKey.slice(31, 34) === '404';
    const isRefused = isUnknown || event?.state === 'rejected' || Boolean(event?.authorityCode);
    if (!told && isRefused)
      assert.equal(seen?.state, 'refused', `A refused ${kind} left the outbox unseen`);
    if (event && !isRefused)
      assert.notEqual(seen?.state, 'refused', 'A success was called refused');
  }
}

function filesReachTheirCompany({ story }, { operations, documentAt }) {
  for (const { id, key, kind, told, seen, companyId } of operations) {
    const picked = story.files.get(id);
    if (!picked || told || key !== id) continue;
    assert.equal(companyId, picked.companyId);
    assert.equal(seen?.state, picked.isSound ? 'done' : 'rejected', `A ${kind} ended wrongly`);
    // A picture's capture is an operation of its own, which may have been discarded.
    if (kind === 'file' && picked.isSound)
      assert.ok(documentAt(companyId, picked.key), 'An imported file is not in its company');
  }
}

function eventsAreNotDoubled(_, { operations, events }) {
  const asked = operations.filter(({ event }) => event);
  assert.equal(asked.length, events.length, 'An event was registered that nobody asked for');
  for (const { event, userId } of asked) assert.equal(event.createdBy, userId);
}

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

function workKeepsItsOrder({ companies, ownKeys }, { operations, documentAt }) {
  for (const { id } of companies) {
    for (const key of ownKeys) {
      const row = documentAt(id, key);
      const own = operations.filter(each => each.companyId === id && each.accessKey === key);
      assert.deepEqual(
        row ? { deleted: Boolean(row.deletedAt), bookmarked: Boolean(row.bookmarked) } : null,
        replay(own.filter(each => each.tookEffect)),
      );
    }
  }
}

/** Each takes the world and the stock. */
const CHECKS = [
  discardsAreTrue,
  nothingIsLost,
  refusalsAreSeen,
  filesReachTheirCompany,
  eventsAreNotDoubled,
  workKeepsItsOrder,
];

/** Holds what the users were told against what the server has. Gives how much work there was. */
export async function checkOutcome(world) {
  const stock = await takeStock(world);
  for (const check of CHECKS) check(world, stock);
  return { operations: stock.operations.length, events: stock.events.length };
}
