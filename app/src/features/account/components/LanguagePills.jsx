import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { notify, Pills } from '../../../components';
import { chooseLanguage, chosenLanguage } from '../../../i18n/language';

// Each in its own language, for someone who cannot read the current one.
const NAMED = [
  { value: 'pt', label: 'Português' },
  { value: 'en', label: 'English' },
];

/** `brief` offers only the languages themselves, with no heading. */
export function LanguagePills({ brief = false }) {
  const { t, i18n } = useTranslation();
  const [language, setLanguage] = useState(chosenLanguage);
  const automatic = { value: null, label: t('account.settings.deviceLanguage') };
  return (
    <Pills
      label={t('account.settings.language')}
      hideLabel={brief}
      value={brief ? i18n.language : language}
      options={brief ? NAMED : [automatic, ...NAMED]}
      onChange={choice => {
        setLanguage(choice);
        chooseLanguage(choice).catch(notify.error);
      }}
    />
  );
}
