import { StyleSheet } from 'react-native';
import { sizes, useTheme } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, tone, size = 18, filled = false, style, ...props }) {
  const colors = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, filled && { backgroundColor: colors.surface }, style]}
      {...props}
    >
      <Icon name={icon} tone={tone} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
