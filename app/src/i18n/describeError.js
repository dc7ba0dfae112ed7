import { errorMessage, ERRORS } from '@taxdocs/core';
import { i18n } from './index';

/** Anything with an error `code` (an API failure, a scan, a batch item) in the user's language. */
export function describeError(error) {
  if (ERRORS[error.code]) return errorMessage(error.code, error.details ?? error, i18n.language);
  // A newer server may know a code that this app does not.
  return error.status ? error.message : errorMessage('internal', {}, i18n.language);
}
