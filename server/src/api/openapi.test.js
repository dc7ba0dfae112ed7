import { readFileSync } from 'node:fs';
import { checkReply } from '../../../testing/describedReplies.js';
import { describeApi } from './openapi.js';
import { replies } from './replies/index.js';
import { routes } from './routes/index.js';

test('docs/openapi.json is current: after changing a route or an error, run `npm run openapi`', () => {
  const published = readFileSync(new URL('../../../docs/openapi.json', import.meta.url));
  expect(JSON.parse(published)).toEqual(JSON.parse(JSON.stringify(describeApi())));
});

test('a route is described by its own schemas and access rule', () => {
  const { paths } = describeApi();
  const { get, post } = paths['/companies/{companyId}/documents'];
  expect(get.parameters.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['companyId', 'q']),
  );
  expect(post.requestBody.content['application/json'].schema.required).toContain('accessKey');
  expect([post.security, paths['/health'].get.security]).toEqual([[{ token: [] }], []]);
});

test('every described reply belongs to a route', () => {
  const names = routes.map(({ method, path }) => `${method.toUpperCase()} ${path}`);
  expect(Object.keys(replies).sort()).toEqual(names.sort());
});

test("the check that tests' replies go through refuses one that departs from the file", () => {
  const headers = new Headers({ 'content-type': 'application/json' });
  const check = (status, body) => () =>
    checkReply('GET', '/companies/1/documents?limit=1', { status, headers, body });
  expect(check(200, { items: [], nextCursor: null })).not.toThrow();
  expect(check(200, { items: [{ id: '1' }], nextCursor: null })).toThrow(/items\/0 must have/);
  expect(check(201, { items: [], nextCursor: null })).toThrow(/status 201/);
});
