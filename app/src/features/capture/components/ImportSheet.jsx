import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { MenuRow, Sheet } from '../../../components';
import { selectUnsavedCount } from '../tray';
import { hasTwoPickers, usePickFile } from '../usePickFile';

export function ImportSheet({ visible, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pickFile = usePickFile();
  const unsaved = useSelector(selectUnsavedCount);
  const open = screen => () => navigation.navigate(screen);

  const ways = [
    ['camera', 'camera', open('Scanner')],
    ['file', 'file-o', hasTwoPickers ? open('FileImport') : pickFile],
    ['manual', 'keyboard-o', open('ManualKey')],
    [
      'batch',
      'clone',
      open('BatchScan'),
      unsaved > 0 && t('capture.tray.unsaved', { count: unsaved }),
    ],
  ];
  return (
    <Sheet title={t('capture.import')} visible={visible} onClose={onClose}>
      {ways.map(([way, icon, act, hint]) => (
        <MenuRow
          key={way}
          icon={icon}
          title={t(`capture.${way}.name`)}
          hint={hint || t(`capture.${way}.hint`)}
          onPress={() => {
            onClose();
            act();
          }}
        />
      ))}
    </Sheet>
  );
}
