import { useTranslation } from 'react-i18next';
import { Awaiting, Button, Notice, Text, useGoBack } from '../../../components';
import { useConfirmationQuery } from '../api/queries';
import { Entrance } from '../components/Entrance';

export function ConfirmEmailScreen({ route }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const link = useConfirmationQuery(route.params.token);
  return (
    <Entrance title={t('account.confirm.title')}>
      <Awaiting query={link} />
      {link.data && (
        <Notice tone="good">{t('account.confirm.done', { email: link.data.email })}</Notice>
      )}
      {link.error?.code === 'link_expired' && <Text>{t('account.confirm.whereToAsk')}</Text>}
      <Button label={t('account.confirm.goOn')} onPress={goBack} />
    </Entrance>
  );
}
