import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Header, IconButton, Text } from '../../../components';
import { useLayout } from '../../../theme';

/** `canAdd` offers to select all that is `listed`, where no table's heading does. */
export function SelectionHeader({ selection, listed, canAdd }) {
  const { t } = useTranslation();
  const { selected, hidden, coversList, toggle, clear } = selection;
  const [SelectAll, look] = useLayout().largeText
    ? [IconButton, { icon: 'check-square-o', size: 24 }]
    : [Button, { kind: 'link' }];
  return (
    <Header onBack={clear}>
      <View style={styles.copy}>
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.4}>
          {t('documents.selection.title', { count: selected.length })}
        </Text>
        {hidden > 0 && (
          <Text variant="caption" maxFontSizeMultiplier={1.4}>
            {t('documents.selection.hidden', { count: hidden })}
          </Text>
        )}
      </View>
      {canAdd && !coversList && (
        <SelectAll
          {...look}
          label={t('documents.selection.all')}
          onPress={() => toggle(listed, true)}
        />
      )}
    </Header>
  );
}

const styles = StyleSheet.create({ copy: { flex: 1 } });
