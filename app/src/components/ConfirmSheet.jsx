import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Asks before an act. `confirm` holds the props of the button that carries it out. */
export function ConfirmSheet({ message, confirm, children, ...sheet }) {
  const { t } = useTranslation();
  const footer = (
    <ButtonRow>
      <Button kind="second" label={t('common.cancel')} onPress={sheet.onClose} />
      <Button {...confirm} />
    </ButtonRow>
  );
  return (
    <Sheet footer={footer} {...sheet}>
      <Text>{message}</Text>
      {children}
    </Sheet>
  );
}
