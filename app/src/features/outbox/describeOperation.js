import { describeError } from '../../i18n/describeError';
import { kindOf } from '../../store/kinds';
import { errorOf } from '../../store/operations';

export const operationName = (t, operation) => t(kindOf(operation).name(operation));

export const errorText = operation => operation.lastError && describeError(errorOf(operation));

/** Sending these again would get the same answer: a verdict on the file, or on a legal act. */
const isFinal = ({ kind, state, file, errorCode, errorStatus }) =>
  (kind === 'event' && state === 'refused') ||
  (state === 'rejected' && file && errorCode !== 'company_left' && !(errorStatus < 422));

/** An operation that went wrong at least once can be sent again at the user's word. */
export const canRetry = operation => Boolean(operation.lastError) && !isFinal(operation);

/** Whether nothing is left to send or to lose, so that it only has to be seen. */
export const isOver = ({ state, settled, file, errorCode }) =>
  ['refused', 'too_late', 'done'].includes(state) ||
  (state === 'rejected' && settled && Boolean(file) && errorCode !== 'company_left');
