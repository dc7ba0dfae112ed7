import { Text } from '../components';
import { describeError } from '../i18n/describeError';

export function Failure({ error }) {
  if (!error) return null;
  return (
    <Text role="alert" variant="strong" tone="bad">
      {describeError(error)}
    </Text>
  );
}
