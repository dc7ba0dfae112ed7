import express from 'express';
import { Refusal } from '#core';
import { compressReplies, securityHeaders } from './http/headers.js';
import { panelRouter } from './panel.js';
import { routes } from './routes/index.js';
import { errorHandler } from './http/errorHandler.js';
import { mountRoute } from './http/mountRoute.js';
import { createUploadRoom } from './http/uploadRoom.js';

export function createApp(services) {
  const app = express().disable('x-powered-by').disable('etag');
  app.set('trust proxy', services.settings.TRUST_PROXY).use(securityHeaders(), compressReplies());
  const reserveUpload = createUploadRoom();
  for (const route of routes) mountRoute(app, route, services, reserveUpload);
  app.use(panelRouter());
  app.use(() => {
    throw new Refusal('not_found');
  });
  return app.use(errorHandler(services));
}
