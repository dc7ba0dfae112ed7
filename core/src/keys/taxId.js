import { isValidCnpj } from '@brazilian-utils/brazilian-utils/is-valid-cnpj';
import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';

/** A CNPJ as typed, reduced to its 14 characters. It may hold letters (NT Conjunta 2025.001). */
export const cleanCnpj = text => text.toUpperCase().replace(/[\s./-]/g, '');

export const isCnpj = cnpj => /^[A-Z0-9]{12}\d{2}$/.test(cnpj) && isValidCnpj(cnpj, { version: 2 });

export const cnpjRoot = cnpj => cnpj.slice(0, 8);

/** The CPF behind a key's issuer field, where a person (a rural producer, say) issued it. */
export const cpfOfIssuer = issuer =>
  issuer.startsWith('000') && isValidCpf(issuer.slice(3)) && !isCnpj(issuer)
    ? issuer.slice(3)
    : null;
