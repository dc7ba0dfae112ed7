import { keyFields } from '#core';
import { blankSignature, drawn } from '../protocols.js';
import { DAY, stamp } from '../time.js';
import { address, decimal, NOTICE, town } from './parties.js';
import { SUNDRIES, tradeOf } from './trades.js';

const ICMS_RATE = 18;

/** An EAN-13 under the prefix 200, which GS1 keeps for a shop's own use and gives to no product. */
function gtinOf(code) {
  const body = `200${String(101 + code).padStart(9, '0')}`;
  const weighted = [...body].reduce((total, digit, at) => total + digit * (at % 2 ? 3 : 1), 0);
  return `${body}${(10 - (weighted % 10)) % 10}`;
}

function itemsOf(key) {
  const trade = tradeOf(keyFields(key).issuerCnpj);
  const { goods, firstCode = 0 } = trade?.goods.length ? trade : { goods: SUNDRIES };
  const first = drawn(`${key}first`, goods.length);
  const length = firstCode ? 1 + drawn(`${key}count`, 3) : 3 + drawn(`${key}count`, 5);
  return Array.from({ length }, (_, index) => {
    const place = (first + index) % goods.length;
    const code = firstCode + place;
    const [name, ncm, unit, price, grams, hasBarcode] = goods[place];
    const quantity = 2 + drawn(`${key}quantity${index}`, 40);
    const total = price * quantity;
    const tax = Math.round((total * ICMS_RATE) / 100);
    const gtin = hasBarcode ? gtinOf(code) : 'SEM GTIN';
    return { code, gtin, name, ncm, unit, price, quantity, total, tax, grams: grams * quantity };
  });
}

const sum = (items, field) => items.reduce((total, item) => total + item[field], 0);

const BOX_GRAMS = 400;

/** What the note's goods are worth and how they travel, which its CT-e must agree with. */
export function cargoOfNote(key) {
  const items = itemsOf(key);
  const volumes = items.reduce((count, item) => count + Math.ceil(item.quantity / 12), 0);
  const netGrams = sum(items, 'grams');
  const grossGrams = netGrams + volumes * BOX_GRAMS;
  return { cents: sum(items, 'total'), volumes, netGrams, grossGrams };
}

export const nfeTotal = key => decimal(cargoOfNote(key).cents);

/** One to three, 30 days apart. The first takes the odd cents. */
function instalmentsOf(key, cents, issuedAt) {
  const count = 1 + drawn(`${key}instalments`, 3);
  const each = Math.floor(cents / count);
  return Array.from({ length: count }, (_, index) => ({
    nDup: `00${index + 1}`,
    dVenc: stamp(issuedAt + 30 * (index + 1) * DAY).slice(0, 10),
    vDup: decimal(index ? each : cents - each * (count - 1)),
  }));
}

const zeros = names => Object.fromEntries(names.split(' ').map(name => [name, '0.00']));

const itemFields = (
  { code, gtin, name, ncm, unit, price, quantity, total, tax },
  index,
  xPed,
  isReturn,
) => ({
  $: { nItem: index + 1 },
  prod: {
    cProd: `SBX-${101 + code}`,
    cEAN: gtin,
    xProd: `${name} (fictício)`,
    NCM: ncm,
    CFOP: isReturn ? 5202 : 5102,
    uCom: unit,
    qCom: quantity.toFixed(4),
    vUnCom: decimal(price),
    vProd: decimal(total),
    cEANTrib: gtin,
    uTrib: unit,
    qTrib: quantity.toFixed(4),
    vUnTrib: decimal(price),
    indTot: 1,
    xPed,
    nItemPed: index + 1,
  },
  imposto: {
    ICMS: {
      ICMS00: {
        orig: 0,
        CST: '00',
        modBC: 3,
        vBC: decimal(total),
        pICMS: ICMS_RATE.toFixed(2),
        vICMS: decimal(tax),
      },
    },
    PIS: { PISNT: { CST: '07' } },
    COFINS: { COFINSNT: { CST: '07' } },
  },
});

const NO_PAYMENT = { pag: { detPag: { tPag: 90, vPag: '0.00' } } };

export function inventNfe({ key, issuer, issuedAt, recipient, recipientName, isReturn }) {
  const { uf, series, number, emissionType } = keyFields(key);
  const items = itemsOf(key);
  const { cents, volumes, netGrams, grossGrams } = cargoOfNote(key);
  const total = decimal(cents);
  const order = `PC-${10_000 + drawn(`${key}order`, 90_000)}`;
  const place = seed => ({ ...address(uf, seed), UF: uf, CEP: '99999999' });
  const payment = {
    cobr: {
      fat: { nFat: number, vOrig: total, vDesc: '0.00', vLiq: total },
      dup: instalmentsOf(key, cents, issuedAt),
    },
    pag: { detPag: { tPag: 15, vPag: total } },
  };
  const infNFe = {
    $: { versao: '4.00', Id: `NFe${key}` },
    ide: {
      cUF: key.slice(0, 2),
      cNF: key.slice(35, 43),
      natOp: `${isReturn ? 'Devolução' : 'Venda'} fictícia (sandbox)`,
      mod: 55,
      serie: series,
      nNF: number,
      dhEmi: stamp(issuedAt),
      dhSaiEnt: stamp(issuedAt),
      tpNF: 1,
      idDest: 1,
      cMunFG: town(uf).code,
      tpImp: 1,
      tpEmis: emissionType,
      cDV: key[43],
      tpAmb: 2,
      finNFe: isReturn ? 4 : 1,
      indFinal: 0,
      indPres: 9,
      procEmi: 0,
      verProc: 'sandbox',
    },
    emit: {
      ...issuer.id,
      xNome: issuer.name,
      enderEmit: place(issuer.name),
      IE: issuer.registration,
      CRT: 3,
    },
    dest: { CNPJ: recipient, xNome: recipientName, enderDest: place(recipient), indIEDest: 9 },
    det: items.map((item, index) => itemFields(item, index, order, isReturn)),
    total: {
      ICMSTot: {
        vBC: total,
        vICMS: decimal(sum(items, 'tax')),
        ...zeros('vICMSDeson vFCP vBCST vST vFCPST vFCPSTRet'),
        vProd: total,
        ...zeros('vFrete vSeg vDesc vII vIPI vIPIDevol vPIS vCOFINS vOutro'),
        vNF: total,
      },
    },
    transp: {
      modFrete: 0,
      transporta: { xNome: 'Transportadora Fictícia (sandbox)', xMun: town(uf).name, UF: uf },
      vol: {
        qVol: volumes,
        esp: 'Caixa',
        pesoL: (netGrams / 1000).toFixed(3),
        pesoB: (grossGrams / 1000).toFixed(3),
      },
    },
    ...(isReturn ? NO_PAYMENT : payment),
    infAdic: { infCpl: NOTICE },
    compra: { xPed: order },
  };
  return { NFe: { infNFe, Signature: blankSignature(`NFe${key}`) } };
}
