import { formatDay } from '@taxdocs/core';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Notice, notify, Pills, Sheet } from '../../../components';
import { NO_FILTERS } from '../listAddress';
import { DayField, dayOf } from './DayField';
import { FilterPills, FilterSwitch } from './FilterChoices';

const ENDS = ['from', 'to'];
const BLANK = { from: '', to: '' };

const monthsAgo = count => dayjs().subtract(count, 'month').format('YYYY-MM');

/** Each choice applies at once, and the main button counts what is left. */
export function FilterSheet({ view: { filters, bookmarkedOnly, change }, count, onClose }) {
  const { t } = useTranslation();
  const [texts, setTexts] = useState({
    from: formatDay(filters.from ?? ''),
    to: formatDay(filters.to ?? ''),
  });
  const [typingIn, setTypingIn] = useState(null);
  const [blocked, setBlocked] = useState(false);
  const invalid = ENDS.filter(end => texts[end] && !dayOf(texts[end]));
  const notApplied = t('documents.filters.notApplied', { text: texts[invalid[0]] });
  const all = { value: '', label: t('documents.filters.all') };

  function replaceDays(changes) {
    setTexts(BLANK);
    change({ from: undefined, to: undefined, ...changes });
  }

  function typeDay(end, text) {
    setTexts({ ...texts, [end]: text });
    setTypingIn(end);
    setBlocked(false);
    change({ [end]: dayOf(text), month: undefined });
  }

  function errorIn(end) {
    const isUnfinished = typingIn === end && texts[end].length < 10 && !blocked;
    if (invalid.includes(end)) return !isUnfinished && t('documents.filters.invalidDay');
    return end === 'to' && filters.to < filters.from && t('documents.filters.reversed');
  }

  function dismiss() {
    if (invalid.length) notify.problem(notApplied);
    onClose();
  }

  const pills = name => <FilterPills name={name} value={filters[name]} change={change} />;
  const onlyThose = name => <FilterSwitch name={name} value={filters[name]} change={change} />;

  const footer = (
    <>
      {blocked && invalid.length > 0 && <Notice tone="bad">{notApplied}</Notice>}
      <ButtonRow>
        <Button
          kind="second"
          label={t('documents.filters.clear')}
          onPress={() => replaceDays(NO_FILTERS)}
        />
        <Button
          label={t('documents.filters.show', { count })}
          onPress={invalid.length ? () => setBlocked(true) : onClose}
        />
      </ButtonRow>
    </>
  );
  return (
    <Sheet visible title={t('documents.filters.title')} footer={footer} onClose={dismiss}>
      {pills('type')}
      {pills('status')}
      {pills('manifestation')}
      <Pills
        label={t('documents.filters.issued')}
        options={[
          all,
          { value: monthsAgo(0), label: t('documents.filters.thisMonth') },
          { value: monthsAgo(1), label: t('documents.filters.lastMonth') },
        ]}
        value={filters.month ?? texts.from + texts.to}
        onChange={month => replaceDays({ month: month || undefined })}
      />
      <ButtonRow>
        {ENDS.map(end => (
          <DayField
            key={end}
            label={t(`documents.filters.${end}`)}
            value={texts[end]}
            error={errorIn(end)}
            onChangeText={text => typeDay(end, text)}
            onBlur={() => setTypingIn(null)}
          />
        ))}
      </ButtonRow>
      {pills('flag')}
      {!bookmarkedOnly && onlyThose('bookmarked')}
      {onlyThose('deleted')}
    </Sheet>
  );
}
