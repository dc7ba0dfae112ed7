import { addToTally, emptyTally, formatDay, planEntry } from '@taxdocs/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { MenuRow, Screen, Text } from '../../../components';
import { Failure } from '../../../forms';
import { formatMoment } from '../../../i18n/formatTime';
import { selectCollection } from '../../../store/slices/documents';
import { useLastExportQuery } from '../api/exports';
import { ExportSheet } from '../components/ExportSheet';
import { tallyLines } from '../components/Tally';

/** Each month of issue with core's tally of it, newest first. */
function monthsOf(documents) {
  const now = Date.now();
  const months = new Map();
  for (const document of documents) {
    const tally = months.get(document.issueMonth) ?? emptyTally();
    months.set(document.issueMonth, addToTally(tally, planEntry(document, { now })));
  }
  // A key can name a month that does not exist. Such a document is in the whole export only.
  return [...months]
    .filter(([month]) => /-(0[1-9]|1[0-2])$/.test(month))
    .sort(([a], [b]) => (a < b ? 1 : -1));
}

function describeMonth(t, tally) {
  const lacks = tallyLines(t, tally).filter(({ tone }) => tone !== 'good');
  return [t('sharing.tally.count', { count: tally.count }), ...lacks.map(({ text }) => text)].join(
    ' · ',
  );
}

function describeLast(t, { finishedAt, month, changed, contents, done, createdByEmail }) {
  const what = month ? formatDay(month) : t(`sharing.export.${changed ? 'changes' : 'everything'}`);
  const parts = [
    formatMoment(finishedAt),
    what,
    t(`sharing.contents.${contents}`),
    t('sharing.tally.count', { count: done }),
    createdByEmail,
  ];
  return t('sharing.export.last', { last: parts.filter(Boolean).join(' · ') });
}

function Exports({ company, onlyEverything }) {
  const { t } = useTranslation();
  const { list } = useSelector(state => selectCollection(state, company.id));
  const months = useMemo(() => (onlyEverything ? [] : monthsOf(list)), [list, onlyEverything]);
  const history = useLastExportQuery(company.id);
  const last = history.data?.export;
  const [open, setOpen] = useState(null);

  const row = (icon, title, hint, choice) => (
    <MenuRow key={title} {...{ icon, title, hint }} onPress={() => setOpen({ title, choice })} />
  );
  function close() {
    setOpen(null);
    history.refetch();
  }

  return (
    <>
      <Text tone="muted">{t('sharing.export.intro', { company: company.name })}</Text>
      {last &&
        !onlyEverything &&
        row('history', t('sharing.export.changes'), describeLast(t, last), { changed: true })}
      {months.map(([month, tally]) =>
        row('calendar-o', formatDay(month), describeMonth(t, tally), { month }),
      )}
      {row('archive', t('sharing.export.everything'), t('sharing.export.everythingHint'), {})}
      {open && (
        <ExportSheet
          title={open.title}
          choice={{ ...open.choice, companyId: company.id }}
          // The copy that is taken before a deletion must be whole, whatever went last.
          usualContents={onlyEverything ? 'all' : last?.contents}
          onClose={close}
        />
      )}
    </>
  );
}

export function ExportScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const company = useSelector(({ session }) =>
    session.companies.find(({ id }) => id === (params.companyId ?? session.companyId)),
  );
  return (
    <Screen title={t('sharing.export.title')}>
      {company ? (
        <Exports company={company} onlyEverything={Boolean(params.everything)} />
      ) : (
        <Failure error={{ code: 'not_found' }} />
      )}
    </Screen>
  );
}
