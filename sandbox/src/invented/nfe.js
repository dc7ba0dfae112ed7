import { keyFields } from '#core';
import { blankSignature, drawn } from '../protocols.js';
import { DAY, stamp } from '../time.js';
import { address, ASKER_NAME, decimal, NOTICE, town } from './parties.js';

const ICMS_RATE = 18;

const GOODS = [
  ['Papel sulfite A4 75 g, resma', '48025610', 'PCT', 2790],
  ['Caixa de papelão 40 x 30 x 25 cm', '48191000', 'UN', 485],
  ['Fita adesiva transparente 48 mm', '39191010', 'RL', 690],
  ['Café torrado e moído 500 g', '09012100', 'PCT', 2450],
  ['Luva nitrílica, caixa com 100', '40151900', 'CX', 3990],
  ['Filme stretch 500 mm', '39201099', 'RL', 5860],
  ['Palete de madeira 1,00 x 1,20 m', '44152000', 'UN', 7400],
  ['Etiqueta térmica 100 x 150 mm', '48219000', 'RL', 3215],
  ['Detergente neutro 5 L', '34025000', 'GL', 2180],
];

function itemsOf(key) {
  const first = drawn(`${key}first`, GOODS.length);
  return Array.from({ length: 3 + drawn(`${key}count`, 5) }, (_, index) => {
    const code = (first + index) % GOODS.length;
    const [name, ncm, unit, price] = GOODS[code];
    const quantity = 2 + drawn(`${key}quantity${index}`, 40);
    const total = price * quantity;
    const tax = Math.round((total * ICMS_RATE) / 100);
    return { code, name, ncm, unit, price, quantity, total, tax };
  });
}

const sum = (items, field) => items.reduce((total, item) => total + item[field], 0);

export const nfeTotal = key => decimal(sum(itemsOf(key), 'total'));

const zeros = names => Object.fromEntries(names.split(' ').map(name => [name, '0.00']));

const itemFields = ({ code, name, ncm, unit, price, quantity, total, tax }, index) => ({
  $: { nItem: index + 1 },
  prod: {
    cProd: `SBX-${101 + code}`,
    cEAN: 'SEM GTIN',
    xProd: `${name} (fictício)`,
    NCM: ncm,
    CFOP: 5102,
    uCom: unit,
    qCom: quantity.toFixed(4),
    vUnCom: decimal(price),
    vProd: decimal(total),
    cEANTrib: 'SEM GTIN',
    uTrib: unit,
    qTrib: quantity.toFixed(4),
    vUnTrib: decimal(price),
    indTot: 1,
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

export function inventNfe({ key, issuer, issuedAt, recipient }) {
  const { uf, series, number, emissionType } = keyFields(key);
  const items = itemsOf(key);
  const total = nfeTotal(key);
  const place = seed => ({ ...address(uf, seed), UF: uf, CEP: '99999999' });
  const infNFe = {
    $: { versao: '4.00', Id: `NFe${key}` },
    ide: {
      cUF: key.slice(0, 2),
      cNF: key.slice(35, 43),
      natOp: 'Venda fictícia (sandbox)',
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
      finNFe: 1,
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
    dest: { CNPJ: recipient, xNome: ASKER_NAME, enderDest: place(recipient), indIEDest: 9 },
    det: items.map(itemFields),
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
      vol: { qVol: items.length, esp: 'Caixa', pesoB: sum(items, 'quantity').toFixed(3) },
    },
    cobr: {
      fat: { nFat: number, vOrig: total, vDesc: '0.00', vLiq: total },
      dup: { nDup: '001', dVenc: stamp(issuedAt + 30 * DAY).slice(0, 10), vDup: total },
    },
    pag: { detPag: { tPag: 15, vPag: total } },
    infAdic: { infCpl: NOTICE },
  };
  return { NFe: { infNFe, Signature: blankSignature(`NFe${key}`) } };
}
