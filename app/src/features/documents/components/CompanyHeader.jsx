import { useNavigation } from '@react-navigation/native';
import { formatTaxId } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Header, Icon, IconButton, Text, Touchable } from '../../../components';
import { selectCompany } from '../../../store/slices/session';
import { sizes, useTheme } from '../../../theme';

const initialsOf = name =>
  name
    .split(/\s+/, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();

export function CompanyHeader() {
  const { avatar } = useTheme().chips;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const company = useSelector(selectCompany);
  if (!company) return null;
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
            {initialsOf(company.name)}
          </Text>
        </View>
        <View style={styles.copy}>
          <View style={styles.name}>
            <Text variant="title" numberOfLines={1} style={styles.copy}>
              {company.name}
            </Text>
            <Icon name="angle-down" size={18} />
          </View>
          <Text variant="caption">{`${formatTaxId(company.cnpj)} · ${company.uf}`}</Text>
        </View>
      </Touchable>
      <IconButton
        icon="barcode"
        size={22}
        label={t('documents.scan')}
        onPress={() => navigation.navigate('Scanner')}
      />
    </Header>
  );
}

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
  copy: { flexShrink: 1 },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
