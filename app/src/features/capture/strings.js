import { addStrings } from '../../i18n';

addStrings('capture', {
  import: ['Import', 'Importar'],
  camera: {
    name: ['Camera', 'Câmera'],
    hint: ['Scan a barcode or QR code', 'Leia um código de barras ou QR code'],
    title: ['Scan', 'Ler código'],
    aim: ['Point at the barcode or QR code', 'Aponte para o código de barras ou QR code'],
    advice: ['Hold steady, about 20 cm away', 'Segure firme, a uns 20 cm da folha'],
    paused: ['Save this one, or scan the next', 'Salve este ou leia o próximo'],
    next: ['Scan next', 'Ler próximo'],
    close: ['Close the camera', 'Fechar a câmera'],
    torch: ['Torch', 'Lanterna'],
    zoom: ['Zoom', 'Zoom'],
    readingPhoto: ['Reading the photo', 'Lendo a foto'],
    emptyPhoto: [
      'No access key in the photo. Flatten the sheet and try again',
      'Nenhuma chave de acesso na foto. Alise a folha e tente de novo',
    ],
    notAKey: ['This code holds no access key', 'Este código não tem chave de acesso'],
  },
  problems: {
    settings: ['Settings', 'Abrir configurações'],
    denied: {
      title: ['Camera access is off', 'O acesso à câmera está desativado'],
      advice: [
        'The camera is needed to read barcodes and QR codes. Allow it in Settings, or type the key.',
        'A câmera é necessária para ler códigos de barras e QR codes. Permita o acesso nas configurações do aparelho ou digite a chave.',
      ],
      browserAdvice: [
        'The camera is needed to read barcodes and QR codes. Allow it in this site’s settings, beside the browser’s address bar, or type the key.',
        'A câmera é necessária para ler códigos de barras e QR codes. Permita o acesso nas configurações do site, ao lado da barra de endereço, ou digite a chave.',
      ],
    },
    missing: {
      title: ['No camera found', 'Nenhuma câmera encontrada'],
      advice: [
        'Connect one, or type the key. A USB or Bluetooth scanner works on this screen too.',
        'Conecte uma ou digite a chave. Um leitor USB ou Bluetooth também funciona nesta tela.',
      ],
    },
    unavailable: {
      title: ['The camera did not start', 'A câmera não abriu'],
      advice: [
        'Another app may be using it. Close that app and try again, or type the key.',
        'Outro aplicativo pode estar usando a câmera. Feche-o e tente de novo, ou digite a chave.',
      ],
    },
    insecure: {
      title: ['The camera needs a secure address', 'A câmera exige um endereço seguro'],
      advice: [
        'Browsers allow it only over HTTPS. Open the panel’s https address, or type the key.',
        'Os navegadores só a liberam por HTTPS. Abra o endereço https do painel ou digite a chave.',
      ],
    },
    decoder: {
      title: ['The barcode reader did not load', 'O leitor de códigos não carregou'],
      advice: [
        'Check your connection and try again, or type the key.',
        'Verifique sua conexão e tente de novo, ou digite a chave.',
      ],
    },
  },
  batch: {
    name: ['Batch scan', 'Leitura em lote'],
    hint: ['A whole stack, without stopping', 'Uma pilha inteira, sem parar'],
    aim: ['Keep going: each read beeps', 'Vá passando: cada leitura apita'],
  },
  tray: {
    open: ['Tray ({{count}})', 'Lidas ({{count}})'],
    nothing: [
      'Show one sheet after another. Each read stays here until you save it, even if the app is closed.',
      'Mostre uma folha após a outra. Cada leitura fica aqui até você salvar, mesmo que o aplicativo seja fechado.',
    ],
    repeated: ['Already in the tray', 'Leitura repetida'],
    remove: ['Remove {{title}}', 'Remover {{title}}'],
    removed_one: ['{{title}} removed', 'Leitura removida: {{title}}'],
    removed_other: ['{{count}} reads removed', '{{count}} leituras removidas'],
    empty: ['Empty the tray', 'Remover todas as leituras'],
    expand: ['Show the whole tray', 'Mostrar todas as leituras'],
    collapse: ['Show the camera', 'Mostrar a câmera'],
    saveAll: ['Save all ({{count}})', 'Salvar tudo ({{count}})'],
    unsaved_one: ['1 scanned document is not saved yet', '1 documento lido ainda não foi salvo'],
    unsaved_other: [
      '{{count}} scanned documents are not saved yet',
      '{{count}} documentos lidos ainda não foram salvos',
    ],
    review: ['Open the tray', 'Ver as leituras'],
  },
  counts: {
    missingParts_one: ['1 part of the file not imported', '1 parte do arquivo não importada'],
    missingParts_other: [
      '{{count}} parts of the file not imported',
      '{{count}} partes do arquivo não importadas',
    ],
    saved_one: ['1 document saved', '1 documento salvo'],
    saved_other: ['{{count}} documents saved', '{{count}} documentos salvos'],
    imported_one: ['1 document imported', '1 documento importado'],
    imported_other: ['{{count}} documents imported', '{{count}} documentos importados'],
    held_one: ['1 already imported', '1 já importado'],
    held_other: ['{{count}} already imported', '{{count}} já importados'],
    completed_one: [
      '1 already imported, now with this file',
      '1 já importado, agora com este arquivo',
    ],
    completed_other: [
      '{{count}} already imported, now with this file',
      '{{count}} já importados, agora com este arquivo',
    ],
    failed: ['{{count}} failed', '{{count}} com falha'],
  },
  manual: {
    name: ['Manual key', 'Digitar chave'],
    hint: ['Type or paste the access key', 'Digite ou cole a chave de acesso'],
    key: ['Access key', 'Chave de acesso'],
    placeholder: ['Type, paste or use a handheld scanner', 'Digite, cole ou use um leitor de mão'],
    where: [
      'The key is printed in 11 groups of four',
      'A chave vem impressa em 11 grupos de quatro',
    ],
    valid: ['Valid key', 'Chave válida'],
    noKey: ['No access key in this text', 'Nenhuma chave de acesso neste texto'],
    paste: ['Paste', 'Colar'],
    nothingToPaste: [
      'Nothing to paste. Copy the key, or paste it straight into the field',
      'Nada para colar. Copie a chave ou cole direto no campo',
    ],
    clear: ['Clear', 'Limpar'],
    facts: ['Read from the key', 'O que a chave diz'],
  },
  fields: {
    state: ['State', 'UF'],
    month: ['Month', 'Mês'],
    issuer: ['Issuer', 'Emitente'],
    issuerCnpj: ['Issuer CNPJ', 'CNPJ do emitente'],
    issuerCpf: ['Issuer CPF', 'CPF do emitente'],
    type: ['Type', 'Tipo'],
    number: ['Number / series', 'Número / série'],
    couponNumber: ['Coupon / device', 'Cupom / equipamento'],
    series: ['Series {{series}}', 'Série {{series}}'],
    device: ['SAT {{series}}', 'SAT {{series}}'],
  },
  cautions: {
    unknown_state: ['No state has this key’s code.', 'Nenhum estado tem o código desta chave.'],
    impossible_month: ['The key’s month does not exist.', 'O mês da chave não existe.'],
    invalid_issuer: [
      'The issuer is not a valid CNPJ or CPF.',
      'O emitente não é um CNPJ ou CPF válido.',
    ],
    compare: ['Compare the key with the printed one.', 'Compare a chave com a que está impressa.'],
    short: ['Check the key', 'Confira a chave'],
  },
  file: {
    name: ['From file', 'De um arquivo'],
    hint: ['Image, PDF or XML', 'Imagem, PDF ou XML'],
    photos: ['Choose photos', 'Escolher fotos'],
    photosHint: ['Read on this device, offline too', 'Lidas neste aparelho, mesmo sem conexão'],
    files: ['Choose files', 'Escolher arquivos'],
    kinds: ['Image, PDF, XML, ZIP or email (.eml)', 'Imagem, PDF, XML, ZIP ou e-mail (.eml)'],
    drop: ['Drop to import', 'Solte para importar'],
    queued: ['Waiting its turn', 'Na fila'],
    reading: ['Reading', 'Lendo'],
    offline: [
      'Kept on this device. It will be imported when the connection returns',
      'Guardado neste aparelho. Será importado quando a conexão voltar',
    ],
    retrying: [
      '{{reason}}. The file is kept, and will be tried again',
      '{{reason}}. O arquivo está guardado e haverá nova tentativa',
    ],
    sending: ['Sending', 'Enviando'],
    keeping: ['Copying to this device', 'Copiando para este aparelho'],
    splitting: ['Dividing into parts to send', 'Dividindo em partes para enviar'],
    crowd: ['{{count}} XML files', '{{count}} arquivos XML'],
    parts: [
      'Importing: {{done}} of {{count}} parts done',
      'Importando: {{done}} de {{count}} partes concluídas',
    ],
    discard: ['Discard {{name}}', 'Descartar {{name}}'],
    imported_one: ['Imported {{name}}', 'Importado: {{name}}'],
    imported_other: ['{{count}} files imported', '{{count}} arquivos importados'],
    completed: [
      'Already imported. The file is kept with the document',
      'Já importado. O arquivo fica guardado com o documento',
    ],
    onTheirWay_one: ['1 file is waiting to be imported', '1 arquivo aguarda importação'],
    onTheirWay_other: [
      '{{count}} files are waiting to be imported',
      '{{count}} arquivos aguardam importação',
    ],
    needYou_one: ['1 file needs your attention', '1 arquivo precisa da sua atenção'],
    needYou_other: [
      '{{count}} files need your attention',
      '{{count}} arquivos precisam da sua atenção',
    ],
    show: ['Show files', 'Ver arquivos'],
  },
});
