import { Children, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, Text, Touchable } from '../../../components';
import { sizes, useLayout, useTheme } from '../../../theme';

const PAGE = 50;

/** Rows between hairlines. Past the `first` few, they come a page at a time. */
export function Rows({ data, renderRow, first = PAGE, children }) {
  const { hairline } = useTheme();
  const { t } = useTranslation();
  const [shown, setShown] = useState(first);
  const rows = Children.toArray(data ? data.slice(0, shown).map(renderRow) : children);
  return (
    <>
      <View role="list" style={styles.list}>
        {rows.map((row, index) => (
          <View
            key={row.key}
            role="listitem"
            style={index > 0 && { borderTopWidth: 1, borderColor: hairline }}
          >
            {row}
          </View>
        ))}
      </View>
      {data?.length > shown && (
        <Button
          kind="link"
          label={t('dock.contents.more', { count: data.length - shown })}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </>
  );
}

/** A title over a caption. It ends in its children, an `action` of `{ label, onPress }` or a chevron. */
export function Row({ icon, tone, title, caption, action, onPress, children }) {
  const Frame = onPress ? Touchable : View;
  const ends = Children.toArray(children);
  const { largeText } = useLayout();
  return (
    <View style={!largeText && styles.row}>
      <Frame onPress={onPress} style={[styles.main, !largeText && styles.fill]}>
        {icon ? <Icon name={icon} tone={tone} size={18} style={styles.icon} /> : null}
        <View style={styles.body}>
          <View style={[styles.copy, largeText && styles.ownLine]}>
            <Text variant="strong">{title}</Text>
            {caption ? <Text variant="caption">{caption}</Text> : null}
          </View>
          {ends.length > 0 && <View style={styles.ends}>{ends}</View>}
        </View>
        {onPress && !action && !ends.length && <Icon name="angle-right" tone="muted" size={20} />}
      </Frame>
      {action ? (
        <Button
          kind="link"
          aria-label={`${action.label}: ${title}`}
          style={[styles.action, largeText && styles.below]}
          {...action}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  fill: { flex: 1 },
  main: {
    minHeight: sizes.touch + 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 8,
  },
  icon: { width: 18, textAlign: 'center' },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  copy: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  ownLine: { flexBasis: '100%' },
  ends: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  below: { alignSelf: 'flex-end' },
  action: { minWidth: sizes.touch },
});
