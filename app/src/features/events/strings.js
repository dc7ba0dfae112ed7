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
    accepted: ['Accepted', 'Aceito'],
    rejected: ['Rejected', 'Rejeitado'],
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
    submit: ['Submit', 'Enviar à Sefaz'],
    discardText: ['Discard the justification?', 'Descartar a justificativa?'],
    keep: ['Keep writing', 'Continuar'],
    discard: ['Discard', 'Descartar'],
    queued: [
      'Queued, not registered yet. It is sent when the connection returns',
      'Na fila, ainda sem registro. Será enviado quando a conexão voltar',
    ],
    registered: ['Registered: {{name}}', 'Registrado: {{name}}'],
  },
  answered: {
    authorized: ['No. {{number}} is authorized', 'Nº {{number}} está autorizado'],
    cancelled: [
      'No. {{number}} was cancelled by its issuer',
      'Nº {{number}} foi cancelado pelo emitente',
    ],
    denied: ['No. {{number}} was denied by the authority', 'Nº {{number}} foi denegado pela Sefaz'],
  },
  waiting: {
    connection: [
      'The consultation is queued until the connection returns.',
      'A consulta está na fila até a conexão voltar.',
    ],
    consult: [
      'The consultation is waiting until {{time}}, to stay within the authority’s limits.',
      'A consulta aguarda até {{time}}, para respeitar os limites da Sefaz.',
    ],
    event: [
      'The event has no answer yet. The next try is waiting until {{time}}.',
      'O evento ainda não teve resposta. A próxima tentativa aguarda até {{time}}.',
    ],
    content: [
      'The download of this NF-e’s content is waiting until {{time}}. It needs nothing from you.',
      'O download do conteúdo desta NF-e aguarda até {{time}}. Você não precisa fazer nada.',
    ],
  },
  lastVerdict: ['Last answer: {{status}}, on {{time}}', 'Última resposta: {{status}}, em {{time}}'],
  timeline: {
    title: ['Timeline', 'Linha do tempo'],
    arrived: ['Arrived', 'Chegada'],
    captured: ['Captured', 'Capturado'],
    authorized: ['Use authorized', 'Uso autorizado'],
    denied: ['Use denied', 'Uso denegado'],
    fromAuthority: ['reported by the authority', 'informado pela Sefaz'],
    protocol: ['Protocol {{protocol}}', 'Protocolo {{protocol}}'],
  },
  prompt: {
    title: ['Certificate needed', 'Certificado necessário'],
    why: [
      'The authority answers only to a company’s A1 certificate (e-CNPJ). You upload it once, for all members.',
      'A Sefaz só responde ao certificado A1 (e-CNPJ) da empresa. Você o envia uma vez, para todos os membros.',
    ],
    open: ['Open certificate settings', 'Abrir ajustes do certificado'],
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
    title: ['Receiving', 'Recebimento'],
    consultAfterCapture: ['Consult after capture', 'Consultar após a captura'],
    consultAfterCaptureHint: [
      'Asks the authority about each new document. No manifestation is sent.',
      'Consulta cada novo documento na Sefaz. Nenhuma manifestação é enviada.',
    ],
    receiveAutomatically: ['Receive documents automatically', 'Receber documentos automaticamente'],
    receiveAutomaticallyHint: [
      'Every hour, brings the NF-e, CT-e and CT-e OS issued to the company, and their cancellations, even if nobody scanned them.',
      'A cada hora, traz as NF-e, CT-e e CT-e OS emitidos para a empresa e seus cancelamentos, mesmo que ninguém os tenha escaneado.',
    ],
    clash: [
      'Only one system can receive a CNPJ’s documents automatically. If your accountant’s software does, leave this off: the authority would block both, and each would miss documents.',
      'Só um sistema pode receber automaticamente os documentos de um CNPJ. Se o do seu contador já recebe, deixe desligado: a Sefaz bloquearia os dois, e ambos perderiam documentos.',
    ],
    stopped: [
      'Automatic receiving was turned off. {{reason}}.',
      'O recebimento automático foi desligado. {{reason}}.',
    ],
  },
});
