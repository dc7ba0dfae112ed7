import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components';
import { sizes, useTheme } from '../../../theme';

export function ImportButton({ onPress }) {
  const colors = useTheme();
  const { t } = useTranslation();
  return (
    <IconButton
      icon="plus"
      tone="onButton"
      size={24}
      label={t('documents.import')}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.button, boxShadow: colors.shadow }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: sizes.gutter,
    bottom: sizes.gutter,
    width: 58,
    height: 58,
  },
});
