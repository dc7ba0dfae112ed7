import { planBundle } from '@taxdocs/core';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch, useSelector, useStore } from 'react-redux';
import { Button, MenuRow, Notice, ProgressBar, Sheet, Text } from '../../../components';
import { Failure } from '../../../forms';
import { selectOnline, syncNow } from '../../../store/slices/documents';
import { selectLatest } from '../../../sync/cache/files';
import { buildBundle, signatureOf } from '../bundle';
import { useLongTask } from '../hooks/useLongTask';
import { NextSteps } from './NextSteps';
import { ReadyFile } from './ReadyFile';
import { Shortfalls } from './Shortfalls';
import { Tally } from './Tally';

const KINDS = { pdf: 'file-pdf-o', zip: 'file-archive-o' };

/** Browsers open the share sheet only this soon after a tap. */
const TAP_LASTS_MS = 3000;
/** The part of that which a last look at the server may take. */
const LAST_LOOK_MS = 1500;

export function ShareSeveralSheet({ documents: chosen, visible, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const latest = state => chosen.map(document => selectLatest(state, document));
  const documents = useSelector(latest, shallowEqual);
  const planned = useMemo(() => planBundle(documents), [documents]);
  const signature = useMemo(() => signatureOf(documents), [documents]);
  const { running, progress, result, failure, start, cancel } = useLongTask();
  const isStale = Boolean(result) && result.signature !== signature;
  const ready = isStale ? null : result;
  const { entries, tally } = ready?.plan ?? planned;

  useEffect(() => {
    if (visible) dispatch(syncNow());
  }, [dispatch, visible]);

  const build = extension =>
    start(async control => {
      const tappedAt = Date.now();
      const bundle = await dispatch(buildBundle(documents, extension, control));
      return { ...bundle, signature, quick: Date.now() - tappedAt < TAP_LASTS_MS };
    });

  // The file may have waited on the screen while one of its documents was cancelled elsewhere.
  async function isCurrent() {
    if (selectOnline(store.getState())) {
      const timeUp = new Promise(resolve => setTimeout(resolve, LAST_LOOK_MS));
      await Promise.race([dispatch(syncNow()), timeUp]);
    }
    return signatureOf(latest(store.getState())) === ready.signature;
  }

  return (
    <Sheet
      visible={visible}
      title={t('sharing.several.title', { count: documents.length })}
      onClose={onClose}
    >
      <Failure error={failure} />
      {isStale && <Notice tone="bad">{t('sharing.several.stale')}</Notice>}
      <Tally tally={tally} />
      {ready?.file && (
        <ReadyFile
          file={ready.file}
          isCurrent={isCurrent}
          // When anything is short or marked, the user sees the file's own account before it goes.
          shareAtOnce={ready.quick && !tally.incomplete && !tally.leftOut}
        />
      )}
      {ready && !ready.file && <Notice tone="waiting">{t('sharing.several.nothing')}</Notice>}
      {running && (
        <>
          <Text>{t('sharing.several.working')}</Text>
          <ProgressBar value={progress} label={t('sharing.several.working')} />
          <Button kind="second" label={t('common.cancel')} onPress={cancel} />
        </>
      )}
      {!running && <NextSteps documents={documents} onLeave={onClose} />}
      {!running &&
        !ready?.file &&
        Object.entries(KINDS).map(([extension, icon]) => (
          <MenuRow
            key={extension}
            icon={icon}
            title={t(`sharing.several.${extension}`)}
            hint={t(`sharing.several.${extension}Hint`)}
            onPress={() => build(extension)}
          />
        ))}
      <Shortfalls entries={entries} />
    </Sheet>
  );
}
