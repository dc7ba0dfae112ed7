import { createHash, randomUUID } from 'node:crypto';

export const fileRow = (companyId, bytes) => ({
  id: randomUUID(),
  companyId,
  sha256: createHash('sha256').update(bytes).digest('hex'),
  bytes: Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
});

/** Keeps the bytes, once for each company, and gives the file's id. Nothing is ever overwritten. */
export async function storeFile(db, companyId, bytes) {
  const row = fileRow(companyId, bytes);
  const { id } = await db
    .insertInto('files')
    .values(row)
    .onConflict(conflict =>
      conflict.columns(['companyId', 'sha256']).doUpdateSet({ sha256: row.sha256 }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function readFile(db, id) {
  const { bytes } = await db
    .selectFrom('files')
    .select('bytes')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return bytes;
}
