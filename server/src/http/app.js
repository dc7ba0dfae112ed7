import express from 'express';
import { Refusal } from '#core';
import { panelRouter } from '../panel.js';
import { routes } from '../routes.js';
import { errorHandler } from './errorHandler.js';
import { mountRoute } from './mountRoute.js';

export function createApp(services) {
  const app = express().disable('x-powered-by').disable('etag');
  for (const route of routes) mountRoute(app, route, services);
  app.use(panelRouter(services));
  app.use(() => {
    throw new Refusal('not_found');
  });
  return app.use(errorHandler(services.log));
}
