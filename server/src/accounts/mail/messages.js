export const languageOf = request => request.acceptsLanguages('en', 'pt') || 'en';

// Plain text only, so a company's name cannot become markup.
const message = (subject, ...paragraphs) => ({ subject, text: `${paragraphs.join('\n\n')}\n` });

export const resetMessage = {
  en: ({ link }) =>
    message(
      'Reset your Tax Document Manager password',
      'Open this link to choose a new password. It works once, for one hour.',
      link,
      'If you did not ask for it, ignore this message: your password stays as it is.',
    ),
  pt: ({ link }) =>
    message(
      'Redefina sua senha do Gestor de Documentos Fiscais',
      'Abra este link para escolher uma nova senha. Ele vale uma vez, por uma hora.',
      link,
      'Se você não fez este pedido, ignore esta mensagem: sua senha continua a mesma.',
    ),
};

export const invitationMessage = {
  en: ({ link, company }) =>
    message(
      `Join ${company} on Tax Document Manager`,
      `You are invited to work on the tax documents of ${company}.`,
      'Open this link to accept. It works once, for seven days.',
      link,
    ),
  pt: ({ link, company }) =>
    message(
      `Convite para ${company} no Gestor de Documentos Fiscais`,
      `Você recebeu um convite para trabalhar nos documentos fiscais de ${company}.`,
      'Abra este link para aceitar. Ele vale uma vez, por sete dias.',
      link,
    ),
};
