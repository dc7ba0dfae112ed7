import { setTimeout as delay } from 'node:timers/promises';
import { fairQueue } from './turns.js';

test("a company's task waits for one of another company's, not for all of them", async () => {
  const run = fairQueue(1);
  const order = [];
  const task = name => () => delay(1).then(() => order.push(name));
  await Promise.all([
    ...['a1', 'a2', 'a3'].map(name => run('a', task(name))),
    ...['b1', 'b2'].map(name => run('b', task(name))),
    run('c', task('c1')),
  ]);
  expect(order).toEqual(['a1', 'b1', 'c1', 'a2', 'b2', 'a3']);
});

test('a task that throws rejects alone and gives up its place', async () => {
  const run = fairQueue(1);
  const failing = run('a', () => {
    throw new Error('broken');
  });
  await expect(failing).rejects.toThrow('broken');
  await expect(run('a', () => 'next')).resolves.toBe('next');
});
