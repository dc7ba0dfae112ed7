import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../components';
import { Failure } from '../../../forms';
import { useNextSteps } from '../hooks/useNextSteps';

/** The actions that complete a bundle, each for all the documents that need it. */
export function NextSteps({ documents, onLeave }) {
  const { t } = useTranslation();
  const { steps, isConsulting, failure, sheet } = useNextSteps(documents, onLeave);
  return (
    <>
      {steps.map(({ name, count, run }) =>
        run ? (
          <Button
            key={name}
            kind="second"
            label={t(`sharing.steps.${name}`, { count })}
            onPress={() => run()}
          />
        ) : (
          <Notice key={name}>{t(`sharing.steps.${name}`, { count })}</Notice>
        ),
      )}
      {isConsulting && <Notice tone="waiting">{t('sharing.steps.consulting')}</Notice>}
      <Failure error={failure} />
      {sheet}
    </>
  );
}
