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

export const errorHandler = log => (error, request, response, _next) => {
  const refusal = asRefusal(error);
  if (!refusal) log.error({ route: request.route?.path, error: loggable(error) }, 'request failed');
  if (response.headersSent) return response.destroy();
  const reply = refusal ?? new Refusal('internal');
  response.status(reply.status).json(reply);
};
