import { addStrings } from '../../i18n';

addStrings('verdict', {
  new: ['New', 'Nova leitura'],
  unasked: ['New: not consulted yet', 'Nova leitura: ainda sem consulta'],
  repeat: ['Already arrived', 'Chegada já registrada'],
  // Portuguese would take zero for a singular.
  scanned_zero: ['scanned', 'lidas'],
  scanned_one: ['scanned', 'lida'],
  scanned_other: ['scanned', 'lidas'],
  problems_one: ['1 problem', '1 problema'],
  problems_other: ['{{count}} problems', '{{count}} problemas'],
  missing_one: ['1 more on the CT-e', 'Falta 1 do CT-e'],
  missing_other: ['{{count}} more on the CT-e', 'Faltam {{count}} do CT-e'],
});
