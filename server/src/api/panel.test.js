import { readdirSync } from 'node:fs';
import { startTestServer } from '../../../testing/server.js';
import { hasPanel } from './panel.js';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

test('replies forbid inline scripts, eval and connections to other hosts', async () => {
  const policy = (await server.api.get('/health')).headers.get('content-security-policy');
  expect(policy.split(';')).toEqual(
    expect.arrayContaining([
      "default-src 'none'",
      "script-src 'self' 'wasm-unsafe-eval'",
      "connect-src 'self' blob: data:",
    ]),
  );
});

(hasPanel() ? describe : describe.skip)('the panel, once it is built', () => {
  test('has one page for all its addresses, which is checked at each visit', async () => {
    const [home, deep] = await Promise.all(['/', '/panel/a/b?c=d'].map(at => server.api.get(at)));
    expect(deep.body).toEqual(home.body);
    expect(deep.headers.get('content-type')).toMatch(/html/);
    expect(deep.headers.get('cache-control')).toBe('no-cache');
  });

  test('has its bundle compressed and cached for a year', async () => {
    const folder = '/_expo/static/js/web';
    const bundles = readdirSync(new URL(`../../../app/dist${folder}`, import.meta.url));
    const { headers } = await server.api.get(`${folder}/${bundles.find(n => /^index/.test(n))}`);
    expect(headers.get('content-encoding')).toMatch(/gzip|br/);
    expect(headers.get('cache-control')).toMatch(/max-age=31536000, immutable/);
  });
});
