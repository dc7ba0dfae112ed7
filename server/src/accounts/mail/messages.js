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

export const confirmationMessage = {
  en: ({ link }) =>
    message(
      'Confirm your email for Tax Document Manager',
      'Open this link to confirm your address and get notices about your documents. It works for seven days.',
      link,
      'If you did not create an account, ignore this message: no notice will be sent to you.',
    ),
  pt: ({ link }) =>
    message(
      'Confirme seu e-mail no Gestor de Documentos Fiscais',
      'Abra este link para confirmar seu endereço e receber avisos sobre seus documentos. Ele vale por sete dias.',
      link,
      'Se você não criou uma conta, ignore esta mensagem: nenhum aviso será enviado a você.',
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
