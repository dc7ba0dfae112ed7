import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { notify } from '../../components';
import { awaitDiscard, discardOperation } from '../../sync/actions';

const TELLERS = { discarded: notify.success, discarding: notify.info, too_late: notify.problem };

/** Gives a function that discards an operation, and tells the user what is known to have happened. */
export function useDiscard() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return async ({ id }) => {
    const first = await dispatch(discardOperation(id));
    const tell = result => TELLERS[result](t(`outbox.told.${result}`));
    // The discard has taken effect here, so nothing waits for the server's word.
    if (first === 'discarding') dispatch(awaitDiscard(id)).then(tell);
    else tell(first);
  };
}
