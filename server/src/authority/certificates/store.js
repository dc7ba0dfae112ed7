import { randomUUID } from 'node:crypto';
import { brasiliaDay, checkCertificate, cnpjRoot, formatDay, formatTaxId, Refusal } from '#core';
import { makeTestCertificate } from '../../../../sandbox/src/index.js';
import { isoTime } from '../../base/clock.js';
import { storeFile } from '../../documents/files/store.js';
import { openPfx } from './pfx.js';

export const certificateOf = (db, companyId) =>
  db.selectFrom('certificates').selectAll().where('companyId', '=', companyId).executeTakeFirst();

/** Throws what a check of core's refused, and gives the rest of what it passed. */
export function passed({ ok, code, ...details }) {
  if (!ok) throw new Refusal(code, details);
  return details;
}

export async function requireCertificate({ db, clock }, company) {
  const certificate = await certificateOf(db, company.id);
  passed(checkCertificate({ certificate }, brasiliaDay(clock.now())));
  return certificate;
}

/** The private key and certificates, as PEM, that the company signs and connects with. */
export const identityOf = (vault, { id, identityCipher }) => ({
  id,
  ...JSON.parse(vault.open(identityCipher)),
});

function checkFit({ problem, subjectCnpj, notBefore, notAfter }, company, now) {
  if (problem) throw new Refusal(problem);
  if (cnpjRoot(subjectCnpj) !== cnpjRoot(company.cnpj)) {
    throw new Refusal('certificate_other_company', { cnpj: formatTaxId(subjectCnpj) });
  }
  const [validFrom, validUntil, today] = [notBefore, notAfter, now].map(brasiliaDay);
  if (validFrom > today)
    throw new Refusal('certificate_not_yet_valid', { date: formatDay(validFrom) });
  passed(checkCertificate({ certificate: { validUntil } }, today));
  return { subjectCnpj, validUntil };
}

/** Replaces the company's certificate with an opened .pfx, if it fits. All of it is stored sealed. */
export async function installCertificate({ db, clock, vault }, company, { pfx, opened, isTest }) {
  const facts = checkFit(opened, company, clock.now());
  const id = randomUUID();
  await db.transaction().execute(async db => {
    await db
      .updateTable('companies')
      .set({ certificateId: id })
      .where('id', '=', company.id)
      .execute();
    const old = await certificateOf(db, company.id);
    if (old) {
      await db.deleteFrom('certificates').where('id', '=', old.id).execute();
      await db.deleteFrom('files').where('id', '=', old.storagePath).execute();
    }
    await db
      .insertInto('certificates')
      .values({
        id,
        companyId: company.id,
        storagePath: await storeFile(db, company.id, vault.seal(pfx)),
        passwordCipher: vault.seal(Buffer.from(opened.password)).toString('base64'),
        identityCipher: vault.seal(Buffer.from(JSON.stringify(opened.identity))),
        ...facts,
        uploadedAt: isoTime(clock),
        // The company has proved itself once, and stays proved until a certificate of its is refused.
        acceptedAt: old?.acceptedAt,
        warnedDays: old?.validUntil === facts.validUntil ? old.warnedDays : null,
        isTest: Number(Boolean(isTest)),
      })
      .execute();
  });
  return facts;
}

/** A self-signed certificate, which only the sandbox accepts, as `installCertificate` takes it. */
export async function testCertificate({ settings, clock }, { cnpj, name }, keyPair) {
  if (settings.AUTHORITY !== 'sandbox') throw new Refusal('sandbox_only');
  const validUntil = clock.now() + 365 * 86_400_000;
  const { pfx, password } = await makeTestCertificate({ cnpj, name, validUntil, keyPair });
  return { pfx, opened: openPfx(pfx, password), isTest: true };
}

export const issueTestCertificate = async (services, company) =>
  installCertificate(services, company, await testCertificate(services, company));

/** Erases the certificates whose columns match, with their files. */
export async function removeCertificates(db, match = {}) {
  const chosen = column =>
    db
      .selectFrom('certificates')
      .select(column)
      .where(eb => eb.and(match));
  await db
    .updateTable('companies')
    .set({ certificateId: null })
    .where('certificateId', 'in', chosen('id'))
    .execute();
  await db.deleteFrom('files').where('id', 'in', chosen('storagePath')).execute();
  await db.deleteFrom('certificates').where('id', 'in', chosen('id')).execute();
}
