import { formatDay } from '@taxdocs/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, Icon, MenuRow, Notice, Screen, Sheet, Text } from '../../../components';
import { Failure } from '../../../forms';
import { downloadLarge } from '../../../platform/handOver';
import { selectCollection, selectPendingCount } from '../../../store/slices/documents';
import { requestExport } from '../api/files';
import { ReadyFile } from '../components/ReadyFile';
import { useLongTask } from '../useLongTask';

const DOWNLOAD = <Icon name="download" size={18} />;

/** Each month of issue with its counts, newest first. */
function monthsOf(documents) {
  const months = new Map();
  for (const { issueMonth: month, hasXml } of documents) {
    if (!months.has(month)) months.set(month, { month, count: 0, withoutXml: 0 });
    months.get(month).count++;
    if (!hasXml) months.get(month).withoutXml++;
  }
  // A key can name a month that does not exist. Such a document is in the whole export only.
  return [...months.values()]
    .filter(({ month }) => /-(0[1-9]|1[0-2])$/.test(month))
    .sort((a, b) => (a.month < b.month ? 1 : -1));
}

export function ExportScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const company = useSelector(({ session }) =>
    session.companies.find(({ id }) => id === (params.companyId ?? session.companyId)),
  );
  const { list } = useSelector(state => selectCollection(state, company?.id));
  const unsent = useSelector(selectPendingCount);
  const months = useMemo(
    () => (params.everything ? [] : monthsOf(list)),
    [list, params.everything],
  );
  const { running, progress, result, failure, start, cancel } = useLongTask();
  const title = t('sharing.export.title');

  const exportMonth = month =>
    start(async ({ signal, onProgress }) => {
      const link = await requestExport(company.id, month);
      return (
        !signal.aborted && {
          name: link.name,
          file: await downloadLarge(link, { signal, onBytes: onProgress }),
        }
      );
    });

  if (!company) {
    return (
      <Screen title={title}>
        <Failure error={{ code: 'not_found' }} />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <Text tone="muted">{t('sharing.export.intro', { company: company.name })}</Text>
      {unsent > 0 && <Notice tone="waiting">{t('sharing.export.unsent')}</Notice>}
      {months.map(({ month, count, withoutXml }) => (
        <MenuRow
          key={month}
          icon="calendar-o"
          title={formatDay(month)}
          hint={[
            t('documents.count', { count }),
            withoutXml && t('sharing.export.withoutXml', { count: withoutXml }),
          ]
            .filter(Boolean)
            .join(' · ')}
          trailing={DOWNLOAD}
          onPress={() => exportMonth(month)}
        />
      ))}
      <MenuRow
        icon="archive"
        title={t('sharing.export.everything')}
        hint={t('sharing.export.everythingHint')}
        trailing={DOWNLOAD}
        onPress={() => exportMonth(undefined)}
      />

      <Sheet visible={Boolean(running || result || failure)} title={title} onClose={cancel}>
        <Failure error={failure} />
        {running && (
          <>
            <Text role="status">
              {t('sharing.export.working', { megabytes: Math.round(progress / 2 ** 20) })}
            </Text>
            <Button kind="second" label={t('common.cancel')} onPress={cancel} />
          </>
        )}
        {result &&
          (result.file ? (
            <ReadyFile file={result.file} />
          ) : (
            <Notice tone="good">{t('sharing.export.started', result)}</Notice>
          ))}
      </Sheet>
    </Screen>
  );
}
