import { startSandbox } from '../src/index.js';
import { clientOf, makeHolder } from './client.js';

export const BUYER = '11444777000161';
export const STRANGER = '12ABC34501DE35';

/** A fresh sandbox for each test, with a clock that moves by hand and a client for two CNPJs. */
export function useSandbox() {
  const world = {};
  let holders;
  beforeAll(async () => {
    const validUntil = '2040-01-01';
    holders = await Promise.all([BUYER, STRANGER].map(cnpj => makeHolder(cnpj, { validUntil })));
  });
  world.open = async options => {
    await world.sandbox?.close();
    world.sandbox = await startSandbox({ clock: world.clock, ...options });
    [world.buyer, world.stranger] = holders.map(each => clientOf(world.sandbox, each, world.clock));
  };
  beforeEach(() => {
    let now = Date.parse('2027-01-06T12:00:00Z');
    world.clock = { now: () => now, advance: ms => (now += ms) };
    return world.open();
  });
  afterAll(() => world.sandbox.close());
  return world;
}

export const codeOf = async reply => (await reply).cStat;
