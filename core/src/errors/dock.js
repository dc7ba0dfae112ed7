export const dockErrors = {
  not_a_branch: [
    422,
    'A document moves only to another branch: a company whose CNPJ has the same first 8 characters',
    'Um documento só pode ser movido para outra filial: uma empresa com a mesma raiz de CNPJ',
  ],
  no_goods: [
    422,
    'Only a note whose XML is held has items to check',
    'Só uma nota com XML tem itens para conferir',
  ],
  item_unknown: [422, 'This note has no item {{item}}', 'Esta nota não tem o item {{item}}'],
  too_many_remarks: [
    422,
    'A note takes up to {{limit}} remarks',
    'Uma nota aceita até {{limit}} ressalvas',
  ],
  nothing_checked: [
    422,
    'Check an item before making the report',
    'Confira um item antes de gerar o relatório',
  ],
  check_unsent: [
    409,
    'The report is made once the whole check has reached the server. The check is kept on this device',
    'O relatório é gerado quando toda a conferência chega ao servidor. A conferência está guardada neste aparelho',
  ],
  contents_not_on_device: [
    503,
    'The items of this note are not on this device yet. Connect to fetch them',
    'Os itens desta nota ainda não estão neste aparelho. Conecte-se para baixá-los',
  ],
  photo_unreadable: [
    422,
    'This file is not a photo that can be read. Use a JPEG, PNG or WebP',
    'Este arquivo não é uma foto legível. Use JPEG, PNG ou WebP',
  ],
  camera_denied: [
    403,
    'Camera access is off. Allow it in the device’s settings, or choose a photo',
    'O acesso à câmera está desativado. Libere-o nas configurações do aparelho ou escolha uma foto',
  ],
  photo_missing: [
    404,
    'This photo has not reached the server',
    'Esta foto ainda não chegou ao servidor',
  ],
  quantity_invalid: [
    422,
    'Type a quantity above zero, such as 2 or 2,5',
    'Digite uma quantidade maior que zero, como 2 ou 2,5',
  ],
  quantity_ambiguous: [
    422,
    '{{text}} can be read in two ways. Type {{whole}} or {{decimal}}',
    '{{text}} pode ser lido de duas formas. Digite {{whole}} ou {{decimal}}',
  ],
  quantity_above_note: [422, 'The note has only {{most}}', 'A nota tem apenas {{most}}'],
};
