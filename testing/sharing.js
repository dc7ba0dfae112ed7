import { composeKey, groupKey } from '#core';
import { storeFile } from '../server/src/documents/files/store.js';
import { succeeded } from './apiClient.js';
import { readIndex, readZip } from './readZip.js';

let lastNumber = 1000;

/** A key whose number the sandbox gives no special meaning. */
export const newKey = fields => composeKey({ number: (lastNumber += 1000), ...fields });

export const correctionLetter = (key, text = 'Peso bruto corrigido', sequence = 1) =>
  Buffer.from(`<procEventoNFe xmlns="http://www.portalfiscal.inf.br/nfe" versao="1.00">
  <evento versao="1.00"><infEvento Id="ID110110${key}0${sequence}"><chNFe>${key}</chNFe>
    <dhEvento>2027-01-05T11:0${sequence}:00-03:00</dhEvento><tpEvento>110110</tpEvento><nSeqEvento>${sequence}</nSeqEvento>
    <detEvento versao="1.00"><xCorrecao>${text}</xCorrecao></detEvento></infEvento></evento>
  <retEvento versao="1.00"><infEvento><cStat>135</cStat><nProt>13527000009999${sequence}</nProt></infEvento></retEvento>
</procEventoNFe>`);

export async function importFile({ api, company }, bytes) {
  const { results } = await succeeded(api.upload(`/companies/${company.id}/files`, bytes));
  expect(results[0]).toMatchObject({ ok: true });
  return results[0];
}

export const exportOf = async ({ api, company }, query = '') =>
  readZip(await succeeded(api.get(`/companies/${company.id}/export${query}`)));

export const rowOf = (zip, key) =>
  readIndex(zip).find(row => row['Chave de acesso'] === groupKey(key));

/** Puts other bytes in the place of a document's XML, which no import would let through. */
export async function replaceXml(db, { company }, { id }, bytes) {
  const fileId = await storeFile(db, company.id, bytes);
  await db.updateTable('documents').set({ xmlFileId: fileId }).where('id', '=', id).execute();
  await db.updateTable('documentFiles').set({ fileId }).where('documentId', '=', id).execute();
}
