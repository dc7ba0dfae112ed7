import { checkConsult, isPrintable, offeredEvents } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { usePickFile } from '../capture';

/** By the code of a notice, the one action that settles it, where there is one that can work. */
export function useSettlingActions(document, { consult, declare, view, remove }) {
  const { t } = useTranslation();
  const pickFile = usePickFile();
  // Moving settles another branch's document, and has a notice of its own.
  const isBranchs = useSelector(state =>
    state.session.companies.some(({ cnpj }) => cnpj === document.recipientCnpj),
  );
  const action = (name, onPress) => ({ label: t(`detail.settle.${name}`), onPress });
  const asking = checkConsult(document).ok && action('consult', () => consult());
  const original = action('original', () => pickFile());
  return {
    cancelled_by_file: asking,
    deniedByFile: asking,
    differs: original,
    protocolDiffers: document.xmlCheck !== 'verified' && original,
    other_recipient: !isBranchs && action('remove', remove),
    deadline_near: offeredEvents(document).length > 0 && action('manifest', declare),
    corrected: isPrintable(document) && action('letter', view),
  };
}
