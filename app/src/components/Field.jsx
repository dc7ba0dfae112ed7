import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { atTextSize, sizes, useLayout, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A text input with its label above and its error or hint below. */
export function Field({
  label,
  hideLabel,
  icon,
  error,
  hint,
  trailing,
  style,
  frameStyle,
  onBlur,
  ...props
}) {
  const colors = useTheme();
  const { largeText } = useLayout();
  const [focused, setFocused] = useState(false);
  const edge = (error && colors.bad) || (focused && colors.accent);
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && <Text variant="strong">{label}</Text>}
      <View
        style={[
          styles.frame,
          { backgroundColor: colors.surface, borderColor: colors.fieldEdge },
          frameStyle,
          edge && { borderColor: edge },
        ]}
      >
        {icon && !largeText ? <Icon name={icon} tone="muted" size={15} /> : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          onFocus={() => setFocused(true)}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={atTextSize(
            [styles.input, props.multiline && styles.multiline, { color: colors.text }],
            props,
          )}
          {...props}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" variant="strong" tone="bad">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: 22,
    borderWidth: 1,
  },
  // Under 16, Safari on iPhone zooms the page when a field takes focus.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontSize: 16,
    paddingVertical: 10,
    paddingRight: 8,
  },
  multiline: { minHeight: 110, textAlignVertical: 'top' },
});
