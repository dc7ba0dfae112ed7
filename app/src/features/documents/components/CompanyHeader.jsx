import { useNavigation } from '@react-navigation/native';
import { formatTaxId } from '@taxdocs/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Header, Icon, IconButton, Text, Touchable } from '../../../components';
import { selectBranches, selectCompany } from '../../../store/slices/session';
import { sizes, useTheme } from '../../../theme';
import { LastFeedRead } from '../../events';
import { ToolButton } from './ToolButton';

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

const initialsOf = name =>
  name
    .split(/\s+/, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();

/** The open company, which leads to the picker, and the ways to capture. */
export const CompanyHeader = memo(function CompanyHeader({ onBegin, withImport, withLabels }) {
  const { avatar } = useTheme().chips;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const company = useSelector(selectCompany);
  const branches = useSelector(selectBranches);
  if (!company) return null;
  const hasBranches = branches.length > 1;
  // The head office has the lowest CNPJ, and stays put while the open branch changes.
  const { name, cnpj, uf } = branches.reduce((a, b) => (a.cnpj <= b.cnpj ? a : b));
  return (
    <Header back={false}>
      <Touchable
        testID="company-switch"
        accessibilityHint={t('documents.switchCompany')}
        onPress={() => navigation.navigate('Companies')}
        style={styles.company}
      >
        <View style={[styles.avatar, { backgroundColor: avatar.fill }]}>
          <Text variant="strong" allowFontScaling={false} style={{ color: avatar.text }}>
            {initialsOf(name)}
          </Text>
        </View>
        <View style={styles.copy}>
          <View style={styles.name}>
            <Text variant="title" {...ONE_LINE} style={styles.copy}>
              {hasBranches ? t('documents.allBranches') : name}
            </Text>
            <Icon name="angle-down" size={18} />
          </View>
          <View style={styles.facts}>
            <Text variant="caption" {...ONE_LINE}>
              {hasBranches ? name : `${formatTaxId(cnpj)} · ${uf}`}
            </Text>
            <LastFeedRead {...ONE_LINE} numberOfLines={hasBranches ? 2 : 1} />
          </View>
        </View>
      </Touchable>
      {withImport ? (
        <View style={styles.actions}>
          {withLabels && (
            <ToolButton
              icon="truck"
              label={t('dock.delivery.list')}
              onPress={() => onBegin('Deliveries')}
            />
          )}
          <ToolButton
            icon="barcode"
            label={t('documents.scan')}
            text={withLabels ? undefined : ''}
            onPress={() => onBegin('Scanner')}
          />
          <ToolButton
            on
            icon="plus"
            label={t('documents.import')}
            onPress={() => onBegin('import')}
          />
        </View>
      ) : (
        <IconButton
          icon="barcode"
          size={22}
          label={t('documents.scan')}
          onPress={() => onBegin('Scanner')}
        />
      )}
    </Header>
  );
});

const styles = StyleSheet.create({
  company: {
    flex: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.gap,
  },
  avatar: {
    width: 42,
    height: 42,
    borderRadius: 21,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: { flexDirection: 'row', gap: 8, marginHorizontal: 8 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
  copy: { flexShrink: 1 },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
