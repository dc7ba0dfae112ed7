import {
  address,
  decimal,
  numbered,
  product,
  protocolOf,
  reformTaxes,
  share,
  signature,
  taxId,
  xmlFile,
} from './parts.js';

const NAMESPACE = 'http://www.portalfiscal.inf.br/nfe';

function item(n, options) {
  const {
    code,
    name,
    note,
    gtin = 'SEM GTIN',
    quantity = '1.0000',
    unitPrice,
  } = product(n, options);
  const value = decimal(options.itemCents);
  const tax = decimal(share(options.itemCents, 180));
  return {
    $: { nItem: n },
    prod: {
      cProd: code,
      cEAN: gtin,
      xProd: name,
      NCM: '73181500',
      CFOP: '5102',
      uCom: 'UN',
      qCom: quantity,
      vUnCom: unitPrice ?? value,
      vProd: value,
      cEANTrib: gtin,
      uTrib: 'UN',
      qTrib: quantity,
      vUnTrib: unitPrice ?? value,
      indTot: 1,
    },
    imposto: {
      ICMS: { ICMS00: { orig: 0, CST: '00', modBC: 3, vBC: value, pICMS: '18.00', vICMS: tax } },
      PIS: { PISNT: { CST: '07' } },
      COFINS: { COFINSNT: { CST: '07' } },
      IBSCBS: options.reform && reformTaxes(options.itemCents),
    },
    infAdProd: note,
  };
}

function totals({ items, itemCents, otherCents = 0, discountCents = 0, reform }, total) {
  const goods = decimal(items * itemCents);
  const sum = perThousand => decimal(items * share(itemCents, perThousand));
  const zero = names => Object.fromEntries(names.split(' ').map(name => [name, '0.00']));
  return {
    ICMSTot: {
      vBC: goods,
      vICMS: sum(180),
      ...zero('vICMSDeson vFCP vBCST vST vFCPST vFCPSTRet'),
      vProd: goods,
      ...zero('vFrete vSeg'),
      vDesc: decimal(discountCents),
      ...zero('vII vIPI vIPIDevol vPIS vCOFINS'),
      vOutro: decimal(otherCents),
      vNF: total,
    },
    IBSCBSTot: reform && {
      vBCIBSCBS: goods,
      gIBS: { gIBSUF: { vIBSUF: sum(1) }, gIBSMun: { vIBSMun: '0.00' }, vIBS: sum(1) },
      gCBS: { vCBS: sum(9) },
    },
  };
}

/** An NF-e or NFC-e. */
export function sampleInvoice(options) {
  const { key, model, items, itemCents, otherCents = 0, discountCents = 0 } = options;
  const { issuedAt, recipientCnpj, instalments = 0, environment } = options;
  const retail = model === '65';
  const cents = items * itemCents + otherCents - discountCents;
  const total = decimal(cents);
  const NFe = {
    $: { xmlns: NAMESPACE },
    infNFe: {
      $: { Id: `NFe${key}`, versao: '4.00' },
      ide: {
        cUF: key.slice(0, 2),
        cNF: key.slice(35, 43),
        natOp: 'Venda de mercadoria',
        mod: model,
        serie: options.series,
        nNF: options.number,
        dhEmi: issuedAt,
        dhSaiEnt: !retail && issuedAt,
        tpNF: 1,
        idDest: 1,
        cMunFG: '3509502',
        tpImp: retail ? 4 : 1,
        tpEmis: options.emissionType,
        cDV: key[43],
        tpAmb: environment,
        finNFe: 1,
        indFinal: retail ? 1 : 0,
        indPres: 1,
        procEmi: 0,
        verProc: 'teste',
        NFref: options.citedKeys.map(refNFe => ({ refNFe })),
      },
      emit: {
        CNPJ: options.issuerCnpj,
        xNome: options.issuerName,
        enderEmit: address('Avenida das Indústrias', '1500'),
        IE: '244123456789',
        CRT: 3,
      },
      dest: recipientCnpj && {
        ...taxId(recipientCnpj),
        xNome: options.recipientName,
        enderDest: address('Rua do Comércio', '42'),
        indIEDest: 9,
      },
      det: numbered(items, n => item(n, options)),
      total: totals(options, total),
      transp: { modFrete: 9 },
      cobr: instalments > 0 && {
        fat: { nFat: options.number, vOrig: total, vDesc: '0.00', vLiq: total },
        dup: numbered(instalments, n => ({
          nDup: String(n).padStart(3, '0'),
          dVenc: issuedAt.slice(0, 10),
          vDup: decimal(Math.floor(cents / instalments) + (n === 1 ? cents % instalments : 0)),
        })),
      },
      pag: { detPag: { tPag: retail ? '17' : '15', vPag: total } },
      infAdic: { infAdFisco: options.fiscalNotes, infCpl: options.notes },
    },
    infNFeSupl: retail && {
      qrCode: options.qr ?? `https://nfce.example/qrcode?p=${key}|3|${environment}`,
      urlChave: 'https://nfce.example/consulta',
    },
    Signature: signature(`NFe${key}`, options.digest),
  };
  if (!options.protocol) return xmlFile({ NFe });
  const protNFe = protocolOf('chNFe', options);
  return xmlFile({ nfeProc: { $: { xmlns: NAMESPACE, versao: '4.00' }, NFe, protNFe } });
}
