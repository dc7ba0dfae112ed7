import { startSimulation } from '../../../../testing/devices/simulation.js';

let simulation;
beforeAll(async () => (simulation = await startSimulation()));
afterAll(() => simulation.close());

test('two devices that crash, discard and meet a failing server end in agreement, and tell no lie', async () => {
  const results = [];
  for (let seed = 1; seed <= 15; seed++) results.push(await simulation.run(seed));
  const counted = ['operations', 'files', 'discards', 'lostReplies', 'serverErrors', 'kills'];
  expect(counted.filter(name => !results.some(result => result[name] > 0))).toEqual([]);
});
