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
  failing: [
    'The server is failing (error {{status}}). Your work is saved on this device.',
    'O servidor está com falha (erro {{status}}). Seu trabalho fica salvo neste aparelho.',
  ],
  failingBecause: [
    'The server is failing, and your work is saved on this device. {{cause}}',
    'O servidor está com falha, e seu trabalho fica salvo neste aparelho. {{cause}}',
  ],
  trying: ['Trying…', 'Tentando…'],
  notLoaded: ['The documents have not loaded', 'Os documentos não foram carregados'],
  notLoadedHint: [
    'This device has not received this company’s documents yet. You can scan meanwhile.',
    'Este aparelho ainda não recebeu os documentos desta empresa. Enquanto isso, você pode ler documentos.',
  ],
  gone: ['This document is not in this company', 'Este documento não está nesta empresa'],
  goneHint: [
    'It may have been deleted, or belong to another company.',
    'Ele pode ter sido excluído ou ser de outra empresa.',
  ],
  expired: [
    'Your session has expired. You can keep scanning: your work is sent once you sign in.',
    'Sua sessão expirou. Você pode continuar lendo documentos: tudo é enviado quando você entrar.',
  ],
  signIn: ['Sign in again', 'Entrar de novo'],
  diskFull: [
    'This device is out of space, so recent changes will not be there offline. Free some space.',
    'Este aparelho está sem espaço, e as mudanças recentes não ficarão disponíveis sem conexão. Libere espaço.',
  ],
  kinds: {
    create_doc: ['Import', 'Importar'],
    file: ['Import file', 'Importar arquivo'],
    consult: ['Consult at authority', 'Consultar na Sefaz'],
    bookmark: ['Bookmark', 'Favoritar'],
    unbookmark: ['Remove bookmark', 'Desfavoritar'],
    delete: ['Delete', 'Excluir'],
    restore: ['Restore', 'Restaurar'],
    arrival: ['Mark as arrived', 'Registrar chegada'],
    undo_arrival: ['Undo the arrival', 'Desfazer chegada'],
    check: ['Check of the goods', 'Conferência de mercadorias'],
    photo: ['Photo of the goods', 'Foto da mercadoria'],
    move: ['Move to another branch', 'Mover para outra filial'],
    210200: ['Confirm operation', 'Confirmação da Operação'],
    210210: ['Aware of operation', 'Ciência da Operação'],
    210220: ['Unknown operation', 'Desconhecimento da Operação'],
    210240: ['Operation not performed', 'Operação não Realizada'],
    610110: ['Service provided in disagreement', 'Prestação do Serviço em Desacordo'],
  },
  states: {
    queued: ['Queued', 'Na fila'],
    sending: ['Sending', 'Enviando'],
    held: ['On hold', 'Em espera'],
    waiting: ['Waiting for the authority', 'Aguardando a Sefaz'],
    failed: ['Failed', 'Com falha'],
    rejected: ['Rejected', 'Recusado'],
    reading: ['Reading', 'Lendo'],
    discarding: ['Cancelling', 'Descartando'],
    refused: ['Did not succeed', 'Sem sucesso'],
    too_late: ['Already sent', 'Já enviado'],
    done: ['Needs a look', 'A revisar'],
  },
  formerCompany: ['A company that you have left', 'Uma empresa da qual você saiu'],
  documents_one: ['1 document', '1 documento'],
  documents_other: ['{{count}} documents', '{{count}} documentos'],
  pages_one: ['Page {{pages}}', 'Página {{pages}}'],
  pages_other: ['Pages {{pages}}', 'Páginas {{pages}}'],
  toConfirm: [
    'No code could be read. Check the printed key',
    'Nenhum código foi lido. Confira a chave impressa',
  ],
  more: ['and {{count}} more', 'e mais {{count}}'],
  hints: {
    held: [
      'Goes after the earlier work on this document.',
      'Segue depois do item anterior deste documento.',
    ],
    queued: [
      'Attempt {{attempt}} of {{attempts}} at {{time}}.',
      'Tentativa {{attempt}} de {{attempts}} às {{time}}.',
    ],
    failed: ['Stopped after {{attempts}} attempts.', 'Parou após {{attempts}} tentativas.'],
    discarding: [
      'It will not be sent again. An earlier attempt may have reached the server, which will be asked to cancel it.',
      'Não será mais enviado. Uma tentativa anterior pode ter chegado ao servidor, e pediremos que ele a descarte.',
    ],
    too_late: [
      'You discarded this, but the server had already received it, and it was not undone.',
      'Você descartou este item, mas o servidor já o tinha recebido, e ele não foi desfeito.',
    ],
    done: [
      'Imported: {{saved}}. Refused: {{failed}}.',
      'Importados: {{saved}}. Recusados: {{failed}}.',
    ],
  },
  problem: {
    queued: [
      '“{{name}}” has not gone through, and will be tried again. {{reason}}',
      '“{{name}}” ainda não foi enviado, e haverá nova tentativa. {{reason}}',
    ],
    failed: [
      '“{{name}}” failed after several attempts. {{reason}}',
      '“{{name}}” falhou após várias tentativas. {{reason}}',
    ],
    rejected: ['“{{name}}” was refused. {{reason}}', '“{{name}}” foi recusado. {{reason}}'],
    refused: ['“{{name}}” did not succeed. {{reason}}', '“{{name}}” não deu certo. {{reason}}'],
    discarding: [
      '“{{name}}” may have reached the server, and is not cancelled yet. {{reason}}',
      '“{{name}}” pode ter chegado ao servidor, e ainda não foi descartado. {{reason}}',
    ],
    too_late: [
      '“{{name}}” was discarded too late: the server had already received it.',
      '“{{name}}” foi descartado tarde demais: o servidor já o tinha recebido.',
    ],
  },
  see: ['See in Pending', 'Ver na fila de envio'],
  showFile: ['Details', 'Detalhes'],
  retryAll: ['Retry all', 'Tentar todos de novo'],
  dismiss: ['Dismiss', 'Dispensar'],
  dismissAll: ['Dismiss all notices', 'Dispensar os avisos'],
  discard: ['Discard', 'Descartar'],
  discardTitle: ['Discard “{{name}}”?', 'Descartar “{{name}}”?'],
  ifDiscarded: {
    arrival: ['This arrival will not be recorded.', 'Esta chegada não será registrada.'],
    undo_arrival: ['The arrival stays recorded.', 'A chegada continua registrada.'],
    check: [
      'This part of the check is lost. The rest stays.',
      'Esta parte da conferência se perde. O restante é mantido.',
    ],
    photo: [
      'The remark stays, and its report will lack this photo.',
      'A ressalva é mantida, e o relatório sai sem esta foto.',
    ],
    move: ['The document stays in this company.', 'O documento continua nesta empresa.'],
    capture: [
      'This key will not be imported, and your later work on it is discarded too. You would have to scan it again.',
      'Esta chave não será importada, e o que você fez depois com ela também é descartado. Será preciso lê-la de novo.',
    ],
    file: [
      'This file will not be imported, and its copy on this device is erased.',
      'Este arquivo não será importado, e a cópia dele neste aparelho é apagada.',
    ],
    bookmark: ['The bookmark stays as it was.', 'O favorito fica como estava.'],
    delete: ['The document will not be deleted.', 'O documento não será excluído.'],
    restore: [
      'The deletion will not be undone: the document stays deleted.',
      'A exclusão não será desfeita: o documento continua excluído.',
    ],
    consult: ['The authority will not be asked.', 'A Sefaz não será consultada.'],
    event: ['It will not be sent to the authority.', 'O evento não será enviado à Sefaz.'],
  },
  mayHaveArrived: [
    'The server may have it already. It will be asked to cancel it, and you will be told if it is too late.',
    'O servidor pode já ter recebido este item. Pediremos que ele o descarte, e avisaremos se for tarde demais.',
  ],
  told: {
    discarded: ['Discarded', 'Descartado'],
    discarding: [
      'It will not be sent again. The server has yet to confirm that it is cancelled',
      'Não será mais enviado. Falta o servidor confirmar o descarte',
    ],
    too_late: ['Too late to discard: it was already sent', 'Tarde para descartar: já foi enviado'],
  },
  stranded: {
    title: ['Captures that were not sent', 'Capturas não enviadas'],
    message_one: [
      '1 capture is for a company that you no longer belong to. Save it, and hand it to someone who does.',
      '1 captura é de uma empresa da qual você não faz mais parte. Salve-a e entregue a alguém da empresa.',
    ],
    message_other: [
      '{{count}} captures are for a company that you no longer belong to. Save them, and hand them to someone who does.',
      '{{count}} capturas são de uma empresa da qual você não faz mais parte. Salve-as e entregue a alguém da empresa.',
    ],
    save: ['Save keys and files', 'Salvar chaves e arquivos'],
    fileName: ['unsent-captures', 'capturas-nao-enviadas'],
    discardTitle: ['Discard these captures?', 'Descartar estas capturas?'],
    discardHint: [
      'They are erased from this device, with your other unsent work for that company.',
      'Elas são apagadas deste aparelho, junto com seus outros itens não enviados dessa empresa.',
    ],
  },
});
