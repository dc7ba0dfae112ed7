import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import express from 'express';

const root = fileURLToPath(new URL('../../../app/dist', import.meta.url));

export const hasPanel = () => existsSync(path.join(root, 'index.html'));

/** A file with its content's hash in its name never changes; any other is checked at each use. */
function setHeaders(response, file) {
  const isHashed = /[.-][\da-f]{32}[.@]/.test(path.basename(file));
  response.set('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves the app's web export. Its own addresses begin with /panel/, apart from the API's. */
export function panelRouter() {
  return express
    .Router()
    .get(['/', '/panel{/*rest}'], (request, response, next) => {
      request.url = '/index.html';
      next();
    })
    .use(express.static(root, { index: false, redirect: false, setHeaders }));
}
