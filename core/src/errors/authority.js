export const authorityErrors = {
  certificate_missing: [
    422,
    'Upload a digital certificate in Settings',
    'Envie um certificado digital em Ajustes',
  ],
  certificate_expired: [422, 'Certificate expired on {{date}}', 'O certificado venceu em {{date}}'],
  certificate_unreadable: [
    422,
    'This is not an A1 certificate. Choose its .pfx or .p12 file',
    'Este não é um certificado A1. Escolha o arquivo .pfx ou .p12',
  ],
  certificate_wrong_password: [
    422,
    'Wrong password for this certificate',
    'Senha incorreta para este certificado',
  ],
  certificate_without_key: [
    422,
    'This file has no private key. Export the certificate again with its key',
    'Este arquivo não tem a chave privada. Exporte o certificado de novo com a chave',
  ],
  certificate_without_cnpj: [
    422,
    'This certificate names no CNPJ. Use the company’s e-CNPJ',
    'Este certificado não tem CNPJ. Use o e-CNPJ da empresa',
  ],
  certificate_other_company: [
    422,
    'This certificate belongs to another company ({{cnpj}})',
    'Este certificado é de outra empresa ({{cnpj}})',
  ],
  certificate_not_yet_valid: [
    422,
    'This certificate is valid only from {{date}}',
    'Este certificado só vale a partir de {{date}}',
  ],
  certificate_refused: [
    422,
    'The authority refused the certificate. An administrator must replace it',
    'A Sefaz recusou o certificado. Um administrador precisa trocá-lo',
  ],
  certificate_lapsed: [
    422,
    'The certificate expired before this could be sent',
    'O certificado venceu antes do envio',
  ],
  sandbox_only: [404, 'Available only in the sandbox', 'Disponível apenas no ambiente de testes'],
  consult_unavailable: [
    422,
    'Sefaz offers buyers no lookup for a CF-e, so it stays pending',
    'A Sefaz não oferece consulta de CF-e ao comprador, por isso ele fica pendente',
  ],
  unknown_to_authority: [
    422,
    'The authority does not know this key',
    'A Sefaz não conhece esta chave',
  ],
  authority_unreachable: [
    422,
    'The authority could not be reached. Try again later',
    'A Sefaz não respondeu. Tente de novo mais tarde',
  ],
  authority_refused: [422, 'The authority answered: {{reason}}', 'A Sefaz respondeu: {{reason}}'],
  authority_pending: [202, 'Waiting for the authority’s answer', 'Aguardando a resposta da Sefaz'],
  event_unknown: [422, 'Unknown event code', 'Código de evento desconhecido'],
  manifestation_nfe_only: [
    422,
    'Only an NF-e can be manifested',
    'Só é possível manifestar uma NF-e',
  ],
  disagreement_cte_only: [
    422,
    'Only a CT-e or CT-e OS can be disputed',
    'O desacordo só se aplica a CT-e e CT-e OS',
  ],
  manifestation_concluded: [
    422,
    'This NF-e already has its final manifestation',
    'Esta NF-e já tem manifestação conclusiva',
  ],
  event_already_registered: [
    422,
    'This event is already registered',
    'Este evento já está registrado',
  ],
  event_on_its_way: [
    422,
    'An earlier event is still on its way to the authority',
    'Um evento anterior ainda está a caminho da Sefaz',
  ],
  event_on_void_document: [
    422,
    'A cancelled or denied document takes no events',
    'Um documento cancelado ou denegado não aceita eventos',
  ],
  justification_too_short: [
    422,
    'The justification needs at least 15 characters',
    'A justificativa precisa de pelo menos 15 caracteres',
  ],
  justification_too_long: [
    422,
    'The justification takes at most 255 characters',
    'A justificativa aceita no máximo 255 caracteres',
  ],
  feed_read_elsewhere: [
    409,
    'Other software, perhaps your accountant’s, reads this CNPJ’s documents too, so the authority blocked it for an hour',
    'Outro sistema, talvez o do contador, também lê os documentos deste CNPJ, e a Sefaz o bloqueou por uma hora',
  ],
  feed_refused: [
    409,
    'The authority refused to list this CNPJ’s documents',
    'A Sefaz se recusou a listar os documentos deste CNPJ',
  ],
  feed_held_elsewhere: [
    409,
    'Another account already receives this CNPJ’s documents automatically',
    'Outra conta já recebe automaticamente os documentos deste CNPJ',
  ],
};
