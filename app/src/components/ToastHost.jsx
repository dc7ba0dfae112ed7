import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useTheme } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = { good: 'check-circle', accent: 'info-circle', bad: 'exclamation-circle' };

function ToastCard({ text1, isVisible, hide, props: { tone, action } }) {
  const colors = useTheme();
  // The library only slides a toast off the screen, where a keyboard could still reach it.
  if (!isVisible) return null;
  const act = () => {
    hide();
    action.onPress();
  };
  return (
    <Card role="alert" style={[styles.toast, { boxShadow: colors.shadow }]}>
      <Icon name={ICONS[tone]} tone={tone} size={20} />
      <Text variant="strong" style={styles.message}>
        {text1}
      </Text>
      {action ? <Button kind="link" label={action.label} onPress={act} /> : null}
    </Card>
  );
}

const config = { card: toast => <ToastCard {...toast} /> };

export function ToastHost() {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 68} />;
}

const styles = StyleSheet.create({
  toast: {
    width: '90%',
    maxWidth: 460,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 5,
  },
  message: { flex: 1 },
});
