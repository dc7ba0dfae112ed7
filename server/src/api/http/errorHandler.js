import { Refusal } from '#core';
import { loggable } from '../../base/loggable.js';

/** PostgreSQL's code for text that it can neither store nor look up. */
const NUL_IN_TEXT = '22021';

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.code === NUL_IN_TEXT) {
    return new Refusal('invalid_request', { reason: 'text cannot hold a NUL character' });
  }
  // Express and its parsers mark the client's own mistakes with a status below 500.
  if (error.status < 500) {
    return new Refusal('invalid_request', { reason: error.message });
  }
  return null;
}

const RETRY_AFTER_SECONDS = { database_down: 5, database_full: 30, uploads_busy: 10 };

export const errorHandler = services => (error, request, response, _next) => {
  let refusal = asRefusal(error);
  if (!refusal) {
    const cause = services.databaseWatch.note(error);
    const route = request.route?.path;
    services.log.error({ route, cause, error: loggable(error) }, 'request failed');
    refusal = new Refusal(cause ?? 'internal');
  }
  if (response.headersSent) return response.destroy();
  const wait = RETRY_AFTER_SECONDS[refusal.code];
  if (wait) response.set('Retry-After', wait);
  response.status(refusal.status).json(refusal);
};
