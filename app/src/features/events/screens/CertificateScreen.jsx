import { checkCertificate, formatDay, formatTaxId } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, Card, Facts, Notice, notify, Screen } from '../../../components';
import { describeError } from '../../../i18n/describeError';
import { issueTestCertificate } from '../api/authoritySettings';
import { CertificateForm } from '../components/CertificateForm';
import { ConnectionTest } from '../components/ConnectionTest';
import { useCompanySetting } from '../useCompanySetting';

export function CertificateScreen() {
  const { t } = useTranslation();
  const { company, isAdmin, ...form } = useCompanySetting();
  const isSandbox = useSelector(state => state.session.server?.authority === 'sandbox');
  const { certificate } = company;
  const check = checkCertificate(company);

  async function issue() {
    if (await form.save('test', issueTestCertificate))
      notify.success(t('events.certificate.saved'));
  }

  return (
    <Screen title={t('events.certificate.title')}>
      {certificate ? (
        <Card title={t('events.certificate.current')}>
          <Facts
            rows={[
              ['CNPJ', formatTaxId(certificate.subjectCnpj)],
              [t('events.certificate.validUntil'), formatDay(certificate.validUntil)],
            ]}
          />
        </Card>
      ) : (
        <Notice icon="key">{t('events.certificate.none')}</Notice>
      )}
      {certificate && !check.ok ? <Notice tone="bad">{describeError(check)}</Notice> : null}
      {check.expiresSoon ? (
        <Notice tone="waiting">
          {t('events.certificate.expiresSoon', { count: check.daysLeft })}
        </Notice>
      ) : null}
      {isAdmin && check.ok ? (
        <ConnectionTest key={company.certificateId} companyId={company.id} />
      ) : null}
      {isAdmin ? (
        <CertificateForm {...form} />
      ) : (
        <Notice icon="lock">{t('events.certificate.askAdmin')}</Notice>
      )}
      {isAdmin && isSandbox && !check.ok ? (
        <Button
          kind="second"
          icon="flask"
          label={t('events.certificate.useTest')}
          busy={form.saving === 'test'}
          onPress={issue}
        />
      ) : null}
    </Screen>
  );
}
