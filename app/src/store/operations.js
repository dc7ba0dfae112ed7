// An operation's state is one of these.
//   queued      to be sent
//   failed      out of attempts
//   rejected    refused by the server, or by the device's reader
//   waiting     the server has it, and is asking the authority
//   discarding  never to be sent again; the server is being asked whether it has it
//   refused     the authority said no
//   too_late    discarded, but the server had acted on it
//   done        a file, with its `outcome`
// `untried` means that it has never left the device, and `settled` that its ending is known. With
// neither, the server may have it.

const stateIn =
  (...states) =>
  operation =>
    states.includes(operation.state);

/** Work that the user wants done, and that the server has not confirmed. */
export const isUnsent = stateIn('queued', 'failed', 'rejected');

/** It stays only until the user has seen how it ended. */
export const isNotice = stateIn('refused', 'too_late', 'done');

/** Something is still to be sent or heard. */
export const isUnderWay = stateIn('queued', 'discarding', 'waiting');

/** It goes no further until the user acts. */
export const isStuck = stateIn('failed', 'rejected', 'refused', 'too_late');

export const isFaultless = ({ state, outcome }) =>
  state === 'done' && !outcome.failed && !outcome.flagged && !outcome.missingParts;

/** The documents that it is about. */
export const keysOf = ({ accessKey, accessKeys }) => accessKeys ?? (accessKey ? [accessKey] : []);

/** Sending it again after a known ending is a new request to the server. */
export const idempotencyKeyOf = ({ id, round }) => (round ? `${id}.${round}` : id);

export const NO_ERROR = { lastError: null, errorCode: null, errorDetails: null, errorStatus: null };

export const errorFields = ({ code, message, details, status }) => ({
  lastError: message ?? code,
  errorCode: code,
  errorDetails: details,
  errorStatus: status ?? null,
});

export const refusedAs = (error, state = 'rejected') => ({ ...errorFields(error), state });

/** Its last error in the form that describeError takes, or null. */
export const errorOf = ({ lastError, errorCode, errorDetails, errorStatus }) =>
  lastError
    ? { code: errorCode, message: lastError, details: errorDetails, status: errorStatus ?? 400 }
    : null;
