import { CONTENTS, isRed } from '@taxdocs/core';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { Awaiting, Button, Notice, Pills, ProgressBar, Sheet, Text } from '../../../components';
import { Failure } from '../../../forms';
import { describeError } from '../../../i18n/describeError';
import { downloadsByItself } from '../../../platform/handOver';
import {
  selectCollection,
  selectDocument,
  selectPendingCount,
} from '../../../store/slices/documents';
import { useExportPlanQuery } from '../api/exports';
import { useExport } from '../hooks/useExport';
import { NextSteps } from './NextSteps';
import { ReadyFile } from './ReadyFile';
import { Tally } from './Tally';

const SETTLE_MS = 1000;
const NO_KEYS = [];

function Running({ done, count, onCancel }) {
  const { t } = useTranslation();
  // A phone that locks suspends the download.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const label = t('sharing.export.working', { done: Math.min(done, count), count });
  return (
    <>
      <Text role="status">{label}</Text>
      <ProgressBar value={done / count} label={label} />
      {downloadsByItself ? (
        <Text variant="caption">{t('sharing.export.inBrowser')}</Text>
      ) : (
        <Button kind="second" label={t('common.cancel')} onPress={onCancel} />
      )}
    </>
  );
}

/** The server's plan, asked for again as answers and XMLs come in, and what completes it. */
function Plan({ choice, onStart, onLeave }) {
  const { t } = useTranslation();
  const query = useExportPlanQuery(choice);
  const plan = query.currentData;
  const collection = useSelector(state => selectCollection(state, choice.companyId));
  const unsent = useSelector(selectPendingCount);
  const incomplete = useSelector(state => {
    const keys = (state.session.companyId === choice.companyId && plan?.incompleteKeys) || NO_KEYS;
    return keys.map(key => selectDocument(state, key)).filter(Boolean);
  }, shallowEqual);

  const [firstSeen] = useState(collection);
  const refetch = useEffectEvent(query.refetch);
  useEffect(() => {
    if (collection === firstSeen) return undefined;
    const timer = setTimeout(() => refetch(), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [collection, firstSeen]);

  if (!plan || query.isError) return <Awaiting query={{ ...query, data: undefined }} />;
  const { tally } = plan;
  if (!tally.count) {
    const code = choice.changed ? 'nothing_changed' : 'nothing_to_export';
    return <Notice>{describeError({ code })}</Notice>;
  }
  return (
    <>
      <Tally tally={tally} />
      {unsent > 0 && <Notice tone="waiting">{t('sharing.export.unsent')}</Notice>}
      <NextSteps documents={incomplete} onLeave={onLeave} />
      <Button
        icon="download"
        label={t(tally.incomplete ? 'sharing.export.startAnyway' : 'sharing.export.start')}
        onPress={() => onStart(tally.count)}
      />
    </>
  );
}

/** Shows what an export will hold and lack, then downloads it. `choice` is as api/exports.js takes it. */
export function ExportSheet({ title, choice, usualContents = 'all', onClose }) {
  const { t } = useTranslation();
  const [contents, setContents] = useState(usualContents);
  const [started, setStarted] = useState(null);
  const { running, progress, result, failure, start, cancel } = useExport();
  const { list } = useSelector(state => selectCollection(state, choice.companyId));
  const reds = useMemo(() => list.filter(isRed).length, [list]);
  // A phone's file waits to be shared, and must not go out unmarked after a cancellation.
  const isStale = Boolean(result?.file) && reds > started.reds;
  const done = isStale ? null : result;

  function begin(count) {
    setStarted({ count, reds });
    start({ ...choice, contents });
  }

  return (
    <Sheet visible title={title} onClose={onClose}>
      <Failure error={failure} />
      {isStale && <Notice tone="bad">{t('sharing.export.stale')}</Notice>}
      {running && <Running done={progress} count={started.count} onCancel={cancel} />}
      {done && !done.file && <Notice tone="good">{t('sharing.export.finished', done)}</Notice>}
      {done && <Tally tally={done.tally} />}
      {done?.file && <ReadyFile file={done.file} />}
      {!running && !done && (
        <>
          <Pills
            label={t('sharing.export.contents')}
            options={Object.keys(CONTENTS).map(value => ({
              value,
              label: t(`sharing.contents.${value}`),
            }))}
            value={contents}
            onChange={setContents}
          />
          <Plan choice={{ ...choice, contents }} onStart={begin} onLeave={onClose} />
        </>
      )}
    </Sheet>
  );
}

/** The export of a list: `filters` as the API takes them, in one company or several branches. */
export function ExportListSheet({ companyIds: [companyId, ...others], filters, onClose }) {
  const { t } = useTranslation();
  const choice = { ...filters, companyId, branches: others.join(',') };
  return <ExportSheet title={t('sharing.export.list')} choice={choice} onClose={onClose} />;
}
