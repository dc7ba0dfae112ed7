import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Notice, notify } from '../../../components';
import { useAction } from '../../../forms';
import { describeError } from '../../../i18n/describeError';
import { errorOf } from '../../../store/operations';
import { syncNow } from '../../../store/slices/documents';
import { selectOnline, selectOperations, selectServerFault } from '../../../store/slices/outbox';
import { retryOperations } from '../../../sync/actions';

const metFailingServer = ({ errorStatus }) => errorStatus >= 500 && errorStatus !== 507;

/** A server with no room left still lists changes, and shows itself only by refusing work. */
const selectTurnedAway = state =>
  selectOperations(state).find(each => each.state === 'queued' && each.errorStatus === 503);

const tryAgain = () => async (dispatch, getState) => {
  await dispatch(syncNow());
  const waiting = selectOperations(getState()).filter(metFailingServer);
  await dispatch(retryOperations(waiting.map(operation => operation.id)));
};

function FailingServer({ error, style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { run, busy } = useAction(() => dispatch(tryAgain()), { onFailure: notify.error });
  const action = { label: t(busy ? 'outbox.trying' : 'common.retry'), onPress: run };
  const isPlain = error.code === 'internal' || error.code === 'server_failing';
  return (
    <Notice tone="bad" icon="server" action={action} style={style}>
      {isPlain
        ? t('outbox.failing', { status: error.status })
        : t('outbox.failingBecause', { cause: describeError(error) })}
    </Notice>
  );
}

/** Says why work is not leaving the device, or not staying on it. Nothing when all is well. */
export function ConnectionBanner({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useSelector(selectOnline);
  const fault = useSelector(selectServerFault);
  const turnedAway = useSelector(selectTurnedAway);
  const expired = useSelector(state => state.session.expired);
  const diskFull = useSelector(state => state.outbox.diskFull);

  if (expired) {
    const action = { label: t('outbox.signIn'), onPress: () => navigation.navigate('SignInAgain') };
    return (
      <Notice tone="waiting" icon="lock" action={action} style={style}>
        {t('outbox.expired')}
      </Notice>
    );
  }
  if (diskFull) {
    return (
      <Notice tone="bad" style={style}>
        {t('outbox.diskFull')}
      </Notice>
    );
  }
  if (!online) {
    return (
      <Notice tone="waiting" icon="plane" style={style}>
        {t('outbox.offline')}
      </Notice>
    );
  }
  const error = fault ?? (turnedAway && errorOf(turnedAway));
  return error ? <FailingServer error={error} style={style} /> : null;
}
