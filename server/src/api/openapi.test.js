import { readFileSync } from 'node:fs';
import { describeApi } from './openapi.js';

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
