import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice } from '../../../components';
import { selectUnsavedCount } from '../tray';
import { WaitingFiles } from './WaitingFiles';

/** Says so when scanned documents are not saved yet, or picked files not imported yet. */
export function TrayReminder({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useSelector(selectUnsavedCount);
  const review = {
    label: t('capture.tray.review'),
    onPress: () => navigation.navigate('BatchScan'),
  };
  return (
    <>
      {count > 0 && (
        <Notice tone="waiting" icon="inbox" action={review} style={style}>
          {t('capture.tray.unsaved', { count })}
        </Notice>
      )}
      <WaitingFiles style={style} />
    </>
  );
}
