import { composeKey, EVENT_CODES } from '#core';
import { certificateOf, identityOf } from '../../server/src/authority/certificates/store.js';
import { DAY, HOUR, MINUTE } from '../../server/src/authority/jobs/pacing.js';
import { authorityOf, createSefazClient } from '../../server/src/authority/sefaz/client.js';
import { FAMILIES } from '../../server/src/authority/sefaz/services.js';
import { succeeded } from '../apiClient.js';
import { giveCertificate, openAccount } from '../authority.js';
import { checkMonth } from './checks.js';
import { seededChance, weatherOf } from './weather.js';
import { startWorld } from './world.js';

const START = Date.parse('2027-01-04T12:00:00Z');
const CNPJ = '45723174000110';
const ASYNC = { prefer: 'respond-async' };
const { disagreement, ...MANIFESTATIONS } = EVENT_CODES;

/** With no more faults or news, long enough for the longest rest and retry to end. */
const CALM = 26 * HOUR;

/** Suppliers issue and cancel. The company's users, and now and then its accountant, declare. */
function planTrade({ world: { sandbox }, account, chance, plan, span, documents }) {
  const pick = list => list[Math.floor(chance('pick') * list.length)];
  const isConfirmed = key =>
    sandbox.eventsOf(CNPJ, key).some(({ type }) => type === EVENT_CODES.confirmed);
  const idOf = async accessKey =>
    (await account.api.post(`/companies/${account.company.id}/documents`, { accessKey })).body.id;

  const keys = Array.from({ length: documents }, (_, index) => {
    const model = chance('model') < 0.8 ? '55' : '57';
    // Numbers that end in 000 play none of the sandbox's failures.
    const key = composeKey({ model, number: (index + 1) * 1000 });
    const codeOf = () => (model === '55' ? pick(Object.values(MANIFESTATIONS)) : disagreement);
    const at = HOUR + (index / documents) * (span - 2 * DAY);
    plan(at, () => sandbox.issue(key, CNPJ));
    if (chance('cancel') < 0.05)
      plan(at + chance('cancel') * DAY, () => isConfirmed(key) || sandbox.cancel(key));
    if (chance('declare') >= 0.04 + 8 / documents) return key;

    const code = codeOf();
    const theirs = chance('accountant') < 0.3 && (chance('accountant') < 0.6 ? code : codeOf());
    if (theirs) plan(at + MINUTE, () => sandbox.declare(CNPJ, key, theirs));
    plan(at + HOUR + chance('declare') * DAY, async () => {
      const justification = 'Mercadoria recusada na doca';
      await account.api.post(
        `/documents/${await idOf(key)}/events`,
        { code, justification },
        ASYNC,
      );
    });
    return key;
  });

  // The month's close: a tenth of the documents are consulted at once.
  plan(span - DAY, async () => {
    const ids = [];
    for (const key of keys.slice(0, documents / 10)) ids.push(await idOf(key));
    while (ids.length) {
      await account.api.post(
        '/documents/batch',
        { action: 'consult', ids: ids.splice(0, 50) },
        ASYNC,
      );
    }
  });
}

/** For some days the accountant's software reads both feeds to their end, every few hours. */
function planAccountant({ world, account, chance, plan, span }) {
  const { db, vault, log } = world.server.services;
  const client = createSefazClient({ ...authorityOf({ AUTHORITY: 'sandbox' }, world), log });
  const cursors = { nfe: 0, cte: 0 };
  async function read(family) {
    const identity = identityOf(vault, await certificateOf(db, account.company.id));
    const answer = await client.distribute(identity, family, account.company, {
      afterNsu: cursors[family],
    });
    world.calls.push({ byAccountant: true, family, at: world.clock.now() });
    cursors[family] = answer.lastNsu || cursors[family];
    if (answer.meaning === 'found' && answer.lastNsu < answer.highestNsu) await read(family);
  }
  const from = DAY + chance('accountant') * span * 0.7;
  const to = Math.min(from + (0.1 + chance('accountant') * 0.2) * span, span);
  const every = (1.1 + chance('accountant') * 4) * HOUR;
  for (let at = from; at < to; at += every)
    FAMILIES.forEach(family => plan(at, () => read(family)));
  return client;
}

/** The admin renews the certificate late, looks at the notice once a day, and tries the standing order. */
async function planAdmin({ world, account, chance, plan, span }) {
  const change = switches =>
    account.api.patch(`/companies/${account.company.id}/receiving`, switches);
  const expiry = Math.floor((0.3 + chance('admin') * 0.3) * (span / DAY)) * DAY;
  await giveCertificate(account, { validUntil: START + expiry });
  plan(expiry + (0.5 + chance('admin') * 2) * DAY, () =>
    giveCertificate(account, { validUntil: START + 300 * DAY }),
  );
  await succeeded(change({ receiveAutomatically: true }));
  for (let at = DAY; at <= span + DAY; at += DAY) {
    plan(at, async () => {
      const [company] = (await succeeded(account.api.get('/companies'))).items;
      if (company.feed.down?.stopped) await change({ receiveAutomatically: true });
    });
    if (chance('restart') < 0.2) plan(at - chance('restart') * DAY, async () => world.restart());
  }
  // Early, or it would reach back over ten days of notes and sign each one.
  plan(HOUR, () => change({ awareAutomatically: true }));
  plan((0.2 + chance('admin') * 0.6) * DAY, () => change({ awareAutomatically: false }));
}

/** Runs a company's month against the sandbox. Throws if a promise was broken, else gives counts. */
export async function simulateMonth(seed, { days = 30, documents = 3000 } = {}) {
  const chance = seededChance(seed);
  const span = days * DAY;
  const world = await startWorld(START, weatherOf(chance, { start: START, end: START + span }));
  const acts = [];
  const plan = (after, act) => acts.push({ at: START + Math.round(after), act });
  let accountant;
  try {
    const account = await openAccount(world.server, { cnpj: CNPJ, certificate: false });
    const scene = { world, account, chance, plan, span, documents };
    await planAdmin(scene);
    planTrade(scene);
    accountant = planAccountant(scene);
    await world.settle();
    for (const { at, act } of acts.sort((a, b) => a.at - b.at)) {
      await world.runUntil(at);
      const acting = act();
      // Only what goes through the server is asynchronous.
      if (acting instanceof Promise) await acting.then(world.settle);
    }
    await world.runUntil(START + span + DAY + CALM);
    const { problems, counts } = await checkMonth(world, account);
    if (problems.length) throw new Error(`Seed ${seed}:\n${problems.slice(0, 10).join('\n')}`);
    return counts;
  } finally {
    accountant?.close();
    await world.close();
  }
}
