import { planEntry } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { Failure } from '../../../forms';
import { formName } from '../../standing';
import { useNextSteps } from '../hooks/useNextSteps';

/** Says that the PDF is not the full form, with the step that gets it. Nothing when it is. */
export function PdfNotice({ document, style }) {
  const { t } = useTranslation();
  const { steps, importXml, failure, sheet } = useNextSteps([document]);
  const { kind, why } = planEntry(document).pdf;
  if (!kind || !why) return sheet;

  const [step] = steps;
  const form = formName(t, document);
  const sentences = [
    t(`sharing.notice.${kind}`, { form }),
    why === 'xml_undrawable' && t('sharing.notice.undrawable'),
    step?.name === 'coming' && t('sharing.notice.coming'),
    step?.name === 'conclude' && t('sharing.notice.tooLate'),
  ];
  // While the XML is on its way, having it at hand is still quicker.
  const action = step && {
    label: t(`sharing.step.${step.run ? step.name : 'import'}`),
    onPress: () => (step.run ?? importXml)(),
  };
  return (
    <>
      <Notice
        tone={kind === 'summary' ? 'waiting' : 'info'}
        icon="file-text-o"
        action={action}
        style={style}
      >
        {sentences.filter(Boolean).join(' ')}
      </Notice>
      <Failure error={failure} />
      {sheet}
    </>
  );
}
