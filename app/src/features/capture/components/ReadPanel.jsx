import { checkKey, formatDay, formatMoney, formatTaxId, groupKey } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { Button, ButtonRow, Card, Icon, Notice, SheetPanel, Text } from '../../../components';
import { useTheme } from '../../../theme';
import { selectIssuerName, titleOf } from '../describeKey';
import { useVerdict } from '../useVerdict';
import { usePanelPlace } from './CameraStage';
import { Cautions } from './Cautions';

/** One read, with what its key says, until the user saves it, keeps it for later or closes it. */
export function ReadPanel({ capture, saving, onSave, onNext, onClose }) {
  const colors = useTheme();
  const { t } = useTranslation();
  const { beside, size } = usePanelPlace();
  const { accessKey, issueDate, totalCents } = capture;
  const { issuerCnpj, uf, issueMonth, model, series, cautions } = checkKey(accessKey);
  const issuerName = useSelector(state => selectIssuerName(state, accessKey));
  const verdictOn = useVerdict();
  const { tone, icon, message } = useSelector(
    state => ({ ...verdictOn(state, accessKey), chip: null }),
    shallowEqual,
  );
  const headline = [issuerName, totalCents !== undefined && formatMoney(totalCents)].filter(
    Boolean,
  );
  const serial = t(model === '59' ? 'capture.fields.device' : 'capture.fields.series', { series });

  return (
    <SheetPanel
      title={titleOf(accessKey)}
      leading={<Icon name={icon ?? 'check-circle'} tone={tone} size={20} />}
      floating={beside}
      style={beside ? styles.beside : { minHeight: size - 12 }}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            kind="second"
            label={t('capture.camera.next')}
            disabled={saving}
            onPress={onNext}
          />
          <Button label={t('common.save')} busy={saving} onPress={onSave} />
        </ButtonRow>
      }
    >
      {tone === 'bad' && (
        <Notice tone="bad" icon={icon}>
          {message}
        </Notice>
      )}
      <Card style={styles.card}>
        {headline.length > 0 && <Text variant="strong">{headline.join(' · ')}</Text>}
        <Text variant="key" selectable>
          {groupKey(accessKey)}
        </Text>
        <Text variant="caption" style={[styles.facts, { borderColor: colors.hairline }]}>
          {[formatTaxId(issuerCnpj), uf, formatDay(issueDate ?? issueMonth), serial]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Card>
      <Cautions cautions={cautions} />
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  beside: { maxHeight: '100%', borderWidth: 0, borderBottomWidth: 0 },
  card: { padding: 12 },
  facts: { borderTopWidth: 1, paddingTop: 8 },
});
