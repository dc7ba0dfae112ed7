import { StyleSheet, View } from 'react-native';
import { sizes, useTheme } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One choice among short `options` of `{ value, label }`. */
export function Pills({ label, hideLabel, options, value, onChange, pillStyle }) {
  const colors = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {!hideLabel && <Text variant="section">{label}</Text>}
      <View style={styles.pills}>
        {options.map(option => {
          const checked = option.value === value;
          const look = checked
            ? { backgroundColor: colors.button, borderColor: colors.button }
            : { backgroundColor: colors.surface, borderColor: colors.hairline };
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={checked}
              onPress={() => onChange(option.value)}
              style={[styles.pill, look, pillStyle]}
            >
              <Text variant={checked ? 'strong' : 'body'} tone={checked ? 'onButton' : 'text'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  pill: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: 22,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
