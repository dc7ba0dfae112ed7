import { z } from 'zod';
import { errorMessage, LINK_DAYS, Refusal } from '#core';
import { addressLimit, countAttempt } from '../../accounts/users/attempts.js';
import { createLink, endLinks, linkedDocument, liveLinks } from '../../documents/sharing/links.js';
import { currentPdf } from '../../documents/sharing/pdf.js';
import { originOf } from '../listen.js';
import { sendFile } from './sendFile.js';

/** In 15 minutes, from all addresses together. */
const OPENINGS_PER_LINK = 100;

const THIS_COMPUTER = /^(localhost|.*\.localhost|127\.[\d.]+|\[::1\]|0\.0\.0\.0)$/;
const LOCAL_NETWORK =
  /^((10|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\.[\d.]+|\[f[c-e].*|.*\.(local|lan|internal)|[\w-]+)$/;

/** Where links begin, and who can reach that: "public", "network" or "computer". */
function addressOf({ settings, request }) {
  const { localAddress, localPort, encrypted } = request.socket;
  // From the socket, since a Host header is whatever the caller wrote.
  const own = originOf(
    encrypted ? 'https' : 'http',
    localAddress.replace(/^::ffff:/, ''),
    localPort,
  );
  const base = settings.PUBLIC_URL ?? own;
  const { hostname } = new URL(base);
  if (THIS_COMPUTER.test(hostname)) return { base, reach: 'computer' };
  return { base, reach: LOCAL_NETWORK.test(hostname) ? 'network' : 'public' };
}

async function openLink(call) {
  const { token } = call.params;
  await countAttempt(call, [addressLimit(call, 'link')]);
  const row = await linkedDocument(call, token);
  await countAttempt(call, [[`link ${token}`, OPENINGS_PER_LINK]]);
  const pdf = await currentPdf(call, row);
  // A browser's own PDF viewer is an embedded object, which the panel's policy would block.
  call.response.set('Content-Security-Policy', "frame-ancestors 'none'");
  sendFile(call, 'pdf', pdf, { inline: true });
}

/** Whoever follows a link has no app to put a refusal into words. */
function explain({ request, response }, error) {
  if (!(error instanceof Refusal) || request.accepts('json', 'html') !== 'html') throw error;
  const said = ['pt', 'en'].map(language => errorMessage(error.code, error.details, language));
  response.status(error.status).type('text').send(said.join('\n\n'));
}

export const linkRoutes = [
  {
    method: 'post',
    path: '/documents/:documentId/links',
    access: 'member',
    summary: 'A link that opens the current PDF with no account, for 7 days unless `days` is given',
    status: 201,
    body: z.object({
      days: z
        .number()
        .int()
        .min(1)
        .max(Math.max(...LINK_DAYS.offered))
        .default(LINK_DAYS.usual),
    }),
    // Outside a transaction the reply is not kept for replays, which would store the token.
    transaction: false,
    async handle(call) {
      const { token, ...link } = await createLink(call, call.body.days);
      const { base, reach } = addressOf(call);
      return { ...link, url: `${base}/shared/${token}`, reach };
    },
  },
  {
    method: 'get',
    path: '/documents/:documentId/links',
    access: 'member',
    summary: 'The live links and who made them. Their addresses cannot be read back',
    handle: async call => ({ items: await liveLinks(call), reach: addressOf(call).reach }),
  },
  {
    method: 'delete',
    path: '/documents/:documentId/links',
    access: 'member',
    summary: 'Ends every link to the document',
    handle: call => endLinks(call),
  },
  {
    method: 'delete',
    path: '/documents/:documentId/links/:linkId',
    access: 'member',
    summary: 'Ends one link',
    handle: call => endLinks(call, call.params.linkId),
  },
  {
    method: 'get',
    path: '/shared/:token',
    access: 'public',
    summary: 'The PDF that a link was made for, as it stands today',
    async handle(call) {
      call.response.set('X-Robots-Tag', 'noindex, nofollow, noarchive');
      await openLink(call).catch(error => explain(call, error));
    },
  },
];
