import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components';

const STATUS_TONES = { pending: 'waiting', authorized: 'good' };
const MANIFESTATION_TONES = { confirmed: 'info', aware: 'info' };

export function StatusChip({ status }) {
  const { t } = useTranslation();
  return <Chip label={t(`standing.status.${status}`)} tone={STATUS_TONES[status] ?? 'bad'} />;
}

/** What the company has declared about the document, if anything. */
export function DeclarationChip({ document: { manifestation, disputed } }) {
  const { t } = useTranslation();
  if (disputed) return <Chip label={t('standing.disputed')} tone="waiting" />;
  if (manifestation === 'none') return null;
  return (
    <Chip
      label={t(`standing.manifestation.${manifestation}`)}
      tone={MANIFESTATION_TONES[manifestation] ?? 'waiting'}
    />
  );
}
