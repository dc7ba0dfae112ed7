import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { notify, Pills } from '../../../components';
import { chooseLanguage, chosenLanguage } from '../../../i18n/language';

export function LanguagePills() {
  const { t } = useTranslation();
  const [language, setLanguage] = useState(chosenLanguage);
  return (
    <Pills
      label={t('account.settings.language')}
      value={language}
      options={[
        { value: null, label: t('account.settings.deviceLanguage') },
        // Each in its own language, for someone who cannot read the current one.
        { value: 'pt', label: 'Português' },
        { value: 'en', label: 'English' },
      ]}
      onChange={choice => {
        setLanguage(choice);
        chooseLanguage(choice).catch(notify.error);
      }}
    />
  );
}
