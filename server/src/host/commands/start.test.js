import { once } from 'node:events';
import { readFileSync, statSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import sharp from 'sharp';
import { scanPicture } from '../../../../testing/readPdf.js';
import { scratchInstallation } from '../../../../testing/server.js';
import { runTaxdocs, spawnServer } from '../../../../testing/serverProcess.js';
import { lanAddresses } from '../lan.js';

let scratch, env, server;
beforeEach(async () => {
  scratch = await scratchInstallation();
  env = scratch.env;
});
afterEach(async () => {
  await server?.stop();
  await scratch.remove();
});

test('at SIGTERM a request that has begun is answered, and the exit is clean', async () => {
  server = await spawnServer(env);
  const body = JSON.stringify({ email: 'ana@example.com', password: 'a long enough phrase' });
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const request = http.request(`${server.url}/auth/sign-up`, { method: 'POST', headers });
  await once(request, 'continue');
  const stopped = server.stop();
  await delay(200);
  const [response] = await once(request.end(body), 'response');
  expect(response.statusCode).toBeLessThan(300);
  expect(await stopped).toBe(0);
});

test('a busy port, another mode and a wrong command are explained with no stack', async () => {
  server = await spawnServer(env);
  const { port } = new URL(server.url);
  const refusals = await Promise.all([
    runTaxdocs({ ...env, DATA_DIR: path.join(env.DATA_DIR, 'other'), PORT: port }),
    runTaxdocs(env, 'bakup'),
    runTaxdocs(env, 'backup'),
    runTaxdocs(env, '--land'),
  ]);
  expect(refusals).toEqual(
    [
      /^Port \d+ is in use/,
      /^There is no command "bakup".*backup <file>/s,
      /^Usage: taxdocs backup <file>/,
      /^Usage: taxdocs start \[--lan]/,
    ].map(pattern => ({ status: 1, output: expect.stringMatching(pattern) })),
  );
  expect(refusals.map(({ output }) => output).join()).not.toMatch(/^\s+at /m);
  await server.stop();
  expect(await runTaxdocs({ ...env, AUTHORITY: 'production' })).toEqual({
    status: 1,
    output: expect.stringMatching(/^This database is in sandbox mode.*go-live.*\.\n$/s),
  });
});

test('--lan serves HTTPS under a certificate that it keeps, and prints a QR code', async () => {
  const file = path.join(env.DATA_DIR, 'lan.pem');
  const startOnLoopback = () => spawnServer({ ...env, HOST: '127.0.0.1' }, { args: ['--lan'] });
  await (await startOnLoopback()).stop();
  const ca = readFileSync(file);
  server = await startOnLoopback();
  const [response] = await once(https.get(`${server.url}/health`, { ca }), 'response');
  expect(response.statusCode).toBe(200);
  expect(statSync(file).mode & 0o077).toBe(0);

  await server.stop();
  expect(await readTerminalQrCode(server.output())).toEqual([server.url]);
});

async function readTerminalQrCode(output) {
  const rows = output
    .match(/(?<=107m)[ ▀▄█]+/g)
    .flatMap(line => [
      [...line].map(cell => '▀█'.includes(cell)),
      [...line].map(cell => '▄█'.includes(cell)),
    ]);
  const raw = { width: rows[0].length, height: rows.length, channels: 1 };
  const grey = Buffer.from(rows.flat().map(isDark => (isDark ? 0 : 255)));
  const png = await sharp(grey, { raw })
    .resize({ width: raw.width * 6, kernel: 'nearest' })
    .png()
    .toBuffer();
  return (await scanPicture(png)).qrCodes;
}

test("a phone is offered the office network before a container's bridge", () => {
  const entry = (address, more) => [{ address, family: 'IPv4', internal: false, ...more }];
  const interfaces = {
    lo: entry('127.0.0.1', { internal: true }),
    docker0: entry('172.17.0.1'),
    wlan0: [...entry('fe80::1', { family: 'IPv6' }), ...entry('192.168.0.12')],
  };
  expect(lanAddresses('0.0.0.0', interfaces)).toEqual(['192.168.0.12', '172.17.0.1']);
  expect(() => lanAddresses('0.0.0.0', { lo: interfaces.lo })).toThrow(/no network/);
});
