import assert from 'node:assert/strict';
import { EVENT_CODES } from '#core';
import { passTime } from '../authority.js';
import { sampleXmlBytes } from '../sampleXml.js';
import { app, pickedFile } from './device.js';

const MINUTE = 60_000;
const TARGETS = [
  {},
  { method: 'POST' },
  { path: /\/events/ },
  { path: /\/consult/ },
  { path: /\/files/ },
  { path: /\/cancel/ },
  { method: 'PATCH' },
  { method: 'DELETE' },
  { method: 'GET' },
];
/** The API's own failure, its 503 with a cause, and what gateways and CDNs answer. */
const FAILURES = [
  { status: 500 },
  { status: 503, code: 'database_down' },
  ...[502, 503, 504, 522].map(status => ({ status })),
];

/** Gives what the thunk gives, or undefined if the app was killed or the disk refused it. */
export const act = (seat, thunk) =>
  seat.device.dispatch(thunk).catch(error => assert.equal(error.code, 'storage_failed'));

/** Up to two keys that the user works with, held by the device if it holds any. */
export function someKeys({ random, keysOf }, seat) {
  const held = keysOf(seat).filter(key => seat.device.select(app.selectAnyDocument, key));
  const keys = held.length ? held : keysOf(seat);
  return [random.pick(keys), random.pick(keys)];
}

const oneKey = (world, seat) => someKeys(world, seat).slice(1);

const inject = ({ faults, random }, fault) => faults.inject({ ...random.pick(TARGETS), ...fault });

async function capture({ random, keysOf }, seat) {
  const captures = [0, 1].map(() => ({ accessKey: random.pick(keysOf(seat)), source: 'barcode' }));
  await act(seat, app.saveCaptures(captures));
}

async function pickFile({ random, sharedKeys, story }, seat) {
  const key = random.pick(sharedKeys);
  const file = random.pick([
    () => pickedFile('nota.xml', sampleXmlBytes(key)),
    () => pickedFile('nota.xml', sampleXmlBytes(key)),
    () => pickedFile('cut.xml', '<nfeProc><'),
    () => pickedFile('dock.jpg', key),
  ])();
  const { companyId } = seat;
  for (const { id } of (await act(seat, app.importFiles([file]))) ?? [])
    story.files.set(id, { companyId, key, isSound: file.name !== 'cut.xml' });
}

/** Does `work` on one of the operations that the Pending tab offers it for. */
const onPending = (isOffered, work) => (world, seat) => {
  const offered = seat.device.operations().filter(isOffered);
  return offered.length && work(world, seat, world.random.pick(offered));
};

async function discard({ story }, seat, operation) {
  const dependents = seat.device.operations().filter(each => each.dependsOn === operation.id);
  const kills = seat.device.kills;
  const told = await act(seat, app.discardOperation(operation.id));
  if (seat.device.kills > kills) story.tell([operation, ...dependents], 'interrupted');
  else if (told) {
    story.tell([operation], told);
    story.tell(dependents, 'discarded');
  }
}

/** The user reads how an operation ended, and dismisses the notice. */
export async function dismiss({ story }, seat, operation) {
  story.see(operation);
  await act(seat, app.dismissOperations([operation.id]));
}

async function retry({ story }, seat, operation) {
  story.see(operation);
  await act(seat, app.retryOperations([operation.id]));
}

async function consult(world, seat) {
  const [key] = oneKey(world, seat);
  // The detail shows an earlier refusal above the button that asks again.
  seat.device.select(app.selectOperationsFor, key).forEach(world.story.see);
  await act(seat, app.queueConsults([key]));
}

function changeUser({ users, signIn }, seat) {
  seat.device.signOut();
  return signIn(seat, seat.user === users[0] ? users[2] : seat.users[0]);
}

function changeCompany({ random, companies }, seat) {
  seat.companyId = random.pick([companies[0], ...companies]).id;
  seat.device.changeSession({ companyId: seat.companyId });
  return seat.device.opened();
}

const marking = thunk => (world, seat) => act(seat, thunk(oneKey(world, seat), world.random));

/** What a user does, or what happens to them: `[weight, move(world, seat)]`. */
export const MOVES = [
  [7, capture],
  [3, pickFile],
  [4, marking((keys, random) => app.setBookmarked(keys, random.below(3) > 0))],
  [3, marking(app.deleteDocuments)],
  [1, marking(app.undoDelete)],
  [2, consult],
  [3, marking(keys => app.queueEvents(keys, { code: EVENT_CODES.aware }))],
  [6, onPending(each => !app.isNotice(each) && each.state !== 'discarding', discard)],
  [2, onPending(each => each.lastError && each.state !== 'refused', retry)],
  [1, onPending(app.isNotice, dismiss)],
  [2, changeCompany],
  [1, changeUser],
  [2, (world, seat) => world.signIn(seat, seat.user)],

  [11, (_, seat) => seat.device.exchange()],
  [2, ({ seats }) => Promise.all(seats.map(seat => seat.device.exchange()))],
  [2, ({ server, random }) => passTime(server, random.pick([MINUTE / 2, 2 * MINUTE]))],

  [3, ({ random }, seat) => seat.device.killAfter(random.below(40))],
  [1, (_, seat) => seat.device.restart()],
  [1, (_, seat) => (seat.device.offline = !seat.device.offline)],
  [1, ({ random }, seat) => (seat.device.disk.full = random.below(4) === 0)],
  [4, world => inject(world, { loseReply: true })],
  [2, world => inject(world, { ...world.random.pick(FAILURES), times: 1 + world.random.below(6) })],
  [2, world => inject(world, { ...world.random.pick(FAILURES), loseReply: true })],
  [1, world => inject(world, { status: world.random.pick([401, 408, 429]) })],
];
