import { fileURLToPath } from 'node:url';
import express from 'express';

const root = fileURLToPath(new URL('../../app/dist', import.meta.url));

/** Serves the app's web export. Its own addresses begin with /panel/, apart from the API's. */
export function panelRouter() {
  return express
    .Router()
    .get(['/', '/panel{/*rest}'], (request, response) => response.sendFile('index.html', { root }))
    .use(express.static(root, { index: false }));
}
