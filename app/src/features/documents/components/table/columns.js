import { StyleSheet } from 'react-native';
import { sizes } from '../../../../theme';

/** In the order they are shown. A column with a `needs` shows only where there is that much room. */
const COLUMNS = [
  { name: 'type', width: 62 },
  { name: 'number', width: 80 },
  { name: 'issuer' },
  { name: 'branch', width: 118 },
  { name: 'issued', width: 92, needs: 500 },
  { name: 'arrived', width: 92, needs: 1020 },
  { name: 'status', least: 280 },
  { name: 'total', width: 104 },
];

const IN_COMPACT = ['number', 'issuer', 'issued', 'total'];
const FULL_FROM = 880;
const LINE = 17;

const widthOf = name => COLUMNS.find(column => column.name === name).width;

/**
 * The columns and the height of a row. A `compact` table, as beside an open document, puts the
 * type under the number, and the standing and the branch in a `span` under the other columns.
 */
export function tableLayout({ width, textScale, hasBranches, hasLines }) {
  const room = width / textScale;
  const roomInFull = room - (hasBranches ? widthOf('branch') : 0);
  const compact = roomInFull < FULL_FROM;
  const isShown = ({ name, needs = 0 }) =>
    compact
      ? IN_COMPACT.includes(name) && room >= needs
      : roomInFull >= needs && (hasBranches || name !== 'branch');
  const columns = COLUMNS.filter(isShown).map(({ name, width: own, least = 0 }) => ({
    name,
    // Compiled once, where a plain object would be for every cell of every row.
    ...StyleSheet.create({
      style: {
        ...(own ? { width: own * textScale } : { flex: 1, minWidth: least * textScale }),
        paddingRight: name === 'total' ? 0 : 8,
      },
    }),
  }));
  const height = compact ? 60 + (hasLines ? LINE : 0) : sizes.touch;
  return {
    compact,
    columns,
    span: width - 2 * sizes.touch - widthOf('number') * textScale,
    rowHeight: Math.ceil(height * Math.max(1, textScale)),
  };
}
