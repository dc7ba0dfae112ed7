import assert from 'node:assert/strict';
import { composeKey } from '#core';
import { addMembership } from '../../server/src/accounts/members/memberships.js';
import { openSession } from '../../server/src/accounts/users/sessions.js';
import { apiClient, signUp, succeeded, TEST_COMPANY } from '../apiClient.js';
import { giveCertificate, passTime } from '../authority.js';
import { createFaults } from '../faults.js';
import { handClock, startTestServer } from '../server.js';
import { app, createDevice } from './device.js';
import { dismiss, MOVES } from './moves.js';
import { checkAgreement, checkOutcome } from './simulationChecks.js';

const STEPS = 50;
const MINUTE = 60_000;
const BRANCH = { name: 'Comércio Demo Filial', cnpj: '45723174000200', uf: 'SP' };

const weighted = MOVES.flatMap(([weight, move]) => Array(weight).fill(move));

export function seededRandom(seed) {
  let state = (seed * 2654435761) % 2147483647 || 1;
  const below = limit => (state = (state * 48271) % 2147483647) % limit;
  return { below, pick: items => items[below(items.length)] };
}

/** What the users were told and have seen, by idempotency key, and the files that they picked. */
function createStory() {
  const story = { told: new Map(), seen: new Map(), files: new Map() };
  story.tell = (operations, word) =>
    operations.forEach(each => story.told.set(app.idempotencyKeyOf(each), word));
  story.see = operation => {
    if (app.isNotice(operation) || operation.state === 'rejected')
      story.seen.set(app.idempotencyKeyOf(operation), operation);
  };
  return story;
}

const hasEnded = operation => app.isNotice(operation) || operation.state === 'rejected';

/** With every fault lifted, each user comes back to each device until nothing is left to send. */
async function settle(world) {
  const { server, faults, seats, story } = world;
  faults.clear();
  for (const { device } of seats) {
    device.killAfter(Infinity);
    device.offline = device.disk.full = false;
  }
  for (const seat of seats) {
    // The one who is signed in goes first, with the copy that the faults left them.
    for (const user of new Set([seat.user, ...seat.users])) {
      await world.signIn(seat, user);
      const { device } = seat;
      for (let round = 0; ; round++) {
        const failed = device.operations().filter(each => !hasEnded(each) && each.lastError);
        await device.dispatch(app.retryOperations(failed.map(({ id }) => id)));
        await device.sync();
        if (device.operations().every(hasEnded)) break;
        assert.ok(round < 20, `The outbox does not empty: ${JSON.stringify(device.operations())}`);
        await passTime(server, round ? 5 * MINUTE : 0);
      }
      device.operations().forEach(story.see);
      for (const each of device.operations().filter(app.isNotice)) await dismiss(world, seat, each);
    }
  }
}

/**
 * Two devices and three users of two branches against the real server. `run(seed)` plays a random
 * story of work and faults. It throws unless all agree at the end, with nothing lost or doubled and
 * with all that the users were told true. The moves are in moves.js, and the checks beside them.
 */
export async function startSimulation() {
  const faults = createFaults();
  const server = await startTestServer({ inMemory: true, wrap: faults.wrap, clock: handClock() });
  const { services } = server;
  const { db } = services;
  const accounts = await Promise.all([0, 1, 2].map(() => signUp(server.url)));
  const users = accounts.map(({ user }) => user);
  const apiOf = async user => apiClient(server.url, (await openSession(services, user)).token);

  // Made once and emptied after each story, since reading a certificate costs more than a story.
  const companies = [];
  for (const fields of [TEST_COMPANY, BRANCH]) {
    const { api } = accounts[0];
    const company = await succeeded(api.post('/companies', fields));
    for (const { id } of users.slice(1))
      await addMembership(db, { userId: id, companyId: company.id, role: 'operator' });
    const certificate = await giveCertificate({ api, company }, { validUntil: '2099-01-01' });
    companies.push({ ...company, certificate });
  }

  function createWorld(seed) {
    const keyOf = ending => composeKey({ number: seed * 1000 + ending });
    // The sandbox does not know the third, and has the fourth as cancelled.
    const sharedKeys = [1, 2, 404, 410].map(keyOf);
    const ownKeys = user => [0, 1].map(n => keyOf(10 + users.indexOf(user) * 2 + n));
    return {
      random: seededRandom(seed),
      server,
      faults,
      users,
      companies,
      sharedKeys,
      ownKeys: users.flatMap(ownKeys),
      story: createStory(),
      seats: [[users[0], users[2]], [users[1]]].map(own => ({
        users: own,
        companyId: companies[0].id,
        device: createDevice(server),
      })),
      keysOf: seat => [...sharedKeys, ...ownKeys(seat.user)],
      apiOf,
      async signIn(seat, user) {
        seat.user = user;
        await seat.device.signIn(await openSession(services, user), companies, seat.companyId);
      },
    };
  }

  async function clear() {
    faults.clear();
    await services.jobs.idle();
    for (const table of ['jobs', 'documents', 'files', 'idempotentReplies', 'sessions'])
      await db.deleteFrom(table).execute();
    // The next story starts with the authority's hourly allowance whole.
    services.clock.advance(61 * MINUTE);
    faults.requests.length = 0;
  }

  async function run(seed) {
    const world = createWorld(seed);
    const { random, seats, story } = world;
    try {
      for (const seat of seats) {
        await seat.device.restart();
        await world.signIn(seat, seat.users[0]);
      }
      for (let step = 0; step < STEPS; step++)
        await random.pick(weighted)(world, random.pick(seats));
      await settle(world);
      await checkAgreement(world);
      const count = (items, holds) => [...items].filter(holds).length;
      return {
        ...(await checkOutcome(world)),
        files: story.files.size,
        discards: story.told.size,
        tooLate: count(story.seen.values(), ({ state }) => state === 'too_late'),
        refusals: count(story.seen.values(), ({ state }) => state === 'refused'),
        lostReplies: count(faults.requests, ({ fault }) => fault.loseReply),
        serverErrors: count(faults.requests, ({ fault }) => fault.status >= 500),
        kills: seats[0].device.kills + seats[1].device.kills,
      };
    } catch (error) {
      throw new Error(`Seed ${seed}: ${error.message}`, { cause: error });
    } finally {
      await clear();
    }
  }

  return { run, close: server.close };
}
