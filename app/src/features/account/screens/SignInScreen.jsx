import { DEMO, FORMS } from '@taxdocs/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { choosesServer } from '../../../api/serverAddress';
import { Button, Text } from '../../../components';
import { EmailField, Failure, PasswordField, useAction, useCheckedForm } from '../../../forms';
import { EndNotice } from '../components/EndNotice';
import { Entrance } from '../components/Entrance';
import { ServerForm } from '../components/ServerForm';
import { enterThrough } from '../session';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { address, server } = useSelector(state => state.session);
  const [changingServer, setChangingServer] = useState(false);
  const form = useCheckedForm(
    FORMS.signIn,
    typed => dispatch(enterThrough('/auth/sign-in', typed)),
    {
      blame: { wrong_credentials: 'password' },
    },
  );
  const demo = useAction(() => dispatch(enterThrough('/demo', {})));

  if (choosesServer && (!address || changingServer))
    return <ServerForm current={address} onDone={() => setChangingServer(false)} />;

  const open = server?.signUp !== 'closed';
  return (
    <Entrance>
      <EndNotice />
      <EmailField form={form} next="password" />
      <PasswordField form={form} />
      <Failure error={form.failure} />
      <Button
        kind="link"
        label={t('account.forgot')}
        style={styles.forgot}
        onPress={() => navigation.navigate('AskReset')}
      />
      <Button label={t('account.signIn')} busy={form.busy} onPress={form.submit} />
      {open && server?.authority === 'sandbox' && (
        <>
          <Button
            kind="second"
            icon="flask"
            label={t('account.demo')}
            busy={demo.busy}
            onPress={demo.run}
          />
          <Text variant="caption" style={styles.centred}>
            {t('account.demoHint', { days: DEMO.idleDays })}
          </Text>
        </>
      )}
      <Failure error={demo.failure} />
      {open && (
        <View style={styles.line}>
          <Text>{t('account.newHere')}</Text>
          <Button
            kind="link"
            label={t('account.createAccount')}
            onPress={() => navigation.navigate('SignUp')}
          />
        </View>
      )}
      {choosesServer && (
        <View style={styles.line}>
          <Text variant="caption">{address}</Text>
          <Button
            kind="link"
            label={t('account.server.change')}
            onPress={() => setChangingServer(true)}
          />
        </View>
      )}
    </Entrance>
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  forgot: { alignSelf: 'flex-end', marginVertical: -8 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
});
