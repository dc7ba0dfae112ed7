export const authorityErrors = {
  certificate_missing: [
    422,
    'Upload a digital certificate in Settings',
    'Envie um certificado digital em Configurações',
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
  sandbox_only: [404, 'Available only in the sandbox', 'Disponível apenas na simulação'],
  consult_unavailable: [
    422,
    'Sefaz offers buyers no lookup for a CF-e, so it stays pending',
    'A Sefaz não oferece consulta de CF-e ao comprador, por isso ele fica como não consultado',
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
  event_for_another: [
    422,
    'This document is addressed to another CNPJ, and only that company can declare anything on it',
    'Este documento é destinado a outro CNPJ, e só ele pode se manifestar',
  ],
  event_on_own_issue: [
    422,
    'The company issued this NF-e itself, and only its recipient can manifest',
    'Esta NF-e foi emitida pela própria empresa, e só o destinatário pode se manifestar',
  ],
  event_not_tomador: [
    422,
    'Only the company that contracted the freight (the tomador) can dispute it',
    'Só o tomador do serviço pode registrar o desacordo',
  ],
  event_document_replaced: [
    422,
    'This CT-e has been replaced by another',
    'Este CT-e já foi substituído por outro',
  ],
  event_too_late: [422, 'The deadline for this event has passed', 'O prazo deste evento já passou'],
  event_registered_elsewhere: [
    422,
    'Already registered elsewhere, perhaps by your accountant. This one was not recorded',
    'Já registrado por outro sistema, talvez o do contador. Este envio não foi gravado',
  ],
  event_concluded_elsewhere: [
    422,
    'This NF-e already has a final manifestation, registered elsewhere',
    'Esta NF-e já tem manifestação conclusiva, registrada por outro sistema',
  ],
  event_unlinked: [
    202,
    'The event is on record, but the authority does not hold this document, so nothing is declared yet',
    'O evento foi registrado, mas não vinculado: a Sefaz não tem este documento, e nada foi declarado ainda',
  ],
  event_outcome_unknown: [
    202,
    'Sent, but no answer came, so it may or may not be registered. We keep asking',
    'Enviado, mas sem resposta: pode ou não ter sido registrado. Continuamos consultando',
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
    'Other software, perhaps your accountant’s, reads this CNPJ’s documents too, so the authority blocks it',
    'Outro sistema, talvez o do contador, também busca os documentos deste CNPJ, e por isso a Sefaz o bloqueia',
  ],
  feed_blocked: [
    409,
    'The authority has blocked this CNPJ’s searches for a while',
    'A Sefaz bloqueou temporariamente as buscas deste CNPJ',
  ],
  feed_unanswered: [409, 'The authority is not answering', 'A Sefaz não está respondendo'],
  feed_certificate_expired: [
    409,
    'The certificate has expired. An administrator must replace it',
    'O certificado venceu. Um administrador precisa trocá-lo',
  ],
  feed_refused: [
    409,
    'The authority refused to list this CNPJ’s documents',
    'A Sefaz se recusou a listar os documentos deste CNPJ',
  ],
  feed_held_elsewhere: [
    409,
    'Another account already receives this CNPJ’s documents automatically',
    'Outra conta já faz a busca automática dos documentos deste CNPJ',
  ],
  feed_off: [
    409,
    'Turn on “Receive documents automatically” first',
    'Ative antes a “Busca automática na Sefaz”',
  ],
  connection_tested_too_often: [
    429,
    'The connection was tested 10 times in the last hour. Try again later',
    'A conexão foi testada 10 vezes na última hora. Tente de novo mais tarde',
  ],
};
