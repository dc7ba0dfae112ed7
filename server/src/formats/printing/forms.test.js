import { PDFDocument } from '@cantoo/pdf-lib';
import { composeKey, formatCents, groupKey, readScan } from '#core';
import { readPdf, scanPdf } from '../../../../testing/readPdf.js';
import { sampleXml } from '../../../../testing/sampleXml.js';
import { CANCELLED, standingWith } from '../../../../testing/marks.js';
import { code128Symbols } from './drawing/codes.js';
import { Canvas } from './drawing/Canvas.js';
import { printSampleCodes, printSummary, printXml } from './index.js';

const VERIFIED = { authority: 'production', check: 'verified' };
const MODELS = ['55', '65', '57', '67', '59'];

const keyOf = (model, fields) => composeKey({ model, number: 48213, ...fields });

const print = (key, { edit = xml => xml, ...options } = {}, marks) =>
  printXml(Buffer.from(edit(sampleXml(key, options))), { ...VERIFIED, ...marks });

const textOf = async (...given) => (await readPdf(await print(...given))).text;

const count = (text, part) => text.split(part).length - 1;

function expectInOrder(text, parts) {
  let from = 0;
  for (const part of parts) {
    expect(text.slice(from)).toContain(part);
    from = text.indexOf(part, from);
  }
}

describe('every form', () => {
  test.each(MODELS)('model %s shows its key, issuer and total, in a small file', async model => {
    const pdf = await print(keyOf(model), { items: 10 });
    const { text, pages } = await readPdf(pdf);
    for (const part of [groupKey(keyOf(model)), 'Metalúrgica Exemplo Ltda', '1.234,50']) {
      expect(text).toContain(part);
    }
    expect(text).not.toMatch(/undefined|null|false|NaN|SEM VALOR FISCAL|não verificado/);
    expect(pages).toHaveLength(1);
    expect(pdf.length).toBeLessThan(10_000);
    expect((await PDFDocument.load(pdf)).getTitle()).toMatch(/48213 - Metalúrgica Exemplo Ltda$/);
    expect(pdf.equals(await print(keyOf(model), { items: 10 }))).toBe(true);
  });

  test.each(['55', '57', '67', '59'])('the barcode of model %s holds any key', async model => {
    for (const issuerCnpj of ['11222333000181', '12ABC34501DE35', 'A1B2C3D4E5F668']) {
      const key = keyOf(model, { issuerCnpj });
      const { barcodes } = await scanPdf(await print(key), { dpi: model === '59' ? 300 : 200 });
      expect(barcodes).toEqual([key]);
    }
  });

  test('letters are encoded as in the technical note’s own example', () => {
    expect(code128Symbols('5225AB83')).toEqual([105, 52, 25, 101, 33, 34, 99, 83, 30, 106]);
  });

  test.each(['65', '57', '67'])('the QR of model %s holds the XML’s own text', async model => {
    const qr = `https://sefaz.example/qr?p=${keyOf(model)}&sign=${'Ab+/9'.repeat(69)}`;
    expect((await scanPdf(await print(keyOf(model), { qr }))).qrCodes).toEqual([qr]);
  });

  test.each(MODELS)('model %s prints times as written, whatever the zone', async model => {
    const text = await textOf(keyOf(model), { issuedAt: '2027-01-31T23:30:15-04:00' });
    expect(text).toMatch(/31\/01\/2027 (- )?23:30:15/);
    expect(text).not.toContain('01/02/2027');
  });

  test.each(MODELS)('model %s prints from an XML that has little but a key', async model => {
    const edit = xml =>
      xml.replace(/<ide>.*(<\/inf(NFe|Cte|CFe)>)/, `<ide><mod>${model}</mod></ide>$1`);
    const text = await textOf(keyOf(model), { edit });
    expect(text).toContain(groupKey(keyOf(model)));
    expect(text).not.toMatch(/undefined|null|false|NaN/);
  });

  test('a file as people save it gives the same bytes as a clean one', async () => {
    const xml = sampleXml(keyOf('55'));
    const variants = [
      Buffer.from(`\ufeff${xml}`),
      Buffer.from(`\ufeff${xml.replace('UTF-8', 'UTF-16')}`, 'utf16le'),
      Buffer.from(xml.replace('UTF-8', 'ISO-8859-1'), 'latin1'),
      Buffer.from(xml.replaceAll('><', '>\r\n\t<')),
      Buffer.from(xml.replace(/<(\/?)(?=\w)/g, '<$1n:').replaceAll('xmlns=', 'xmlns:n=')),
      Buffer.from(xml.replace('</prod>', '<novo><campo>1</campo></novo></prod>')),
    ];
    const clean = await printXml(Buffer.from(xml), VERIFIED);
    for (const each of variants) expect((await printXml(each, VERIFIED)).equals(clean)).toBe(true);
  });

  test('characters that the fonts lack get the nearest thing, and text stays text', async () => {
    const name = 'Łódź ≥ 5 Ω “ação” (1) \\ )Tj € c\u0327 ½ ﬁ 漢\u200b';
    const text = await textOf(keyOf('55'), { item: () => ({ name }) });
    expect(text).toContain('Lódz >= 5 Ohm “ação” (1) \\ )Tj € ç ½ fi ?');
  });

  test('what cannot be printed is refused by name', async () => {
    const refusal = promise => promise.catch(error => error.code);
    const event = Buffer.from('<procEventoNFe><evento/></procEventoNFe>');
    expect(await refusal(printXml(event, VERIFIED))).toBe('xml_without_form');
    expect(await refusal(print(keyOf('55'), { edit: xml => xml.slice(0, 900) }))).toBe(
      'xml_broken',
    );
    expect(await refusal(print(keyOf('55'), { issuerName: 'Nome '.repeat(5000) }))).toBe(
      'xml_unprintable',
    );
    expect(await refusal(print(keyOf('65'), { qr: 'x'.repeat(3000) }))).toBe('xml_unprintable');
  });
});

describe('the DANFE', () => {
  const services = '<ISSQNtot><vServ>77.00</vServ><vBC>77.00</vBC><vISS>3.85</vISS></ISSQNtot>';
  const place = name => `<${name}><xLgr>Rua da ${name}</xLgr><nro>7</nro></${name}>`;
  const full = {
    instalments: 3,
    reform: true,
    citedKeys: [keyOf('55', { number: 7 })],
    edit: xml =>
      xml
        .replace('</ICMSTot>', `$&${services}`)
        .replace('</dest>', `$&${place('retirada')}${place('entrega')}`),
  };

  test('has the classic blocks in order for a note from before December 2026', async () => {
    const text = await textOf(keyOf('55', { issueMonth: '2026-11' }), full);
    expectInOrder(text, [
      ...['RECEBEMOS DE', 'DANFE', 'FOLHA 1/1', 'NATUREZA DA OPERAÇÃO', '135270000012345'],
      ...['DESTINATÁRIO / REMETENTE', 'Rua da retirada', 'Rua da entrega', 'FATURA', '41,15'],
      ...['CÁLCULO DO IMPOSTO', 'TOTAL DO IBS', 'TRANSPORTADOR', 'DADOS DOS PRODUTOS'],
      ...[
        'CÁLCULO DO ISSQN',
        '3,85',
        'DADOS ADICIONAIS',
        groupKey(full.citedKeys[0]),
        'RESERVADO AO FISCO',
      ],
    ]);
    expect(text).not.toContain('REGIME TRIBUTÁRIO');
  });

  test('has the tax reform’s layout from then on', async () => {
    expectInOrder(await textOf(keyOf('55', { issueMonth: '2026-12' }), full), [
      ...[
        '3 - Regime Normal',
        'FATURA',
        'TOTAL DOS PRODUTOS E TOTAL DA NOTA',
        'TOTAL DO ICMS / IPI',
      ],
      ...['VALOR DA CBS 1,11', 'VALOR DO IBS UF 0,12', 'CÁLCULO DO ISSQN', 'TRANSPORTADOR'],
      ...['cClassTrib: 000001', 'CBS: 0,90% 1,11', 'DADOS ADICIONAIS'],
    ]);
  });

  test('prints the effective rate where the rate is reduced', async () => {
    const edit = xml => xml.replace('</pCBS>', '$&<gRed><pAliqEfet>0.3600</pAliqEfet></gRed>');
    expect(await textOf(keyOf('55'), { reform: true, edit })).toContain('CBS: 0,36%');
  });

  test('keeps every digit of amounts that a float would round', async () => {
    const item = () => ({ quantity: '99999999999.9999', unitPrice: '12345678901.0123456789' });
    const text = await textOf(keyOf('55'), { item, otherCents: 999999999999999 - 12345 });
    expect(text).toContain('99.999.999.999,9999');
    expect(text).toContain('12.345.678.901,0123456789');
    expect(text).toContain('V. TOTAL DA NOTA 9.999.999.999.999,99');
  });

  test('reads the separate date and time of layout 2.00', async () => {
    const old = '<dEmi>2012-03-04</dEmi><dSaiEnt>2012-03-05</dSaiEnt><hSaiEnt>08:09:10</hSaiEnt>';
    const edit = xml => xml.replace(/<dhEmi>.*<\/dhSaiEnt>/, old);
    expectInOrder(await textOf(keyOf('55'), { edit }), ['04/03/2012', '05/03/2012', '08:09:10']);
  });

  test('continues 5,000 characters of additional text with 60 line breaks on the next page', async () => {
    const lines = Array.from({ length: 61 }, (_, i) =>
      `L${i}L ${'texto adicional '.repeat(5)}`.trim(),
    );
    const { pages, text } = await readPdf(await print(keyOf('55'), { notes: lines.join('\n') }));
    for (const line of lines) expect(count(text, line)).toBe(1);
    expect(pages).toHaveLength(2);
    expect(pages[0].text).toContain('L0L');
    expectInOrder(pages[1].text, ['FOLHA 2/2', groupKey(keyOf('55')), 'CONTINUAÇÃO', 'L60L']);
  });
});

describe('the till rolls', () => {
  test('an NFC-e of 150 items with other charges adds up, and keeps its key and QR', async () => {
    const key = keyOf('65');
    const pdf = await print(key, { items: 150, otherCents: 750, discountCents: 199 });
    const { text, qrCodes, pages } = await scanPdf(pdf);
    const due = formatCents(150 * 12345 + 750 - 199);
    expect(text).toContain(
      `Qtde. total de itens 150 Valor total R$ 18.517,50 Desconto R$ -1,99 Outras despesas R$ 7,50 Valor a Pagar R$ ${due}`,
    );
    expect(new Set(text.match(/P\d{5}/g)).size).toBe(150);
    expect(text).toContain(groupKey(key));
    expect(qrCodes).toEqual([`https://nfce.example/qrcode?p=${key}|3|1`]);
    pages.forEach((page, i) => expect(page.text).toContain(`Folha ${i + 1}/${pages.length}`));
  });

  test('an NFC-e names its buyer, or says that there is none', async () => {
    expect(await textOf(keyOf('65'), { recipientCnpj: '52998224725' })).toContain(
      'CONSUMIDOR - CPF 529.982.247-25',
    );
    expect(await textOf(keyOf('65'), { recipientCnpj: null })).toContain(
      'CONSUMIDOR NÃO IDENTIFICADO',
    );
  });

  test('an offline NFC-e says twice that it is pending, until it has a protocol', async () => {
    const key = keyOf('65', { emissionType: '9' });
    const pending = await textOf(key, { protocol: null });
    expect(count(pending, 'EMITIDA EM CONTINGÊNCIA Pendente de autorização')).toBe(2);
    expect(pending).not.toContain('Protocolo');
    expect(await textOf(key)).not.toContain('Pendente');
  });

  test('a CF-e has the QR that its device would print', async () => {
    const key = keyOf('59');
    const { qrCodes } = await scanPdf(await print(key));
    expect(qrCodes[0]).toMatch(
      new RegExp(`^${key}\\|20270105101500\\|123.45\\|11444777000161\\|.{344}$`),
    );
  });

  test('a test CF-e is marked as one, and numbered 000000', async () => {
    const text = await textOf(keyOf('59'), { environment: '2' });
    expect(text).toMatch(/Extrato Nº 000000 CUPOM FISCAL ELETRÔNICO - SAT = T E S T E = >+ >+ >+ /);
  });
});

describe('the DACTE', () => {
  test.each([
    ['01', 'RODOVIÁRIO', '12345678'],
    ['02', 'AÉREO', '95712345675', '09/01/2027', '18,50', '120X80X60', 'Artigo perigoso'],
    ['03', 'AQUAVIÁRIO', 'Navio Aurora', 'Cabotagem', 'Balsa Sete', '72,00', 'ABCU1234567 L998877'],
    ['04', 'FERROVIÁRIO', 'Mútuo', 'FLX2027', '450,00', 'Ferrovia do Vale'],
    ['05', 'DUTOVIÁRIO', '1,234567', '02/01/2027', '04/01/2027'],
    ['06', 'MULTIMODAL', 'COTM778899', 'Não negociável'],
  ])('of mode %s has the data of %s', async (mode, name, ...values) => {
    expectInOrder(await textOf(keyOf('57'), { mode }), [
      `DADOS ESPECÍFICOS DO MODAL ${name}`,
      ...values,
    ]);
  });

  test('has its blocks in order, and continues a long list of source documents', async () => {
    const citedKeys = Array.from({ length: 300 }, (_, i) => keyOf('55', { number: i + 1 }));
    const { text } = await readPdf(
      await print(keyOf('57'), { citedKeys, reform: true, notes: 'Frágil' }),
    );
    for (const key of citedKeys) expect(count(text, groupKey(key))).toBe(1);
    expectInOrder(text, [
      ...['DECLARO QUE RECEBI', 'DACTE', '6353', 'Campinas - SP', 'Curitiba - PR'],
      ...['REMETENTE Fábrica Remetente', 'DESTINATÁRIO Comércio Modelo', 'EXPEDIDOR', 'RECEBEDOR'],
      ...['TOMADOR DO SERVIÇO Comércio Modelo', '25.000,00', '1.250,500 KG', 'Parcela 1'],
      ...['VALOR ICMS 14,81', 'VALOR CBS 1,11', 'DOCUMENTOS ORIGINÁRIOS', 'Frágil'],
      ...['RNTRC', 'USO EXCLUSIVO DO EMISSOR', 'RESERVADO AO FISCO', 'ORIGINÁRIOS (CONTINUAÇÃO)'],
    ]);
  });

  test('of a simplified CT-e lists each leg with its charges and documents', async () => {
    const citedKeys = [keyOf('55')];
    expectInOrder(await textOf(keyOf('57'), { simplified: true, items: 2, citedKeys }), [
      ...[
        'Simplificado',
        '135270000012345',
        'TOMADOR DO SERVIÇO Comércio Modelo',
        '2 Campinas Curitiba 123,45',
      ],
      ...[
        'Parcela 2 (item 2)',
        'VALOR TOTAL DO SERVIÇO 246,90',
        groupKey(citedKeys[0]),
        '12345678',
      ],
    ]);
  });

  test('of a CT-e OS has the service, the insurance and the vehicle', async () => {
    expectInOrder(await textOf(keyOf('67')), [
      ...[
        'DACTE OS',
        'Transporte de Pessoas',
        'PERCURSO',
        'Comércio Modelo',
        'Fretamento de ônibus',
      ],
      ...['123,45', 'OBSERVAÇÕES', 'Seguradora Exemplo', '000000012345', 'ABC1D23'],
    ]);
  });
});

test('a DANFE has both prices where the taxable one differs, in the same unit too', async () => {
  const edit = xml =>
    xml.replace(/<qTrib>[^<]*/, '<qTrib>12.0000').replace(/<vUnTrib>[^<]*/, '<vUnTrib>10.2875');
  expect(await textOf(keyOf('55'), { items: 1, edit })).toContain('Trib.: 12 UN x 10,2875');
  expect(await textOf(keyOf('55'), { items: 1 })).not.toContain('Trib.:');
});

describe('the marks', () => {
  test('lie clear of the QR on the shortest roll', async () => {
    const { pattern, toBytes } = Canvas.prototype;
    let qrTop, centre;
    Canvas.prototype.pattern = function (shapes, x, y, ...size) {
      qrTop = y;
      pattern.call(this, shapes, x, y, ...size);
    };
    Canvas.prototype.toBytes = function () {
      const bytes = toBytes.call(this);
      centre = this.height - /(\d+) cm\n[^\n]*CANCELADA/.exec(bytes.toString('latin1'))[1] / 10;
      return bytes;
    };
    await print(keyOf('65'), { items: 1 }, { standing: CANCELLED }).finally(() =>
      Object.assign(Canvas.prototype, { pattern, toBytes }),
    );
    expect(2 * centre).toBeCloseTo(qrTop, 0);
  });

  test.each(MODELS)('are on every page of model %s, and leave its codes readable', async model => {
    const marks = { authority: 'sandbox', standing: CANCELLED, check: 'unverified' };
    const key = keyOf(model, { emissionType: '7' });
    const { pages, barcodes, qrCodes } = await scanPdf(
      await print(key, { items: 130, environment: '2' }, marks),
    );
    expect(pages.length).toBeGreaterThan(1);
    for (const { text } of pages) {
      expect(text).toMatch(/CANCELADA – .* SANDBOX.*EM AMBIENTE DE HOMOLOGAÇÃO – SEM VALOR FISCAL/);
      expect(text).toContain('Conteúdo não verificado');
      expect(text.includes('EM CONTINGÊNCIA – SVC-RS')).toBe(model !== '59');
    }
    for (const code of [...barcodes, ...qrCodes]) expect(code).toContain(key);
    expect(barcodes).toHaveLength({ 65: 0, 59: 1 }[model] ?? pages.length);
    expect(qrCodes).toHaveLength({ 55: 0, 65: 1, 59: 1 }[model] ?? pages.length);
  });

  test('a server in homologation marks even a production XML', async () => {
    const marks = { authority: 'homologation' };
    expect(await textOf(keyOf('65'), {}, marks)).toContain('EMITIDA EM AMBIENTE DE HOMOLOGAÇÃO');
    expect(await textOf(keyOf('57'), {}, marks)).toContain('EMITIDO EM AMBIENTE DE HOMOLOGAÇÃO');
  });

  test.each(['55', '65', '57', '67'])(
    'a mismatched model %s is not printed as authorized',
    async model => {
      const text = await textOf(
        keyOf(model),
        {},
        {
          standing: standingWith({ xmlCheck: 'mismatch' }),
          check: 'mismatch',
          protocol: '999270000000001',
        },
      );
      expect(text).toContain('CONTEÚDO DIVERGENTE');
      expect(text).toContain('SEM AUTORIZAÇÃO PARA ESTE CONTEÚDO (Sefaz: 999270000000001)');
      expect(text).not.toContain('135270000012345');
    },
  );

  test('the consultation’s protocol is printed, whatever the XML says', async () => {
    const key = keyOf('55');
    const marks = { protocol: '999270000000001', authorizedAt: '2027-01-06T01:00:00.000Z' };
    const edit = xml => xml.replace(`<chNFe>${key}`, `<chNFe>${keyOf('55', { number: 1 })}`);
    for (const options of [{ protocol: null }, { edit }]) {
      expect(await textOf(key, options, marks)).toContain('999270000000001 - 05/01/2027 22:00:00');
    }
    expect(await textOf(key, { edit })).not.toContain('135270000012345');
    expect(await textOf(key, {}, marks)).not.toContain('135270000012345');
  });

  test('a denial or an EPEC is not shown as an authorization', async () => {
    const withStatus = code => ({ edit: xml => xml.replace('<cStat>100', `<cStat>${code}`) });
    expect(await textOf(keyOf('55'), withStatus(302))).toContain('AUTORIZAÇÃO DE USO USO DENEGADO');
    expect(await textOf(keyOf('55', { emissionType: '4' }), withStatus(136))).toContain(
      'AUTORIZAÇÃO DO EPEC 135270000012345',
    );
  });

  test('security paper has its second barcode', async () => {
    const key = keyOf('55', { emissionType: '5' });
    const { barcodes } = await scanPdf(await print(key, { protocol: null }));
    const [second] = barcodes.filter(each => each !== key);
    expect(barcodes).toContain(key);
    expect(second).toMatch(/^35511444777000161000000000123451205\d$/);
    expect(readScan(second).lookalike).toBe('contingency_barcode');
  });
});

describe('the summary sheet', () => {
  test('is one page with all that is known, and says that it is not a DANFE', async () => {
    const accessKey = keyOf('55', { issuerCnpj: '12ABC34501DE35' });
    const document = {
      accessKey,
      issuerName: 'Metalúrgica Exemplo '.repeat(400),
      issueDate: '2027-01-05',
      totalCents: 123456,
      recipientCnpj: '11444777000161',
      status: 'error',
      verdict: 'authorized',
      verdictAt: '2027-01-06T02:30:00.000Z',
      protocol: '135270000012345',
      authorizedAt: '2027-01-05T10:15:00-04:00',
      manifestation: 'aware',
    };
    const { text, barcodes, pages } = await scanPdf(await printSummary(document, VERIFIED));
    expect(pages).toHaveLength(1);
    expect(barcodes).toEqual([accessKey]);
    expectInOrder(text, [
      ...['não é um DANFE', groupKey(accessKey), '000.048.213', '05/01/2027', 'R$ 1.234,56'],
      ...['Metalúrgica Exemplo', '12.ABC.345/01DE-35', '11.444.777/0001-61', 'Uso autorizado'],
      ...['05/01/2027 23:30:00', '135270000012345', '05/01/2027 10:15:00', 'Ciência da Operação'],
    ]);
  });

  test.each(MODELS)('of model %s needs nothing but the key', async model => {
    const document = {
      accessKey: keyOf(model),
      issuerName: null,
      totalCents: null,
      verdictAt: null,
    };
    const { text } = await readPdf(
      await printSummary(document, { authority: 'sandbox', standing: CANCELLED }),
    );
    expectInOrder(text, [
      'CANCELADA –',
      'SANDBOX',
      'não é um DANFE',
      '01/2027',
      '11.222.333/0001-81',
    ]);
    expect(text).not.toMatch(/undefined|null|false|NaN/);
  });
});

test('the sample codes can all be scanned', async () => {
  const keys = [1, 404, 410].map(number => keyOf('55', { number }));
  const qr = `https://nfce.example/qrcode?p=${keyOf('65')}|3|2`;
  const samples = [
    ...keys.map(barcode => ({ title: 'NF-e', barcode })),
    { title: 'NFC-e', note: 'Cupom', qr },
  ];
  const { barcodes, qrCodes, pages } = await scanPdf(await printSampleCodes(samples, 'Exemplos'));
  expect(barcodes.sort()).toEqual(keys);
  expect(qrCodes).toEqual([qr]);
  expect(pages).toHaveLength(1);
});
