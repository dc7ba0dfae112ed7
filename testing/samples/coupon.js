import { address, decimal, numbered, product, signature, taxId, xmlFile } from './parts.js';

/** A CF-e SAT, which has no protocol. */
export function sampleCoupon(options) {
  const { key, issuedAt, items, itemCents, recipientCnpj } = options;
  const value = decimal(itemCents);
  const total = decimal(items * itemCents);
  const infCFe = {
    $: { Id: `CFe${key}`, versao: '0.08' },
    ide: {
      cUF: key.slice(0, 2),
      cNF: key.slice(37, 43),
      mod: '59',
      nserieSAT: key.slice(22, 31),
      nCFe: key.slice(31, 37),
      dEmi: issuedAt.slice(0, 10).replaceAll('-', ''),
      hEmi: issuedAt.slice(11, 19).replaceAll(':', ''),
      cDV: key[43],
      tpAmb: options.environment,
      assinaturaQRCODE: `${'c2FtcGxl'.repeat(42)}c2FtcA==`,
      numeroCaixa: '001',
    },
    emit: {
      CNPJ: options.issuerCnpj,
      xNome: options.issuerName,
      enderEmit: address('Avenida das Indústrias', '1500', { CEP: '13050000' }),
      IE: '244123456789',
      cRegTrib: 3,
    },
    dest: recipientCnpj ? { ...taxId(recipientCnpj), xNome: options.recipientName } : {},
    det: numbered(items, n => {
      const { code, name, note } = product(n, options);
      const amounts = { qCom: '1.0000', vUnCom: value, vProd: value, indRegra: 'A', vItem: value };
      return {
        $: { nItem: n },
        prod: { cProd: code, xProd: name, CFOP: '5102', uCom: 'UN', ...amounts },
        imposto: { ICMS: { ICMS40: { Orig: 0, CST: '40' } } },
        infAdProd: note,
      };
    }),
    total: { ICMSTot: { vICMS: '0.00', vProd: total, vDesc: '0.00', vOutro: '0.00' }, vCFe: total },
    pgto: { MP: { cMP: '01', vMP: total }, vTroco: '0.00' },
    infAdic: { infCpl: options.notes },
  };
  return xmlFile({ CFe: { infCFe, Signature: signature(`CFe${key}`, options.digest) } });
}
