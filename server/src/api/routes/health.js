export const hostRoutes = [
  {
    method: 'get',
    path: '/health',
    access: 'public',
    summary: 'Whether the server is up, its mode, and the identity of its database',
    handle: ({ installation: { authority, databaseId, epoch }, settings }) => ({
      status: 'ok',
      authority,
      databaseId,
      epoch,
      signUp: settings.SIGN_UP,
      sendsMail: Boolean(settings.SMTP_URL),
    }),
  },
];
