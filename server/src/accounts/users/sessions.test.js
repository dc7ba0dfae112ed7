import { apiClient, signUp, succeeded } from '../../../../testing/apiClient.js';
import { linkMailedTo, mailTo, tokenOfLink } from '../../../../testing/members.js';
import { handClock, startTestServer } from '../../../../testing/server.js';

const MINUTE = 60_000;
const clock = handClock();
let server;
beforeAll(async () => (server = await startTestServer({ clock })));
afterAll(() => server.close());

const signIn = (email, password) => server.api.post('/auth/sign-in', { email, password });
const refresh = ({ refreshToken }) => server.api.post('/auth/refresh', { refreshToken });
const works = async ({ token }) =>
  (await apiClient(server.url, token).get('/account')).status === 200;
const plain = ({ status, body }) => ({ status, body });

describe('signing in', () => {
  test('an email matches whatever its case or padding, and a password however its accents are composed', async () => {
    await succeeded(
      server.api.post('/auth/sign-up', { email: 'Ana@Example.com', password: 'coração forte' }),
    );
    const { user } = await succeeded(
      signIn('  ANA@example.COM\n', 'coração forte'.normalize('NFD')),
    );
    expect(user.email).toBe('ana@example.com');
    const again = await server.api.post('/auth/sign-up', {
      email: 'ana@example.com ',
      password: '12345678',
    });
    expect(again).toMatchObject({ status: 409, body: { code: 'email_taken' } });
  });

  test('a wrong password and an unknown email get the same answer', async () => {
    const { email } = await signUp(server.url);
    const body = { code: 'wrong_credentials', message: 'Wrong email or password' };
    for (const typed of [email, 'nobody@example.com', 'not an email'])
      expect(plain(await signIn(typed, 'wrong'))).toEqual({ status: 401, body });
  });

  test.each([
    [{ email: 'ana', password: '12345678' }, 'invalid_email'],
    [{ email: 'short@example.com', password: '1234567' }, 'password_length'],
    [{ email: 'none@example.com' }, 'invalid_request'],
  ])('signing up with %j is refused as %s', async (fields, code) => {
    expect(await server.api.post('/auth/sign-up', fields)).toMatchObject({
      status: 422,
      body: { code },
    });
  });

  test('the database holds no password and no part of a token', async () => {
    const { password, token, refreshToken } = await signUp(server.url);
    const tables = ['users', 'sessions', 'sessionTokens'];
    const rows = JSON.stringify(
      await Promise.all(
        tables.map(name => server.services.db.selectFrom(name).selectAll().execute()),
      ),
    );
    expect(rows).toContain('$argon2id$');
    for (const secret of [password, token, ...refreshToken.split('.')])
      expect(rows).not.toContain(secret);
  });
});

describe('refreshing', () => {
  test('a token lasts 15 minutes, and a session 60 days without use', async () => {
    const first = await signUp(server.url);
    clock.advance(15 * MINUTE);
    expect(await works(first)).toBe(false);
    const second = await succeeded(refresh(first));
    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect(await works(second)).toBe(true);
    clock.advance(60 * 24 * 60 * MINUTE);
    expect((await refresh(second)).status).toBe(401);
  });

  test('a lost reply can be asked for again, however much later', async () => {
    const first = await signUp(server.url);
    await refresh(first);
    clock.advance(3 * 24 * 60 * MINUTE);
    expect(await works(await succeeded(refresh(await succeeded(refresh(first)))))).toBe(true);
  });

  test.each([0, 1])('two tabs that refresh at once can go on with reply %i', async kept => {
    const first = await signUp(server.url);
    const replies = await Promise.all([succeeded(refresh(first)), succeeded(refresh(first))]);
    expect(await Promise.all(replies.map(works))).toEqual([true, true]);
    expect(await works(await succeeded(refresh(replies[kept])))).toBe(true);
  });

  test('a retired refresh token ends its session, and no other', async () => {
    const first = await signUp(server.url);
    const elsewhere = await succeeded(signIn(first.email, first.password));
    const third = await succeeded(refresh(await succeeded(refresh(first))));
    expect((await refresh(first)).status).toBe(401);
    expect([await works(third), (await refresh(third)).status]).toEqual([false, 401]);
    expect(await works(elsewhere)).toBe(true);
  });

  test('signing out ends both tokens at once', async () => {
    const session = await signUp(server.url);
    await succeeded(server.api.post('/auth/sign-out', { refreshToken: session.refreshToken }));
    expect([await works(session), (await refresh(session)).status]).toEqual([false, 401]);
  });
});

describe('resetting a password', () => {
  const ask = (email, headers) => server.api.post('/auth/reset', { email }, headers);
  const complete = (link, password = 'a new password') =>
    server.api.post('/auth/reset/complete', { token: tokenOfLink(link), password });

  test('the link works once, replaces the password and signs every device out', async () => {
    const account = await signUp(server.url);
    await ask(account.email.toUpperCase());
    const link = await linkMailedTo(server, account.email);
    expect((await complete(link, 'short')).status).toBe(422);
    expect(await works(await succeeded(complete(link)))).toBe(true);
    expect((await complete(link)).body.code).toBe('link_expired');
    expect([await works(account), (await refresh(account)).status]).toEqual([false, 401]);
    expect((await signIn(account.email, account.password)).status).toBe(401);
    expect((await signIn(account.email, 'a new password')).status).toBe(200);
  });

  test('the link expires after an hour', async () => {
    const { email } = await signUp(server.url);
    await ask(email);
    const link = await linkMailedTo(server, email);
    clock.advance(60 * MINUTE);
    expect((await complete(link)).status).toBe(410);
  });

  test('an unknown email gets the same answer, and no mail', async () => {
    const { email } = await signUp(server.url);
    expect(plain(await ask('nobody@example.com'))).toEqual(plain(await ask(email)));
    expect(await mailTo(server, 'nobody@example.com')).toEqual([]);
  });

  test("the mail is in the asker's language", async () => {
    const { email } = await signUp(server.url);
    await ask(email, { 'accept-language': 'pt-BR' });
    expect((await mailTo(server, email)).join()).toContain('Redefina sua senha');
  });
});

describe('verifying an address', () => {
  const verifiedAt = async ({ token }) =>
    (await succeeded(apiClient(server.url, token).get('/account'))).verifiedAt;
  const follow = link => server.api.post('/auth/confirm', { token: tokenOfLink(link) });

  test('signing up mails a link, which a newer one replaces and which may be followed twice', async () => {
    const account = await signUp(server.url);
    const first = await linkMailedTo(server, account.email);
    await succeeded(account.api.post('/account/confirmation-link'));
    expect([(await follow(first)).status, await verifiedAt(account)]).toEqual([410, null]);
    const second = await linkMailedTo(server, account.email);
    const confirmed = await succeeded(follow(second));
    expect(confirmed).toEqual({ email: account.email, verifiedAt: await verifiedAt(account) });
    clock.advance(MINUTE);
    expect(await succeeded(follow(second))).toEqual(confirmed);
    clock.advance(7 * 24 * 60 * MINUTE);
    expect((await follow(second)).status).toBe(410);
  });

  test('a reset link verifies it too, and says when it is spent', async () => {
    const { email } = await signUp(server.url);
    await server.api.post('/auth/reset', { email });
    const token = tokenOfLink(await linkMailedTo(server, email));
    expect(await succeeded(server.api.post('/auth/reset/describe', { token }))).toEqual({ email });
    const session = await succeeded(
      server.api.post('/auth/reset/complete', { token, password: 'a new password' }),
    );
    expect(await verifiedAt(session)).toEqual(expect.any(String));
    expect((await server.api.post('/auth/reset/describe', { token })).status).toBe(410);
  });

  test('the link cannot be asked for without end', async () => {
    const { api } = await signUp(server.url);
    for (let sent = 0; sent < 5; sent++) await succeeded(api.post('/account/confirmation-link'));
    expect((await api.post('/account/confirmation-link')).status).toBe(429);
  });
});
