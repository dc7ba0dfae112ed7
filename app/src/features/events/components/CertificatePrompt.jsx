import { useNavigation } from '@react-navigation/native';
import { checkCertificate } from '@taxdocs/core';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, Notice, Sheet, Text } from '../../../components';
import { describeError } from '../../../i18n/describeError';
import { selectCompany } from '../../../store/slices/session';

/** Says that the certificate is missing or expired, and leads an admin to it. */
export function CertificatePrompt({ onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const company = useSelector(selectCompany);
  const problem = checkCertificate(company);
  // Left open, it would come back on the day that the new certificate expires.
  const close = useEffectEvent(onClose);
  useEffect(() => void (problem.ok && close()), [problem.ok]);
  if (problem.ok) return null;

  function openSettings() {
    onClose();
    navigation.navigate('Certificate');
  }

  const isAdmin = company.role === 'admin';
  return (
    <Sheet
      visible
      title={t('events.prompt.title')}
      onClose={onClose}
      footer={isAdmin && <Button label={t('events.prompt.open')} onPress={openSettings} />}
    >
      <Notice tone="waiting" icon="key">
        {describeError(problem)}
      </Notice>
      <Text tone="muted">{t(isAdmin ? 'events.prompt.why' : 'events.certificate.askAdmin')}</Text>
    </Sheet>
  );
}
