import { formatTaxId } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { formatMoment } from '../../i18n/formatTime';
import { useObjectionWords, useStandingLabel } from '../standing';
import { selectIssuerName, titleOf } from './describeKey';
import { selectSighting } from './sighting';
import './verdictStrings';

/**
 * Gives `verdictOn(state, accessKey, wasInTray)`, the answer to "may I take these goods?": the `tone`,
 * `icon`, `message` and `detail` of a signal, and a `chip` for a row.
 */
export function useVerdict() {
  const { t } = useTranslation();
  const labelOf = useStandingLabel();
  const wordsOf = useObjectionWords();

  return (state, accessKey, wasInTray) => {
    const { document, isHeld, objection } = selectSighting(state, accessKey);
    const issuer =
      document.issuerName ?? selectIssuerName(state, accessKey) ?? formatTaxId(document.issuerCnpj);
    const detail = `${titleOf(accessKey)} · ${issuer}`;
    if (objection) {
      const { icon, label, message } = wordsOf(objection, document);
      return { tone: 'bad', icon, message, detail, chip: { tone: 'bad', label } };
    }

    const { arrivedAt, arrivedBy, status } = document;
    const label = isHeld ? labelOf(status, document) : t('verdict.new');
    const tone = status === 'authorized' ? 'good' : 'waiting';
    const chip = { tone: isHeld ? tone : 'info', label };
    if (arrivedAt) {
      const earlier = [formatMoment(arrivedAt), arrivedBy].filter(Boolean).join(' · ');
      const message = t('verdict.repeat');
      const repeat = { tone: 'waiting', label: message };
      return { tone: 'waiting', message, detail: `${earlier}\n${detail}`, chip: repeat };
    }
    if (wasInTray) return { tone: 'waiting', message: t('capture.tray.repeated'), detail, chip };
    return { tone: 'good', message: isHeld ? label : t('verdict.unasked'), detail, chip };
  };
}
