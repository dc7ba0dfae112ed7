import { cpfOfIssuer, keyFields, STATE_CODES } from '#core';
import { drawn } from '../protocols.js';
import { tradeOf } from './trades.js';

export const NOTICE = 'DOCUMENTO FICTÍCIO GERADO PELO SANDBOX. SEM VALOR FISCAL.';

const SELLERS = ['Distribuidora', 'Atacado', 'Comercial', 'Indústria', 'Armazém', 'Suprimentos'];
const CARRIERS = ['Transportes', 'Logística', 'Expresso', 'Rodoviário'];
const TREES = ['Ipê', 'Jatobá', 'Araucária', 'Buriti', 'Jacarandá', 'Aroeira', 'Cedro', 'Pequi'];

export const pick = (list, seed) => list[drawn(seed, list.length)];

export const decimal = cents => (cents / 100).toFixed(2);

export const town = uf => ({ code: `${STATE_CODES[uf]}99999`, name: 'Cidade Fictícia' });

export const address = (uf, seed) => ({
  xLgr: `Rua Imaginária ${pick(TREES, `${seed}street`)}`,
  nro: 10 + drawn(`${seed}door`, 1990),
  xBairro: 'Distrito de Testes',
  cMun: town(uf).code,
  xMun: town(uf).name,
});

/** The key's own issuer, under a name that nobody can take for a real one. */
export function inventIssuer(key) {
  const { issuerCnpj, model } = keyFields(key);
  const cpf = cpfOfIssuer(issuerCnpj);
  const trade = pick(['57', '67'].includes(model) ? CARRIERS : SELLERS, issuerCnpj);
  return {
    id: cpf ? { CPF: cpf } : { CNPJ: issuerCnpj },
    name:
      tradeOf(issuerCnpj)?.name ??
      `${trade} ${pick(TREES, `${issuerCnpj}name`)} Fictícia (sandbox)`,
    registration: '999999990000',
  };
}
