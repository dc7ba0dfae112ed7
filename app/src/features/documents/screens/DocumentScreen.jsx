import { useGoBack } from '../../../components';
import { ConnectionBanner } from '../../outbox';
import { DocumentPane } from '../components/DocumentPane';

export function DocumentScreen({ route }) {
  const goBack = useGoBack();
  return (
    <DocumentPane
      back
      accessKey={route.params.accessKey}
      banner={<ConnectionBanner />}
      onDeleted={goBack}
    />
  );
}
