import { coalesce } from './coalesce.js';

test('calls made during a run share the next one, even when the first run fails', async () => {
  const endings = [];
  const run = coalesce(() => new Promise((resolve, reject) => endings.push({ resolve, reject })));
  const first = run();
  await new Promise(setImmediate);
  const later = [run(), run()];
  await new Promise(setImmediate);
  expect(endings).toHaveLength(1);

  endings[0].reject(new Error('first'));
  await expect(first).rejects.toThrow('first');
  await new Promise(setImmediate);
  endings[1].resolve('second');
  expect([await Promise.all(later), endings.length]).toEqual([['second', 'second'], 2]);
});
