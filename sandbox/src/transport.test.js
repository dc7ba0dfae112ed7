import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { composeKey } from '#core';
import { clientOf, makeHolder } from '../testing/client.js';
import { BUYER, codeOf, useSandbox } from '../testing/useSandbox.js';

const world = useSandbox();
const key = composeKey({ number: 1 });
const freight = composeKey({ number: 2, model: '57' });

test('a caller with no certificate, or an expired one, is refused', async () => {
  expect((await clientOf(world.sandbox, {}, world.clock).consult(key)).status).toBe(403);
  const expired = await makeHolder(BUYER, { validUntil: '2026-01-01', cipher: 'aes256' });
  expect(await codeOf(clientOf(world.sandbox, expired, world.clock).consult(key))).toBe(281);
});

test('a wrong content type, action or host never reaches a service', async () => {
  const statusWith = async options => (await world.buyer.consult(key, options)).status;
  expect(await statusWith({ contentType: 'text/xml' })).toBe(415);
  expect(await statusWith({ contentType: 'application/soap+xml; action="other"' })).toBe(500);
  expect(await statusWith({ host: 'AN' })).toBe(404);
  expect(await statusWith({ edit: xml => xml.slice(0, -30) })).toBe(400);
});

test.each([
  ['whitespace between tags', key, xml => xml.replace('<xServ>', '\n<xServ>'), 588],
  ['whitespace in a CT-e request', freight, xml => xml.replace('<xServ>', ' <xServ>'), 599],
  ['a prefix', key, xml => xml.replace(/consSitNFe/g, 'n:$&').replace('xmlns', 'xmlns:n'), 404],
  ['the production environment', key, xml => xml.replace('<tpAmb>2', '<tpAmb>1'), 252],
  ['an old version', key, xml => xml.replace('4.00', '3.10'), 215],
  ['a missing field', key, xml => xml.replace('<xServ>CONSULTAR</xServ>', ''), 215],
  ['a wrong check digit', key, xml => xml.replace(key, key.slice(0, 43) + (+key[43] ^ 1)), 236],
])('a payload with %s is rejected', async (_, asked, edit, cStat) => {
  expect(await codeOf(world.buyer.consult(asked, { edit }))).toBe(cStat);
});

test('faults apply to their service for the given number of calls', async () => {
  const { sandbox, buyer } = world;
  sandbox.fault({ service: 'CTeConsultaV4', kind: 'reply', cStat: 108, times: 2 });
  expect(await codeOf(buyer.consult(key))).toBe(100);
  expect([await codeOf(buyer.consult(freight)), await codeOf(buyer.consult(freight))]).toEqual([
    108, 108,
  ]);
  expect(await codeOf(buyer.consult(freight))).toBe(100);

  const lift = sandbox.fault({ kind: 'down', times: Infinity });
  await expect(buyer.manifest(key, 210210)).rejects.toThrow();
  lift();
  sandbox.fault({ kind: 'lose-reply' });
  await expect(buyer.manifest(key, 210210)).rejects.toThrow();
  expect(await codeOf(buyer.manifest(key, 210210))).toBe(573);
  expect(sandbox.calls.slice(-3).map(call => call.cStat)).toEqual([null, 135, 573]);
});

test('its memory survives a restart, and a forgotten CNPJ leaves no trace on disk', async () => {
  const dataDir = mkdtempSync(path.join(os.tmpdir(), 'sandbox-'));
  await world.open({ dataDir });
  await world.buyer.manifest(key, 210210);
  await world.buyer.consult(freight);
  await world.open({ dataDir });
  expect(await codeOf(world.buyer.manifest(key, 210210))).toBe(573);

  world.sandbox.forget(BUYER);
  const onDisk = readdirSync(dataDir).map(file => readFileSync(path.join(dataDir, file), 'latin1'));
  expect(onDisk.join()).not.toMatch(new RegExp(`${BUYER.slice(0, 8)}|${key}|${freight}`));
  await world.open();
  rmSync(dataDir, { recursive: true });
});
