import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { sizes, useTheme } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import { useTallestHeader } from './headerHeights';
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

/** Toasts come out from under the header, so that they never cover its buttons. */
export function ToastHost() {
  const top = Math.max(useSafeAreaInsets().top + sizes.header, useTallestHeader());
  return (
    <View style={[styles.host, { top }]}>
      <Toast config={config} topOffset={8} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '90%',
    maxWidth: 460,
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: 10,
    paddingVertical: 5,
  },
  message: { flexGrow: 1, flexBasis: '50%' },
});
