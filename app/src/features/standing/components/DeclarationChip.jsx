import { EVENT_KINDS, isEventInDoubt, isEventOnItsWay } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components';

const MANIFESTATION_TONES = { confirmed: 'info', aware: 'info' };

function registeredChip(t, { manifestation, disputed, concludedElsewhere }) {
  if (disputed) return { label: t('standing.disputed'), tone: 'waiting' };
  if (concludedElsewhere) return { label: t('standing.concludedElsewhere'), tone: 'waiting' };
  if (manifestation === 'none') return null;
  return {
    label: t(`standing.manifestation.${manifestation}`),
    tone: MANIFESTATION_TONES[manifestation] ?? 'waiting',
  };
}

/** It names the act and not its result, so that it cannot be read as registered. */
function unsettledChip(t, { events = [] }) {
  const event = events.findLast(each => isEventOnItsWay(each) && EVENT_KINDS.has(each.code));
  if (!event) return null;
  const act = t(`standing.acts.${event.code}`);
  const label = t(isEventInDoubt(event) ? 'standing.inDoubt' : 'standing.queued', { act });
  return { label, tone: 'waiting' };
}

/** What the company has declared about the document, and what is still on its way. */
export function DeclarationChip({ document }) {
  const { t } = useTranslation();
  return [registeredChip(t, document), unsettledChip(t, document)]
    .filter(Boolean)
    .map(chip => <Chip key={chip.label} {...chip} />);
}
