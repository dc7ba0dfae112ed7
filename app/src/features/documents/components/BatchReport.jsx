import { useNavigation } from '@react-navigation/native';
import { isRed, isVoid } from '@taxdocs/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { Button, Notice, notify, ProgressBar, Sheet, Text } from '../../../components';
import { selectAnyDocument } from '../../../store/slices/documents';
import { selectOnline } from '../../../store/slices/outbox';
import { sessionChanged } from '../../../store/slices/session';
import { dismissOperations, selectOutcomes } from '../../../sync/actions';
import { sizes } from '../../../theme';
import { summaryOf } from '../hooks/useBatch';
import { idOf } from '../identity';
import { BatchOutcome } from './BatchOutcome';

const SHOWN_AT_ONCE = 50;

/** Cancelled and denied, then other red flags, failures, what is still to come, and the rest. */
function rankOf({ document, ok, pending }) {
  if (document && isRed(document)) return isVoid(document.verdict) ? 0 : 1;
  if (pending) return 3;
  return ok ? 4 : 2;
}

function Progress({ done, total, text }) {
  return (
    <>
      <ProgressBar value={done / total} label={text} />
      <Text role="status" tone="muted">
        {text}
      </Text>
    </>
  );
}

const NOTHING = [];

/** Each document's outcome as it comes, the worst first. */
export function BatchReport({ kind, total, saved, queued = NOTHING, branchNames, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const online = useSelector(selectOnline);
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  const outcomes = useSelector(state => selectOutcomes(state, queued));
  const documents = useSelector(
    state =>
      queued.map(({ accessKey, companyId }) => selectAnyDocument(state, accessKey, companyId)),
    shallowEqual,
  );

  if (queued === NOTHING) {
    return (
      <Sheet visible title={t('documents.batch.saving')} onClose={onClose}>
        <Progress done={saved} total={total} text={t('documents.batch.saved', { saved, total })} />
      </Sheet>
    );
  }

  const rows = outcomes
    .map((outcome, index) => ({ ...outcome, document: documents[index] }))
    .sort((a, b) => rankOf(a) - rankOf(b));
  const answered = rows.filter(row => !row.pending).length;
  const red = rows.filter(row => rankOf(row) < 2).length;
  const waitingTitle = t(online ? 'documents.batch.waiting' : 'documents.batch.offline');

  /** A refusal stays in Pending until the user has seen it, here or there. */
  function close() {
    const seen = rows.slice(0, shown).filter(row => row.ok === false && row.operationId);
    dispatch(dismissOperations(seen.map(row => row.operationId))).catch(notify.error);
    onClose();
  }

  const uncertified = rows.find(row => row.code?.startsWith('certificate_'));
  function openCertificate() {
    close();
    dispatch(sessionChanged({ companyId: uncertified.companyId }));
    navigation.navigate('Certificate');
  }
  const footer = uncertified ? (
    <Button label={t('documents.batch.certificate')} onPress={openCertificate} />
  ) : (
    answered === total && <Button label={t('common.done')} onPress={close} />
  );

  return (
    <Sheet
      visible
      title={answered < total ? waitingTitle : summaryOf(t, rows)}
      footer={footer}
      onClose={close}
    >
      {answered < total && (
        <>
          <Progress
            done={answered}
            total={total}
            text={t('documents.batch.answered', { answered, total })}
          />
          <Text variant="caption">{t('documents.batch.waitingHint')}</Text>
        </>
      )}
      {red > 0 && <Notice tone="bad">{t('documents.batch.red', { count: red })}</Notice>}
      {/* It takes the focus, so that the keyboard can scroll a report with no button in it. */}
      <View role="list" tabIndex={0} style={styles.list}>
        {rows.slice(0, shown).map(row => (
          <BatchOutcome
            key={idOf(row)}
            kind={kind}
            outcome={row}
            branch={branchNames?.get(row.companyId)}
          />
        ))}
      </View>
      {rows.length > shown && (
        <Button
          kind="link"
          label={t('documents.batch.more', { count: rows.length - shown })}
          onPress={() => setShown(shown * 2)}
          style={styles.more}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { gap: sizes.gap }, more: { alignSelf: 'center' } });
