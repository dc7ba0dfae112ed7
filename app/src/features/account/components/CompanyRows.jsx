import { useNavigation } from '@react-navigation/native';
import { checkCertificate, formatDay, formatTaxId } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { MenuRow, Notice } from '../../../components';
import { describeError } from '../../../i18n/describeError';
import { feedShortfall, feedTrouble } from '../../events';

function CertificateWarning({ company }) {
  const { t } = useTranslation();
  if (!company.certificate) return null;
  const check = checkCertificate(company);
  if (!check.ok) return <Notice tone="bad">{describeError(check)}</Notice>;
  if (!check.expiresSoon) return null;
  return (
    <Notice tone="waiting">{t('events.certificate.expiresSoon', { count: check.daysLeft })}</Notice>
  );
}

export function CompanyRows({ company }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { certificate, deletionRequests } = company;
  const feedProblem = feedTrouble(t, company) ?? feedShortfall(t, company);
  const row = (screen, icon, props) => (
    <MenuRow
      icon={icon}
      title={t(`account.settings.${screen}.title`)}
      hint={t(`account.settings.${screen}.hint`)}
      onPress={() => navigate(screen)}
      {...props}
    />
  );
  return (
    <>
      <CertificateWarning company={company} />
      <MenuRow
        icon="building-o"
        title={company.name}
        hint={[formatTaxId(company.cnpj), t(`companies.roles.${company.role}`)].join(' · ')}
        onPress={() => navigate('Companies')}
      />
      {company.role === 'admin' && (
        <>
          {row('Company', 'pencil')}
          {row(
            'Certificate',
            'id-card-o',
            certificate && {
              hint: t('account.settings.validUntil', { date: formatDay(certificate.validUntil) }),
            },
          )}
          {row('Receiving', 'inbox', feedProblem && { hint: feedProblem, hintTone: 'bad' })}
          {row(
            'Members',
            'users',
            deletionRequests > 0 && {
              hint: t('account.settings.requests', { count: deletionRequests }),
              hintTone: 'bad',
            },
          )}
        </>
      )}
      {row('Export', 'file-archive-o')}
    </>
  );
}
