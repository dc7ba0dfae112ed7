import { addStrings } from '../../i18n';

addStrings('standing', {
  forBranch: ['For {{name}}', 'Para {{name}}'],
  since: ['{{label}} on {{day}}', '{{label}} em {{day}}'],
  unknownIssuer: ['Issuer not known yet', 'Emitente ainda não identificado'],
  extract: ['extract', 'extrato'],
  disputed: ['Disputed', 'Em desacordo'],
  concludedElsewhere: ['Manifested elsewhere', 'Manifestada por outro sistema'],
  queued: ['Queued: {{act}}', 'Na fila: {{act}}'],
  inDoubt: ['No answer yet: {{act}}', 'Sem resposta: {{act}}'],
  acts: {
    210200: ['confirmation', 'confirmação'],
    210210: ['awareness', 'ciência'],
    210220: ['unknown operation', 'desconhecimento'],
    210240: ['operation not performed', 'operação não realizada'],
    610110: ['disagreement', 'desacordo'],
  },
  manifestation: {
    none: ['None', 'Nenhuma'],
    confirmed: ['Confirmed', 'Confirmada'],
    aware: ['Aware', 'Ciência'],
    unknown: ['Unknown', 'Desconhecimento'],
    not_performed: ['Not performed', 'Não realizada'],
  },
});
