import { Refusal } from '#core';

async function health({ installation, settings, databaseWatch }) {
  const { authority, databaseId, epoch } = installation;
  const server = {
    authority,
    databaseId,
    epoch,
    signUp: settings.SIGN_UP,
    sendsMail: Boolean(settings.SMTP_URL),
  };
  const outage = await databaseWatch.check();
  if (outage) throw new Refusal(outage, { status: 'failing', ...server });
  return { status: 'ok', ...server };
}

export const healthRoutes = [
  {
    method: 'get',
    path: '/health',
    access: 'public',
    summary: "The server's mode and its database's identity; 503 while that is down or full",
    handle: health,
  },
];
