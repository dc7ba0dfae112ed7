import { keyFields, Refusal } from '#core';
import { identityOf, requireCertificate } from './certificates/store.js';
import { addMarks, nextOpening, opaqueName, silenceIn } from './jobs/pacing.js';
import { consultScope, distributionScope, eventScope } from './jobs/scopes.js';
import { authorizerOf, FALLBACK, NATIONAL } from './sefaz/addresses.js';
import { familyOf } from './sefaz/services.js';

// Each service is sent an empty message. It judges the certificate first and then refuses the
// message, so nothing is consulted, declared or read, and no allowance is spent.

/** Sefaz blocks a certificate that earns one rejection too often. */
const TESTS_PER_HOUR = 10;
const LATEST_DOCUMENTS = 500;
const CONSULTED_MODELS = ['55', '65', '57', '67'];

/** The national services, and the authorizers of the company's state and of its latest issuers. */
async function servicesNeededBy(db, company) {
  const latest = await db
    .selectFrom('documents')
    .select('accessKey')
    .where('companyId', '=', company.id)
    .orderBy('seq', 'desc')
    .limit(LATEST_DOCUMENTS)
    .execute();
  const issuers = [
    ...CONSULTED_MODELS.map(model => ({ model, uf: company.uf })),
    ...latest.map(({ accessKey }) => keyFields(accessKey)),
  ].filter(({ model }) => CONSULTED_MODELS.includes(model));
  const targets = [
    { purpose: 'distribution', model: '55', authorizer: NATIONAL },
    { purpose: 'distribution', model: '57', authorizer: NATIONAL },
    { purpose: 'event', model: '55', authorizer: NATIONAL },
    { purpose: 'consult', model: '55', authorizer: FALLBACK },
    ...issuers.flatMap(issuer => {
      const authorizer = authorizerOf(issuer);
      if (familyOf(issuer.model) === 'nfe')
        return { purpose: 'consult', model: issuer.model, authorizer };
      return ['consult', 'event'].map(purpose => ({ purpose, model: '57', authorizer }));
    }),
  ];
  return [...new Map(targets.map(each => [JSON.stringify(each), each])).values()];
}

function silenceOf(call, company, { purpose, model, authorizer }) {
  if (purpose === 'event') return silenceIn(eventScope(call, company, authorizer));
  const scope = purpose === 'consult' ? consultScope : distributionScope;
  return silenceIn(scope(call, company, familyOf(model)));
}

const PROBLEMS = { certificate_refused: 'certificate', blocked: 'blocked', unreachable: 'outage' };

async function tryService(call, company, identity, target) {
  const silence = silenceOf(call, company, target);
  // A call during a block would start its hour again.
  const isBlocked = await nextOpening(call, [silence]);
  const answer = isBlocked ? { meaning: 'blocked' } : await call.sefaz.probe(identity, target);
  if (answer.meaning === 'blocked' && !isBlocked) await addMarks(call, [silence]);
  const { meaning, failure, cStat, message, detail } = answer;
  const isNotSefaz = meaning === 'unreachable' && !cStat;
  const problem = failure ?? (isNotSefaz ? 'reply' : PROBLEMS[meaning]) ?? null;
  return {
    ...target,
    host: call.sefaz.hostOf(target),
    ok: !problem,
    problem,
    detail: (problem && (detail ?? message)) ?? null,
  };
}

/** Tries, all at once, each service that the company needs. */
export async function testConnection(call, company) {
  const identity = identityOf(call.vault, await requireCertificate(call, company));
  const limits = [{ bucket: opaqueName(call, company.id, 'test'), allowed: TESTS_PER_HOUR }];
  if (await nextOpening(call, limits)) throw new Refusal('connection_tested_too_often');
  await addMarks(call, limits);
  const targets = await servicesNeededBy(call.db, company);
  const services = await Promise.all(
    targets.map(each => tryService(call, company, identity, each)),
  );
  return { ok: services.every(service => service.ok), services };
}
