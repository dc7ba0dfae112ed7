import { composeKey } from '#core';
import { succeeded } from './apiClient.js';
import { giveCertificate } from './authority.js';
import { sampleXmlBytes } from './sampleXml.js';

function withCheckDigits(base) {
  const digitOf = digits => {
    const sum = [...digits].reverse().reduce((total, each, i) => total + each * ((i % 8) + 2), 0);
    return sum % 11 < 2 ? 0 : 11 - (sum % 11);
  };
  const first = base + digitOf(base);
  return first + digitOf(first);
}

/** Adds another branch of the account's company, with the account as its admin. */
export const addBranch = ({ api, company }, name = 'Filial Santos', order = '0093') =>
  succeeded(
    api.post('/companies', {
      name,
      uf: 'SP',
      cnpj: withCheckDigits(company.cnpj.slice(0, 8) + order),
    }),
  );

/** Imports a made-up XML that is addressed to the company, and gives its document. */
export async function importSample({ api, company }, keyFields, options) {
  const xml = sampleXmlBytes(composeKey(keyFields), { recipientCnpj: company.cnpj, ...options });
  const { results } = await succeeded(
    api.upload(`/companies/${company.id}/files`, xml, { name: 'nota.xml' }),
  );
  return succeeded(api.get(`/documents/${results[0].id}`));
}

/**
 * A load of 12 sheets, all imported and consulted: a CT-e and 11 of the 12 notes that it cites.
 * Among them are a `cancelled` one, a `stray` one of another branch and a `repeat`.
 */
export async function prepareLoad(account) {
  const { api } = account;
  const branch = await addBranch(account);
  const issueMonth = new Date().toISOString().slice(0, 7);
  const note = (number, options) => importSample(account, { number, issueMonth }, options);
  const cancelled = await note(113410, { issuerName: 'Embalagens Amostra Ltda' });
  const stray = await note(71059, { recipientCnpj: branch.cnpj });
  const repeat = await note(30197, { issuerName: 'Laticínios Fictícios Ltda' });
  const sound = [];
  for (let n = 1; n <= 8; n++) sound.push(await note(48210 + n, { items: n }));
  const missing = composeKey({ number: 111976, issueMonth });
  const notes = [...sound.slice(0, 4), cancelled, stray, repeat, ...sound.slice(4)];
  const bill = await importSample(
    account,
    { model: '57', number: 9104, issueMonth },
    {
      issuerName: 'Transportes Modelo S.A.',
      citedKeys: [...notes.map(each => each.accessKey), missing],
    },
  );
  const sheets = [bill, ...notes];
  await giveCertificate(account);
  await succeeded(
    api.post('/documents/batch', { action: 'consult', ids: sheets.map(each => each.id) }),
  );
  const at = new Date(Date.now() - 3 * 3_600_000).toISOString();
  await succeeded(api.send('PUT', `/documents/${repeat.id}/arrival`, { at }));
  return { branch, sheets, bill, cancelled, stray, repeat, missing };
}
