import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Notice, notify } from '../../../components';
import { isStuck } from '../../../store/operations';
import { selectOperationsFor } from '../../../store/slices/outbox';
import { dismissOperations, retryOperations } from '../../../sync/actions';
import { canRetry, errorText, isOver, operationName } from '../describeOperation';

/** The authority's answer to a consultation is on the document itself, and is shown from there. */
const isShown = ({ kind, state, lastError, errorCode }) =>
  state === 'too_late' ||
  (Boolean(lastError) &&
    !(kind === 'consult' && state === 'refused' && errorCode !== 'answer_lost'));

function Problem({ operation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const act = thunk => () => dispatch(thunk([operation.id])).catch(notify.error);
  const toPending = () => navigation.navigate('Tabs', { screen: 'Pending' }, { pop: true });
  let action = { label: t('outbox.see'), onPress: toPending };
  if (isOver(operation)) action = { label: t('outbox.dismiss'), onPress: act(dismissOperations) };
  else if (canRetry(operation) && operation.errorCode !== 'captured_elsewhere')
    action = { label: t('common.retry'), onPress: act(retryOperations) };
  return (
    <Notice tone={isStuck(operation) ? 'bad' : 'waiting'} action={action}>
      {t(`outbox.problem.${operation.state}`, {
        name: operationName(t, operation),
        reason: errorText(operation),
      })}
    </Notice>
  );
}

/** What went wrong with this device's work on a document, each with the way on. */
export function DocumentProblems({ document: { accessKey, companyId } }) {
  const operations = useSelector(state => selectOperationsFor(state, accessKey, companyId));
  return operations
    .filter(isShown)
    .map(operation => <Problem key={operation.id} operation={operation} />);
}
