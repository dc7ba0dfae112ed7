import { errorMessage } from '#core';

/** In both languages: no request says which one the admin reads. */
export const feedStoppedMessage = ({ name }, notice) => ({
  subject: 'Recebimento automático desligado / Automatic receiving turned off',
  text: [
    `O recebimento automático de ${name} foi desligado. ${errorMessage(notice, {}, 'pt')}.`,
    'Resolvido isso, ligue-o de novo em Ajustes.',
    '',
    `Automatic receiving for ${name} was turned off. ${errorMessage(notice)}.`,
    'Once that is settled, turn it on again in Settings.',
    '',
  ].join('\n'),
});
