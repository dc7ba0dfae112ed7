import assert from 'node:assert/strict';
import { composeKey, EVENT_CODES } from '#core';
import { openSession } from '../../server/src/accounts/users/sessions.js';
import { addMembership } from '../../server/src/accounts/members/memberships.js';
import { apiClient, signUp, succeeded, TEST_COMPANY } from '../apiClient.js';
import { giveCertificate, passTime } from '../authority.js';
import { createFaults } from '../faults.js';
import { handClock, startTestServer } from '../server.js';
import { app, createDevice } from './device.js';
import { checkAgreement, checkOutcome } from './simulationChecks.js';

const STEPS = 40;
const MINUTE = 60_000;
const TARGETS = [
  { method: 'POST' },
  { path: /\/events/ },
  { path: /\/consult/ },
  { method: 'PATCH' },
  { method: 'DELETE' },
  { method: 'GET' },
];

function seededRandom(seed) {
  let state = (seed * 2654435761) % 2147483647 || 1;
  const below = limit => (state = (state * 48271) % 2147483647) % limit;
  return { below, pick: items => items[below(items.length)] };
}

/** What a user does, or what happens to them, each with its weight. */
function movesOf({ random, server, faults, signIn, keysOf, saved, users }) {
  const any = seat => [random.pick(keysOf(seat)), random.pick(keysOf(seat))];
  function some(seat) {
    const held = keysOf(seat).filter(key => seat.device.select(app.selectAnyDocument, key));
    return held.length ? [random.pick(held), random.pick(held)] : any(seat);
  }
  const act = (seat, thunk) =>
    seat.device.dispatch(thunk).catch(error => assert.equal(error.code, 'storage_failed'));
  const inject = fault => faults.inject({ ...random.pick(TARGETS), ...fault });

  async function capture(seat) {
    const captures = any(seat).map(accessKey => ({ accessKey, source: 'barcode' }));
    for (const key of (await act(seat, app.saveCaptures(captures)))?.saved ?? []) saved.add(key);
  }
  function changeUser(seat) {
    seat.device.signOut();
    return signIn(seat, seat.user === users[0] ? users[2] : seat.users[0]);
  }

  return [
    [7, capture],
    [4, seat => act(seat, app.setBookmarked(some(seat), random.below(3) > 0))],
    [2, seat => act(seat, app.deleteDocuments(some(seat).slice(1)))],
    [1, seat => act(seat, app.undoDelete(some(seat)))],
    [1, seat => act(seat, app.queueConsults(some(seat).slice(1)))],
    [3, seat => act(seat, app.queueEvents(some(seat).slice(1), { code: EVENT_CODES.aware }))],
    [9, seat => seat.device.exchange()],
    [2, (_, seats) => Promise.all(seats.map(seat => seat.device.exchange()))],
    [3, seat => seat.device.killAfter(random.below(24))],
    [1, seat => seat.device.restart()],
    [1, seat => (seat.device.offline = !seat.device.offline)],
    [1, seat => (seat.device.disk.full = random.below(4) === 0)],
    [4, () => inject({ loseReply: true })],
    [1, () => inject({ status: random.pick([500, 503, 429]) })],
    [1, () => inject({ status: 401 })],
    [2, seat => signIn(seat, seat.user)],
    [1, changeUser],
    [2, () => passTime(server, random.pick([MINUTE / 2, 2 * MINUTE]))],
  ].flatMap(([weight, move]) => Array(weight).fill(move));
}

/** With every fault lifted, each user comes back to each device until nothing is left to send. */
async function settle({ server, faults, signIn, listed }, seats) {
  faults.clear();
  for (const { device } of seats) {
    device.killAfter(Infinity);
    device.offline = device.disk.full = false;
  }
  for (const seat of seats) {
    // The one who is signed in goes first, with the copy that the faults left them.
    for (const user of new Set([seat.user, ...seat.users])) {
      await signIn(seat, user);
      const { device } = seat;
      for (let round = 0; ; round++) {
        const failed = device
          .operations()
          .filter(({ state, lastError }) => !['rejected', 'refused'].includes(state) && lastError);
        await device.dispatch(app.retryOperations(failed.map(({ id }) => id)));
        await device.sync();
        if (device.operations().every(({ state }) => ['rejected', 'refused'].includes(state)))
          break;
        assert.ok(round < 20, `The outbox does not empty: ${JSON.stringify(device.operations())}`);
        await passTime(server, round ? 5 * MINUTE : 0);
      }
      seat.rejected.push(...device.operations().filter(({ state }) => state === 'rejected'));
      await checkAgreement(server, device, listed);
    }
  }
}

/**
 * Two devices and three users of one company against the real server. `run(seed)` plays a random
 * story of work and faults, and throws unless all agree at the end with nothing lost or doubled.
 */
export async function startSimulation() {
  const faults = createFaults();
  const server = await startTestServer({ inMemory: true, wrap: faults.wrap, clock: handClock() });
  const { services } = server;
  const users = (await Promise.all([0, 1, 2].map(() => signUp(server.url)))).map(
    ({ user }) => user,
  );
  const apiOf = async user => apiClient(server.url, (await openSession(services, user)).token);

  async function openCompany() {
    const api = await apiOf(users[0]);
    const company = await succeeded(api.post('/companies', TEST_COMPANY));
    for (const { id } of users.slice(1)) {
      await addMembership(services.db, { userId: id, companyId: company.id, role: 'operator' });
    }
    return {
      ...company,
      certificate: await giveCertificate({ api, company }, { validUntil: '2099-01-01' }),
    };
  }

  async function run(seed) {
    const random = seededRandom(seed);
    const company = await openCompany();
    const keys = Array.from({ length: 9 }, (_, n) => composeKey({ number: seed * 1000 + n + 1 }));
    const ownKeys = user => keys.slice(3 + users.indexOf(user) * 2).slice(0, 2);
    const world = {
      random,
      server,
      faults,
      users,
      saved: new Set(),
      keysOf: seat => [...keys.slice(0, 3), ...ownKeys(seat.user)],
      async signIn(seat, user) {
        seat.user = user;
        await seat.device.signIn(await openSession(services, user), [company]);
      },
    };
    const listed = async () =>
      (await succeeded((await apiOf(users[0])).get(`/companies/${company.id}/documents`))).items;

    const seats = [[users[0], users[2]], [users[1]]].map(own => ({
      users: own,
      device: createDevice(server),
      rejected: [],
    }));
    for (const seat of seats) {
      await seat.device.restart();
      await world.signIn(seat, seat.users[0]);
    }
    const moves = movesOf(world);
    for (let step = 0; step < STEPS; step++) await random.pick(moves)(random.pick(seats), seats);

    try {
      await settle({ ...world, listed }, seats);
      for (const { device } of seats) await checkAgreement(server, device, listed);
      const work = await checkOutcome({
        db: services.db,
        company,
        seats,
        saved: world.saved,
        ownKeys: keys.slice(3),
      });
      const lostReplies = faults.requests.filter(request => request.fault.loseReply).length;
      return { ...work, lostReplies, kills: seats[0].device.kills + seats[1].device.kills };
    } catch (error) {
      throw new Error(`Seed ${seed}: ${error.message}`, { cause: error });
    } finally {
      await services.db.deleteFrom('companies').where('id', '=', company.id).execute();
      // The next story starts with the authority's hourly allowance whole.
      services.clock.advance(61 * MINUTE);
      faults.requests.length = 0;
    }
  }

  return { run, close: server.close };
}
