import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice } from '../../../components';
import { selectOnline } from '../../../store/slices/outbox';

/** Says why work is not leaving the device, or not staying on it. Nothing when all is well. */
export function ConnectionBanner({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useSelector(selectOnline);
  const expired = useSelector(state => state.session.expired);
  const diskFull = useSelector(state => state.outbox.diskFull);

  if (expired) {
    const action = { label: t('outbox.signIn'), onPress: () => navigation.navigate('SignInAgain') };
    return (
      <Notice tone="waiting" icon="lock" action={action} style={style}>
        {t('outbox.expired')}
      </Notice>
    );
  }
  if (diskFull) {
    return (
      <Notice tone="bad" style={style}>
        {t('outbox.diskFull')}
      </Notice>
    );
  }
  return online ? null : (
    <Notice tone="waiting" icon="plane" style={style}>
      {t('outbox.offline')}
    </Notice>
  );
}
