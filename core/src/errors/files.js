export const fileErrors = {
  no_key: [
    422,
    'No access key found in this file',
    'Nenhuma chave de acesso encontrada neste arquivo',
  ],
  file_missing: [422, 'Send a file in the field "file"', 'Envie um arquivo no campo "file"'],
  file_unreadable: [
    422,
    'This file could not be opened. Choose it again',
    'Não foi possível abrir este arquivo. Escolha-o de novo',
  ],
  file_too_large: [413, 'The file is larger than 25 MB', 'O arquivo tem mais de 25 MB'],
  unsupported_file: [
    422,
    'This is not an image, PDF, XML or ZIP file',
    'O arquivo não é imagem, PDF, XML nem ZIP',
  ],
  pdf_locked: [422, 'This PDF is locked with a password', 'Este PDF está protegido por senha'],
  pdf_broken: [422, 'This PDF is damaged or incomplete', 'Este PDF está danificado ou incompleto'],
  pdf_too_long: [422, 'The PDF has more than 200 pages', 'O PDF tem mais de 200 páginas'],
  image_broken: [
    422,
    'This image is damaged or in a format that cannot be read',
    'Esta imagem está danificada ou em um formato ilegível',
  ],
  image_too_large: [
    422,
    'The image is larger than 50 megapixels',
    'A imagem tem mais de 50 megapixels',
  ],
  image_too_long: [422, 'The image has more than 200 pages', 'A imagem tem mais de 200 páginas'],
  reading_timeout: [
    422,
    'This file takes too long to read. Split it into smaller ones',
    'Este arquivo demora demais para ser lido. Divida-o em partes menores',
  ],
  reading_too_heavy: [
    422,
    'This file takes too much memory to read. Scan it at a lower resolution',
    'Este arquivo exige memória demais para ser lido. Digitalize-o em resolução menor',
  ],
  reader_busy: [
    503,
    'The server is busy reading other files. Try again in a moment',
    'O servidor está ocupado lendo outros arquivos. Tente de novo em instantes',
  ],
  xml_broken: [
    422,
    'This XML is damaged or incomplete ({{reason}})',
    'Este XML está danificado ou incompleto ({{reason}})',
  ],
  xml_wrong_encoding: [
    422,
    'This XML was saved in an encoding that it does not declare. Ask for the original, or save it as UTF-8',
    'Este XML foi salvo em uma codificação que ele não declara. Peça o original ou salve-o em UTF-8',
  ],
  xml_too_large: [422, 'The XML is larger than 10 MB', 'O XML tem mais de 10 MB'],
  xml_too_deep: [422, 'The XML is nested more than 64 levels deep', 'O XML tem mais de 64 níveis'],
  xml_has_dtd: [422, 'An XML with a DTD is not accepted', 'XML com DTD não é aceito'],
  zip_broken: [
    422,
    'This ZIP is damaged, incomplete or locked',
    'Este ZIP está danificado, incompleto ou protegido por senha',
  ],
  xml_summary_only: [
    422,
    'This XML is a summary or a reply, not the document itself',
    'Este XML é um resumo ou um retorno, e não o próprio documento',
  ],
  xml_several_documents: [
    422,
    'This XML puts several documents under one signature',
    'Este XML traz vários documentos sob uma só assinatura',
  ],
  zip_nested: [
    422,
    'This is a ZIP inside a ZIP. Import it on its own',
    'Este é um ZIP dentro de outro. Importe-o separadamente',
  ],
  zip_too_many: [422, 'The ZIP has more than 5,000 entries', 'O ZIP tem mais de 5.000 arquivos'],
  zip_too_large: [
    422,
    'The ZIP unpacks to more than 250 MB',
    'O ZIP descompactado tem mais de 250 MB',
  ],
};
