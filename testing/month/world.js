import pino from 'pino';
import { keyFields } from '#core';
import { startSandbox } from '../../sandbox/src/index.js';
import { nextDueTime } from '../../server/src/authority/jobs/queue.js';
import { familyOf, SERVICES } from '../../server/src/authority/sefaz/services.js';
import { startAuthority } from '../../server/src/authority/start.js';
import { handClock, startTestServer } from '../server.js';

const familyOfKey = key => familyOf(keyFields(key).model);

/** What each of the client's methods asks, from its arguments after the identity. */
const QUESTIONS = {
  consult: key => ({ purpose: 'consult', family: familyOfKey(key), key }),
  register: ({ accessKey: key, code }) => ({
    purpose: 'event',
    family: familyOfKey(key),
    key,
    code,
  }),
  distribute: (family, _, query) => ({
    purpose: 'distribution',
    family,
    isLot: 'afterNsu' in query,
  }),
};

/**
 * The real server and sandbox on a hand clock. Every call that the server makes meets `faultFor`,
 * and goes in `calls` with Sefaz's true `cStat` and whether the server `heard` it.
 */
export async function startWorld(start, faultFor) {
  const clock = handClock(start);
  const sandbox = await startSandbox({ clock });
  const errors = [];
  const log = pino({ level: 'error' }, { write: line => errors.push(line) });
  const server = await startTestServer({ clock, sandbox, log, inMemory: true });
  const { services } = server;
  const world = { clock, sandbox, server, errors, calls: [], restarts: 0 };
  const closers = [];
  let end;
  const ended = new Promise(resolve => (end = resolve));
  let life;

  function watchCalls() {
    const own = (life = { isDead: false });
    own.death = new Promise(resolve => (own.die = resolve)).then(() => (own.isDead = true));
    for (const [method, questionOf] of Object.entries(QUESTIONS)) {
      const real = services.sefaz[method];
      services.sefaz[method] = async (identity, ...rest) => {
        const call = { ...questionOf(...rest), at: clock.now() };
        const [service] = SERVICES[call.family][call.purpose];
        const fault = faultFor(call.purpose, service, call.at);
        const lift = fault && sandbox.fault({ ...fault, service });
        const answer = await real(identity, ...rest);
        lift?.();
        if (fault?.kind === 'kill') await Promise.all([own.die(), own.death]);
        const { cStat } = sandbox.calls.findLast(each => each.service === service);
        world.calls.push({ ...call, cStat, heard: !own.isDead && answer.cStat === cStat });
        // A killed process records nothing. Its job waits for the lease to end.
        if (own.isDead) await ended;
        return answer;
      };
    }
  }
  watchCalls();

  /** A new runner and client, with nothing but the database to go on. */
  world.restart = () => {
    const { jobs, sefaz } = services;
    const stopped = jobs.stop({ graceMs: 2 ** 30, abort: sefaz.close });
    closers.push(() => stopped);
    startAuthority(services, closers);
    watchCalls();
    world.restarts++;
  };

  let dueAt = start;

  /** Lets the server do all that is due. */
  world.settle = async () => {
    while (await Promise.race([services.jobs.idle(), life.death])) world.restart();
    const { leasedUntil } = await services.db
      .selectFrom('jobs')
      .select(eb => eb.fn.min('leasedUntil').as('leasedUntil'))
      .executeTakeFirstOrThrow();
    const leaseEnd = Math.max(Date.parse(leasedUntil), clock.now() + 1) || Infinity;
    dueAt = Math.min(await nextDueTime(services.db, clock.now()), leaseEnd);
  };

  world.runUntil = async time => {
    while (dueAt <= time) {
      clock.advance(Math.max(0, dueAt - clock.now()));
      await world.settle();
    }
    clock.advance(time - clock.now());
  };

  world.close = async () => {
    end();
    while (closers.length) await closers.pop()();
    await server.close().finally(sandbox.close);
  };
  return world;
}
