import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components';
import { FormField } from './FormField';

export function EmailField(props) {
  const { t } = useTranslation();
  return (
    <FormField
      name="email"
      label={t('account.email')}
      icon="envelope"
      placeholder={t('account.emailExample')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField({ isNew = false, ...props }) {
  const { t } = useTranslation();
  const [visible, setVisible] = useState(false);
  return (
    <FormField
      name="password"
      label={t('account.password')}
      hint={isNew ? t('account.passwordHint') : undefined}
      icon="lock"
      secureTextEntry={!visible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={visible ? 'eye-slash' : 'eye'}
          tone="muted"
          label={t(visible ? 'account.hideTyped' : 'account.showTyped')}
          onPress={() => setVisible(!visible)}
        />
      }
      {...props}
    />
  );
}
