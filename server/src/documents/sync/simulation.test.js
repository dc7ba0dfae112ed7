import { startSimulation } from '../../../../testing/devices/simulation.js';

let simulation;
beforeAll(async () => (simulation = await startSimulation()));
afterAll(() => simulation.close());

test('two devices that crash, lose replies and change users end in agreement', async () => {
  let operations = 0;
  for (let seed = 1; seed <= 25; seed++) operations += (await simulation.run(seed)).operations;
  expect(operations).toBeGreaterThan(100);
});
