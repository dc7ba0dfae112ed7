import { standingOf } from '@taxdocs/core';
import { Chip } from '../../../components';
import { TONES, useStandingLabel } from '../useStandingLabel';
import { useToday } from '../useToday';

const STATUS_TONES = { pending: 'waiting', authorized: 'good' };

/** The status and what is known against the document, worst first. `all` adds the quiet flags. */
export function StandingChips({ document, all = false }) {
  const labelOf = useStandingLabel();
  const { status } = document;
  const marks = standingOf(document, useToday())
    .filter(({ code, quiet }) => code !== status && (all || !quiet))
    .map(({ code, weight }) => ({ code, tone: TONES[weight] }));
  const red = marks.filter(({ tone }) => tone === 'bad');
  const statusTone = STATUS_TONES[status] ?? 'bad';
  // An authorization is still a fact, but it must not look like an all-clear beside a red flag.
  const chips =
    red.length && statusTone !== 'bad'
      ? [...marks, { code: status, tone: 'info' }]
      : [{ code: status, tone: statusTone }, ...marks];
  return chips.map(({ code, tone }) => (
    <Chip key={code} label={labelOf(code, document)} tone={tone} />
  ));
}
