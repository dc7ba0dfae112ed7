import { addStrings } from '../../i18n';

addStrings('reading', {
  readDigits: ['Read the digits', 'Ler os números'],
  noPhoto: ['The camera took no photo. Try again', 'A câmera não tirou a foto. Tente de novo'],
  digitsUnread: [
    'No code was read, and the reader of printed digits did not load. Connect and try again, or type the key',
    'Nenhum código foi lido, e o leitor de números impressos não carregou. Conecte-se e tente de novo, ou digite a chave',
  ],
  confirm: {
    title: ['Is this the key?', 'A chave é esta?'],
    digits: [
      'Read from the printed digits. Compare it with the picture before you save.',
      'Lida dos números impressos. Compare com a imagem antes de salvar.',
    ],
    halves: [
      'The two barcodes were not read together, and may be of different coupons. Compare the key with the printed one.',
      'Os dois códigos de barras não foram lidos juntos e podem ser de cupons diferentes. Compare a chave com a impressa.',
    ],
    nearMiss: [
      'This is what was read, and it is not a valid key.',
      'Foi isto que se leu, e não é uma chave válida.',
    ],
    picture: ['The printed key', 'A chave impressa'],
    yes: ['It matches', 'Confere'],
    correct: ['Correct it', 'Corrigir'],
    saved: ['In your documents', 'Consta nos documentos'],
  },
  list: {
    title: ['Pasted list', 'Lista colada'],
    keys_one: ['1 valid key', '1 chave válida'],
    keys_other: ['{{count}} valid keys', '{{count}} chaves válidas'],
    repeats_one: ['1 repeated', '1 repetida'],
    repeats_other: ['{{count}} repeated', '{{count}} repetidas'],
    refused_one: ['1 refused', '1 recusada'],
    refused_other: ['{{count}} refused', '{{count}} recusadas'],
    skipped_one: ['1 line with no key', '1 linha sem chave'],
    skipped_other: ['{{count}} lines with no key', '{{count}} linhas sem chave'],
    line: ['Line {{line}}', 'Linha {{line}}'],
    save: ['Save ({{count}})', 'Salvar ({{count}})'],
  },
  pages: {
    progress: ['Reading page {{page}} of {{count}}', 'Lendo a página {{page}} de {{count}}'],
    blank: ['blank, left out', 'em branco, ficou de fora'],
    slip: ['a bank slip, left out', 'boleto, ficou de fora'],
    other: ['not a document’s form, left out', 'não é a folha de um documento, ficou de fora'],
  },
  more: ['Show {{count}} more', 'Mostrar mais {{count}}'],
});
