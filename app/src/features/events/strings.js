import { addStrings } from '../../i18n';

addStrings('events', {
  names: {
    210200: ['Confirm operation', 'Confirmação da Operação'],
    210210: ['Aware of operation', 'Ciência da Operação'],
    210220: ['Unknown operation', 'Desconhecimento da Operação'],
    210240: ['Operation not performed', 'Operação não Realizada'],
    610110: ['Service provided in disagreement', 'Prestação do Serviço em Desacordo'],
    610111: ['Disagreement withdrawn', 'Cancelamento do Desacordo'],
    110110: ['Correction letter', 'Carta de Correção'],
    110111: ['Cancellation', 'Cancelamento'],
    110112: ['Cancellation by replacement', 'Cancelamento por Substituição'],
    110140: ['Contingency notice (EPEC)', 'Emissão em Contingência (EPEC)'],
    110180: ['Proof of delivery', 'Comprovante de Entrega'],
    other: ['Event {{code}}', 'Evento {{code}}'],
  },
  consequences: {
    210200: [
      'It took place as described. Final: the issuer can no longer cancel. Releases the XML.',
      'Ocorreu como descrito. É definitiva: o emitente não poderá mais cancelar. Libera o XML.',
    ],
    210210: [
      'Releases the XML, and commits the company to one of the final answers later.',
      'Libera o XML e obriga a empresa a uma manifestação conclusiva depois.',
    ],
    210220: [
      'The company did not order this. Final, and the XML is not released.',
      'A empresa não reconhece a operação. É definitiva e não libera o XML.',
    ],
    210240: [
      'It was agreed but did not take place, as with refused goods. Final.',
      'Foi combinada, mas não ocorreu, como na recusa da mercadoria. É definitiva.',
    ],
    610110: [
      'Declares that the freight was not provided as this document describes. Only the company that contracted it (the tomador) can do so.',
      'Declara que o transporte não foi prestado como descrito no documento. Só o tomador do serviço pode fazê-lo.',
    ],
  },
  deadline: {
    days: ['Up to {{days}} days from authorization.', 'Até {{days}} dias após a autorização.'],
    until: ['Until {{date}}.', 'Até {{date}}.'],
    passed: [
      'The deadline was {{date}}, so it may be refused.',
      'O prazo foi até {{date}}; pode haver rejeição.',
    ],
  },
  states: {
    queued: ['Queued', 'Na fila'],
    sending: ['Sending', 'Enviando'],
    accepted: ['Accepted', 'Registrado'],
    rejected: ['Rejected', 'Rejeitado'],
    unknown: ['Outcome unknown', 'Resultado desconhecido'],
    unlinked: ['Not linked', 'Não vinculado'],
    elsewhere: ['Already registered elsewhere', 'Já registrado por outro sistema'],
    unsent: ['Not sent', 'Não enviado'],
    imported: ['From a file', 'De um arquivo'],
  },
  sheet: {
    manifest: ['Manifest', 'Manifestação do destinatário'],
    disagree: ['Disagreement', 'Serviço em desacordo'],
    legalAct: [
      'This is a legal declaration, signed with the company’s certificate. It cannot be undone here.',
      'Esta é uma declaração legal, assinada com o certificado da empresa. Não pode ser desfeita por aqui.',
    ],
    nothing: [
      'There is no event left to register on these documents.',
      'Não há mais eventos a registrar nestes documentos.',
    ],
    justification: ['Justification', 'Justificativa'],
    count: [
      '{{length}}/{{max}} · at least {{min}} characters',
      '{{length}}/{{max}} · mínimo de {{min}} caracteres',
    ],
    eligible: [
      'Applies to {{eligible}} of the {{total}} selected documents.',
      'Vale para {{eligible}} dos {{total}} documentos selecionados.',
    ],
    sentAs: [
      'Sefaz takes plain text only. It is sent as: {{sent}}',
      'A Sefaz só aceita texto simples. Será enviado: {{sent}}',
    ],
    submit: ['Submit', 'Enviar à Sefaz'],
    discardText: ['Discard the justification?', 'Descartar a justificativa?'],
    keep: ['Keep writing', 'Continuar escrevendo'],
    discard: ['Discard', 'Descartar'],
    queued: [
      'Queued, not registered yet. It is sent when the connection returns',
      'Na fila, ainda sem registro. Será enviado quando a conexão voltar',
    ],
    registered: ['Registered: {{name}}', 'Registrado: {{name}}'],
  },
  answered: {
    authorized: ['No. {{number}} is authorized', 'Nº {{number}}: {{status}}'],
    cancelled: [
      'No. {{number}} was cancelled by its issuer',
      'Nº {{number}}: {{status}} pelo emitente',
    ],
    denied: ['No. {{number}} was denied by the authority', 'Nº {{number}}: {{status}} pela Sefaz'],
  },
  waiting: {
    connection: [
      'The consultation is queued until the connection returns.',
      'A consulta está na fila até a conexão voltar.',
    ],
    at: ['{{time}}', 'às {{time}}'],
    on: ['{{time}}', 'em {{time}}'],
    consult: [
      'The consultation is waiting until {{when}}, to stay within the authority’s limits.',
      'Limite da Sefaz: nova consulta {{when}}.',
    ],
    event: [
      'The event has no answer yet. The next try is waiting until {{when}}.',
      'O evento ainda não teve resposta. Nova tentativa {{when}}.',
    ],
    summary: [
      'The download of this NF-e’s content is waiting until {{when}}. It needs nothing from you.',
      'Limite da Sefaz: nova tentativa {{when}}.',
    ],
    xml: [
      'The XML has not come yet. The next try is waiting until {{when}}, and needs nothing from you.',
      'O XML ainda não chegou. Nova tentativa {{when}}; você não precisa fazer nada.',
    ],
  },
  notServed: {
    too_old: [
      'Sefaz serves an NF-e’s XML for 90 days, and this one is older. Ask its issuer for the file, and import it.',
      'A Sefaz fornece o XML por 90 dias, e esta NF-e é mais antiga. Peça o arquivo ao emitente e importe-o.',
    ],
    own_issue: [
      'The company issued this NF-e, and Sefaz serves no XML to its issuer. Import it from your invoicing system.',
      'Esta NF-e foi emitida pela própria empresa, e a Sefaz não fornece o XML ao emitente. Importe-o do seu sistema emissor.',
    ],
  },
  lastVerdict: ['Last answer: {{status}}, on {{time}}', 'Última resposta: {{status}}, em {{time}}'],
  timeline: {
    title: ['Timeline', 'Histórico'],
    arrived: ['Arrived', 'Chegada'],
    captured: ['Captured', 'Capturado'],
    authorized: ['Use authorized', 'Uso autorizado'],
    denied: ['Use denied', 'Uso denegado'],
    fromAuthority: ['reported by the authority', 'informado pela Sefaz'],
    order: ['by the standing order', 'por ciência automática'],
    orderOf: [
      'by the standing order of {{email}}',
      'por ciência automática, ativada por {{email}}',
    ],
    protocol: ['Protocol {{protocol}}', 'Protocolo {{protocol}}'],
  },
  prompt: {
    title: ['Certificate needed', 'Certificado necessário'],
    why: [
      'The authority answers only to a company’s A1 certificate (e-CNPJ). You upload it once, for all members.',
      'A Sefaz só responde ao certificado A1 (e-CNPJ) da empresa. Você o envia uma vez, para todos os usuários.',
    ],
    open: ['Open certificate settings', 'Abrir configurações do certificado'],
  },
  certificate: {
    title: ['Digital certificate', 'Certificado digital'],
    current: ['In use', 'Em uso'],
    validUntil: ['Valid until', 'Válido até'],
    none: [
      'No certificate yet. Consultations and events need the company’s A1 certificate (e-CNPJ).',
      'Nenhum certificado ainda. Consultas e eventos exigem o certificado A1 (e-CNPJ) da empresa.',
    ],
    expiresSoon_zero: [
      'The certificate expires today. Upload its renewal.',
      'O certificado vence hoje. Envie a renovação.',
    ],
    expiresSoon_one: [
      'The certificate expires tomorrow. Upload its renewal.',
      'O certificado vence amanhã. Envie a renovação.',
    ],
    expiresSoon_other: [
      'The certificate expires in {{count}} days. Renew it before then.',
      'O certificado vence em {{count}} dias. Renove-o antes disso.',
    ],
    askAdmin: [
      'Only an administrator of the company can upload the certificate.',
      'Só um administrador da empresa pode enviar o certificado.',
    ],
    choose: ['Choose the certificate file', 'Escolher o arquivo do certificado'],
    chooseHint: [
      'A .pfx or .p12 file. A token or card (A3) cannot be uploaded.',
      'Um arquivo .pfx ou .p12. Token ou cartão (A3) não pode ser enviado.',
    ],
    chooseAnother: ['Choose another file', 'Escolher outro arquivo'],
    password: ['Certificate password', 'Senha do certificado'],
    upload: ['Upload certificate', 'Enviar certificado'],
    privacy: [
      'The file and its password are stored encrypted on the server, and never on this device.',
      'O arquivo e a senha ficam criptografados no servidor, nunca neste aparelho.',
    ],
    useTest: ['Use a test certificate', 'Usar um certificado de teste'],
    saved: ['Certificate saved', 'Certificado salvo'],
  },
  receiving: {
    title: ['Receiving', 'Busca automática na Sefaz'],
    consultAfterCapture: ['Consult after capture', 'Consultar após a captura'],
    consultAfterCaptureHint: [
      'Asks the authority about each new document. No manifestation is sent.',
      'Consulta cada novo documento na Sefaz. Nenhuma manifestação é enviada.',
    ],
    receiveAutomatically: ['Receive documents automatically', 'Busca automática na Sefaz'],
    receiveAutomaticallyHint: [
      'Every hour, brings the NF-e, CT-e and CT-e OS issued to the company, and their cancellations, even if nobody scanned them.',
      'A cada hora, traz as NF-e, CT-e e CT-e OS emitidos para a empresa e seus cancelamentos, mesmo que ninguém os tenha lido.',
    ],
    clash: [
      'Only one system can receive a CNPJ’s documents automatically. If your accountant’s software does, leave this off: the authority would block both, and each would miss documents.',
      'Só um sistema pode buscar automaticamente os documentos de um CNPJ. Se o do seu contador já busca, deixe desativada: a Sefaz bloquearia os dois, e ambos perderiam documentos.',
    ],
    awareAutomatically: ['Register awareness automatically', 'Ciência da Operação automática'],
    awareAutomaticallyHint: [
      'Declares “Aware of operation” on each NF-e that is received, so that its XML comes by itself. Each then needs a final manifestation.',
      'Registra a ciência de cada NF-e encontrada, para que o XML chegue sozinho. Cada uma passa a exigir manifestação conclusiva.',
    ],
    order: [
      '“Aware of operation” will be registered for {{company}} on every NF-e that automatic receiving brings, including those it has brought that are still within their 10 days. Each event names this order, and you, as its author.',
      'A Ciência da Operação será registrada em nome de {{company}} em toda NF-e que a busca automática trouxer, inclusive nas já trazidas que ainda estão no prazo de 10 dias. Cada evento indica esta ordem, e você, como autor.',
    ],
    duty: [
      'Awareness is a legal act and cannot be undone. It commits the company to confirm, disown or declare not performed each of those notes within 90 days of its authorization.',
      'A ciência é um ato legal e não pode ser desfeita. Ela obriga a empresa a confirmar, desconhecer ou declarar não realizada cada uma dessas notas em até 90 dias da autorização.',
    ],
    giveOrder: ['Turn on', 'Ativar'],
    mail: ['Notices by email', 'Avisos por e-mail'],
    mailHint: [
      'Each is sent once, to the administrators who have confirmed their address.',
      'Cada aviso é enviado uma vez, aos administradores que confirmaram o e-mail.',
    ],
    mailCancellations: ['Cancellations', 'Cancelamentos'],
    mailCancellationsHint: [
      'When a document that arrived or was confirmed is cancelled.',
      'Quando um documento que já chegou ou foi confirmado é cancelado.',
    ],
    mailFeedDown: ['Automatic receiving is down', 'Falha na busca automática'],
    mailFeedDownHint: [
      'When it has failed for a day, or had to stop.',
      'Quando ela falha por um dia ou precisa ser interrompida.',
    ],
    mailCertificateExpiry: ['Certificate expiry', 'Vencimento do certificado'],
    mailCertificateExpiryHint: ['30 and 7 days before.', '30 e 7 dias antes.'],
  },
  feed: {
    turnedOff: [
      'Automatic receiving was turned off. {{reason}}.',
      'A busca automática foi desativada. {{reason}}.',
    ],
    partlyStopped: [
      'Part of automatic receiving has stopped, so documents since {{time}} may be missing. {{reason}}.',
      'Parte da busca automática foi interrompida: podem faltar documentos desde {{time}}. {{reason}}.',
    ],
    down: [
      'Automatic receiving has been failing since {{time}}, so documents and cancellations may be missing. {{reason}}.',
      'A busca automática falha desde {{time}}: podem faltar documentos e cancelamentos. {{reason}}.',
    ],
    shortfall_one: [
      '1 item from Sefaz is missing or unreadable',
      '1 item da Sefaz em falta ou ilegível',
    ],
    shortfall_other: [
      '{{count}} items from Sefaz are missing or unreadable',
      '{{count}} itens da Sefaz em falta ou ilegíveis',
    ],
    open: ['See what happened', 'Ver o que houve'],
    resume: ['Resume', 'Retomar'],
    leaveOff: ['Leave it off', 'Deixar desativada'],
    readAt: ['Sefaz last read {{time}}', 'Última busca na Sefaz: {{time}}'],
    readAtSome: [
      'Sefaz last read {{time}} ({{read}} of {{total}} branches)',
      'Última busca na Sefaz: {{time}} ({{read}} de {{total}} filiais)',
    ],
    family: ['Receiving {{name}}', 'Busca de {{name}}'],
    lastRead: ['Last good read', 'Última busca concluída'],
    never: ['None yet', 'Nenhuma ainda'],
    nextRead: ['Next read', 'Próxima busca'],
    stoppedAt: ['Stopped', 'Interrompida em'],
    failures: ['Failures in a row', 'Falhas seguidas'],
    gaps: ['Gaps', 'Lacunas'],
    gapsHint: [
      'Sefaz gave these items to another reader, or its reply was lost. Each is a document or an event.',
      'A Sefaz entregou estes itens a outro sistema, ou a resposta se perdeu. Cada um é um documento ou evento.',
    ],
    gap_one: ['{{name}} · 1 item, NSU {{fromNsu}}', '{{name}} · 1 item, NSU {{fromNsu}}'],
    gap_other: [
      '{{name}} · {{count}} items, NSU {{fromNsu}} to {{toNsu}}',
      '{{name}} · {{count}} itens, NSU {{fromNsu}} a {{toNsu}}',
    ],
    fetching: [
      'Found {{time}}. Being fetched, up to 12 an hour.',
      'Detectada em {{time}}. Em recuperação, até 12 por hora.',
    ],
    refused: [
      'Sefaz answered: {{message}}. We will ask again.',
      'A Sefaz respondeu: {{message}}. Haverá nova tentativa.',
    ],
    expired: [
      'Found {{time}}. Sefaz no longer serves these. Ask whoever else reads this CNPJ for their XML.',
      'Detectada em {{time}}. A Sefaz não fornece mais estes itens. Peça os XMLs a quem também busca este CNPJ.',
    ],
    unreadable: ['Items that could not be read', 'Itens que não puderam ser lidos'],
    unreadableHint: [
      'Sefaz sent these, but they are damaged or of a kind that is not handled here. They are kept as they came.',
      'A Sefaz enviou estes itens, mas estão danificados ou são de um tipo não tratado aqui. Ficam guardados como vieram.',
    ],
    saved: ['File saved', 'Arquivo salvo'],
  },
  connection: {
    test: ['Test the connection', 'Testar a conexão'],
    hint: [
      'Tries each Sefaz service that the company needs. Nothing is consulted, declared or received.',
      'Testa cada serviço da Sefaz de que a empresa precisa. Nada é consultado, manifestado nem baixado.',
    ],
    passed: ['All {{total}} services answered.', 'Os {{total}} serviços responderam.'],
    failed: [
      '{{failed}} of {{total}} services failed.',
      'Falha em {{failed}} de {{total}} serviços.',
    ],
    answered: ['Answered', 'Respondeu'],
    consult: ['{{name}} consultation · {{authorizer}}', 'Consulta de {{name}} · {{authorizer}}'],
    event: ['{{name}} events · {{authorizer}}', 'Eventos de {{name}} · {{authorizer}}'],
    distribution: [
      '{{name}} distribution · {{authorizer}}',
      'Distribuição de {{name}} · {{authorizer}}',
    ],
    problems: {
      network: [
        'No route: the server cannot reach this address. Check its DNS and firewall.',
        'Sem rota: o servidor não alcança este endereço. Verifique o DNS e o firewall.',
      ],
      trust: [
        'Trust: the server does not trust this site’s certificate. Check AUTHORITY_CA_FILE.',
        'Confiança: o servidor não reconhece o certificado deste site. Verifique AUTHORITY_CA_FILE.',
      ],
      handshake: [
        'Handshake: the secure connection could not be set up.',
        'Handshake: não foi possível estabelecer a conexão segura.',
      ],
      certificate: [
        'Certificate refused. If every service says so, replace it.',
        'Certificado recusado. Se todos os serviços disserem isso, troque-o.',
      ],
      timeout: [
        'Time-out: no answer in 10 seconds.',
        'Tempo esgotado: sem resposta em 10 segundos.',
      ],
      dropped: [
        'The connection was cut before an answer. Some services refuse a certificate this way.',
        'A conexão caiu antes da resposta. Alguns serviços recusam o certificado assim.',
      ],
      http: ['The site answered with an error.', 'O site respondeu com um erro.'],
      reply: ['The answer is not one of Sefaz’s.', 'A resposta não é da Sefaz.'],
      outage: [
        'Sefaz reports that the service is down.',
        'A Sefaz informa que o serviço está fora do ar.',
      ],
      blocked: [
        'Sefaz has blocked this CNPJ here for up to an hour.',
        'A Sefaz bloqueou este CNPJ neste serviço por até uma hora.',
      ],
    },
  },
});
