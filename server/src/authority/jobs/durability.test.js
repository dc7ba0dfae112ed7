import { setTimeout as delay } from 'node:timers/promises';
import { composeKey } from '#core';
import { startSandbox } from '../../../../sandbox/src/index.js';
import { apiClient, signUpWithCompany, succeeded } from '../../../../testing/apiClient.js';
import { giveCertificate } from '../../../../testing/authority.js';
import { forkServer } from '../../../../testing/clockedServer.js';
import { handClock, scratchInstallation } from '../../../../testing/server.js';
import { HOUR, MINUTE } from './pacing.js';

const NFE_EVENT = 'NFeRecepcaoEvento4';
const TIMEOUT_MS = 240_000;

let clock;
let sandbox;
let scratch;
let servers;

beforeEach(async () => {
  clock = handClock();
  [sandbox, scratch] = await Promise.all([startSandbox({ clock }), scratchInstallation()]);
  servers = [];
});
afterEach(async () => {
  await Promise.all(servers.map(server => server.kill()));
  await Promise.all([sandbox.close(), scratch.remove()]);
});

async function launch() {
  servers.push(await forkServer(scratch.env, sandbox, clock.now()));
  return servers.at(-1);
}

const callsTo = service => sandbox.calls.filter(call => call.service === service);
const keyOf = call => /<chNFe>(\w+)</.exec(call.body)[1];

async function until(condition) {
  while (!condition()) await delay(5);
}

async function openWithDocuments(server, count, fieldsOf = () => {}) {
  const account = await signUpWithCompany(server.url);
  await giveCertificate(account);
  const ids = [];
  for (let number = 1; number <= count; number++) {
    ids.push((await account.capture(composeKey({ number, ...fieldsOf(number) }))).id);
  }
  return { account, ids };
}

async function askOfAll(api, ids, request) {
  for (let from = 0; from < ids.length; from += 50) {
    const body = { ...request, ids: ids.slice(from, from + 50) };
    await succeeded(api.post('/documents/batch', body, { prefer: 'respond-async' }));
  }
}

async function documentsOf(server, { email, password, company }) {
  const { token } = await succeeded(
    apiClient(server.url).post('/auth/sign-in', { email, password }),
  );
  const path = `/companies/${company.id}/documents?limit=200`;
  return (await succeeded(apiClient(server.url, token).get(path))).items;
}

test(
  '200 documents are consulted and fetched across a kill, with no 656 and no answered event sent again',
  async () => {
    const first = await launch();
    const { account, ids } = await openWithDocuments(first, 200);
    await askOfAll(account.api, ids, { action: 'consult' });
    for (let step = 0; step < 5; step++) await first.runUntilIdle(clock.advance(step && MINUTE));

    // The process dies while the authority holds its 81st event, which it goes on to register.
    sandbox.fault({ service: NFE_EVENT, kind: 'slow', ms: 0, times: 80 });
    sandbox.fault({ service: NFE_EVENT, kind: 'slow', ms: 3000 });
    await askOfAll(account.api, ids, { action: 'event', code: '210210' });
    await until(() => callsTo(NFE_EVENT).length > 80);
    await first.kill();
    const interrupted = callsTo(NFE_EVENT).at(-1);
    await until(() => interrupted.cStat);

    const second = await launch();
    for (let step = 0; step < 14 * 3; step++) await second.runUntilIdle(clock.advance(21 * MINUTE));

    const documents = await documentsOf(second, account);
    const done = {
      status: 'authorized',
      manifestation: 'aware',
      pdfKind: 'full',
      waitingUntil: null,
      events: [{ state: 'accepted' }],
    };
    expect(documents).toMatchObject(Array(200).fill(done));
    expect(sandbox.calls.filter(call => call.cStat === 656)).toEqual([]);
    expect(callsTo('NFeConsultaProtocolo4')).toHaveLength(200);
    const repeats = callsTo(NFE_EVENT).filter(call => call.cStat !== 135);
    expect(repeats.map(call => [keyOf(call), call.cStat])).toEqual([[keyOf(interrupted), 573]]);
  },
  TIMEOUT_MS,
);

const onPostgres = process.env.TEST_DATABASE_URL ? test : test.skip;

onPostgres(
  'two processes on one PostgreSQL share the load, and with one killed midway every job is done once',
  async () => {
    const [doomed, survivor] = await Promise.all([launch(), launch()]);
    const STATES = ['AM', 'BA', 'GO', 'MG', 'MS', 'MT', 'PE', 'PR', 'RS', 'SP'];
    const { account, ids } = await openWithDocuments(survivor, 150, number => ({
      uf: STATES[number % 10],
    }));
    const consults = () => callsTo('NFeConsultaProtocolo4');
    const askBoth = (some, request) =>
      Promise.all(
        [doomed, survivor].map((server, half) =>
          askOfAll(
            apiClient(server.url, account.token),
            some.filter((_, index) => index % 2 === half),
            request,
          ),
        ),
      );
    sandbox.fault({ service: 'NFeConsultaProtocolo4', kind: 'slow', ms: 150, times: Infinity });

    // With both alive, no call is made twice.
    await askBoth(ids.slice(0, 50), { action: 'consult' });
    await until(() => consults().length >= 50);
    const jobsRun = await Promise.all(
      [doomed, survivor].map(server => server.runUntilIdle(clock.now())),
    );
    expect(Math.min(...jobsRun)).toBeGreaterThan(0);
    expect(consults()).toHaveLength(50);

    // A new minute, with room for 60 more.
    clock.advance(MINUTE);
    await Promise.all([doomed, survivor].map(server => server.runUntilIdle(clock.now())));
    await Promise.all([
      askBoth(ids.slice(50), { action: 'consult' }),
      askBoth(ids.slice(0, 40), { action: 'event', code: '210220' }),
    ]);
    await until(() => consults().length > 70);
    await doomed.kill();
    await survivor.runUntilIdle(clock.now());
    for (let step = 0; step < 11; step++)
      await survivor.runUntilIdle(clock.advance(HOUR + 2 * MINUTE));

    const documents = await documentsOf(survivor, account);
    expect(documents).toMatchObject(
      Array(150).fill({ status: 'authorized', consulting: false, issuerName: expect.any(String) }),
    );
    expect(documents.flatMap(each => each.events)).toMatchObject(
      Array(40).fill({ state: 'accepted' }),
    );
    expect(callsTo(NFE_EVENT).filter(call => call.cStat === 135)).toHaveLength(40);
    expect(sandbox.calls.filter(call => call.cStat === 656)).toEqual([]);
    // Only the calls that died with the process, one for each of the 12 lanes at most, are made again.
    expect(sandbox.calls.length - (150 + 150 + 40)).toBeLessThanOrEqual(12);
  },
  TIMEOUT_MS,
);
