import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../../components';

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MenuRow
      icon="trash-o"
      tone="bad"
      title={t('account.deletion.title')}
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}
