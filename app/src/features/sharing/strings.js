import { addStrings } from '../../i18n';

addStrings('sharing', {
  share: ['Share', 'Compartilhar'],
  print: ['Print', 'Imprimir'],
  save: ['Save to files', 'Salvar arquivo'],
  outcome: {
    saved: ['Saved to the folder that you chose', 'Salvo na pasta escolhida'],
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
  several: {
    title_one: ['Share {{count}} document', 'Compartilhar {{count}} documento'],
    title_other: ['Share {{count}} documents', 'Compartilhar {{count}} documentos'],
    pdf: ['One PDF', 'Um só PDF'],
    pdfHint: ['Every document, in order', 'Todos os documentos, em ordem'],
    zip: ['ZIP for accounting', 'ZIP para a contabilidade'],
    zipHint: ['PDFs, XMLs and a spreadsheet index', 'PDFs, XMLs e uma planilha de índice'],
    working: ['Putting the file together', 'Montando o arquivo'],
    included: ['{{included}} of {{count}} included', '{{included}} de {{count}} incluídos'],
    nothing: [
      'None of these documents has a file to share yet.',
      'Nenhum destes documentos tem arquivo para compartilhar ainda.',
    ],
    leftOut: ['Left out', 'Ficaram de fora'],
  },
  export: {
    title: ['Export for accounting', 'Exportar para a contabilidade'],
    intro: [
      'One ZIP with the PDFs, the XMLs, their events and a spreadsheet index of {{company}}. Documents count in the month in which they were issued.',
      'Um ZIP com os PDFs, os XMLs, seus eventos e uma planilha de índice de {{company}}. Os documentos contam no mês em que foram emitidos.',
    ],
    everything: ['Everything', 'Tudo'],
    everythingHint: [
      'Every month, and the XMLs of deleted documents',
      'Todos os meses e os XMLs de documentos excluídos',
    ],
    withoutXml: ['{{count, number}} without XML', '{{count, number}} sem XML'],
    unsent: [
      'Work that is still under Pending is not in the export.',
      'O que ainda está em Pendências não entra na exportação.',
    ],
    working: ['Downloading: {{megabytes}} MB', 'Baixando: {{megabytes}} MB'],
    started: ['The download has started: {{name}}', 'O download começou: {{name}}'],
  },
});
