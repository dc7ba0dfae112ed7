import { isUnderWay } from '../../store/operations';
import { selectOperations } from '../../store/slices/outbox';
import { keepSession } from '../account';

/** Sends whatever is due, and opens the session for that if the app has not. */
export async function sendUnattended(store, sync) {
  const isOpen = ({ session }) => session.phase !== 'starting';
  const stop = isOpen(store.getState()) ? undefined : keepSession(store);
  try {
    await sync.until(isOpen);
    await sync.send();
    // The engine may still believe that it is offline, and only a pull tells it otherwise.
    while (selectOperations(store.getState()).some(isUnderWay) && (await sync.run()));
  } finally {
    stop?.();
  }
}
