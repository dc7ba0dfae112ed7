import { formatTaxId, MODEL_NAMES } from '@taxdocs/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Disc, Icon, IconButton, Text, Touchable, useCardStyle } from '../../../components';
import { sizes, useTheme } from '../../../theme';
import { DeclarationChip, issuedOn, nameOfKey, StandingChips, totalOf } from '../../standing';
import { BookmarkStar } from '../../detail';

/** The checkbox and the star lie over the card and not inside it, since controls must not nest. */
export const DocumentCard = memo(function DocumentCard({
  document,
  open,
  selected,
  selecting,
  checkbox,
  onOpen,
  onToggle,
}) {
  const colors = useTheme();
  const { t } = useTranslation();
  const { accessKey, syncState } = document;
  const toggle = () => onToggle(accessKey);
  return (
    <View testID="document-card" style={styles.slot}>
      <Touchable
        role={selecting ? 'checkbox' : 'button'}
        aria-checked={selecting ? selected : undefined}
        accessibilityHint={t('documents.selection.hint')}
        onPress={selecting ? toggle : () => onOpen(accessKey)}
        onLongPress={toggle}
        style={[
          useCardStyle(),
          styles.card,
          (selected || open) && { borderColor: colors.dark ? colors.accent : colors.button },
        ]}
      >
        <View style={styles.top}>
          {selected && !checkbox ? (
            <View style={[styles.tick, { backgroundColor: colors.button }]}>
              <Icon name="check" tone="onButton" />
            </View>
          ) : (
            <Disc text={MODEL_NAMES[document.model]} />
          )}
          <View style={styles.copy}>
            <View style={styles.line}>
              <Text variant="strong" numberOfLines={1} style={styles.copy}>
                {document.issuerName ?? t('standing.unknownIssuer')}
              </Text>
              <Text variant="strong">{totalOf(document)}</Text>
            </View>
            <View style={[styles.line, styles.wraps]}>
              <Text variant="caption">{formatTaxId(document.issuerCnpj)}</Text>
              <Text variant="caption">{`Nº ${document.number} / ${document.series}`}</Text>
            </View>
          </View>
        </View>
        <View
          style={[
            styles.bottom,
            checkbox && styles.afterCheckbox,
            { borderColor: colors.hairline },
          ]}
        >
          <View style={styles.chips}>
            <StandingChips document={document} />
            <DeclarationChip document={document} />
          </View>
          <Text variant="caption">{issuedOn(document)}</Text>
          <View role="img" aria-label={t(`documents.sync.${syncState}`)}>
            <Icon
              name={syncState === 'local' ? 'cloud-upload' : 'cloud'}
              tone={syncState === 'local' ? 'waiting' : 'fieldEdge'}
              size={14}
            />
          </View>
        </View>
      </Touchable>
      {checkbox && (
        <IconButton
          role="checkbox"
          aria-checked={selected}
          label={t('documents.selection.select', { name: nameOfKey(accessKey) })}
          icon={selected ? 'check-square' : 'square-o'}
          tone={selected ? 'accent' : 'muted'}
          size={21}
          onPress={toggle}
          style={[styles.corner, styles.left]}
        />
      )}
      <BookmarkStar document={document} style={[styles.corner, styles.right]} />
    </View>
  );
});

const styles = StyleSheet.create({
  slot: { marginBottom: sizes.gap },
  card: { padding: 12, paddingBottom: 10, gap: 10 },
  top: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  tick: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  copy: { flex: 1 },
  line: { flexDirection: 'row', justifyContent: 'space-between', columnGap: 8 },
  wraps: { flexWrap: 'wrap' },
  bottom: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingTop: 9,
    paddingRight: 30,
    borderTopWidth: 1,
  },
  afterCheckbox: { paddingLeft: 54 },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  corner: { position: 'absolute', bottom: 2 },
  left: { left: 13 },
  right: { right: 1 },
});
