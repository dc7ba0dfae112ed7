import { useContext } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { sizes, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text, TextScaleLimit } from './Text';
import { Touchable } from './Touchable';

/** `kind` is main, second, danger or link. */
export function Button({ label, icon, kind = 'main', busy = false, disabled, style, ...props }) {
  const colors = useTheme();
  const isInBar = Boolean(useContext(TextScaleLimit));
  const [backgroundColor, borderColor, color] = {
    main: [colors.button, colors.button, colors.onButton],
    second: [colors.disc, colors.discEdge, colors.text],
    danger: [colors.dangerButton, colors.dangerButton, colors.paper],
    link: ['transparent', 'transparent', colors.link],
  }[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        kind === 'link' && styles.link,
        isInBar && styles.inBar,
        { backgroundColor, borderColor },
        style,
      ]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant={kind === 'link' ? 'strong' : 'button'} style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: 22,
    borderWidth: 1,
  },
  link: { minHeight: sizes.touch, paddingHorizontal: 4 },
  inBar: { maxWidth: '45%' },
  label: { flexShrink: 1, textAlign: 'center' },
});
