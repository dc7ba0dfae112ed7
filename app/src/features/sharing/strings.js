import { addStrings } from '../../i18n';

addStrings('sharing', {
  share: ['Share', 'Compartilhar'],
  print: ['Print', 'Imprimir'],
  save: ['Save to files', 'Salvar arquivo'],
  outcome: {
    saved: ['Saved to the folder that you chose', 'Salvo na pasta escolhida'],
    savedToDownloads: ['Saved to Downloads', 'Salvo em Downloads'],
    tapAgain: [
      'The file is ready. Tap again to share it',
      'O arquivo está pronto. Toque de novo para compartilhar',
    ],
    downloaded: [
      'This browser cannot pass the file on, so it was downloaded',
      'Este navegador não consegue repassar o arquivo, então ele foi baixado',
    ],
  },
  viewer: {
    label: ['PDF of {{name}}', 'PDF de {{name}}'],
    page: ['Page {{page}} of {{pages}}', 'Página {{page}} de {{pages}}'],
    zoomIn: ['Zoom in', 'Ampliar'],
    zoomOut: ['Zoom out', 'Reduzir'],
  },
  notice: {
    summary: [
      'This PDF is only a summary, not the {{form}}.',
      'Este PDF é apenas um resumo, não o {{form}}.',
    ],
    imported: [
      'This PDF is the file that was imported, and its content is not verified. The XML gives the full {{form}}.',
      'Este PDF é o arquivo importado, e seu conteúdo não foi verificado. O XML gera o {{form}} completo.',
    ],
    undrawable: [
      'A field of the XML is too long to fit on the form.',
      'Um campo do XML é longo demais para o formulário.',
    ],
    coming: [
      'It becomes the full form when the authority sends the XML.',
      'Ele passa a ser o documento completo quando a Sefaz enviar o XML.',
    ],
    tooLate: [
      'It is too late for “Aware of operation”; a conclusive manifestation still releases the XML.',
      'O prazo da Ciência da Operação passou; uma manifestação conclusiva ainda libera o XML.',
    ],
  },
  step: {
    consult: ['Consult at authority', 'Consultar na Sefaz'],
    aware: ['Get the XML with “Aware of operation”', 'Obter o XML com a Ciência da Operação'],
    conclude: ['Get the XML with a manifestation', 'Obter o XML com uma manifestação'],
    receive: ['Turn on automatic receiving', 'Ativar a busca automática na Sefaz'],
    import: ['Import the XML', 'Importar o XML'],
  },
  steps: {
    consult: ['Consult {{count, number}} at the authority', 'Consultar {{count, number}} na Sefaz'],
    aware: [
      'Get the XML of {{count, number}} with “Aware of operation”',
      'Obter o XML de {{count, number}} com a Ciência da Operação',
    ],
    conclude: [
      'Get the XML of {{count, number}} with a conclusive manifestation',
      'Obter o XML de {{count, number}} com uma manifestação conclusiva',
    ],
    receive: [
      'Turn on automatic receiving, for {{count, number}} CT-e',
      'Ativar a busca automática na Sefaz, para {{count, number}} CT-e',
    ],
    import: ['Import the XML of {{count, number}}', 'Importar o XML de {{count, number}}'],
    coming: [
      'Waiting for the authority to send the XML of {{count, number}}.',
      'Aguardando a Sefaz enviar o XML de {{count, number}}.',
    ],
    consulting: [
      'The consultation was requested. These counts follow the answers.',
      'A consulta foi solicitada. As contagens acompanham as respostas.',
    ],
  },
  tally: {
    count_one: ['{{count}} document', '{{count}} documento'],
    count_other: ['{{count, number}} documents', '{{count, number}} documentos'],
    full_one: ['{{count}} full form', '{{count}} PDF completo'],
    full_other: ['{{count, number}} full forms', '{{count, number}} PDFs completos'],
    imported_one: [
      '{{count}} imported PDF, not verified',
      '{{count}} PDF importado, não verificado',
    ],
    imported_other: [
      '{{count, number}} imported PDFs, not verified',
      '{{count, number}} PDFs importados, não verificados',
    ],
    summary_one: ['{{count}} summary, not the full form', '{{count}} resumo, sem o PDF completo'],
    summary_other: [
      '{{count, number}} summaries, not the full form',
      '{{count, number}} resumos, sem o PDF completo',
    ],
    noPdf: ['{{count, number}} without PDF', '{{count, number}} sem PDF'],
    xml: ['{{count, number}} with XML', '{{count, number}} com XML'],
    noXml: ['{{count, number}} without XML', '{{count, number}} sem XML'],
    leftOut: [
      'The total leaves out {{count, number}}: cancelled, denied, flagged, deleted or not a purchase.',
      'O total não inclui {{count, number}}: cancelados, denegados, com alerta, excluídos ou que não são compra.',
    ],
    unpriced: [
      'The value of {{count, number}} is not known yet.',
      'O valor de {{count, number}} ainda não é conhecido.',
    ],
  },
  gets: {
    imported: ['The imported PDF, not verified', 'O PDF importado, não verificado'],
    summary: ['Only a summary', 'Apenas um resumo'],
    noPdf: ['No PDF', 'Sem PDF'],
    noXml: ['No XML', 'Sem XML'],
  },
  why: {
    no_xml: ['the company has no XML', 'a empresa não tem o XML'],
    xml_undrawable: ['its XML does not fit on the form', 'o XML não cabe no formulário'],
    not_consulted: ['not consulted yet', 'ainda sem consulta'],
    consult_failed: ['the consultation failed', 'a consulta falhou'],
    not_found: ['the authority does not know this key', 'a Sefaz não conhece esta chave'],
    denied: ['the authority denied it', 'uso denegado pela Sefaz'],
    unsent: ['it has not reached the server yet', 'ainda não chegou ao servidor'],
    deleted: ['it was deleted', 'o documento foi excluído'],
  },
  several: {
    title_one: ['Share {{count}} document', 'Compartilhar {{count}} documento'],
    title_other: ['Share {{count}} documents', 'Compartilhar {{count}} documentos'],
    pdf: ['One PDF', 'Um só PDF'],
    pdfHint: ['Their PDFs in order, with no XML', 'Os PDFs em ordem, sem os XMLs'],
    zip: ['ZIP for accounting', 'ZIP para a contabilidade'],
    zipHint: ['PDFs, XMLs and a spreadsheet index', 'PDFs, XMLs e uma planilha de índice'],
    working: ['Putting the file together', 'Montando o arquivo'],
    nothing: [
      'None of these documents has such a file to share yet.',
      'Nenhum destes documentos tem esse arquivo para compartilhar ainda.',
    ],
    stale: [
      'One of these documents changed after the file was put together. Check them and choose again.',
      'Um destes documentos mudou depois que o arquivo foi montado. Confira e escolha de novo.',
    ],
    attention: ['Incomplete or flagged', 'Incompletos ou com alerta'],
    more: ['And {{count, number}} more', 'E mais {{count, number}}'],
  },
  contents: {
    all: ['PDFs and XML', 'PDFs e XMLs'],
    xml: ['XML only', 'Somente XML'],
    pdf: ['PDFs only', 'Somente PDFs'],
  },
  export: {
    title: ['Export for accounting', 'Exportar para a contabilidade'],
    list: ['Export this list', 'Exportar esta lista'],
    intro: [
      'One ZIP with the PDFs, the XMLs, their events and a spreadsheet index of {{company}}. Documents count in the month in which they were issued.',
      'Um ZIP com os PDFs, os XMLs, seus eventos e uma planilha de índice de {{company}}. Os documentos contam no mês em que foram emitidos.',
    ],
    changes: ['New or changed', 'Novos ou alterados'],
    last: [
      'What has not gone out as it stands today. Last export: {{last}}',
      'O que ainda não saiu como está hoje. Última exportação: {{last}}',
    ],
    everything: ['Everything', 'Tudo'],
    everythingHint: [
      'Every month and every imported file, of deleted documents too',
      'Todos os meses e todos os arquivos importados, inclusive de documentos excluídos',
    ],
    contents: ['Files', 'Arquivos'],
    unsent: [
      'Work that is still under Pending is not in the export.',
      'O que ainda está na fila de envio não entra na exportação.',
    ],
    start: ['Export', 'Exportar'],
    startAnyway: ['Export as it is', 'Exportar assim mesmo'],
    working: [
      '{{done, number}} of {{count, number}} exported',
      '{{done, number}} de {{count, number}} exportados',
    ],
    inBrowser: [
      'The browser is downloading the file, and goes on if you close this.',
      'O navegador está baixando o arquivo e continua se você fechar esta janela.',
    ],
    finished: [
      'Sent to your browser’s downloads: {{name}}',
      'Enviado aos downloads do navegador: {{name}}',
    ],
    stale: [
      'A document of this company was cancelled or flagged after the file was made. Export again.',
      'Um documento desta empresa foi cancelado ou recebeu um alerta depois que o arquivo foi gerado. Exporte de novo.',
    ],
  },
  links: {
    title: ['Links to the PDF', 'Links para o PDF'],
    none: ['No link is live.', 'Nenhum link ativo.'],
    offline: ['Links need a connection.', 'Os links precisam de conexão.'],
    unknown: ['The live links could not be loaded.', 'Não foi possível carregar os links ativos.'],
    period: ['Made {{from}}, ends {{until}}', 'Criado em {{from}}, expira em {{until}}'],
    revoke: ['Revoke', 'Revogar'],
    create: ['Share a link', 'Compartilhar um link'],
    intro: [
      'Anyone who has the link opens this PDF with no account, as it stands on that day: a later cancellation shows.',
      'Quem tiver o link abre este PDF sem conta, como ele estiver no dia: um cancelamento posterior aparece.',
    ],
    summary: [
      'The link shows the summary until the XML arrives, and then the full form.',
      'O link mostra o resumo até o XML chegar e, depois, o documento completo.',
    ],
    reach: {
      computer: [
        'This server has no address that others can reach, so the link opens only on the computer that runs it. Whoever hosts it can set PUBLIC_URL.',
        'Este servidor não tem um endereço que outras pessoas alcancem: o link só abre no computador em que ele roda. Quem o hospeda pode definir PUBLIC_URL.',
      ],
      network: [
        'This server has no public address, so the link opens only inside its own network. Whoever hosts it can set PUBLIC_URL.',
        'Este servidor não tem endereço público: o link só abre dentro da rede dele. Quem o hospeda pode definir PUBLIC_URL.',
      ],
    },
    lasts: ['Valid for', 'Validade'],
    days_one: ['{{count}} day', '{{count}} dia'],
    days_other: ['{{count}} days', '{{count}} dias'],
    confirm: ['Create link', 'Criar link'],
    once: [
      'Valid until {{until}}. This address is not shown again.',
      'Válido até {{until}}. Este endereço não será exibido de novo.',
    ],
    copy: ['Copy link', 'Copiar link'],
    copied: ['Link copied', 'Link copiado'],
    send: ['Send link', 'Enviar link'],
  },
});
