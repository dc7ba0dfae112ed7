import { standingLabel } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';

/** The theme's tone for each of core's weights. */
export const TONES = { red: 'bad', amber: 'waiting', blue: 'info' };

/** Gives `labelOf(code, document)`: a status or flag in the user's language. */
export function useStandingLabel() {
  const { language } = useTranslation().i18n;
  return (code, document) => standingLabel(code, { document, language, now: Date.now() });
}
