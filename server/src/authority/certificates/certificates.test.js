import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import forge from 'node-forge';
import pino from 'pino';
import { brasiliaDay, composeKey } from '#core';
import { makeTestCertificate } from '../../../../sandbox/src/index.js';
import { useAuthority } from '../../../../testing/authority.js';
import { testWithProgram } from '../../../../testing/systemProgram.js';
import { openPfx } from './pfx.js';

const CNPJ = '45723174000110';
const PASSWORD = 'coração-ação';
const logged = [];
const world = useAuthority({ log: pino({ level: 'debug' }, { write: line => logged.push(line) }) });

const open = () => world.open({ cnpj: CNPJ, certificate: false });
const upload = ({ api, company }, { pfx, password }) =>
  api.upload(`/companies/${company.id}/certificate`, pfx, { password });
const shownOn = async ({ api }) => (await api.get('/companies')).body.items[0].certificate;
const statusOf = async account =>
  (await account.consult(await account.capture(composeKey({ number: 7 })))).status;

describe('files made by OpenSSL', () => {
  const folder = mkdtempSync(path.join(os.tmpdir(), 'taxdocs-pfx-'));
  const openssl = (command, ...more) =>
    execFileSync('openssl', [...command.split(' '), ...more], { cwd: folder, stdio: 'pipe' });
  const read = name => readFileSync(path.join(folder, name));
  afterAll(() => rmSync(folder, { recursive: true }));

  /** A leaf under an authority, with the chain ahead of it and a decoy number in its subject. */
  function pfxWith({
    options,
    name = 'EMPRESA',
    altName = `2.16.76.1.3.3;PRINTABLESTRING:${CNPJ}`,
  }) {
    const request = 'req -x509 -newkey rsa:2048 -nodes';
    openssl(`${request} -days 900 -keyout ca.key -out ca.pem -subj /CN=AC:11222333000181`);
    openssl(
      `${request} -days 200 -CA ca.pem -CAkey ca.key -keyout leaf.key -out leaf.pem`,
      ...['-subj', `/OU=11444777000161/CN=${name}`],
      ...['-addext', `subjectAltName=email:a@example.com,otherName:${altName}`],
    );
    writeFileSync(path.join(folder, 'both.pem'), read('ca.pem') + read('leaf.pem'));
    const pfx = openssl(
      `pkcs12 -export -inkey leaf.key -in both.pem ${options} -passout`,
      `pass:${PASSWORD}`,
    );
    return { pfx, password: PASSWORD };
  }

  for (const [cipher, options] of [
    ['RC2', '-legacy'],
    ['3DES', '-certpbe PBE-SHA1-3DES -keypbe PBE-SHA1-3DES -macalg sha1'],
    ['AES', '-certpbe AES-256-CBC -keypbe AES-256-CBC'],
  ]) {
    testWithProgram('openssl')(
      `${cipher}, with a chain and an accented password, opens and connects`,
      async () => {
        const account = await open();
        const file = pfxWith({ options });
        const end = openssl('x509 -in leaf.pem -noout -enddate').toString().split('=')[1];
        expect((await upload(account, file)).body).toEqual({
          subjectCnpj: CNPJ,
          validUntil: brasiliaDay(Date.parse(end)),
        });
        expect(await statusOf(account)).toBe('authorized');
        expect(openPfx(file.pfx, 'coracao-acao').problem).toBe('certificate_wrong_password');
      },
    );
  }

  testWithProgram('openssl')(
    'the OID names the CNPJ, else the common name, and a person has none',
    () => {
      const holder = fields => {
        const { subjectCnpj, problem } = openPfx(
          pfxWith({ options: '-legacy', ...fields }).pfx,
          PASSWORD,
        );
        return subjectCnpj ?? problem;
      };
      const personal = '2.16.76.1.3.1;UTF8:01011980529982247250000';
      expect(holder({ name: 'EMPRESA:11222333000181' })).toBe(CNPJ);
      expect(holder({ name: `EMPRESA:${CNPJ}`, altName: personal })).toBe(CNPJ);
      expect(holder({ name: 'MARIA:52998224725', altName: personal })).toBe(
        'certificate_without_cnpj',
      );
      const withoutKey = openssl('pkcs12 -export -nokeys -in leaf.pem -passout pass:x');
      expect(openPfx(withoutKey, 'x').problem).toBe('certificate_without_key');
    },
  );
});

test('the leaf is found by its key when the chain comes before it', async () => {
  const [other, own] = await Promise.all(
    ['11222333000181', CNPJ].map(async cnpj => {
      const { pfx, password } = await makeTestCertificate({ cnpj });
      return openPfx(pfx, password).identity;
    }),
  );
  const chainFirst = [other.cert, own.cert].map(pem => forge.pki.certificateFromPem(pem));
  const file = forge.pkcs12.toPkcs12Asn1(
    forge.pki.privateKeyFromPem(own.key),
    chainFirst,
    PASSWORD,
    { algorithm: '3des' },
  );
  const pfx = Buffer.from(forge.asn1.toDer(file).getBytes(), 'latin1');
  expect(openPfx(pfx, PASSWORD)).toMatchObject({ subjectCnpj: CNPJ, identity: { cert: own.cert } });
});

test('a trailing byte, a padded password and decomposed accents change nothing', async () => {
  const { pfx } = await makeTestCertificate({ cnpj: CNPJ, password: PASSWORD });
  const opened = openPfx(Buffer.concat([pfx, Buffer.of(0)]), `${PASSWORD.normalize('NFD')} `);
  expect(opened).toEqual(openPfx(pfx, PASSWORD));
  expect(opened.subjectCnpj).toBe(CNPJ);
});

test("a head office's certificate serves its branch", async () => {
  const branch = await world.open({ cnpj: '45723174000200', certificate: false });
  expect((await upload(branch, await makeTestCertificate({ cnpj: CNPJ }))).body.subjectCnpj).toBe(
    CNPJ,
  );
  const document = await branch.declare(await branch.capture(composeKey({ number: 8 })), '210210');
  expect(document).toMatchObject({ manifestation: 'aware', pdfKind: 'full' });
});

test('a bad upload names its fault and leaves the certificate in use', async () => {
  const account = await open();
  const good = await makeTestCertificate({ cnpj: CNPJ });
  const { body: inUse } = await upload(account, good);
  for (const [file, code] of [
    [{ ...good, password: 'guess' }, 'certificate_wrong_password'],
    [{ ...good, pfx: good.pfx.subarray(0, 900) }, 'certificate_unreadable'],
    [{ ...good, pfx: Buffer.from('%PDF-1.7') }, 'certificate_unreadable'],
    [{ ...good, pfx: Buffer.alloc(1_000_000) }, 'certificate_unreadable'],
    [await makeTestCertificate({ cnpj: '11222333000181' }), 'certificate_other_company'],
    [
      await makeTestCertificate({ cnpj: CNPJ, validUntil: '2026-03-02T15:00:00Z' }),
      'certificate_expired',
    ],
  ]) {
    const { status, body } = await upload(account, file);
    expect([status, body.code]).toEqual([422, code]);
  }
  expect(await shownOn(account)).toEqual(inUse);
  expect(await statusOf(account)).toBe('authorized');
});

test('the file, its key and its password are nowhere in the clear, and a new one erases the old', async () => {
  const { db, settings } = world.server.services;
  const account = await open();
  await account.api.post(`/companies/${account.company.id}/test-certificate`);
  const file = await makeTestCertificate({ cnpj: CNPJ });
  const reply = await upload(account, file);
  expect(await statusOf(account)).toBe('authorized');

  const rowsOf = table =>
    db.selectFrom(table).selectAll().where('companyId', '=', account.company.id).execute();
  const rows = [...(await rowsOf('certificates')), ...(await rowsOf('files'))];
  expect(rows).toHaveLength(2);
  const onDisk = readdirSync(settings.DATA_DIR, { withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => readFileSync(path.join(settings.DATA_DIR, entry.name)));
  const shown = JSON.stringify([reply.body, (await account.api.get('/companies')).body, logged]);
  const everything = Buffer.concat([
    ...rows
      .flatMap(Object.values)
      .map(value => (Buffer.isBuffer(value) ? value : Buffer.from(`${value}`))),
    ...onDisk,
    Buffer.from(shown),
  ]);
  const keyLine = openPfx(file.pfx, file.password).identity.key.split(/\r?\n/)[8];
  for (const secret of [file.password, file.pfx.subarray(600, 660), keyLine]) {
    expect(everything.includes(secret)).toBe(false);
  }
});
