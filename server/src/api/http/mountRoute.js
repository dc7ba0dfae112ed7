import { promisify } from 'node:util';
import express from 'express';
import multer from 'multer';
import { ERRORS, LIMITS, Refusal } from '#core';
import { authorize } from './access.js';
import { fingerprintOf, onceOnly, untilFinished } from './idempotency.js';

const readJson = promisify(express.json({ limit: '100kb' }));
const readMultipart = promisify(
  multer({
    limits: { fileSize: LIMITS.fileBytes, files: 1, fields: 10, fieldSize: 65_536 },
    defParamCharset: 'utf8',
  }).single('file'),
);

/** The parser gives a plain error for a body that is cut short, which is no fault of the server's. */
const readUpload = (request, response) =>
  readMultipart(request, response).catch(error => {
    if (error.code === 'LIMIT_FILE_SIZE') throw new Refusal('file_too_large');
    throw new Refusal('invalid_request', { reason: error.message });
  });

/** A parameter left blank, as in `?type=&status=`, counts as absent. */
const withoutBlanks = query =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value));

/** A schema's message may be an error code, which then becomes the reply. */
function validated(schema, input) {
  if (!schema) return undefined;
  const { success, data, error } = schema.safeParse(input ?? {});
  if (success) return data;
  const [{ message, path }] = error.issues;
  if (Object.hasOwn(ERRORS, message)) throw new Refusal(message);
  throw new Refusal('invalid_request', { reason: `${path.join('.') || 'body'}: ${message}` });
}

/** Serves one entry of routes.js: access rule, then input, then the handler. */
export function mountRoute(app, route, services, reserveUpload) {
  const transactional = route.transaction ?? route.method !== 'get';
  const guards = route.guards?.(services) ?? [];

  // An import takes many transactions, and its Idempotency-Key has to span them.
  const isImport = route.upload && route.access === 'member';
  const handleAlone = isImport
    ? call => untilFinished(call, () => route.handle(call))
    : route.handle;

  async function serve(request, response, subject) {
    await (route.upload ? readUpload : readJson)(request, response);
    if (route.upload && !request.file) throw new Refusal('file_missing');
    const call = {
      ...services,
      ...subject,
      request,
      response,
      params: request.params,
      file: request.file,
      body: validated(route.body, request.body),
      query: validated(route.query, withoutBlanks(request.query)),
      fingerprint: await fingerprintOf(request),
    };

    response.status(route.status ?? 200).set('Cache-Control', 'no-store');
    let reply = await (transactional
      ? services.transact(db => onceOnly({ ...call, db }, () => route.handle({ ...call, db })))
      : handleAlone(call));
    if (route.afterCommit) reply = await route.afterCommit(call, reply);

    if (response.headersSent) return;
    if (reply === undefined) response.status(204).end();
    else response.json(reply);
  }

  app[route.method](route.path, ...guards, async (request, response) => {
    // Before the body is read, so that a stranger's upload costs nothing.
    const subject = await authorize(services, route, request);
    const length = Number(request.get('content-length'));
    const free = route.upload && (await reserveUpload(subject.user.id, length));
    try {
      // A client that left while it waited would never finish its body.
      if (!request.socket.destroyed) await serve(request, response, subject);
    } finally {
      if (free) free();
    }
  });
}
