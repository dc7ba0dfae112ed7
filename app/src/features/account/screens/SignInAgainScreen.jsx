import { FORMS } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button, useGoBack } from '../../../components';
import { Failure, PasswordField, useCheckedForm } from '../../../forms';
import { selectUser } from '../../../store/slices/session';
import { Entrance } from '../components/Entrance';
import { enterThrough } from '../session';

/** Asks only for the password: the queued work belongs to this user and nobody else. */
export function SignInAgainScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const email = useSelector(selectUser)?.email;
  const form = useCheckedForm(
    FORMS.password,
    typed => dispatch(enterThrough('/auth/sign-in', { ...typed, email })).then(goBack),
    { blame: { wrong_credentials: 'password' } },
  );
  return (
    <Entrance title={t('account.again.title')} hint={t('account.again.hint', { email })}>
      <PasswordField form={form} autoFocus />
      <Failure error={form.failure} />
      <Button label={t('account.signIn')} busy={form.busy} onPress={form.submit} />
      <Button
        kind="link"
        label={t('account.forgot')}
        onPress={() => navigation.navigate('AskReset')}
      />
      <Button kind="link" label={t('account.invitation.later')} onPress={goBack} />
    </Entrance>
  );
}
