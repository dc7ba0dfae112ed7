import { useNavigation } from '@react-navigation/native';
import { checkCertificate } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { Choice, Notice, Screen } from '../../../components';
import { describeError } from '../../../i18n/describeError';
import { saveReceiving } from '../api/authoritySettings';
import { isCertificateProblem } from '../certificate';
import { useCompanySetting } from '../useCompanySetting';

const SETTINGS = { consultAfterCapture: 'search', receiveAutomatically: 'inbox' };

export function ReceivingScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { company, isAdmin, save, saving, error } = useCompanySetting();
  const certificate = checkCertificate(company);
  const problem = error ?? (!certificate.ok && certificate);
  const toCertificate = {
    label: t('events.prompt.open'),
    onPress: () => navigation.navigate('Certificate'),
  };

  return (
    <Screen title={t('events.receiving.title')}>
      {company.feedNotice ? (
        <Notice tone="bad">
          {t('events.receiving.stopped', { reason: describeError({ code: company.feedNotice }) })}
        </Notice>
      ) : null}
      {problem ? (
        <Notice
          tone={error ? 'bad' : 'waiting'}
          action={isCertificateProblem(problem.code) && toCertificate}
        >
          {describeError(problem)}
        </Notice>
      ) : null}
      {Object.entries(SETTINGS).map(([name, icon]) => (
        <Choice
          key={name}
          role="switch"
          icon={icon}
          title={t(`events.receiving.${name}`)}
          hint={t(`events.receiving.${name}Hint`)}
          checked={company[name]}
          disabled={!isAdmin || Boolean(saving)}
          onPress={() => save(name, id => saveReceiving(id, { [name]: !company[name] }))}
        />
      ))}
      <Notice icon="exclamation-triangle">{t('events.receiving.clash')}</Notice>
      {isAdmin ? null : <Notice icon="lock">{describeError({ code: 'admin_only' })}</Notice>}
    </Screen>
  );
}
