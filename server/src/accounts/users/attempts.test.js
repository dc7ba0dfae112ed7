import { signUp } from '../../../../testing/apiClient.js';
import { linkMailedTo, tokenOfLink } from '../../../../testing/members.js';
import { handClock, startTestServer } from '../../../../testing/server.js';

const clock = handClock();
let server;
const start = async env => (server = await startTestServer({ clock, env }));
afterEach(() => server.close());

// The header is what a proxy would add. Every request goes to our own server on loopback.
const post = (path, body, from) => server.api.post(path, body, from && { 'x-forwarded-for': from });
const signIn = ({ email, password }, from) => post('/auth/sign-in', { email, password }, from);
const guess = ({ email }, from) => signIn({ email, password: 'a guess' }, from);
const times = (count, send) => Promise.all(Array.from({ length: count }, (_, n) => send(n)));
const refused = replies => replies.filter(reply => reply.status === 429).length;

test('ten wrong passwords lock that email for 15 minutes, and nobody else in the office', async () => {
  await start({ ATTEMPTS_PER_ADDRESS: '20' });
  const [ana, bia] = await times(2, () => signUp(server.url));
  expect(refused(await times(30, () => guess(ana)))).toBe(20);
  const locked = await signIn(ana);
  expect([locked.body.code, locked.headers.get('retry-after')]).toEqual(['rate_limited', '900']);
  expect((await signIn(bia)).status).toBe(200);
  clock.advance(15 * 60_000);
  expect((await signIn(ana)).status).toBe(200);
});

test('successful sign-ins use up nothing', async () => {
  await start({ ATTEMPTS_PER_ADDRESS: '3' });
  const ana = await signUp(server.url);
  for (let n = 0; n < 12; n++) expect((await signIn(ana)).status).toBe(200);
});

test('a reset lifts the lock', async () => {
  await start();
  const ana = await signUp(server.url);
  await times(10, () => guess(ana));
  await post('/auth/reset', { email: ana.email });
  const token = tokenOfLink(await linkMailedTo(server, ana.email));
  await post('/auth/reset/complete', { token, password: ana.password });
  expect((await signIn(ana)).status).toBe(200);
});

test('with no proxy set, a forwarded address is not believed', async () => {
  await start();
  expect(
    refused(await times(12, n => guess({ email: 'nobody@example.com' }, `192.0.2.${n}`))),
  ).toBe(2);
});

test('behind a proxy each client counts apart, and an email has a limit from all of them', async () => {
  await start({ TRUST_PROXY: '1' });
  const ana = await signUp(server.url);
  expect(refused(await times(11, n => guess(ana, `198.51.100.${n}, 192.0.2.1`)))).toBe(1);
  expect((await signIn(ana, '192.0.2.2')).status).toBe(200);
  expect(refused(await times(42, n => guess(ana, `203.0.113.${n}`)))).toBe(2);
});

test('sign-ups are limited by address, and resets by email whether or not it has an account', async () => {
  await start({ ATTEMPTS_PER_ADDRESS: '6' });
  const fields = n => ({ email: `user${n}@example.com`, password: '12345678' });
  expect(refused(await times(8, n => post('/auth/sign-up', fields(n))))).toBe(2);
  expect(refused(await times(7, () => post('/auth/reset', { email: 'nobody@example.com' })))).toBe(
    2,
  );
});
