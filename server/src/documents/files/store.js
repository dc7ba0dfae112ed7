import { createHash, randomUUID } from 'node:crypto';

/** Keeps the bytes, once for each company, and gives the file's id. Nothing is ever overwritten. */
export async function storeFile(db, companyId, bytes) {
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  const { id } = await db
    .insertInto('files')
    .values({
      id: randomUUID(),
      companyId,
      sha256,
      bytes: Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
    })
    .onConflict(conflict => conflict.columns(['companyId', 'sha256']).doUpdateSet({ sha256 }))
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
