import fc from 'fast-check';
import { describeWithOutsideFiles, readOutside } from '../../../testing/outsideFiles.js';
import {
  ERRORS,
  MODELS,
  STATES,
  checkDigit,
  composeKey,
  errorMessage,
  groupKey,
  isNoise,
  pickKeys,
  readScan,
} from '../index.js';

const SEEDED = { seed: 20270106, numRuns: 400 };
const invoice = composeKey({ number: 1234 });
const receipt = composeKey({ model: '65', number: 77 });
const coupon = composeKey({ model: '59', series: 900004019, number: 24 });
const lettered = composeKey({ issuerCnpj: '12ABC34501DE35', number: 123 });
const PIX = '00020126360014br.gov.bcb.pix0114+551199999999952040000530398658026304ABCD';

const hex = text => Buffer.from(text).toString('hex');
const withWrongDigit = key => key.slice(0, 43) + ((Number(key[43]) + 1) % 10);
const halvesOf = key => [key.slice(0, 22), key.slice(22)];
const told = text => {
  const refusal = readScan(text);
  return errorMessage(refusal.code, refusal);
};

const anyKey = fc
  .record({
    uf: fc.constantFrom(...STATES),
    issuerCnpj: fc.constantFrom('11222333000181', '12ABC34501DE35', '00052998224725'),
    model: fc.constantFrom(...MODELS),
    series: fc.nat(999),
    number: fc.nat(999_999),
    code: fc.nat(99_999_999),
  })
  .map(composeKey);

describe('a key is found', () => {
  const disguises = [
    key => key,
    key => key.toLowerCase(),
    groupKey,
    key => groupKey(key).replaceAll(' ', '.'),
    key => groupKey(key).replaceAll(' ', '\u00a0'),
    key => groupKey(key).replaceAll(' ', '\u2011'),
    key => [...key].join(' '),
    key => `NFe${key}`,
    key => `]C0${key}\r\n`,
    key => `\ufeff\u202a${key}\u202c\0\0`,
    key => `Nota 15, chave de acesso: ${groupKey(key)}. Obrigado!`,
    key => `${key}-procNFe.xml`,
    key => `<infNFe Id="NFe${key}"><chNFe>${key}</chNFe>`,
    key => `https://sefaz.example/qr?p=${key}|3|1`,
    key => `https://sefaz.example/qr?p%3D${key}%257C2%257C1`,
    key => `httpsÇ;;sefaz.example;qr:p=${key}}2}1`,
    key => `\n  https://sefaz.example/cte?chCTe=${key}&tpAmb=1&sign=${hex('0'.repeat(60))}\n`,
  ];

  test('however it was printed, typed or pasted', () => {
    fc.assert(
      fc.property(anyKey, key => {
        for (const disguise of disguises) expect(readScan(disguise(key)).key).toBe(key);
      }),
      { ...SEEDED, numRuns: 100 },
    );
  });

  test('with its fields, letters included', () => {
    expect(readScan(lettered)).toEqual({
      ok: true,
      key: lettered,
      uf: 'SP',
      issueMonth: '2027-01',
      issuerCnpj: '12ABC34501DE35',
      model: '55',
      series: 1,
      number: 123,
      emissionType: '1',
      cautions: [],
    });
    expect(readScan(coupon)).toMatchObject({ series: 900004019, number: 24, emissionType: null });
  });

  test('with cautions when its month and issuer are impossible', () => {
    const odd = composeKey({ issueMonth: '2027-13', issuerCnpj: '11222333000100', number: 1 });
    expect(readScan(groupKey(odd)).cautions).toEqual(['impossible_month', 'invalid_issuer']);
  });
});

describe('a QR code’s date and total', () => {
  const at = 'https://sefaz.example/qr?';
  const issuedAt = hex('2027-01-05T23:14:07-03:00');

  test.each([
    ['version 1', `${at}chNFe=${receipt}&nVersao=100&dhEmi=${issuedAt}&vNF=60.90&vICMS=1.00`],
    ['version 2 offline', `${at}p=${receipt}|2|1|05|60.90|${hex('digest')}|1|4615A93B`],
    ['version 3 offline', `${at}p=${receipt}%7C3%7C1%7C5%7C60.9%7C%7C%7Cc2ln`],
    ['a CF-e', `${coupon}|20270105195048|60.90||c2ln`],
    ['a CF-e with a prefix and a comma', `CFe${coupon}|20270105195048|60,90|52998224725|c2ln`],
  ])('are read from %s', (_, text) => {
    expect(readScan(text)).toMatchObject({ issueDate: '2027-01-05', totalCents: 6090 });
  });

  test.each([
    ['version 2 online', `${at}p=${receipt}|2|1|1|1234567890`],
    ['version 3 online', `${at}p=${receipt}|3|1`],
    ['an impossible day and total', `${at}p=${receipt}|2|1|32|-5|ab|1|cd`],
    ['a day outside the key’s month', `${coupon}|20270205195048|||`],
  ])('are absent from %s', (_, text) => {
    expect(readScan(text)).toEqual(readScan(text.includes(coupon) ? coupon : receipt));
  });
});

describe('a wrong code is named', () => {
  const second = `35511222333000181${'150000'.padStart(14, '0')}2205`;

  test.each([
    [withWrongDigit(invoice), /^Invalid check digit$/],
    [`https://sefaz.example/qr?p=${withWrongDigit(receipt)}|3|1`, /^Invalid check digit$/],
    [invoice.slice(1), /44 characters/],
    [`${invoice}0`, /44 characters/],
    [`${invoice.slice(0, 30)}A${invoice.slice(31)}`, /can hold letters/],
    [composeKey({ model: '58', number: 1 }), /^Unsupported document type: MDF-e$/],
    [`https://sefaz.example?chBPe=${composeKey({ model: '63', number: 1 })}`, /type: BP-e$/],
    ['35503082211222333000181000000000001227017781063609', /type: NFS-e$/],
    ['https://www.nfse.gov.br/ConsultaPublica/?tpc=1&chave=1', /type: NFS-e$/],
    [PIX, /Pix/],
    ['00196758600001026560000001149718606852452211', /bank slip/],
    ['00190.00009 01149.718601 68524.522114 6 75860000102656', /bank slip/],
    ['84610000000-5 24610029110-2 00546033900-4 69589506108-0', /bank slip/],
    [second + checkDigit(second), /second barcode/],
    [halvesOf(coupon)[0], /half of a CF-e key/],
    [`${invoice}\n${groupKey(receipt)}`, /several access keys/],
  ])('%s', (text, message) => {
    expect(told(text)).toMatch(message);
  });

  test('even a bank slip whose digits happen to pass as a key', () => {
    const slips = Array.from({ length: 200 }, (_, serial) => {
      const rest = `1586000010265605500${String(serial).padStart(20, '0')}`;
      return `3419${checkDigit(`3419${rest}`).replace('0', '1')}${rest}`;
    }).filter(slip => checkDigit(slip.slice(0, 43)) === slip[43]);
    expect(slips.length).toBeGreaterThan(0);
    for (const slip of slips) expect(told(slip)).toMatch(/bank slip/);
  });

  test.each(['123456', '', 'BR123456789BR', 'https://example.com/menu', '7891000100103'])(
    'but “%s” is noise',
    text => expect(isNoise(readScan(text))).toBe(true),
  );
});

describe('any input gets an answer', () => {
  const piece = fc.oneof(
    anyKey,
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^\d{0,50}$/),
    fc.constantFrom('|', '%', '%7C', '?p=', '&dhEmi=', '&vNF=', ' ', '\0', '\ud800'),
  );
  const anyText = fc.array(piece, { maxLength: 12 }).map(pieces => pieces.join(''));

  test('that is a valid key or a refusal from the catalogue', () => {
    fc.assert(
      fc.property(fc.oneof(anyText, fc.anything()), input => {
        for (const scan of [readScan(input), ...[pickKeys([input])].flatMap(r => r.scans ?? r)]) {
          if (scan.ok) expect(checkDigit(scan.key.slice(0, 43))).toBe(scan.key[43]);
          else expect(ERRORS).toHaveProperty(scan.lookalike ?? scan.code);
        }
      }),
      SEEDED,
    );
  });

  test('and a mistyped digit never passes as the key that was meant', () => {
    fc.assert(
      fc.property(anyKey, fc.nat(43), fc.nat(9), (key, at, digit) => {
        const typed = key.slice(0, at) + digit + key.slice(at + 1);
        expect([typed, undefined]).toContain(readScan(groupKey(typed)).key);
      }),
      SEEDED,
    );
  });

  test('also when it is huge', () => {
    expect(readScan('1'.repeat(20_000_000)).code).toBe('no_key');
    for (const unit of ['11 ', '%25', 'A', ' '])
      expect(readScan(unit.repeat(33_000)).ok).toBe(false);
  });
});

describe('the strings of one picture', () => {
  const keysOf = texts => pickKeys(texts).scans?.map(scan => scan.key);

  test('give each document once, with what its QR code adds', () => {
    const { scans } = pickKeys([`${coupon}|20270105195048|1.50||x`, PIX, coupon, invoice, '12']);
    expect(scans).toMatchObject([{ key: coupon, totalCents: 150 }, { key: invoice }]);
  });

  test('join the halves of a CF-e key in either order, and of no other model', () => {
    expect(keysOf(halvesOf(coupon))).toEqual([coupon]);
    expect(keysOf(halvesOf(coupon).reverse())).toEqual([coupon]);
    expect(pickKeys(halvesOf(invoice)).code).toBe('partial_key');
  });

  test('never pair the halves of coupons from two shops', () => {
    for (let number = 1; number < 100; number++) {
      const other = composeKey({ model: '59', issuerCnpj: '08723218000186', number });
      const keys = keysOf([...halvesOf(coupon), ...halvesOf(other)]) ?? [];
      expect([coupon, other]).toEqual(expect.arrayContaining(keys));
    }
  });

  test('give the most telling refusal when none is a key', () => {
    const manifest = composeKey({ model: '58', number: 1 });
    expect(pickKeys(['12', PIX, manifest])).toMatchObject({ name: 'MDF-e' });
    expect(pickKeys(['12', PIX])).toMatchObject({ lookalike: 'pix_code' });
    expect(pickKeys(['123456'])).toEqual({ ok: false, code: 'no_key' });
    expect(pickKeys([])).toEqual({ ok: false, code: 'no_key' });
  });
});

describeWithOutsideFiles('payloads from real scanners', () => {
  test('each gives its key or its refusal', () => {
    for (const { payload, key, refusal } of JSON.parse(readOutside('corpus/payloads.json'))) {
      const anyRefusal = refusal === 'not_a_key';
      const expected = key ? { key } : { ok: false, ...(!anyRefusal && { code: refusal }) };
      expect({ payload, ...readScan(payload) }).toMatchObject({ payload, ...expected });
    }
  });
});
