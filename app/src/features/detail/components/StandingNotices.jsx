import { useTranslation } from 'react-i18next';
import { Text as NativeText } from 'react-native';
import { Notice } from '../../../components';
import { TONES, useStandingLabel } from '../../standing';
import { standingNotices } from '../standingWording';

/** What is known against the document, worst first. `actions` has, by code, what settles each. */
export function StandingNotices({ document, actions = {}, weights = Object.keys(TONES) }) {
  const { t } = useTranslation();
  const labelOf = useStandingLabel();
  const say = (name, values) => t(`detail.standing.${name}`, values);
  const notices = standingNotices(say, document).filter(({ weight }) => weights.includes(weight));
  return notices.map(({ code, weight, text, isDoubt }) => (
    <Notice key={code} tone={TONES[weight]} action={actions[code]}>
      {isDoubt ? null : (
        <NativeText style={{ fontWeight: '700' }}>{`${labelOf(code, document)}\n`}</NativeText>
      )}
      {text}
    </Notice>
  ));
}
