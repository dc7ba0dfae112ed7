import { nameOf } from '../values.js';

const METHODS = {
  '01': 'Dinheiro',
  '02': 'Cheque',
  '03': 'Cartão de Crédito',
  '04': 'Cartão de Débito',
  '05': 'Crédito Loja',
  10: 'Vale Alimentação',
  11: 'Vale Refeição',
  12: 'Vale Presente',
  13: 'Vale Combustível',
  14: 'Duplicata Mercantil',
  15: 'Boleto Bancário',
  16: 'Depósito Bancário',
  17: 'PIX',
  18: 'Transferência bancária, Carteira Digital',
  19: 'Programa de fidelidade, Cashback, Crédito Virtual',
  20: 'PIX Estático',
  21: 'Crédito em Loja',
  22: 'Pagamento Eletrônico não Informado',
  90: 'Sem pagamento',
  91: 'Pagamento Posterior',
  99: 'Outros',
};

export const paymentName = ({ method, name }) => name || nameOf(METHODS, method);
