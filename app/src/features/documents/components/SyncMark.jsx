import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components';

export function SyncMark({ document: { syncState } }) {
  const { t } = useTranslation();
  const isLocal = syncState === 'local';
  return (
    <View role="img" aria-label={t(`documents.sync.${syncState}`)}>
      <Icon
        name={isLocal ? 'cloud-upload' : 'cloud'}
        tone={isLocal ? 'waiting' : 'fieldEdge'}
        size={14}
      />
    </View>
  );
}
