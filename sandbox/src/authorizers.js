import { keyFields } from '#core';

const OWN = {
  55: ['AM', 'BA', 'GO', 'MG', 'MS', 'MT', 'PE', 'PR', 'RS', 'SP'],
  65: ['AM', 'GO', 'MG', 'MS', 'MT', 'PR', 'RS', 'SP'],
  57: ['MG', 'MS', 'MT', 'PR', 'RS', 'SP'],
};
const SHARED = { 55: { MA: 'SVAN' }, 65: {}, 57: { AP: 'SVSP', PE: 'SVSP', RR: 'SVSP' } };
const CONTINGENCY = { 55: { 6: 'SVC-AN', 7: 'SVC-RS' }, 65: {}, 57: { 7: 'SVRS', 8: 'SVSP' } };

export const NFE_AUTHORIZERS = [...OWN[55], 'SVAN', 'SVRS', 'SVC-AN', 'SVC-RS'];
export const CTE_AUTHORIZERS = [...OWN[57], 'SVRS', 'SVSP'];

/** The issuer's usual authorizer, and the contingency one that the emission type names, if any. */
export function authorizersOf(key) {
  const { uf, model, emissionType } = keyFields(key);
  const table = model === '67' ? '57' : model;
  return {
    usual: OWN[table].includes(uf) ? uf : (SHARED[table][uf] ?? 'SVRS'),
    contingency: CONTINGENCY[table][emissionType],
  };
}
