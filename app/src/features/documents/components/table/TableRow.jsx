import { formatCents, formatTaxId, hasFlag, MODEL_NAMES } from '@taxdocs/core';
import dayjs from 'dayjs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Chip, Text } from '../../../../components';
import { useLayout, useTheme } from '../../../../theme';
import { BookmarkStar } from '../../../detail';
import {
  DeclarationChip,
  issuedOn,
  nameOfKey,
  StandingChips,
  useStandingLabel,
} from '../../../standing';
import { lineText } from '../../labels';
import { Checkbox } from '../Checkbox';
import { DeletionChip } from '../DeletionChip';
import { SyncMark } from '../SyncMark';

const Line = memo(function Line(props) {
  return <Text numberOfLines={1} {...props} style={[styles.text, props.style]} />;
});
const Under = props => <Text variant="caption" numberOfLines={1} {...props} />;

const CHIP_HEIGHT = 26;

/** One line of chips. The worst come first, so any that do not fit are the least. */
function Standing({ document, branch }) {
  const labelOf = useStandingLabel();
  const { textScale } = useLayout();
  return (
    <View style={[styles.chips, { maxHeight: CHIP_HEIGHT * textScale }]}>
      <StandingChips document={document} />
      {document.deletedAt && <DeletionChip document={document} />}
      {hasFlag(document, 'no_xml') && <Chip label={labelOf('no_xml')} tone="waiting" />}
      <DeclarationChip document={document} />
      {branch ? <Under>{branch}</Under> : null}
    </View>
  );
}

/** Each gives a cell's content from the row's properties. */
const CELLS = {
  type: ({ document }) => <Line variant="strong">{MODEL_NAMES[document.model]}</Line>,
  number: ({ document, compact }) => (
    <>
      <Line>{document.number}</Line>
      {compact && <Under>{MODEL_NAMES[document.model]}</Under>}
    </>
  ),
  issuer: ({ document, line, branch, compact, layout, t }) => (
    <>
      <View style={styles.issuer}>
        <Line tone={document.issuerName ? 'text' : 'muted'} style={styles.shrinks}>
          {document.issuerName ??
            `${formatTaxId(document.issuerCnpj)} · ${t('standing.unknownIssuer')}`}
        </Line>
        {document.syncState === 'local' && <SyncMark document={document} />}
      </View>
      <View style={compact && { width: layout.span }}>
        {line && <Under tone="accent">{lineText(t, line)}</Under>}
        {compact && <Standing document={document} branch={branch} />}
      </View>
    </>
  ),
  branch: ({ branch }) => <Line>{branch}</Line>,
  issued: ({ document }) => <Line>{issuedOn(document)}</Line>,
  arrived: ({ document: { arrivedAt } }) => (
    <Line>{arrivedAt ? dayjs(arrivedAt).format('DD/MM HH:mm') : '–'}</Line>
  ),
  status: ({ document }) => <Standing document={document} />,
  total: ({ document: { totalCents } }) => (
    <Line variant="strong" style={styles.total}>
      {totalCents == null ? '—' : formatCents(totalCents)}
    </Line>
  ),
};

/** `now` is here only so that the row is drawn again when the day, and so a deadline, moves on. */
export const TableRow = memo(function TableRow(props) {
  const { id, index, document, layout, open, selected, hasCursor, onOpen, onToggle } = props;
  const colors = useTheme();
  const { t } = useTranslation();
  const place = {
    top: index * layout.rowHeight,
    height: layout.rowHeight,
    borderColor: colors.hairline,
  };
  const isExtending = event => Boolean(event.shiftKey ?? event.nativeEvent?.shiftKey);
  return (
    <Pressable
      id={id}
      testID="document-row"
      role="row"
      aria-rowindex={index + 2}
      aria-selected={selected}
      aria-current={open}
      tabIndex={-1}
      accessible={false}
      onPress={event => (isExtending(event) ? onToggle(index, true) : onOpen(index))}
      onLongPress={() => onToggle(index, false)}
      style={({ hovered, pressed }) => [
        styles.row,
        place,
        (hovered || pressed || open || selected) && { backgroundColor: colors.page },
      ]}
    >
      <View role="cell" style={styles.centred}>
        {open && <View style={[styles.openMark, { backgroundColor: colors.accent }]} />}
        {hasCursor && <View style={[styles.cursor, { borderColor: colors.accent }]} />}
        <Checkbox
          checked={selected}
          label={t('documents.selection.select', { name: nameOfKey(document.accessKey) })}
          onPress={event => onToggle(index, isExtending(event))}
        />
      </View>
      {layout.columns.map(({ name, style }) => (
        <View
          key={name}
          role="cell"
          style={[style, layout.compact ? styles.atTop : styles.centred]}
        >
          {CELLS[name]({ ...props, compact: layout.compact, t })}
        </View>
      ))}
      <View role="cell" style={styles.centred}>
        <BookmarkStar document={document} />
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    borderBottomWidth: 1,
    userSelect: 'none',
  },
  centred: { justifyContent: 'center' },
  text: { fontSize: 13 },
  shrinks: { flexShrink: 1 },
  issuer: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  total: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  atTop: { paddingTop: 6 },
  // A chip that does not fit drops out of sight whole.
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 40,
    overflow: 'hidden',
  },
  openMark: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 3 },
  cursor: { position: 'absolute', left: 7, width: 30, height: 30, borderRadius: 8, borderWidth: 2 },
});
