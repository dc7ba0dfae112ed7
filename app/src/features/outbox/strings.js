import { addStrings } from '../../i18n';

addStrings('outbox', {
  title: ['Pending queue', 'Fila de envio'],
  empty: ['Nothing is waiting to be sent', 'Nada aguardando envio'],
  emptyHint: [
    'What you do without a connection waits here, and goes by itself when it returns.',
    'O que você fizer sem conexão aguarda aqui e segue sozinho quando ela voltar.',
  ],
  offline: [
    'You are offline. Your work is saved on this device.',
    'Você está sem conexão. Seu trabalho fica salvo neste aparelho.',
  ],
  expired: [
    'Your session has expired. You can keep scanning: your work is sent once you sign in.',
    'Sua sessão expirou. Você pode continuar escaneando: tudo é enviado quando você entrar.',
  ],
  signIn: ['Sign in again', 'Entrar novamente'],
  diskFull: [
    'This device is out of space, so recent changes will not be there offline. Free some space.',
    'Este aparelho está sem espaço, e as mudanças recentes não ficarão disponíveis offline. Libere espaço.',
  ],
  kinds: {
    create_doc: ['Import', 'Importar'],
    consult: ['Consult at authority', 'Consultar na Sefaz'],
    bookmark: ['Bookmark', 'Favoritar'],
    unbookmark: ['Remove bookmark', 'Remover dos favoritos'],
    delete: ['Delete', 'Excluir'],
    restore: ['Undo deletion', 'Desfazer exclusão'],
    210200: ['Confirm operation', 'Confirmação da Operação'],
    210210: ['Aware of operation', 'Ciência da Operação'],
    210220: ['Unknown operation', 'Desconhecimento da Operação'],
    210240: ['Operation not performed', 'Operação não Realizada'],
    610110: ['Service in disagreement', 'Prestação de Serviço em Desacordo'],
  },
  states: {
    queued: ['Queued', 'Na fila'],
    sending: ['Sending', 'Enviando'],
    held: ['On hold', 'Em espera'],
    waiting: ['Waiting for the authority', 'Aguardando a Sefaz'],
    failed: ['Failed', 'Falhou'],
    rejected: ['Rejected', 'Recusado'],
  },
  document: ['{{model}} Nº {{number}}', '{{model}} Nº {{number}}'],
  formerCompany: ['A company that you have left', 'Uma empresa da qual você saiu'],
  heldHint: [
    'Goes after the earlier work on this document.',
    'Segue depois do item anterior deste documento.',
  ],
  nextAttempt: [
    'Attempt {{attempt}} of {{attempts}} at {{time}}.',
    'Tentativa {{attempt}} de {{attempts}} às {{time}}.',
  ],
  gaveUp: ['Stopped after {{attempts}} attempts.', 'Parou após {{attempts}} tentativas.'],
  retryAll: ['Retry all', 'Repetir todos'],
  discard: ['Discard', 'Descartar'],
  discardTitle: ['Discard “{{name}}”?', 'Descartar “{{name}}”?'],
  discardCapture: [
    'The server does not have this document. It will leave this device, with any other work on it, and you would have to scan it again.',
    'O servidor não tem este documento. Ele sai deste aparelho, com os outros itens dele, e será preciso escaneá-lo de novo.',
  ],
  discardOther: [
    'It will not be sent. The document stays.',
    'O item não será enviado. O documento permanece.',
  ],
  discardNeedsServer: [
    'This may have reached the server already. Connect, so that it can be cancelled there.',
    'Este item pode já ter chegado ao servidor. Conecte-se para cancelá-lo lá.',
  ],
  discarded: ['Discarded', 'Descartado'],
  already_sent: [
    'Too late to discard: it was already sent',
    'Tarde para descartar: já foi enviado',
  ],
});
