export const requestErrors = {
  invalid_request: [422, 'Invalid request: {{reason}}', 'Requisição inválida: {{reason}}'],
  unauthenticated: [401, 'Sign in again to continue', 'Entre de novo para continuar'],
  admin_only: [403, 'Only an administrator can do this', 'Só um administrador pode fazer isso'],
  not_found: [404, 'This item no longer exists', 'Este item não existe mais'],
  already_imported: [409, 'Already imported', 'Já importado'],
  batch_too_large: [
    422,
    'Select up to 50 documents at a time',
    'Selecione até 50 documentos por vez',
  ],
  rate_limited: [
    429,
    'Too many attempts. Try again in a few minutes',
    'Tentativas demais. Tente de novo em alguns minutos',
  ],
  uploads_busy: [
    429,
    'The server is busy with other files. Send this one again shortly',
    'O servidor está ocupado com outros arquivos. Envie este de novo em instantes',
  ],
  database_down: [
    503,
    'The server cannot reach its database. Try again shortly',
    'O servidor está sem acesso ao banco de dados. Tente de novo em instantes',
  ],
  database_full: [
    503,
    'The server has no space left to save. Tell whoever hosts it',
    'O servidor está sem espaço para gravar. Avise quem o mantém',
  ],
  internal: [500, 'Something went wrong. Try again', 'Algo deu errado. Tente de novo'],
  unreachable: [
    503,
    'The server cannot be reached. Check your connection',
    'Sem acesso ao servidor. Verifique sua conexão',
  ],
  server_failing: [
    502,
    'The server is failing (error {{httpStatus}})',
    'O servidor está com falha (erro {{httpStatus}})',
  ],
  proxy_refused: [
    400,
    'Something between this device and the server refused the request (error {{httpStatus}})',
    'Algo entre este aparelho e o servidor recusou a requisição (erro {{httpStatus}})',
  ],
  scope_outdated: [
    409,
    'This work belongs to another user or database',
    'Este trabalho pertence a outro usuário ou banco de dados',
  ],
  operation_discarded: [409, 'Discarded before it was sent', 'Descartado antes do envio'],
  operation_running: [
    429,
    'The server is still reading this file',
    'O servidor ainda está lendo este arquivo',
  ],
  answer_lost: [
    410,
    'The server has no answer to this request. Look at the document before asking again',
    'O servidor não tem resposta para esta solicitação. Confira o documento antes de repeti-la',
  ],
  captured_elsewhere: [
    409,
    'This key was also imported on another device, so that document was not deleted',
    'Esta chave também foi importada em outro aparelho, por isso aquele documento não foi excluído',
  ],
  company_left: [
    404,
    'You no longer belong to this company',
    'Você não faz mais parte desta empresa',
  ],
  storage_failed: [
    507,
    'Not saved: this device is out of space',
    'Não foi salvo: este aparelho está sem espaço',
  ],
};
