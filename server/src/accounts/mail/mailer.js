import { loggable } from '../../base/loggable.js';
import { mailFolder } from './folder.js';

// An admin waits for the answer, and the app gives up on a request after 15 s.
const SMTP_TIMEOUTS = { connectionTimeout: 4000, greetingTimeout: 4000, socketTimeout: 6000 };

/** `origin()` is the server's own address. A request's Host header is never trusted for links. */
export function createMailer(services, origin) {
  const { settings, log } = services;
  const folder = mailFolder(services);
  const underWay = new Set();
  const report = error => log.error({ error: loggable(error) }, 'mail not sent');

  async function sendOverSmtp({ to, subject, text }) {
    const { createTransport } = await import('nodemailer');
    await createTransport({ url: settings.SMTP_URL, ...SMTP_TIMEOUTS }).sendMail({
      from: settings.MAIL_FROM ?? `no-reply@${new URL(origin()).hostname}`,
      to: { address: to },
      subject,
      text,
    });
  }

  return {
    link: path => origin() + path,

    /** Removes the mail folder's messages to an address or about a company, those under way too. */
    async forget(emailOrCompanyId) {
      if (!settings.SMTP_URL) await Promise.all(underWay);
      await folder.forget(emailOrCompanyId);
    },

    /** Whether an SMTP server took the message. A failure is logged, never thrown. */
    async send(message) {
      try {
        await (settings.SMTP_URL ? sendOverSmtp(message) : folder.write(message));
        return Boolean(settings.SMTP_URL);
      } catch (error) {
        report(error);
        return false;
      }
    },

    /** Runs work that the reply must not wait for. Shutdown does wait for it. */
    inBackground(work) {
      const running = work()
        .catch(report)
        .finally(() => underWay.delete(running));
      underWay.add(running);
    },

    settled: () => Promise.all(underWay),
  };
}
