import { composeKey, EVENT_CODES } from '#core';
import { signUpWithCompany, succeeded } from '../../../../testing/apiClient.js';
import { joinCompany } from '../../../../testing/members.js';
import { startTestServer } from '../../../../testing/server.js';
import { tableContents } from '../../../../testing/traces.js';
import { routes } from '../routes/index.js';

/** Who may call each route, written apart from the routes so that a new one must be decided here. */
const RULES = {
  public: [
    'GET /health',
    'GET /exports/:ticket',
    'GET /shared/:token',
    'POST /auth/sign-up',
    'POST /auth/sign-in',
    'POST /auth/refresh',
    'POST /auth/sign-out',
    'POST /auth/reset',
    'POST /auth/reset/describe',
    'POST /auth/reset/complete',
    'POST /auth/confirm',
    'POST /invitations/describe',
    'POST /invitations/accept',
    'POST /demo',
    'GET /demo/samples',
    'GET /demo/samples.pdf',
    'GET /demo/load',
    'GET /demo/load.pdf',
  ],
  user: [
    'GET /account',
    'DELETE /account',
    'POST /account/confirmation-link',
    'POST /account/deletion-request',
    'DELETE /account/deletion-request',
    'GET /companies',
    'POST /companies',
    'POST /documents/extract-key',
    'POST /documents/batch',
    'GET /operations/:key',
    'POST /operations/:key/cancel',
  ],
  member: [
    'GET /companies/:companyId/plan',
    'GET /companies/:companyId/feed',
    'GET /companies/:companyId/readings',
    'GET /companies/:companyId/documents',
    'GET /companies/:companyId/totals',
    'GET /companies/:companyId/item-matches',
    'POST /companies/:companyId/documents',
    'POST /companies/:companyId/files',
    'GET /companies/:companyId/changes',
    'GET /companies/:companyId/export',
    'POST /companies/:companyId/export-links',
    'GET /companies/:companyId/export-plan',
    'GET /companies/:companyId/exports/:exportId',
    'DELETE /companies/:companyId/exports/:exportId',
    'POST /documents/:documentId/links',
    'GET /documents/:documentId/links',
    'DELETE /documents/:documentId/links',
    'DELETE /documents/:documentId/links/:linkId',
    'GET /documents/:documentId/pdf',
    'GET /documents/:documentId/xml',
    'GET /documents/:documentId/content',
    'GET /documents/:documentId/files',
    'GET /documents/:documentId/files/:fileId',
    'GET /documents/:documentId',
    'PATCH /documents/:documentId',
    'POST /documents/:documentId/consult',
    'POST /documents/:documentId/cancel',
    'POST /documents/:documentId/events',
    'PUT /documents/:documentId/arrival',
    'DELETE /documents/:documentId/arrival',
    'POST /documents/:documentId/move',
    'PATCH /documents/:documentId/check',
    'GET /documents/:documentId/check/report',
    'POST /documents/:documentId/photos',
    'GET /documents/:documentId/photos/:photoId',
    'DELETE /documents/:documentId',
    'POST /documents/:documentId/restore',
  ],
  admin: [
    'PATCH /companies/:companyId',
    'GET /companies/:companyId/deletion',
    'DELETE /companies/:companyId',
    'GET /companies/:companyId/members',
    'PATCH /companies/:companyId/members/:userId',
    'DELETE /companies/:companyId/members/:userId',
    'POST /companies/:companyId/invitations',
    'DELETE /companies/:companyId/invitations/:invitationId',
    'POST /companies/:companyId/certificate',
    'POST /companies/:companyId/test-certificate',
    'PATCH /companies/:companyId/receiving',
    'POST /companies/:companyId/connection-test',
    'GET /companies/:companyId/feed/items/:itemId',
  ],
};

let server, admin, operator, outsider, ids;
beforeAll(async () => {
  server = await startTestServer();
  admin = await signUpWithCompany(server.url);
  operator = await joinCompany(server.url, admin);
  // With the same CNPJ, since knowing one must give access to nothing.
  outsider = await signUpWithCompany(server.url);
  const companyId = admin.company.id;
  const invitation = await succeeded(
    admin.api.post(`/companies/${companyId}/invitations`, {
      email: 'a@example.com',
      role: 'admin',
    }),
  );
  const document = await admin.capture(composeKey({ number: 1 }));
  ids = {
    companyId,
    documentId: document.id,
    userId: operator.user.id,
    invitationId: invitation.id,
  };
});
afterAll(() => server.close());

function call(api, route) {
  const [method, path] = route.split(' ');
  const body = method === 'GET' ? undefined : { role: 'admin', bookmarked: true };
  return api.send(
    method,
    path.replace(/:(\w+)/g, (_, name) => ids[name] ?? name),
    body,
  );
}

/** Calls each route, expecting the refusal and an untouched database. */
async function expectRefused(api, names, status, code) {
  const before = await tableContents(server.services.db);
  for (const route of names) {
    expect({ route, ...(await call(api, route)) }).toMatchObject({ route, status, body: { code } });
  }
  expect(await tableContents(server.services.db)).toEqual(before);
}

test('every route has a rule here, and declares the same one', () => {
  const declared = routes.map(
    ({ method, path, access }) => `${method.toUpperCase()} ${path}: ${access}`,
  );
  const decided = Object.entries(RULES).flatMap(([access, names]) =>
    names.map(name => `${name}: ${access}`),
  );
  expect(declared.sort()).toEqual(decided.sort());
});

test('a route that names a company or a document is for its members', () => {
  expect(
    [...RULES.public, ...RULES.user].filter(route => /:(company|document)Id/.test(route)),
  ).toEqual([]);
});

test('a stranger reaches only the public routes', () =>
  expectRefused(
    server.api,
    [...RULES.user, ...RULES.member, ...RULES.admin],
    401,
    'unauthenticated',
  ));

test("to another company's admin, this company and its documents do not exist", () =>
  expectRefused(outsider.api, [...RULES.member, ...RULES.admin], 404, 'not_found'));

test.each(['consult', 'event', 'bookmark', 'unbookmark', 'delete'])(
  "a batch to %s does not reach another company's document",
  async action => {
    const before = await tableContents(server.services.db);
    const batch = { action, ids: [ids.documentId], code: EVENT_CODES.aware };
    const { results } = await succeeded(outsider.api.post('/documents/batch', batch));
    expect(results).toMatchObject([{ ok: false, code: 'not_found' }]);
    expect(JSON.stringify(results)).not.toContain(ids.companyId);
    expect(await tableContents(server.services.db)).toEqual(before);
  },
);

test('an operator reaches no admin route, and cannot delete the account', () =>
  expectRefused(operator.api, [...RULES.admin, 'DELETE /account'], 403, 'admin_only'));

test('an operator does reach every member route', async () => {
  for (const route of RULES.member) {
    const { status, body } = await call(operator.api, route);
    expect([route, status < 500, body.code]).toEqual([
      route,
      true,
      expect.not.stringMatching(/^(unauthenticated|admin_only|not_found)$/),
    ]);
    await call(operator.api, 'POST /documents/:documentId/restore');
  }
});
