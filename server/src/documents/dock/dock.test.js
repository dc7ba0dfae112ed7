import sharp from 'sharp';
import { checkOf, composeKey, EVENT_CODES, moveOf, tickersOf } from '#core';
import { succeeded } from '../../../../testing/apiClient.js';
import { giveCertificate, useAuthority } from '../../../../testing/authority.js';
import { addBranch, importSample } from '../../../../testing/dock.js';
import { joinCompany } from '../../../../testing/members.js';
import { readPdf } from '../../../../testing/readPdf.js';
import { eventXml } from '../../../../testing/untidyXml.js';

const world = useAuthority();

const ago = minutes => new Date(world.clock.now() - minutes * 60_000).toISOString();
const thisMonth = () => ago(0).slice(0, 7);
const noteKey = number => composeKey({ number, issueMonth: thisMonth() });
const importNote = (account, number, options) =>
  importSample(account, { number, issueMonth: thisMonth() }, options);

const arrive = ({ api }, { id }, body, headers) =>
  succeeded(api.send('PUT', `/documents/${id}/arrival`, body, headers));
const check = ({ api }, { id }, body) => api.patch(`/documents/${id}/check`, body);
const move = ({ api }, { id }, { id: companyId }) =>
  api.post(`/documents/${id}/move`, { companyId });
const remark = (id, item, fields) => ({ id, item, kind: 'short', quantity: 1, ...fields });

const photo = (width = 2400) =>
  sharp({ create: { width, height: width / 2, channels: 3, background: '#c33' } })
    .withExif({ IFD0: { Artist: 'Somebody Private' } })
    .jpeg()
    .toBuffer();

async function withColleague() {
  const admin = await world.open();
  return [admin, await joinCompany(world.server.url, admin)];
}

describe('an arrival', () => {
  test('is not a capture, ends not_arrived, and can be undone', async () => {
    const account = await world.open();
    const document = await account.consult(await account.capture(noteKey(1), 'barcode'));
    expect(document).toMatchObject({
      arrivedAt: null,
      flags: expect.arrayContaining(['not_arrived']),
    });

    const arrived = await arrive(account, document, { at: ago(9), deliveryId: 'load' });
    expect(arrived).toMatchObject({ arrivedAt: ago(9), arrivedBy: account.email });
    expect(arrived.flags).not.toContain('not_arrived');

    const undone = await succeeded(account.api.delete(`/documents/${document.id}/arrival`));
    expect(undone).toMatchObject({ arrivedAt: null, arrivedBy: null, dock: null });
    expect(undone.flags).toContain('not_arrived');
  });

  test('stands if it is the earliest, whichever reaches the server first', async () => {
    const [admin, colleague] = await withColleague();
    const document = await admin.capture(noteKey(2));
    await arrive(admin, document, { at: ago(20), deliveryId: 'b' });
    await arrive(colleague, document, { at: ago(30), deliveryId: 'a' });
    expect(await arrive(admin, document, { at: ago(10) })).toMatchObject({
      arrivedAt: ago(30),
      arrivedBy: colleague.email,
      dock: { deliveries: [{ id: 'b' }, { id: 'a' }] },
    });
  });

  test('allows for a clock that is far off, and says so', async () => {
    const account = await world.open({ certificate: false });
    const times = [{ at: '2001-01-01T10:00:00Z' }, { 'device-time': '2001-01-01T10:45:00Z' }];
    expect(await arrive(account, await account.capture(noteKey(3)), ...times)).toMatchObject({
      arrivedAt: ago(45),
      dock: { clockWasOff: true },
    });
    const future = { at: '2099-01-01T00:00:00-03:00' };
    expect((await arrive(account, await account.capture(noteKey(4)), future)).arrivedAt).toBe(
      ago(0),
    );
    const path = `/documents/${(await account.capture(noteKey(5))).id}/arrival`;
    expect((await account.api.send('PUT', path, { at: 'yesterday' })).status).toBe(422);
  });

  test("is never signed in a colleague's name, but that colleague can sign it later", async () => {
    const [admin, colleague] = await withColleague();
    const document = await admin.capture(noteKey(6));
    const replayed = { at: ago(5), by: colleague.email };
    expect((await arrive(admin, document, replayed)).arrivedBy).toBeNull();
    expect((await arrive(colleague, document, replayed)).arrivedBy).toBe(colleague.email);
  });

  test('and a check outlive their author, unsigned', async () => {
    const [admin, colleague] = await withColleague();
    const document = await importNote(admin, 7, { items: 2 });
    await arrive(colleague, document, { deliveryId: 'load' });
    await succeeded(check(colleague, document, { right: [1], remarks: [remark('r', 2)] }));
    const { seq } = await admin.read(document);
    await succeeded(colleague.api.post('/account/deletion-request'));
    await succeeded(
      admin.api.delete(`/companies/${admin.company.id}/members/${colleague.user.id}`),
    );

    const after = await admin.read(document);
    expect(JSON.stringify(after)).not.toContain(colleague.email);
    expect(after).toMatchObject({ arrivedAt: ago(0), dock: { check: { remarks: [{ item: 2 }] } } });
    expect(after.seq).toBeGreaterThan(seq);
  });
});

describe('a move', () => {
  test('takes the files, verdict, arrival and check, and leaves what was declared', async () => {
    const account = await world.open();
    const { api, company } = account;
    const branch = await addBranch(account);
    const key = noteKey(11);
    await account.declare(await account.consult(await account.capture(key)), EVENT_CODES.aware);
    const source = await importNote(account, 11, { recipientCnpj: branch.cnpj, items: 2 });
    for (const code of ['110110', EVENT_CODES.confirmed]) {
      const xml = Buffer.from(eventXml(key, { code, text: 'Texto do evento para teste' }));
      await succeeded(api.upload(`/companies/${company.id}/files`, xml, { name: `${code}.xml` }));
    }
    await arrive(account, source, { at: ago(3), deliveryId: 'load' });
    await succeeded(api.upload(`/documents/${source.id}/photos`, await photo(60), { id: 'p' }));
    await succeeded(check(account, source, { remarks: [remark('r', 2, { photos: ['p'] })] }));
    expect(source.flags).toContain('other_recipient');
    const xml = await succeeded(api.get(`/documents/${source.id}/xml`));

    const moved = await succeeded(move(account, source, branch));
    expect(moved).toMatchObject({
      companyId: branch.id,
      status: 'authorized',
      protocol: source.protocol,
      manifestation: 'none',
      arrivedAt: ago(3),
      arrivedBy: account.email,
      flags: ['corrected'],
      events: [{ code: '110110' }],
      dock: { check: { remarks: [{ id: 'r', by: account.email }] } },
    });
    expect(moved.dock.deliveries).toBeUndefined();
    expect(await succeeded(api.get(`/documents/${moved.id}/xml`))).toEqual(xml);
    expect((await api.get(`/documents/${moved.id}/photos/p`)).status).toBe(200);
    const files = await succeeded(api.get(`/documents/${moved.id}/files`));
    expect(files.items.map(file => file.name).sort()).toEqual(['110110.xml', 'nota.xml']);

    expect((await api.get(`/documents/${source.id}`)).status).toBe(404);
    const [left] = (await succeeded(api.get(`/companies/${company.id}/changes`))).items;
    expect(moveOf(left)).toMatchObject({ companyId: branch.id });
    expect(left.events.map(event => event.code)).toContain(EVENT_CODES.aware);
    expect((await move(account, source, branch)).body.id).toBe(moved.id);
  });

  test('merges with a copy, and a cancellation on either side is never forgotten', async () => {
    const account = await world.open();
    const branch = await addBranch(account);
    const there = { ...account, company: branch };
    const cancelled = await account.consult(await account.capture(noteKey(1410)));
    const copy = await importNote(there, 1410);
    await arrive(account, copy, { at: ago(50) });
    await arrive(account, cancelled, { at: ago(10) });

    expect(await succeeded(move(account, cancelled, branch))).toMatchObject({
      id: copy.id,
      status: 'cancelled',
      hasXml: true,
      arrivedAt: ago(50),
    });
    const third = await addBranch(account, 'Filial Itu', '0094');
    const unasked = await importNote({ ...account, company: third }, 1410);
    expect((await move(account, unasked, branch)).body).toMatchObject({ verdict: 'cancelled' });
  });

  test('ends its links for good, and the branch finds it by its items and its freight bill', async () => {
    const account = await world.open({ certificate: false });
    const { api } = account;
    const branch = await addBranch(account);
    const source = await importNote(account, 14, { items: 2 });
    const bill = await importSample(
      { api, company: branch },
      { model: '57', number: 15 },
      { citedKeys: [source.accessKey] },
    );
    const { items } = await succeeded(api.get(`/documents/${source.id}/content`));
    await succeeded(api.post(`/documents/${source.id}/links`));

    const moved = await succeeded(move(account, source, branch));
    const query = new URLSearchParams({ q: items[1].description });
    const found = await succeeded(api.get(`/companies/${branch.id}/documents?${query}`));
    expect(found.items).toMatchObject([{ id: moved.id }]);
    const content = await succeeded(api.get(`/documents/${moved.id}/content`));
    expect(content.citedBy).toEqual([bill.accessKey]);

    expect((await move(account, moved, account.company)).body.id).toBe(source.id);
    expect((await succeeded(api.get(`/documents/${source.id}/links`))).items).toEqual([]);
  });

  test('is consulted by a branch that consults every new key', async () => {
    const account = await world.open({ certificate: false });
    const branch = await addBranch(account);
    await giveCertificate({ ...account, company: branch });
    const settings = { consultAfterCapture: true };
    await succeeded(account.api.patch(`/companies/${branch.id}/receiving`, settings));
    const moved = await succeeded(move(account, await account.capture(noteKey(16)), branch));
    expect(moved.consulting).toBe(true);
  });

  test('leaves no kept reply behind once the branch is erased', async () => {
    const account = await world.open({ certificate: false });
    const { api } = account;
    const branch = await addBranch(account);
    const { id } = await account.capture(noteKey(17));
    const headers = { 'idempotency-key': 'the-move' };
    await succeeded(api.post(`/documents/${id}/move`, { companyId: branch.id }, headers));
    expect((await api.get('/operations/the-move')).body.served).toBe(true);
    await succeeded(api.delete(`/companies/${branch.id}`));
    expect((await api.get('/operations/the-move')).body).toEqual({ served: false });
  });

  test('needs membership of both, and a branch', async () => {
    const [admin, colleague] = await withColleague();
    const branch = await addBranch(admin);
    const fields = { name: 'Outra', cnpj: '11444777000161', uf: 'SP' };
    const unrelated = await succeeded(admin.api.post('/companies', fields));
    const document = await admin.capture(noteKey(12));

    expect((await move(colleague, document, branch)).status).toBe(404);
    for (const company of [unrelated, admin.company]) {
      expect((await move(admin, document, company)).body.code).toBe('not_a_branch');
    }
    expect(await admin.read(document)).toMatchObject({ seq: document.seq, deletedAt: null });
  });

  test('is followed by work that was on its way, for members of both', async () => {
    const [admin, colleague] = await withColleague();
    const branch = await addBranch(admin);
    const source = await importNote(admin, 13, { items: 3 });
    const moved = await succeeded(move(admin, source, branch));

    await succeeded(check(admin, source, { right: [1] }));
    const left = await succeeded(check(colleague, source, { right: [2] }));
    expect([...tickersOf(checkOf(left)).keys()]).toEqual([1, 2]);
    expect([...tickersOf(checkOf(await admin.read(moved))).keys()]).toEqual([1]);
  });
});

describe('a check', () => {
  test("merges two people's work, even on a deleted note, and asks the authority nothing", async () => {
    const [admin, colleague] = await withColleague();
    const document = await importNote(admin, 21, { items: 990 });
    await succeeded(check(colleague, document, { right: [1], remarks: [remark('r', 7)] }));
    await succeeded(admin.api.delete(`/documents/${document.id}`));
    const all = Array.from({ length: 990 }, (_, i) => i + 1);
    await succeeded(check(admin, document, { right: all }));

    const { dock } = await succeeded(admin.api.post(`/documents/${document.id}/restore`));
    expect(dock.check).toMatchObject({
      ticks: [
        { by: colleague.email, ranges: [[1, 1]] },
        { by: admin.email, ranges: [[2, 990]] },
      ],
      remarks: [{ item: 7, by: colleague.email }],
    });
    expect(admin.calls()).toEqual([]);
  });

  test('refuses what is not on the note, and names it', async () => {
    const account = await world.open({ certificate: false });
    const document = await importNote(account, 22, { items: 2 });
    const codeOf = async reply => (await reply).body.code;
    expect((await check(account, document, { right: [3] })).body.message).toMatch(/no item 3/);
    expect(await codeOf(check(account, await account.capture(noteKey(23)), { right: [1] }))).toBe(
      'no_goods',
    );
    const nothing = { remarks: [remark('r', 1, { quantity: 0 })] };
    expect(await codeOf(check(account, document, nothing))).toBe('invalid_request');
    const path = `/documents/${document.id}`;
    expect(await codeOf(account.api.upload(`${path}/photos`, 'text', { id: 'p' }))).toBe(
      'photo_unreadable',
    );
    expect(await codeOf(account.api.get(`${path}/check/report`))).toBe('nothing_checked');
  });

  test('becomes a report with the differences, photos, who and when', async () => {
    const account = await world.open({ certificate: false });
    const document = await importNote(account, 24, {
      items: 4,
      item: () => ({ quantity: '12.0' }),
    });
    const path = `/documents/${document.id}`;
    await succeeded(account.api.upload(`${path}/photos`, await photo(), { id: 'p' }));
    const kept = await succeeded(account.api.get(`${path}/photos/p`));
    expect(await sharp(kept).metadata()).toMatchObject({ format: 'jpeg', width: 1600 });
    expect(kept.includes('Somebody Private')).toBe(false);
    const remarks = [
      remark('a', 2, { quantity: 2.5 }),
      remark('b', 3, { kind: 'damaged', note: 'Caixa (molhada)', photos: ['p', 'lost'] }),
    ];
    await succeeded(check(account, document, { right: [1], remarks }));

    const { body, headers } = await account.api.get(`${path}/check/report`);
    expect(headers.get('content-disposition')).toContain('Conferencia NF-e 24');
    expect(body.includes('/DCTDecode')).toBe(true);
    const { text } = await readPdf(body);
    for (const said of [
      'Itens conferidos: 3 de 4; 2 itens com ressalva',
      'Produto de teste 1 12 UN 12 UN Conforme',
      'Produto de teste 2 12 UN 9,5 UN Falta de 2,5',
      'Avaria de 1 UN Caixa (molhada)',
      'Fotos que não chegaram ao servidor: 1',
      'Produto de teste 4 12 UN Não conferido',
      `Registrado por ${account.email}, em `,
      'SANDBOX',
    ]) {
      expect(text).toContain(said);
    }
  });
});
