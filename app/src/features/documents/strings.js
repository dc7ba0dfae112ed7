export const strings = {
  switchCompany: ['{{name}}: switch company', '{{name}}: trocar de empresa'],
  scan: ['Scan', 'Escanear'],
  status: {
    pending: ['Pending', 'Pendente'],
    authorized: ['Authorized', 'Autorizado'],
    cancelled: ['Cancelled', 'Cancelado'],
    denied: ['Denied', 'Denegado'],
    not_found: ['Not found', 'Não encontrado'],
    error: ['Error', 'Erro'],
  },
};
