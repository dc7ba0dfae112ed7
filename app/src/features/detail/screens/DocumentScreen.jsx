import { useGoBack } from '../../../components';
import { DocumentPane } from '../components/DocumentPane';

export function DocumentScreen({ route }) {
  const goBack = useGoBack();
  return <DocumentPane back accessKey={route.params.accessKey} onDeleted={goBack} />;
}
