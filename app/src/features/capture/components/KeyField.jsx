import { KEY_LENGTH } from '@taxdocs/core';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Card, IconButton, Text } from '../../../components';
import { caretAfter, placeCaret } from '../../../platform/caret';
import { monospace, useTheme } from '../../../theme';
import { editKey } from '../keyEditing';

/** The key in groups of four. `value` is `{ text, caret }`, as keyEditing.js gives it. */
export function KeyField({ value, count, letters, invalid, onChange, onSubmit, ref }) {
  const colors = useTheme();
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);

  useLayoutEffect(() => {
    // At the end the caret needs no help, and moving it could overtake a scanner's next character.
    if (value.caret < value.text.length) placeCaret(ref.current, value.caret);
  }, [value, ref]);

  function edit(event) {
    const { text, inputType } = event.nativeEvent;
    onChange(
      editKey(value.text, text, caretAfter(event), {
        forward: inputType === 'deleteContentForward',
      }),
    );
  }

  // A browser's field of several lines has no submit of its own.
  function onKeyPress(event) {
    if (event.key !== 'Enter') return;
    event.preventDefault();
    onSubmit(value.text);
  }

  const edge = (invalid && colors.bad) || (focused ? colors.accent : colors.fieldEdge);
  return (
    <Card style={{ borderColor: edge }}>
      <View style={styles.head}>
        <Text variant="section">{t('capture.manual.key')}</Text>
        <Text variant="caption">{`${count} / ${KEY_LENGTH}`}</Text>
      </View>
      <TextInput
        ref={ref}
        aria-label={t('capture.manual.key')}
        aria-invalid={invalid}
        autoFocus
        multiline
        autoCorrect={false}
        spellCheck={false}
        autoComplete="off"
        autoCapitalize="characters"
        inputMode={letters ? 'text' : 'numeric'}
        submitBehavior="submit"
        placeholder={t('capture.manual.placeholder')}
        placeholderTextColor={colors.muted}
        value={value.text}
        style={[styles.input, !value.text && styles.blank, { color: colors.text }]}
        onChange={edit}
        onKeyPress={onKeyPress}
        onSubmitEditing={event => onSubmit(event.nativeEvent.text)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
      {value.text ? (
        <IconButton
          icon="times-circle"
          tone="muted"
          label={t('capture.manual.clear')}
          style={styles.clear}
          onPress={() => onChange({ text: '', caret: 0 })}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', justifyContent: 'space-between' },
  // Four groups to a line, and the card's edge shows the focus.
  input: {
    maxWidth: 285,
    minHeight: 108,
    padding: 0,
    fontFamily: monospace,
    fontSize: 21,
    lineHeight: 36,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  blank: { fontSize: 16, lineHeight: 24 },
  clear: { position: 'absolute', right: 4, bottom: 4 },
});
