import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components';
import { sizes, useTheme } from '../../../theme';
import { ImportSheet } from '../../capture';

export function ImportButton() {
  const colors = useTheme();
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="plus"
        tone="onButton"
        size={24}
        label={t('documents.import')}
        onPress={() => setOpen(true)}
        style={[styles.button, { backgroundColor: colors.button, boxShadow: colors.shadow }]}
      />
      <ImportSheet visible={open} onClose={() => setOpen(false)} />
    </>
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
