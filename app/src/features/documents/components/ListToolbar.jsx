import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field, IconButton } from '../../../components';
import { sizes, useTheme } from '../../../theme';
import { ToolButton } from './ToolButton';

const LONGEST_SEARCH = 200;

/** The search and the filters, with the other `tools` beside them if it is `roomy`, or else behind More. */
export function ListToolbar({ view, tools, roomy, onSheet }) {
  const colors = useTheme();
  const { t } = useTranslation();
  const inUse = Object.keys(view.filters).length;
  const title = t('documents.filters.title');
  const [month, ...others] = roomy ? tools : [];

  return (
    <View style={styles.row}>
      <Field
        hideLabel
        icon="search"
        label={t('documents.search')}
        placeholder={t(roomy ? 'documents.search' : 'documents.searchShort')}
        value={view.q}
        onChangeText={view.type}
        maxLength={LONGEST_SEARCH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          view.q ? (
            <IconButton
              icon="times-circle"
              tone="muted"
              label={t('documents.clearSearch')}
              onPress={() => view.type('')}
            />
          ) : null
        }
        style={styles.search}
        frameStyle={[styles.frame, { borderColor: colors.hairline }]}
      />
      {month && (
        <ToolButton
          label={month.label}
          on={month.on}
          endIcon="angle-down"
          onPress={month.onPress}
        />
      )}
      <ToolButton
        icon="sliders"
        label={inUse ? t('documents.filters.active', { count: inUse }) : title}
        text={[roomy && title, inUse].filter(Boolean).join(' · ')}
        on={inUse > 0}
        onPress={() => onSheet('filters')}
      />
      {others.map(tool => (
        <ToolButton key={tool.icon} {...tool} />
      ))}
      {!roomy && (
        <ToolButton
          icon="ellipsis-v"
          text=""
          label={t('documents.more')}
          onPress={() => onSheet('more')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  search: { flex: 1 },
  frame: { minHeight: sizes.touch + 2, borderRadius: sizes.control },
});
