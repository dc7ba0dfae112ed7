import { randomUUID } from 'node:crypto';
import { capturedDocument, checkDigit, composeKey } from '#core';

const TRADES = ['Distribuidora', 'Transportes', 'Indústria', 'Comércio', 'Laticínios', 'Papelaria'];
const FAMILIES = ['São João', 'Araújo', 'Conceição', 'Ipê', 'Guimarães', 'Paraná', 'Três Rios'];
const PLACES = ['do Sul', 'Paulista', 'Mineira', 'do Vale', 'Nacional', 'Atlântica', 'Central'];
const MODELS = ['55', '55', '55', '55', '55', '55', '57', '57', '65', '67', '59'];
const SPAN = 3 * 365 * 24 * 3600 * 1000;
const ROWS_PER_INSERT = 500;

const pick = (list, n) => list[n % list.length];

function issuerOf(n) {
  const body = `${10_000_000 + n * 7919}0001`;
  const first = body + checkDigit(body);
  const name = `${pick(TRADES, n)} ${pick(FAMILIES, n)} ${pick(PLACES, Math.floor(n / 7))} Ltda`;
  return { cnpj: first + checkDigit(first), name };
}

function statusOf(n, model) {
  if (model === '59' || n % 13 === 0) return 'pending';
  if (n % 4999 === 1) return 'denied';
  return n % 97 === 1 ? 'cancelled' : 'authorized';
}

/** The nth of `count` documents, captured over the last three years from 2,000 issuers. */
function seededRow(n, count, company) {
  const createdAt = new Date(Date.now() - Math.ceil((SPAN * (count - n)) / count)).toISOString();
  const issuer = issuerOf((n * 31) % 2000);
  const model = pick(MODELS, n);
  const accessKey = composeKey({
    issueMonth: createdAt.slice(0, 7),
    issuerCnpj: issuer.cnpj,
    model,
    series: 700,
    number: n + 1,
    code: (n * 2654435761) % 1e8,
  });
  const status = statusOf(n, model);
  const row = {
    ...capturedDocument({ accessKey, source: 'barcode' }),
    id: randomUUID(),
    companyId: company.id,
    createdAt,
    status,
    disputed: 0,
    bookmarked: Number(n % 101 === 0),
  };
  if (status === 'pending') return row;

  const totalCents = 1000 + ((n * 7907) % 5_000_000);
  const parties = [
    { role: 'issuer', name: issuer.name, taxId: issuer.cnpj, city: 'Campinas', uf: 'SP' },
    { role: 'recipient', name: company.name, taxId: company.cnpj, city: 'Santos', uf: 'SP' },
  ];
  const values = [{ kind: 'total', cents: totalCents }];
  return {
    ...row,
    issuerName: issuer.name,
    issueDate: createdAt.slice(0, 10),
    totalCents,
    protocol: String(135_000_000_000_000 + n),
    manifestation: model === '55' && n % 3 ? 'confirmed' : 'none',
    verdict: status,
    verdictAt: createdAt,
    authorizedAt: createdAt,
    lastConsultedAt: createdAt,
    recipientName: company.name,
    recipientCnpj: company.cnpj,
    details: JSON.stringify({ nature: 'Venda de mercadoria', parties, values, itemCount: 3 }),
  };
}

/**
 * Fills a company straight through the database (`server.services.db`), far faster than the API.
 * The documents have no files. `columnsOf(row)` adds to each. Gives their keys, oldest first.
 */
export async function seedDocuments(db, company, count, columnsOf = () => ({})) {
  const keys = [];
  await db.transaction().execute(async transaction => {
    const { changeSeq } = await transaction
      .updateTable('companies')
      .set(eb => ({ changeSeq: eb('changeSeq', '+', count) }))
      .where('id', '=', company.id)
      .returning('changeSeq')
      .executeTakeFirstOrThrow();
    for (let start = 0; start < count; start += ROWS_PER_INSERT) {
      const rows = Array.from({ length: Math.min(ROWS_PER_INSERT, count - start) }, (_, i) => ({
        ...seededRow(start + i, count, company),
        seq: changeSeq - count + start + i + 1,
      })).map(row => Object.assign(row, columnsOf(row)));
      await transaction.insertInto('documents').values(rows).execute();
      keys.push(...rows.map(row => row.accessKey));
    }
  });
  return keys;
}
