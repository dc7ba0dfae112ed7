export const strings = {
  appName: ['Tax Document Manager', 'Gestor de Documentos Fiscais'],
  back: ['Back', 'Voltar'],
  close: ['Close', 'Fechar'],
  cancel: ['Cancel', 'Cancelar'],
  save: ['Save', 'Salvar'],
  done: ['Done', 'Concluir'],
  retry: ['Retry', 'Tentar de novo'],
  undo: ['Undo', 'Desfazer'],
  loading: ['Loading', 'Carregando'],
  outcome: [
    '{{succeeded}} succeeded, {{failed}} failed',
    '{{succeeded}} com sucesso, {{failed}} com falha',
  ],
  tabs: {
    Documents: ['Documents', 'Documentos'],
    Bookmarks: ['Bookmarks', 'Favoritos'],
    Pending: ['Pending', 'Fila de envio'],
    Settings: ['Settings', 'Configurações'],
  },
  banner: {
    sandbox: ['Sandbox: answers are invented', 'Simulação: as respostas são fictícias'],
    homologation: ['Homologation: no tax value', 'Homologação: sem valor fiscal'],
  },
};
