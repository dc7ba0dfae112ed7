import { moveOf } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components';

/** A move leaves a deleted document behind, which must not be taken for one deleted by mistake. */
export function DeletionChip({ document }) {
  const { t } = useTranslation();
  return (
    <Chip
      tone="waiting"
      label={t(moveOf(document) ? 'documents.wasMoved' : 'documents.wasDeleted')}
    />
  );
}
