import { MODEL_NAMES } from '@taxdocs/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Icon, Notice, Text } from '../../../components';
import { useAction } from '../../../forms';
import { describeError } from '../../../i18n/describeError';
import { testConnection } from '../api/authoritySettings';

function Service({ purpose, model, authorizer, host, ok, problem, detail }) {
  const { t } = useTranslation();
  return (
    <View role="listitem" style={styles.service}>
      <Icon
        name={ok ? 'check-circle' : 'times-circle'}
        tone={ok ? 'good' : 'bad'}
        style={styles.mark}
      />
      <View style={styles.copy}>
        <Text variant="strong">
          {t(`events.connection.${purpose}`, { name: MODEL_NAMES[model], authorizer })}
        </Text>
        {ok ? null : <Text tone="bad">{t(`events.connection.problems.${problem}`)}</Text>}
        <Text variant="caption" selectable>
          {[ok && t('events.connection.answered'), host, detail].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

/** Tries the authority's services with the certificate in use, and lists failures first. */
export function ConnectionTest({ companyId }) {
  const { t } = useTranslation();
  const [services, setServices] = useState(null);
  const { run, busy, failure } = useAction(async () => {
    setServices(null);
    setServices((await testConnection(companyId)).data.services);
  });
  const failed = services?.filter(service => !service.ok) ?? [];
  return (
    <>
      <Button
        kind="second"
        icon="plug"
        label={t('events.connection.test')}
        busy={busy}
        onPress={run}
      />
      {failure ? <Notice tone="bad">{describeError(failure)}</Notice> : null}
      {services ? (
        <Card>
          <Notice tone={failed.length ? 'bad' : 'good'}>
            {t(failed.length ? 'events.connection.failed' : 'events.connection.passed', {
              failed: failed.length,
              total: services.length,
            })}
          </Notice>
          <View role="list" style={styles.list}>
            {[...failed, ...services.filter(service => service.ok)].map(service => (
              <Service key={service.purpose + service.model + service.authorizer} {...service} />
            ))}
          </View>
        </Card>
      ) : (
        <Text variant="caption">{t('events.connection.hint')}</Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  service: { flexDirection: 'row', gap: 10 },
  mark: { marginTop: 2 },
  copy: { flex: 1 },
});
