import { createUploadRoom } from './uploadRoom.js';

const MB = 1024 * 1024;

test('past the bound an upload waits for room, and a small one goes ahead', async () => {
  const reserve = createUploadRoom();
  const [free] = await Promise.all([reserve('a', 25 * MB), reserve('b', 25 * MB)]);
  const order = [];
  const large = reserve('c', 25 * MB).then(() => order.push('large'));
  await reserve('d', MB).then(() => order.push('small'));
  free();
  await large;
  expect(order).toEqual(['small', 'large']);
});

test('one user cannot take all the room, also with bodies of unknown length', async () => {
  const reserve = createUploadRoom({ waitMs: 1 });
  await reserve('a', NaN);
  await expect(reserve('a', NaN)).rejects.toMatchObject({ code: 'uploads_busy', status: 429 });
  await expect(reserve('b', NaN)).resolves.toEqual(expect.any(Function));
});
