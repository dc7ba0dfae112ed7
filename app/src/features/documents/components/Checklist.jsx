import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Icon, MenuRow, Sheet, Text, Touchable, useCardStyle } from '../../../components';
import { sizes } from '../../../theme';

/** A new company's first steps: one line above the list, which opens them. */
export function Checklist({ steps, hide }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const card = useCardStyle();
  const [open, setOpen] = useState(false);
  const next = steps.find(step => !step.done);
  if (!next) return null;

  const done = steps.filter(step => step.done).length;
  const title = t('documents.checklist.title', { done, total: steps.length });
  function go(screen) {
    setOpen(false);
    navigation.navigate(screen);
  }
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={[card, styles.line]}>
        <Icon name="flag-o" tone="accent" />
        <Text numberOfLines={2} style={styles.copy}>
          <Text variant="strong">{title}</Text>
          {` · ${t(`documents.checklist.${next.name}`)}`}
        </Text>
        <Icon name="angle-right" size={18} />
      </Touchable>
      <Sheet
        visible={open}
        title={title}
        footer={<Button kind="link" label={t('documents.checklist.hide')} onPress={hide} />}
        onClose={() => setOpen(false)}
      >
        {steps.map(step => (
          <MenuRow
            key={step.name}
            icon={step.icon}
            title={t(`documents.checklist.${step.name}`)}
            hint={t(`documents.checklist.${step.done ? 'done' : `${step.name}Hint`}`)}
            trailing={step.done ? <Icon name="check-circle" tone="good" size={22} /> : undefined}
            onPress={() => go(step.screen)}
          />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 4,
  },
  copy: { flex: 1 },
});
