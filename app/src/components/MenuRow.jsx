import { StyleSheet, View } from 'react-native';
import { sizes, useLayout } from '../theme';
import { useCardStyle } from './Card';
import { Disc } from './Disc';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A card that leads somewhere. `trailing` takes the place of its chevron. */
export function MenuRow({ icon, title, hint, tone, hintTone, trailing, style, ...props }) {
  const { largeText } = useLayout();
  return (
    <Touchable style={[useCardStyle(), styles.row, largeText && styles.tight, style]} {...props}>
      {icon && !largeText ? <Disc icon={icon} tone={tone} /> : null}
      <View style={styles.copy}>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {hint ? (
          <Text variant="caption" tone={hintTone}>
            {hint}
          </Text>
        ) : null}
      </View>
      {trailing === undefined ? <Icon name="angle-right" size={18} /> : trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: sizes.gap, padding: 14 },
  // Leaves a line to “Desconhecimento” on the narrowest phone.
  tight: { gap: 4, paddingHorizontal: 10 },
  copy: { flex: 1 },
});
