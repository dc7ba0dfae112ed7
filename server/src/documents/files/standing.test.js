import { SignedXml } from 'xml-crypto';
import { zipSync } from 'fflate';
import { composeKey } from '#core';
import { makeServerIdentity } from '../../../../sandbox/src/certificates.js';
import { succeeded } from '../../../../testing/apiClient.js';
import { useAuthority } from '../../../../testing/authority.js';
import { describeWithOutsideFiles, readOutside } from '../../../../testing/outsideFiles.js';
import { readPdf } from '../../../../testing/readPdf.js';
import { pdfOf } from '../../../../testing/samplePdfs.js';
import { sampleXml } from '../../../../testing/sampleXml.js';
import { eventXml } from '../../../../testing/untidyXml.js';
import { examine } from '../../formats/model/signature.js';
import { printXml } from '../../formats/printing/index.js';
import { findDocument } from '../records/records.js';
import { holdsOriginal } from './choose.js';
import { startRereading } from './reread.js';

const world = useAuthority();

let account, base;
let lastNumber = 1000;
beforeEach(async () => {
  account = await world.open({ certificate: false });
  base = `/companies/${account.company.id}`;
});

async function withCertificate() {
  account = await world.open();
  base = `/companies/${account.company.id}`;
}

const newKey = fields => composeKey({ number: (lastNumber += 1000), ...fields });
const ours = (key, options) => sampleXml(key, { recipientCnpj: account.company.cnpj, ...options });
const importAll = async (bytes, name) =>
  (await succeeded(account.api.upload(`${base}/files`, bytes, { name }))).results;
const imported = async (...file) => account.read((await importAll(...file))[0]);
const get = ({ id }, what) => succeeded(account.api.get(`/documents/${id}/${what}`));
const printed = async document => (await readPdf(await get(document, 'pdf'))).text;

describe('a file that holds a cancellation', () => {
  test('flags the outcome of an earlier file of the same upload too', async () => {
    const key = newKey();
    const files = { 'a.xml': Buffer.from(ours(key)), 'b.xml': Buffer.from(eventXml(key)) };
    const outcome = { ok: true, status: 'pending', flags: ['cancelled_by_file'] };
    expect(await importAll(zipSync(files))).toMatchObject([outcome, outcome]);
  });

  test('has the authority asked again, whose answer replaces the flag', async () => {
    await withCertificate();
    const key = composeKey({ number: 1410 });
    const [outcome] = await importAll(ours(key).replace('<cStat>100', '<cStat>101'));
    expect(outcome.flags).toEqual(['cancelled_by_file']);
    await world.server.services.jobs.idle();
    expect(await account.read(outcome)).toMatchObject({ status: 'cancelled', flags: [] });
  });

  test('leaves a note whose only protocol says cancelled with a PDF', async () => {
    const note = ours(newKey()).replace('<cStat>100', '<cStat>101');
    expect(await imported(note)).toMatchObject({ flags: ['cancelled_by_file'], pdfKind: 'full' });
  });

  test('flags nothing if the authority refused it', async () => {
    const key = newKey();
    expect((await imported(ours(key) + eventXml(key, { cStat: '501' }))).flags).toEqual([]);
  });
});

test.each([
  ['cancelled', 2410],
  ['denied', 2403],
])('a verdict of %s outlasts a deletion and a new import', async (status, number) => {
  await withCertificate();
  const key = composeKey({ number });
  const { id } = await account.consult(await account.capture(key));
  await succeeded(account.api.delete(`/documents/${id}`));
  expect(await account.capture(key)).toMatchObject({ status, verdict: status });
  await succeeded(account.api.delete(`/documents/${id}`));
  expect(await importAll(ours(key))).toMatchObject([{ created: true, status }]);
});

test('the latest correction letter stands, in whichever order they come', async () => {
  const key = newKey();
  const letter = sequence => eventXml(key, { code: '110110', sequence });
  await importAll(ours(key) + letter(2));
  expect(await imported(letter(1))).toMatchObject({
    flags: ['corrected'],
    correctedAt: '2027-01-05T14:02:00.000Z',
  });
});

test.each([
  ['55', '52998224725', true],
  ['65', '52998224725', false],
  ['59', null, false],
])('model %s addressed to %s is another’s: %s', async (model, recipientCnpj, isAnothers) => {
  const { flags } = await imported(sampleXml(newKey({ model }), { recipientCnpj }));
  expect(flags).toEqual(isAnothers ? ['other_recipient'] : []);
});

test('a CT-e is the company’s if it is any party to it', async () => {
  const asSender = sampleXml(newKey({ model: '57' })).replace(
    /(<rem><CNPJ>)\d+/,
    `$1${account.company.cnpj}`,
  );
  expect((await imported(asSender)).flags).toEqual([]);
});

test('an XML with its own protocol prints with no certificate, and one without it does not', async () => {
  const document = await imported(ours(newKey()));
  expect(document).toMatchObject({ status: 'pending', protocol: null, pdfKind: 'full' });
  expect(await printed(document)).toMatch(/135270000012345.*não verificado/s);

  const [key, other] = [newKey(), newKey()];
  for (const xml of [
    ours(newKey(), { protocol: null }),
    ours(newKey()).replace('<cStat>100', '<cStat>302'),
    ours(key).replace(`<chNFe>${key}`, `<chNFe>${other}`),
  ]) {
    expect(await imported(xml)).toMatchObject({ pdfKind: null, pdfUrl: null });
  }
});

describe('a file whose content the authority registered', () => {
  const DSIG = 'http://www.w3.org/2000/09/xmldsig#';
  const C14N = 'http://www.w3.org/TR/2001/REC-xml-c14n-20010315';
  let identity;
  beforeAll(async () => {
    identity = await makeServerIdentity({ commonName: 'Emitente', hosts: ['a.example'], days: 1 });
  });

  function issue() {
    const key = newKey();
    const [digest] = examine(Buffer.from(ours(key))).digests;
    const signer = new SignedXml({
      privateKey: identity.key,
      publicCert: identity.cert,
      canonicalizationAlgorithm: C14N,
      signatureAlgorithm: `${DSIG}rsa-sha1`,
    });
    const reference = "//*[local-name()='infNFe']";
    const transforms = [`${DSIG}enveloped-signature`, C14N];
    signer.addReference({ xpath: reference, transforms, digestAlgorithm: `${DSIG}sha1` });
    signer.computeSignature(ours(key, { digest }).replace(/<Signature.*<\/Signature>/, ''), {
      location: { reference, action: 'after' },
    });
    world.sandbox.load(signer.getSignedXml(), { authorizedAt: world.clock.now() });
    return signer.getSignedXml();
  }

  const isOriginalHeld = async ({ accessKey }) => {
    const { db } = world.server.services;
    return holdsOriginal(db, await findDocument(db, account.company.id, accessKey));
  };

  test.each([
    ['as issued', xml => xml, true],
    ['indented', xml => xml.replaceAll('><', '>\n<'), false],
    ['with another signature', xml => xml.replace(/(<SignatureValue>).{8}/, '$1AAAAAAAA'), false],
    ['without its protocol', xml => xml.replace(/<protNFe.*<\/protNFe>/, ''), false],
  ])('is verified %s', async (_, edit, isOriginal) => {
    await withCertificate();
    const document = await account.consult(await imported(edit(issue())));
    expect(document.xmlCheck).toBe('verified');
    expect(await isOriginalHeld(document)).toBe(isOriginal);
  });

  test('is not verified under a false protocol, which is never printed, and gives way to the true file', async () => {
    await withCertificate();
    const genuine = issue();
    const forged = genuine.replace('135270000012345', '135279999999999');
    const document = await account.consult(await imported(forged));
    expect(document).toMatchObject({ xmlCheck: 'unverified', details: { protocolDiffers: true } });
    expect(await isOriginalHeld(document)).toBe(false);
    expect(await printed(document)).toContain('135270000012345');
    expect(await printed(document)).not.toContain('135279999999999');

    expect(await imported(genuine)).toMatchObject({ xmlCheck: 'verified' });
    expect((await get(document, 'xml')).toString()).toBe(genuine);
  });
});

test('of several PDFs the fullest is printed, then the newest, and each opens as it came', async () => {
  const key = newKey({ model: '59' });
  const form = (items, issuerName) => printXml(Buffer.from(sampleXml(key, { items, issuerName })));
  const pdfs = [await form(1, 'Primeira'), await form(90, 'Segunda'), await form(90, 'Terceira')];
  await importAll(pdfs[0], 'a.pdf');
  expect(await printed(await imported(pdfs[1], 'b.pdf'))).toContain('Segunda');
  await importAll(pdfs[2], 'c.exe');
  const document = await imported(await form(2, 'Quarta'), 'd.pdf');
  expect(await printed(document)).toContain('Terceira');

  const { items } = await get(document, 'files');
  expect(items.map(file => file.name)).toEqual(['a.pdf', 'b.pdf', 'c.pdf', 'd.pdf']);
  expect((await get(document, `files/${items[0].id}`)).equals(pdfs[0])).toBe(true);
  const other = await imported(await pdfOf({ lines: ['DANFE', 'CHAVE DE ACESSO', newKey()] }));
  expect((await account.api.get(`/documents/${other.id}/files/${items[0].id}`)).status).toBe(404);
});

test('a later capture fills the blanks and changes nothing that is known', async () => {
  const accessKey = newKey({ model: '59' });
  const document = await account.capture(accessKey);
  const again = shown =>
    account.api.post(`${base}/documents`, { accessKey, ...shown }, { 'idempotency-key': 'k' });
  expect(await again({ totalCents: 3715 })).toMatchObject({
    status: 409,
    body: { code: 'already_imported', id: document.id, document: { totalCents: 3715 } },
  });
  await again({ totalCents: 1, issueDate: '2027-01-04' });
  expect(await account.read(document)).toMatchObject({ totalCents: 3715, issueDate: '2027-01-04' });
  expect(await imported(ours(accessKey))).toMatchObject({ totalCents: 12345 });
});

test('a CT-e and its notes name each other, within the company and while it is not deleted', async () => {
  const [note, absent, bill] = [newKey(), newKey(), newKey({ model: '57' })];
  const freight = await imported(ours(bill, { citedKeys: [note, absent] }));
  const held = await imported(ours(note, { items: 60, instalments: 3 }));
  expect(freight.details.citedKeys).toEqual([note, absent]);
  expect(await get(freight, 'content')).toMatchObject({ items: [], citedKeys: [note, absent] });
  const content = await get(held, 'content');
  expect(content).toMatchObject({ citedBy: [bill], instalments: held.instalments });
  expect([content.items.length, held.instalments.length]).toEqual([60, 3]);

  await succeeded(account.api.delete(`/documents/${freight.id}`));
  expect((await get(held, 'content')).citedBy).toEqual([]);
  await withCertificate();
  expect(await get(await account.capture(absent), 'content')).toMatchObject({ citedBy: [] });
});

test('a document that an earlier release misread is read again, once', async () => {
  const { services } = world.server;
  const key = newKey();
  const xml = sampleXml(key, { issuerName: 'Confecções', instalments: 1 }) + eventXml(key);
  const { seq: _, ...right } = await imported(xml.replace('UTF-8', 'ISO-8859-1'));
  const documentId = right.id;
  const facts = { cancelledByFile: 0, addressedElsewhere: 0, ownProtocol: null, instalments: null };
  await services.db
    .updateTable('documents')
    .set({ ...facts, issuerName: 'ConfecÃ§Ãµes', purpose: null, importedFiles: 0 })
    .where('id', '=', documentId)
    .execute();
  await services.db.deleteFrom('events').where('documentId', '=', documentId).execute();
  await services.db
    .insertInto('rereads')
    .values({ documentId, companyId: account.company.id })
    .execute();

  const told = [];
  const reread = () => startRereading(services, (_call, { id }) => told.push(id)).finished;
  await Promise.all([reread(), reread()]);
  expect(told).toEqual([documentId]);
  expect(await account.read(right)).toMatchObject({ ...right, events: [{ code: '110111' }] });
});

describeWithOutsideFiles('files as people save them', () => {
  const untidy = file => readOutside('corpus', `untidy/${file}`);
  const cases = pattern =>
    JSON.parse(untidy('cases.json')).filter(({ file }) => pattern.test(file));

  test.each(cases(/^(enc|junk|wrap|archive|event|text)-/))('$file', async ({ file, key }) => {
    await withCertificate();
    const results = await importAll(untidy(file), file);
    expect(results.map(({ ok, accessKey }) => ok && accessKey)).toEqual(results.map(() => key));
    await world.server.services.jobs.idle();
    const document = await account.read(results[0]);
    expect(document).toMatchObject({
      issuerName: `${/ampersand/.test(file) ? 'Prado & Lins' : 'Confecções São João'} Fictícia Ltda`,
      totalCents: 12345,
    });
    expect(document.flags.includes('cancelled_by_file')).toBe(/cancel/.test(file));
    expect(document.flags.includes('corrected')).toBe(/correction/.test(file));

    const stored = await get(document, 'xml');
    if (/^(?!wrap).*xml$/.test(file)) expect(stored.equals(untidy(file))).toBe(true);
    expect(examine(stored).digests).toContain(/<digVal>(.*?)</.exec(stored)[1]);
  });
});
