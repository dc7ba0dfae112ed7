export const sharingErrors = {
  pdf_unavailable: [409, 'Available after authorization', 'Disponível após a autorização'],
  pdf_denied: [
    409,
    'The authority denied this document, so it has no PDF',
    'A Sefaz denegou este documento, por isso ele não tem PDF',
  ],
  xml_unavailable: [
    404,
    'The XML of this document has not arrived yet',
    'O XML deste documento ainda não chegou',
  ],
  not_on_device: [
    503,
    'Not saved on this device yet. Connect to get it',
    'Ainda não está salvo neste aparelho. Conecte-se para baixar',
  ],
  copy_outdated: [
    503,
    'The document changed after this device saved its PDF. Connect to get the current one',
    'O documento mudou depois que o PDF foi salvo neste aparelho. Conecte-se para baixar o atual',
  ],
  pdf_damaged: [422, 'This PDF could not be read', 'Não foi possível ler este PDF'],
  download_failed: [
    503,
    'The download did not finish. Check your connection and the free space on this device',
    'O download não terminou. Verifique sua conexão e o espaço livre neste aparelho',
  ],
  nothing_to_export: [404, 'No documents to export', 'Nenhum documento para exportar'],
  nothing_changed: [
    404,
    'Nothing is new or changed since the last export',
    'Nada novo nem alterado desde a última exportação',
  ],
  export_failed: [
    503,
    'The export did not finish, so its file is not whole. Start it again',
    'A exportação não terminou, e o arquivo ficou incompleto. Inicie de novo',
  ],
  link_ended: [
    404,
    'This link has expired or was revoked. Ask its sender for a new one',
    'Este link expirou ou foi revogado. Peça um novo a quem o enviou',
  ],
  export_link_expired: [
    410,
    'This download link has expired. Start the export again',
    'Este link de download expirou. Inicie a exportação de novo',
  ],
};
