import { brasiliaDay, composeKey, withCnpjDigits } from '#core';
import { changeDocument } from '../../server/src/documents/records/records.js';
import { signUpWithCompany, succeeded, TEST_COMPANY } from '../../testing/apiClient.js';
import { sampleXml } from '../../testing/sampleXml.js';

const DAY_MS = 86_400_000;
const daysAgo = days => new Date(Date.now() - days * DAY_MS).toISOString();

const SUPPLIERS = [
  ['Cerealista Teste Ltda', 'Arroz agulhinha 5 kg'],
  ['Frigorífico Imaginário Ltda', 'Peito de frango congelado'],
  ['Metalúrgica Exemplo', 'Parafuso sextavado M8'],
].map(([name, product], n) => ({ name, product, cnpj: withCnpjDigits(`2000000${n}0001`) }));

const AUTHORIZED = { status: 'authorized', verdict: 'authorized', arrivedAt: daysAgo(1) };

/** Note 7001 and on, each `[days since issue, cents, facts, XML options]`. The last two are the branch's. */
const NOTES = [
  [1, 863_850, {}, { instalments: 1 }],
  [2, 209_615, { status: 'cancelled', verdict: 'cancelled' }],
  [3, 305_760, { correctedAt: daysAgo(1) }],
  [4, 429_375, { arrivedAt: null }],
  [5, 174_793, { purpose: 'return' }],
  [87, 119_853, {}],
  [6, 50_000, {}, { recipientCnpj: '11444777000161' }],
  [7, 145_950, {}],
  [8, 240_721, { arrivedAt: null }],
];

export const noteKey = number => {
  const index = number - 7001;
  const issueMonth = brasiliaDay(Date.now() - NOTES[index][0] * DAY_MS).slice(0, 7);
  return composeKey({ number, issueMonth, issuerCnpj: SUPPLIERS[index % 3].cnpj });
};

/** An admin with a head office and a `branch`, their notes, and the bare key 7010. */
export async function openOffice(server) {
  const account = await signUpWithCompany(server.url, { name: 'Matriz Demo' });
  const cnpj = withCnpjDigits(`${TEST_COMPANY.cnpj.slice(0, 8)}0002`);
  const branch = await succeeded(
    account.api.post('/companies', { name: 'Santos', cnpj, uf: 'SP' }),
  );

  for (const [index, [days, itemCents, facts, options]] of NOTES.entries()) {
    const company = index < NOTES.length - 2 ? account.company : branch;
    const { name: issuerName, product: name } = SUPPLIERS[index % 3];
    const xml = sampleXml(noteKey(7001 + index), {
      issuedAt: `${brasiliaDay(Date.now() - days * DAY_MS)}T10:00:00-03:00`,
      recipientCnpj: company.cnpj,
      issuerName,
      itemCents,
      item: () => ({ name }),
      ...options,
    }).replace(/(?<=<dVenc>)[^<]+/, brasiliaDay(Date.now() + 2 * DAY_MS));
    const { results } = await succeeded(account.api.upload(`/companies/${company.id}/files`, xml));
    const fields = { ...AUTHORIZED, authorizedAt: daysAgo(days), ...facts };
    await server.services.db
      .transaction()
      .execute(db => changeDocument(db, { id: results[0].id, companyId: company.id }, fields));
  }
  await account.capture(composeKey({ number: 7010 }));
  return { ...account, branch };
}
