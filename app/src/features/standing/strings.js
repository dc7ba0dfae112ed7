import { addStrings } from '../../i18n';

addStrings('standing', {
  unknownIssuer: ['Issuer not known yet', 'Emitente ainda não identificado'],
  disputed: ['Disputed', 'Em desacordo'],
  status: {
    pending: ['Pending', 'Pendente'],
    authorized: ['Authorized', 'Autorizado'],
    cancelled: ['Cancelled', 'Cancelado'],
    denied: ['Denied', 'Denegado'],
    not_found: ['Not found', 'Não encontrado'],
    error: ['Error', 'Erro'],
  },
  manifestation: {
    none: ['None', 'Nenhuma'],
    confirmed: ['Confirmed', 'Confirmada'],
    aware: ['Aware', 'Ciência'],
    unknown: ['Unknown', 'Desconhecida'],
    not_performed: ['Not performed', 'Não realizada'],
  },
  gone: ['This document is not in this company', 'Este documento não está nesta empresa'],
  goneHint: [
    'It may have been deleted, or belong to another company.',
    'Ele pode ter sido excluído ou ser de outra empresa.',
  ],
});
