import { cnpjRoot } from '#core';
import { opaqueName } from './pacing.js';

// What the authority counts calls by. A scope names a lane of jobs, or a bucket of pacing marks.

/** Consultations are counted by certificate, which a head office shares with its branches. */
export const consultScope = (services, company, ...more) =>
  opaqueName(services, cnpjRoot(company.cnpj), 'consult', ...more);

export const eventScope = (services, company, authorizer) =>
  opaqueName(services, cnpjRoot(company.cnpj), 'event', authorizer);

export const distributionScope = (services, company, family, ...more) =>
  opaqueName(services, company.cnpj, 'distribution', family, ...more);
