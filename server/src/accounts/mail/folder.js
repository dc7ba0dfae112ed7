import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { hashOf } from '../../base/tokens.js';
import { isoTime } from '../../base/clock.js';

const tagOf = emailOrId => hashOf(emailOrId).slice(0, 16);

/** Where mail goes when no SMTP server is set: one readable text file for each message. */
export function mailFolder({ settings, clock }) {
  const folder = path.join(settings.DATA_DIR, 'mail');
  let written = 0;
  return {
    async write({ to, companyId = '', subject, text }) {
      // The name carries tags of the recipient and the company, by which `forget` finds the file.
      const time = isoTime(clock).replaceAll(':', '');
      const order = String(written++).padStart(6, '0');
      const name = [time, order, tagOf(to), tagOf(companyId), randomBytes(4).toString('hex')].join(
        '-',
      );
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await writeFile(
        path.join(folder, `${name}.txt`),
        `To: ${to}\nSubject: ${subject}\n\n${text}`,
        {
          mode: 0o600,
        },
      );
    },

    async forget(emailOrCompanyId) {
      const tag = tagOf(emailOrCompanyId);
      for (const name of existsSync(folder) ? await readdir(folder) : []) {
        if (name.includes(tag)) await rm(path.join(folder, name), { force: true });
      }
    },
  };
}
