import { addStrings } from '../../i18n';

addStrings('incoming', {
  title: ['From another app', 'De outro aplicativo'],
  company: ['Import into', 'Importar para'],
  import: ['Import', 'Importar'],
  continue: ['Check the keys', 'Conferir as chaves'],
  discard: ['Discard', 'Descartar'],
  leaving: ['Discard without importing?', 'Descartar sem importar?'],
  keep: ['Keep', 'Manter'],
  discarded: ['Nothing was imported', 'Nada foi importado'],
  later: ['Continue', 'Continuar'],
  more_one: ['and 1 more', 'e mais 1'],
  more_other: ['and {{count}} more', 'e mais {{count}}'],
  text: ['Shared text', 'Texto compartilhado'],
  afterSignIn: [
    'Kept on this device. Sign in, and then choose the company',
    'Guardado neste aparelho. Entre e depois escolha a empresa',
  ],
  afterCompany: [
    'Kept on this device until you have a company to import into',
    'Guardado neste aparelho até haver uma empresa para a qual importar',
  ],
});
