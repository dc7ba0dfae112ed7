import { formatTaxId, MODEL_NAMES } from '@taxdocs/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Disc, Icon, Text, Touchable, useCardStyle } from '../../../components';
import { sizes, useLayout, useTheme } from '../../../theme';
import { DeclarationChip, issuedOn, nameOfKey, StandingChips, totalOf } from '../../standing';
import { BookmarkStar } from '../../detail';
import { ArrivalLine } from '../../dock';
import { lineText } from '../labels';
import { Checkbox } from './Checkbox';
import { DeletionChip } from './DeletionChip';
import { SyncMark } from './SyncMark';

/** The checkbox and the star lie over the card and not inside it, since controls must not nest. */
export const DocumentCard = memo(function DocumentCard({
  document,
  line,
  branch,
  open,
  selected,
  selecting,
  checkbox,
  onOpen,
  onToggle,
}) {
  const colors = useTheme();
  const { t } = useTranslation();
  const { largeText } = useLayout();
  const toggle = () => onToggle([document]);
  return (
    <View testID="document-card" style={styles.slot}>
      <Touchable
        role={selecting ? 'checkbox' : 'button'}
        aria-checked={selecting ? selected : undefined}
        accessibilityHint={t('documents.selection.hint')}
        onPress={selecting ? toggle : () => onOpen(document)}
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
            <View style={!largeText && styles.line}>
              <Text
                variant="strong"
                numberOfLines={largeText ? 2 : 1}
                style={!largeText && styles.copy}
              >
                {document.issuerName ?? t('standing.unknownIssuer')}
              </Text>
              <Text variant="strong">{totalOf(document)}</Text>
            </View>
            <View style={[styles.line, styles.wraps]}>
              <Text variant="caption">{formatTaxId(document.issuerCnpj)}</Text>
              <Text variant="caption">{`Nº ${document.number} / ${document.series}`}</Text>
            </View>
            <ArrivalLine document={document} />
            {branch ? <Text variant="caption">{t('documents.branch', { branch })}</Text> : null}
            {line && (
              <Text variant="caption" tone="accent" numberOfLines={2}>
                {lineText(t, line)}
              </Text>
            )}
          </View>
        </View>
        <View
          style={[
            styles.bottom,
            checkbox && styles.afterCheckbox,
            largeText && styles.wraps,
            { borderColor: colors.hairline },
          ]}
        >
          <View style={[styles.chips, largeText && styles.ownLine]}>
            <StandingChips document={document} />
            {document.deletedAt && <DeletionChip document={document} />}
            <DeclarationChip document={document} />
          </View>
          <View style={styles.when}>
            <Text variant="caption">{issuedOn(document)}</Text>
            <SyncMark document={document} />
          </View>
        </View>
      </Touchable>
      {checkbox && (
        <Checkbox
          checked={selected}
          label={t('documents.selection.select', { name: nameOfKey(document.accessKey) })}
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
    alignItems: 'flex-end',
    gap: 8,
    paddingTop: 9,
    paddingRight: 30,
    borderTopWidth: 1,
  },
  afterCheckbox: { paddingLeft: 54 },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  when: { minHeight: 25, flexDirection: 'row', alignItems: 'center', gap: 8 },
  ownLine: { flexBasis: '100%' },
  corner: { position: 'absolute', bottom: 2 },
  left: { left: 13 },
  right: { right: 1 },
});
