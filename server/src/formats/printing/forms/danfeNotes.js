import { groupKey } from '#core';
import {
  decimal,
  freeText,
  isNonZero,
  joined,
  named,
  nameOf,
  remarkLines,
  taxId,
} from '../values.js';
import { paymentName } from './payments.js';

const REFERENCES = {
  refNFe: 'NF-e referenciada',
  refNFeSig: 'NF-e referenciada',
  refCTe: 'CT-e referenciado',
  refNF: 'NF referenciada',
  refNFP: 'NF de produtor referenciada',
  refECF: 'Cupom fiscal referenciado',
};

const WITHHELD = {
  vRetPIS: 'PIS',
  vRetCOFINS: 'COFINS',
  vRetCSLL: 'CSLL',
  vIRRF: 'IRRF',
  vRetPrev: 'Previdência',
  vISSRet: 'ISS',
};

function referenceLine({ kind, key, nNF, serie, CNPJ, CPF, nECF, nCOO }) {
  const onPaper = joined(
    ', ',
    nNF && `nº ${nNF}`,
    serie && `série ${serie}`,
    (CNPJ || CPF) && `emitente ${taxId(CNPJ || CPF)}`,
    nECF && `ECF ${nECF}`,
    nCOO && `COO ${nCOO}`,
  );
  return named(nameOf(REFERENCES, kind), groupKey(key) || onPaper);
}

/** The issuer's own text, then what the XML holds that has no box on the form. */
export function additionalText(invoice) {
  const { purchase, shipping, recipient, payments } = invoice;
  const withheld = { ...invoice.withheld, vISSRet: invoice.services.vISSRet };
  const withheldLine = Object.entries(WITHHELD)
    .filter(([name]) => isNonZero(withheld[name]))
    .map(([name, title]) => `${title} R$ ${decimal(withheld[name])}`);
  const paymentsLine = payments
    .filter(each => isNonZero(each.value))
    .map(each => `${paymentName(each)} R$ ${decimal(each.value)}`);
  const { UFSaidaPais, UFEmbarq, xLocExporta, xLocEmbarq } = invoice.export;
  return joined(
    '\n',
    freeText(invoice.notes),
    named('Informações de interesse do Fisco', freeText(invoice.fiscalNotes)),
    remarkLines(invoice.remarks),
    invoice.references.map(referenceLine).join('\n'),
    joined(
      '  ',
      named('Pedido', purchase.xPed),
      named('Contrato', purchase.xCont),
      named('Nota de empenho', purchase.xNEmp),
    ),
    named('Local de embarque', joined(' - ', xLocExporta ?? xLocEmbarq, UFSaidaPais ?? UFEmbarq)),
    named('Reboques', shipping.trailers.map(each => joined('/', each.placa, each.UF)).join(', ')),
    named('Lacres', shipping.seals.join(', ')),
    named('Tributos retidos', withheldLine.join(', ')),
    named('Pagamento', paymentsLine.join(', ')),
    named('Inscrição SUFRAMA do destinatário', recipient?.suframa),
    named('E-mail do destinatário', recipient?.email),
  );
}
