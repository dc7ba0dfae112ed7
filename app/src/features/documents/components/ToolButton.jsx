import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import { sizes, useTheme } from '../../../theme';

/** A pill of the toolbar, filled while what it stands for is `on`. `text` is what it shows. */
export function ToolButton({ label, text = label, icon, endIcon, on, style, ...props }) {
  const colors = useTheme();
  const tone = on ? 'onButton' : 'text';
  const look = on
    ? { backgroundColor: colors.button, borderColor: colors.button }
    : { backgroundColor: colors.surface, borderColor: colors.hairline };
  return (
    <Touchable aria-label={label} style={[styles.button, look, style]} {...props}>
      {icon ? <Icon name={icon} tone={tone} size={17} /> : null}
      {text ? (
        <Text tone={tone} numberOfLines={1} style={styles.text}>
          {text}
        </Text>
      ) : null}
      {endIcon ? <Icon name={endIcon} tone={tone} /> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touch + 2,
    minHeight: sizes.touch + 2,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: sizes.control,
    borderWidth: 1,
  },
  text: { flexShrink: 1 },
});
