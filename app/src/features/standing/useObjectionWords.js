import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { useStandingLabel } from './useStandingLabel';

const ICONS = { other_recipient: 'building', not_found: 'question-circle', differs: 'warning' };
const REFUSALS = ['unknown', 'not_performed'];

/** Gives `wordsOf(objection, document)`: its `icon`, a short `label` and a fuller `message`. */
export function useObjectionWords() {
  const { t } = useTranslation();
  const labelOf = useStandingLabel();
  return ({ code, branch, since }, document) => {
    const label = REFUSALS.includes(code)
      ? t(`standing.manifestation.${code}`)
      : labelOf(code, document);
    const message =
      (branch && t('standing.forBranch', { name: branch.name })) ||
      (since && t('standing.since', { label, day: dayjs(since).format('DD/MM') })) ||
      label;
    return { icon: ICONS[code] ?? 'ban', label, message };
  };
}
