import { formatMoney, formatTaxId, keyFields, MODEL_NAMES } from '@taxdocs/core';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Chip, Disc, Text, Touchable, useCardStyle } from '../../../components';
import { describeError } from '../../../i18n/describeError';
import { selectDocument } from '../../../store/slices/documents';
import { sizes } from '../../../theme';
import { selectIssuerName } from '../describeKey';

/** A document as its key tells it. Children go at its end; with `onPress` it is a control. */
export function KeyRow({
  capture: { accessKey, totalCents },
  markHeld = true,
  chip,
  warning,
  children,
  ...props
}) {
  const { model, number, issuerCnpj } = keyFields(accessKey);
  const issuerName = useSelector(
    state => selectDocument(state, accessKey)?.issuerName ?? selectIssuerName(state, accessKey),
  );
  const held = useSelector(state => markHeld && Boolean(selectDocument(state, accessKey)));
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame style={[useCardStyle(), styles.row]} {...props}>
      <Disc text={MODEL_NAMES[model]} />
      <View style={styles.copy}>
        <View style={styles.line}>
          <Text variant="strong" style={chip && styles.pushes}>
            Nº {number}
          </Text>
          {totalCents !== undefined && <Text variant="caption">{formatMoney(totalCents)}</Text>}
          {held && <Chip label={describeError({ code: 'already_imported' })} />}
          {chip ? <Chip {...chip} /> : null}
          {warning ? <Chip tone="waiting" label={warning} /> : null}
        </View>
        <Text variant="caption" numberOfLines={1}>
          {issuerName ?? formatTaxId(issuerCnpj)}
        </Text>
      </View>
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: sizes.gap, padding: 10, paddingLeft: 12 },
  copy: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  pushes: { flexGrow: 1 },
});
