import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { apiClient, succeeded } from './apiClient.js';

export const tokenOfLink = link => link.split('/').at(-1);

/** A new user who has accepted an invitation to the admin's company. */
export async function joinCompany(url, admin, role = 'operator') {
  const { company } = admin;
  const [email, password] = [`${randomUUID()}@example.com`, randomUUID()];
  const { link } = await succeeded(
    admin.api.post(`/companies/${company.id}/invitations`, { email, role }),
  );
  const session = await succeeded(
    apiClient(url).post('/invitations/accept', { token: tokenOfLink(link), password }),
  );
  return { ...session, email, password, company, api: apiClient(url, session.token) };
}

/** The messages for that address in the server's mail folder, oldest first. */
export async function mailTo({ services }, email) {
  await services.mailer.settled();
  const folder = path.join(services.settings.DATA_DIR, 'mail');
  return (existsSync(folder) ? readdirSync(folder).sort() : [])
    .map(name => readFileSync(path.join(folder, name), 'utf8'))
    .filter(text => text.startsWith(`To: ${email}\n`));
}

export const linkMailedTo = async (server, email) =>
  (await mailTo(server, email)).at(-1).match(/^https?:\S+$/m)[0];

/** Follows the confirmation link that the account was last sent, so that notices reach it. */
export async function verifyAddress(server, { email }, headers) {
  const token = (await mailTo(server, email))
    .join('')
    .match(/(?<=\/panel\/confirm\/)\S+/g)
    .at(-1);
  await succeeded(server.api.post('/auth/confirm', { token }, headers));
}
