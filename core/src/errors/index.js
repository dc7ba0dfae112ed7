import { accountErrors } from './accounts.js';
import { authorityErrors } from './authority.js';
import { dockErrors } from './dock.js';
import { fileErrors } from './files.js';
import { printingErrors } from './printing.js';
import { requestErrors } from './requests.js';
import { scanErrors } from './scans.js';
import { sharingErrors } from './sharing.js';

/** Every refusal, as `code: [HTTP status, English, Portuguese]`. */
export const ERRORS = {
  ...requestErrors,
  ...accountErrors,
  ...scanErrors,
  ...fileErrors,
  ...authorityErrors,
  ...sharingErrors,
  ...printingErrors,
  ...dockErrors,
};

/** A refused scan that we can name (`details.lookalike`: a Pix code, say) is told by that name. */
export function errorMessage(code, details = {}, language = 'en') {
  const [, english, portuguese] = ERRORS[details.lookalike ?? code] ?? ERRORS.internal;
  const template = language === 'pt' ? portuguese : english;
  return template.replace(/{{(\w+)}}/g, (_, name) => details[name] ?? '');
}

/** An expected failure that the user can be told about. `details` fill the message's blanks. */
export class Refusal extends Error {
  constructor(code, details = {}) {
    super(errorMessage(code, details));
    this.code = code;
    this.details = details;
    this.status = (ERRORS[code] ?? ERRORS.internal)[0];
  }

  toJSON() {
    return { ...this.details, code: this.code, message: this.message };
  }
}
