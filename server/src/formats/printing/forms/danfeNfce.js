import { headed, stack } from '../layout/blocks.js';
import {
  amount,
  decimal,
  documentNumber,
  freeText,
  isNonZero,
  joined,
  moment,
  named,
  partyId,
  remarkLines,
  seriesNumber,
} from '../values.js';
import {
  addressLine,
  itemBlock,
  keyLine,
  line,
  middle,
  paymentLines,
  qrBlock,
  quantityText,
  rollPages,
  RULE,
  spread,
  spreadIfAny,
  together,
} from './roll.js';

const idName = ({ id }) => (id.length === 14 ? 'CNPJ' : id ? 'CPF' : 'Id. Estrangeiro');

function totalsBlock({ items, totals, services, payments, change }) {
  // Everything that lies between the items' sum and the amount due, so that the column adds up.
  const relieved = items.some(({ icms }) => icms.indDeduzDeson === '1');
  return stack([
    together(
      spread('Qtde. total de itens', String(items.length)),
      spread('Valor total R$', amount(totals.vProd)),
      spreadIfAny('Serviços R$', services.vServ),
      spreadIfAny('Desconto R$', totals.vDesc, '-'),
      relieved && spreadIfAny('ICMS desonerado R$', totals.vICMSDeson, '-'),
      spreadIfAny('Frete R$', totals.vFrete),
      spreadIfAny('Seguro R$', totals.vSeg),
      spreadIfAny('Outras despesas R$', totals.vOutro),
      spreadIfAny('ICMS ST R$', totals.vST),
      spreadIfAny('FCP ST R$', totals.vFCPST),
      spreadIfAny('IPI R$', totals.vIPI),
      spread('Valor a Pagar R$', amount(totals.vNF), true, 10),
    ),
    headed(spread('FORMA DE PAGAMENTO', 'VALOR PAGO R$', true, 7), paymentLines(payments)),
    spreadIfAny('Troco R$', change),
  ]);
}

const reformBlock = totals =>
  together(
    RULE,
    spread('CBS R$', amount(totals.vCBS)),
    spread('IBS UF R$', amount(totals.vIBSUF)),
    spread('IBS Município R$', amount(totals.vIBSMun)),
    spreadIfAny('IBS monofásico R$', totals.vIBSMono),
    spreadIfAny('CBS monofásica R$', totals.vCBSMono),
    spreadIfAny('Imposto Seletivo R$', totals.vIS),
    spreadIfAny('Total com IBS / CBS / IS R$', totals.vNFTot),
  );

function buyerBlock({ recipient, delivery }) {
  const id = partyId(recipient) && `CONSUMIDOR - ${idName(recipient)} ${partyId(recipient)}`;
  return stack([
    middle(id || 'CONSUMIDOR NÃO IDENTIFICADO', true),
    recipient && middle(joined(' - ', recipient.name, addressLine(recipient))),
    delivery && middle(named('Entrega', addressLine(delivery))),
  ]);
}

function authorizationText({ protocol, authorizedAt, disowned }) {
  if (disowned) return disowned;
  return joined(
    '\n',
    named('Protocolo de autorização', protocol),
    named('Data de autorização', authorizedAt),
  );
}

/** The divisions of the DANFE NFC-e manual, version 6.0, in its order. */
export function danfeNfce(invoice, marks) {
  const { issuer, totals, qr, contingency } = invoice;
  const name = `NFC-e nº ${documentNumber(invoice.number)} Série ${seriesNumber(invoice.series)}`;
  const pending =
    contingency &&
    !invoice.protocol &&
    together(middle('EMITIDA EM CONTINGÊNCIA', true, 10), middle('Pendente de autorização', true));
  const heading = [
    middle(issuer.name, true, 10),
    middle(joined('  ', named(idName(issuer), partyId(issuer)), named('IE', issuer.stateId))),
    middle(addressLine(issuer)),
    middle('Documento Auxiliar da Nota Fiscal de Consumidor Eletrônica', true, 7.5),
    pending,
    RULE,
  ];
  const legend = spread('#  Código  Descrição  Qtde.  UN  Vl. Unit.', 'Vl. Total', true, 7);
  const items = invoice.items.map(item =>
    itemBlock(item, spread(quantityText(item), decimal(item.total))),
  );
  const fiscalMessage = joined(
    '\n',
    freeText(invoice.fiscalNotes),
    remarkLines(invoice.fiscalRemarks),
    invoice.contingencyNote,
  );
  const sellerMessage = joined(
    '\n',
    isNonZero(totals.vTotTrib) &&
      `Tributos Totais Incidentes (Lei Federal 12.741/2012): R$ ${decimal(totals.vTotTrib)}`,
    freeText(invoice.notes),
    remarkLines(invoice.remarks),
  );
  return rollPages(invoice, marks, name, heading, [
    headed(legend, stack(items)),
    RULE,
    totalsBlock(invoice),
    invoice.reformTotals && reformBlock(invoice.reformTotals),
    together(
      RULE,
      middle('Consulte pela Chave de Acesso em', true),
      // Layouts before 4.00 give no address of their own.
      middle(
        invoice.lookupAddress ||
          /^https?:\/\/[^/?]+/.exec(qr)?.[0] ||
          'www.nfe.fazenda.gov.br/portal',
      ),
      keyLine(invoice.key),
      qr ? qrBlock(qr) : RULE,
      buyerBlock(invoice),
      RULE,
      middle(`${name}  ${moment(invoice.issuedAt)}`, true),
      middle(authorizationText(invoice)),
      pending,
    ),
    ...[fiscalMessage, sellerMessage].map(text => text && headed(RULE, line(text, false, 7))),
  ]);
}
