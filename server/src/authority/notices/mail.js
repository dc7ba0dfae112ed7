import { errorMessage, formatDay, formatMoney, MODEL_NAMES, standingLabel } from '#core';
import { notifyAdmins } from '../../accounts/mail/notices.js';

// Each notice has the company setting that turns it off, the panel's page that it leads to, and in
// each language its subject and paragraphs.

const sentence = (code, language) => `${errorMessage(code, {}, language)}.`;

const documentName = ({ model, number }) => `${MODEL_NAMES[model]} ${number}`;

const documentFacts = ({ issuerName, totalCents, accessKey }) =>
  [issuerName, totalCents !== null && formatMoney(totalCents), accessKey]
    .filter(Boolean)
    .join('\n');

const cancelledSubject = (document, language) =>
  `${documentName(document)}: ${standingLabel('cancelled_after_arrival', { document, language })}`;

const NOTICES = {
  cancellation: {
    setting: 'mailCancellations',
    page: document => `document/${document.accessKey}`,
    en: document => [
      cancelledSubject(document, 'en'),
      'The authority reports that its issuer cancelled this document. Check with them before paying or booking it.',
      documentFacts(document),
    ],
    pt: document => [
      cancelledSubject(document, 'pt'),
      'A Sefaz informa que o emitente cancelou este documento. Fale com ele antes de pagar ou escriturar.',
      documentFacts(document),
    ],
  },
  feedDown: {
    setting: 'mailFeedDown',
    page: () => 'receiving',
    en: ({ name, problem }) => [
      `Automatic receiving of ${name} has been down for a day`,
      sentence(problem, 'en'),
      'New documents and cancellations are not arriving. It keeps trying, and goes on from where it stopped.',
    ],
    pt: ({ name, problem }) => [
      `A busca automática de ${name} está sem funcionar há um dia`,
      sentence(problem, 'pt'),
      'Novos documentos e cancelamentos não estão chegando. As tentativas continuam, e a busca segue de onde parou.',
    ],
  },
  feedStopped: {
    setting: 'mailFeedDown',
    page: () => 'receiving',
    en: ({ name, problem }) => [
      `Automatic receiving of ${name} was turned off`,
      sentence(problem, 'en'),
      'Once that is settled, turn it on again in Settings.',
    ],
    pt: ({ name, problem }) => [
      `A busca automática de ${name} foi desativada`,
      sentence(problem, 'pt'),
      'Resolvido isso, ative-a de novo em Configurações.',
    ],
  },
  expiry: {
    setting: 'mailCertificateExpiry',
    page: () => 'certificate',
    en: ({ validUntil }) => [
      `The digital certificate expires on ${formatDay(validUntil)}`,
      'After that day nothing can be consulted, declared or received. Upload its renewal in Settings.',
    ],
    pt: ({ validUntil }) => [
      `O certificado digital vence em ${formatDay(validUntil)}`,
      'Depois desse dia não será possível consultar, manifestar nem buscar documentos. Envie a renovação em Configurações.',
    ],
  },
};

const FOOTERS = {
  en: 'An administrator can turn this notice off in Settings.',
  pt: 'Um administrador pode desativar este aviso em Configurações.',
};

/** Mails the company's admins, unless they have turned this notice off. */
export function mailNotice(services, company, name, facts) {
  const notice = NOTICES[name];
  if (!company[notice.setting]) return;
  notifyAdmins(services, company.id, language => {
    const [subject, ...paragraphs] = notice[language](facts);
    const link = services.mailer.link(`/panel/c/${company.id}/${notice.page(facts)}`);
    return {
      subject: `${subject} (${company.name})`,
      text: `${[...paragraphs, link, FOOTERS[language]].join('\n\n')}\n`,
    };
  });
}

/** The same from inside a job's transaction, once that has been committed. */
export const mailAfterStep = ({ afterCommit, company }, name, facts) =>
  afterCommit.push(services => mailNotice(services, company, name, facts));
