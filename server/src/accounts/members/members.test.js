import { apiClient, signUp, signUpWithCompany, succeeded } from '../../../../testing/apiClient.js';
import {
  joinCompany,
  linkMailedTo,
  mailTo,
  tokenOfLink,
  verifyAddress,
} from '../../../../testing/members.js';
import { handClock, startTestServer } from '../../../../testing/server.js';
import { notifyAdmins } from '../mail/notices.js';

const clock = handClock();
let server, admin, base;
beforeAll(async () => (server = await startTestServer({ clock })));
beforeEach(async () => {
  admin = await signUpWithCompany(server.url);
  base = `/companies/${admin.company.id}`;
});
afterAll(() => server.close());

const invite = (email, by = admin) =>
  succeeded(by.api.post(`${base}/invitations`, { email, role: 'operator' }));
const accept = ({ link }, password = 'a long password') =>
  server.api.post('/invitations/accept', { token: tokenOfLink(link), password });
const setRole = (by, { user }, role) => by.api.patch(`${base}/members/${user.id}`, { role });
const remove = ({ user }) => admin.api.delete(`${base}/members/${user.id}`);
const members = () => succeeded(admin.api.get(`${base}/members`));

test('an invitation is mailed, names the company, and admits one new account once', async () => {
  const invitation = await invite(' Bia@Example.com');
  expect(await linkMailedTo(server, 'bia@example.com')).toContain(invitation.link);
  expect(
    await succeeded(
      server.api.post('/invitations/describe', { token: tokenOfLink(invitation.link) }),
    ),
  ).toMatchObject({
    email: 'bia@example.com',
    company: { name: admin.company.name },
    hasAccount: false,
  });
  expect((await accept(invitation, 'short')).body.code).toBe('password_length');

  const replies = await Promise.all([accept(invitation), accept(invitation)]);
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 410]);
  expect(await members()).toMatchObject({
    items: expect.arrayContaining([
      expect.objectContaining({ email: 'bia@example.com', role: 'operator' }),
    ]),
    invitations: [],
  });
  const again = await admin.api.post(`${base}/invitations`, {
    email: 'bia@example.com',
    role: 'admin',
  });
  expect(again.body.code).toBe('already_member');
});

test("an invitation's link does not open an existing account without its password", async () => {
  const guest = await signUp(server.url);
  const invitation = await invite(guest.email);
  expect((await accept(invitation)).body.code).toBe('wrong_credentials');
  expect((await succeeded(guest.api.get('/companies'))).items).toEqual([]);
  expect(await succeeded(accept(invitation, guest.password))).toMatchObject({
    user: guest.user,
    companyId: admin.company.id,
  });
});

test('only the link in the mail verifies the address, since the admin holds the other', async () => {
  const copied = await invite('copied@example.com');
  const guessed = { link: `${copied.link}_${tokenOfLink(copied.link)}` };
  expect((await succeeded(accept(guessed))).user.verifiedAt).toBeNull();
  await invite('mailed@example.com');
  const link = await linkMailedTo(server, 'mailed@example.com');
  expect((await succeeded(accept({ link }))).user.verifiedAt).toEqual(expect.any(String));
});

test('notices go only to admins whose address is verified, each in their language', async () => {
  const [unverified, operator] = [
    await joinCompany(server.url, admin, 'admin'),
    await joinCompany(server.url, admin),
  ];
  await succeeded(operator.api.post('/account/confirmation-link'));
  await verifyAddress(server, operator);
  await verifyAddress(server, admin, { 'accept-language': 'pt-BR' });
  notifyAdmins(server.services, admin.company.id, language => ({
    subject: `Notice in ${language}`,
    text: '',
  }));
  const noticeTo = async ({ email }) =>
    (await mailTo(server, email)).join().match(/Notice in \w+/)?.[0];
  expect(await Promise.all([admin, unverified, operator].map(noticeTo))).toEqual([
    'Notice in pt',
    undefined,
    undefined,
  ]);
});

test('a link stops working when it is replaced, withdrawn or seven days old', async () => {
  const replaced = await invite('one@example.com');
  const old = await invite('one@example.com');
  const withdrawn = await invite('two@example.com');
  await succeeded(admin.api.delete(`${base}/invitations/${withdrawn.id}`));
  expect([(await accept(replaced)).status, (await accept(withdrawn)).status]).toEqual([410, 410]);
  clock.advance(7 * 24 * 3_600_000);
  expect((await accept(old)).status).toBe(410);
});

test("a former admin's invitations stop working", async () => {
  const second = await joinCompany(server.url, admin, 'admin');
  const invitation = await invite('friend@example.com', second);
  await succeeded(setRole(admin, second, 'operator'));
  expect((await accept(invitation)).status).toBe(410);
});

test('a company keeps an admin, even when two step down at once', async () => {
  expect((await setRole(admin, admin, 'operator')).body.code).toBe('last_admin');
  expect((await remove(admin)).body.code).toBe('last_admin');
  const second = await joinCompany(server.url, admin, 'admin');
  const replies = await Promise.all([admin, second].map(each => setRole(each, each, 'operator')));
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
});

test('removal ends the sessions and tells the device why, and the account lives on', async () => {
  const { api, email, password, refreshToken, user } = await joinCompany(server.url, admin);
  await succeeded(remove({ user }));
  expect((await api.get('/companies')).status).toBe(401);
  expect((await server.api.post('/auth/refresh', { refreshToken })).body.code).toBe(
    'access_removed',
  );
  expect((await server.api.post('/auth/sign-in', { email, password })).status).toBe(200);
});

test.each([
  [
    'a password reset',
    async ({ email }) => {
      await server.api.post('/auth/reset', { email });
      const token = tokenOfLink(await linkMailedTo(server, email));
      await succeeded(
        server.api.post('/auth/reset/complete', { token, password: 'another password' }),
      );
    },
  ],
  [
    'a copied token',
    ({ refreshToken }) => server.api.post('/auth/refresh', { refreshToken: `${refreshToken}x` }),
  ],
  [
    '61 days without use',
    async () => {
      clock.advance(61 * 24 * 3_600_000);
      const { email, password } = admin;
      admin.api = apiClient(
        server.url,
        (await succeeded(server.api.post('/auth/sign-in', { email, password }))).token,
      );
    },
  ],
])('a device whose session ended by %s still hears of a later removal', async (_, end) => {
  const operator = await joinCompany(server.url, admin);
  const answer = async () =>
    (await server.api.post('/auth/refresh', { refreshToken: operator.refreshToken })).body.code;
  await end(operator);
  expect(await answer()).toBe('unauthenticated');
  await succeeded(remove(operator));
  expect(await answer()).toBe('access_removed');
});

test('an admin sees a deletion request until it is withdrawn', async () => {
  const { api } = await joinCompany(server.url, admin);
  const seen = async () => (await succeeded(admin.api.get('/companies'))).items[0].deletionRequests;
  await succeeded(api.post('/account/deletion-request'));
  expect(await seen()).toBe(1);
  await succeeded(api.delete('/account/deletion-request'));
  expect(await seen()).toBe(0);
});

test("an admin corrects the company's name or state, and never its CNPJ", async () => {
  await succeeded(admin.api.patch(base, { name: ' Padaria Sol ', cnpj: '11222333000181' }));
  expect((await admin.api.patch(base, { uf: 'XX' })).body.code).toBe('invalid_state');
  expect(await succeeded(admin.api.patch(base, { uf: 'mg' }))).toMatchObject({
    name: 'Padaria Sol',
    cnpj: admin.company.cnpj,
    uf: 'MG',
  });
});

test("another company's members and invitations are out of an admin's reach", async () => {
  const other = await signUpWithCompany(server.url);
  const invitation = await invite('three@example.com');
  const theirs = `/companies/${other.company.id}`;
  expect((await other.api.delete(`${theirs}/members/${admin.user.id}`)).status).toBe(404);
  await other.api.delete(`${theirs}/invitations/${invitation.id}`);
  expect((await members()).invitations).toHaveLength(1);
  expect((await admin.api.get('/account')).status).toBe(200);
});

test('with sign-up closed, only an invitation makes an account', async () => {
  const { settings } = server.services;
  settings.SIGN_UP = 'closed';
  try {
    await expect(signUp(server.url)).rejects.toThrow('sign_up_closed');
    expect((await accept(await invite('four@example.com'))).status).toBe(200);
  } finally {
    settings.SIGN_UP = 'open';
  }
});
