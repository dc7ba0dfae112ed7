import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, MenuRow, Notice, notify, Text } from '../../../components';
import { describeError } from '../../../i18n/describeError';
import { pickSecretFile } from '../../../platform/secretFile';
import { uploadCertificate } from '../api/authoritySettings';

export function CertificateForm({ save, saving, error, clearError }) {
  const { t } = useTranslation();
  const [file, setFile] = useState(null);
  const [password, setPassword] = useState('');
  const isWrongPassword = error?.code === 'certificate_wrong_password';

  async function pick() {
    const picked = await pickSecretFile().catch(notify.error);
    if (!picked) return;
    setFile(picked);
    if (error) clearError();
  }

  function type(text) {
    setPassword(text);
    if (isWrongPassword) clearError();
  }

  async function upload() {
    if (!file || saving) return;
    if (!(await save('upload', companyId => uploadCertificate(companyId, file, password)))) return;
    setFile(null);
    setPassword('');
    notify.success(t('events.certificate.saved'));
  }

  return (
    <>
      <MenuRow
        icon="file-o"
        title={file?.name ?? t('events.certificate.choose')}
        hint={t(file ? 'events.certificate.chooseAnother' : 'events.certificate.chooseHint')}
        onPress={pick}
      />
      <Field
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        label={t('events.certificate.password')}
        value={password}
        onChangeText={type}
        onSubmitEditing={upload}
        error={isWrongPassword && describeError(error)}
      />
      {error && !isWrongPassword ? <Notice tone="bad">{describeError(error)}</Notice> : null}
      <Button
        label={t('events.certificate.upload')}
        disabled={!file}
        busy={saving === 'upload'}
        onPress={upload}
      />
      <Text variant="caption">{t('events.certificate.privacy')}</Text>
    </>
  );
}
