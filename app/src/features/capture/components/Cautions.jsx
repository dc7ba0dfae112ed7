import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';

/** What is odd about a key that passed its checks. It can still be saved. */
export function Cautions({ cautions }) {
  const { t } = useTranslation();
  if (!cautions?.length) return null;
  return (
    <Notice tone="waiting" icon="exclamation-triangle">
      {[...cautions, 'compare'].map(caution => t(`capture.cautions.${caution}`)).join(' ')}
    </Notice>
  );
}
