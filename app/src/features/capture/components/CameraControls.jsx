import { formatTaxId } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon, IconButton, Text, Touchable, useGoBack } from '../../../components';
import { selectCompany } from '../../../store/slices/session';
import { sizes, useTheme } from '../../../theme';

const ZOOMS = [1, 2, 3];

/** The bar over the camera. It names the company, since that is where each read will go. */
export function CameraBar({ title, torch, onTorch, style }) {
  const colors = useTheme();
  const { t } = useTranslation();
  const company = useSelector(selectCompany);
  const fill = on => ({ backgroundColor: on ? colors.paper : colors.glass });
  return (
    <View style={[styles.bar, { backgroundColor: colors.scrim }, style]}>
      <IconButton
        icon="close"
        label={t('capture.camera.close')}
        style={fill(false)}
        onPress={useGoBack()}
      />
      <View style={styles.titles}>
        <Text variant="title" role="heading" numberOfLines={1}>
          {title}
        </Text>
        {company && (
          <View style={styles.company}>
            <Text variant="caption" tone="text" numberOfLines={1}>
              {company.name}
            </Text>
            <Text variant="caption" tone="text">
              {formatTaxId(company.cnpj)}
            </Text>
          </View>
        )}
      </View>
      {onTorch ? (
        <IconButton
          icon="flash"
          role="switch"
          aria-checked={torch}
          label={t('capture.camera.torch')}
          tone={torch ? 'page' : 'text'}
          style={fill(torch)}
          onPress={onTorch}
        />
      ) : (
        <View style={{ width: sizes.touch }} />
      )}
    </View>
  );
}

/** A button that can be read over any picture. */
export function CameraButton({ icon, label, on = false, ...props }) {
  const colors = useTheme();
  const tone = on ? 'page' : 'text';
  const look = { backgroundColor: on ? colors.paper : colors.backdrop, borderColor: colors.glass };
  return (
    <Touchable aria-label={label} style={[styles.button, icon && styles.wide, look]} {...props}>
      {icon ? <Icon name={icon} tone={tone} size={15} /> : null}
      <Text variant="strong" tone={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ZoomChoice({ zoom, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('capture.camera.zoom')} style={styles.zooms}>
      {ZOOMS.map(each => (
        <CameraButton
          key={each}
          role="radio"
          aria-checked={each === zoom}
          on={each === zoom}
          label={`${each}×`}
          onPress={() => onChange(each)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: sizes.gutter,
    paddingBottom: 8,
    zIndex: 1,
  },
  titles: { flex: 1, alignItems: 'center' },
  company: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 8,
  },
  button: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 6,
    borderRadius: 22,
    borderWidth: 1,
  },
  wide: { paddingHorizontal: 16 },
  zooms: { flexDirection: 'row', gap: 8 },
});
