import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components';

const MANIFESTATION_TONES = { confirmed: 'info', aware: 'info' };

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
