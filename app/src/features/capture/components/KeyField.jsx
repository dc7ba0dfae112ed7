import { useFocusEffect } from '@react-navigation/native';
import { KEY_LENGTH } from '@taxdocs/core';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Card, IconButton, Text } from '../../../components';
import { caretAfter, placeCaret } from '../../../platform/caret';
import { atTextSize, monospace, useLayout, useTheme } from '../../../theme';
import { editKey } from '../keyEditing';

/** A sheet that is still closing holds the focus, and takes it from a field that asks at once. */
const SHEET_GONE_MS = 250;

/** The digits are half as large again as other text already. */
const MOST_SCALE = 1.4;

const DIGIT_WIDTH = 0.61;
const TYPE = { fontSize: 21, lineHeight: 36 };

/** The room for eleven groups, four to a line where the width and the text's size allow. */
function sizeFor(width, scale) {
  const widthOf = groups => (5 * groups + 0.5) * DIGIT_WIDTH * TYPE.fontSize * scale;
  const groups = [4, 3].find(count => widthOf(count - 0.25) <= width) ?? 2;
  return { maxWidth: widthOf(groups), minHeight: Math.ceil(11 / groups) * TYPE.lineHeight * scale };
}

/** The key in groups of four. `value` is `{ text, caret }`, as keyEditing.js gives it. */
export function KeyField({ value, count, letters, invalid, onChange, onSubmit, ref }) {
  const colors = useTheme();
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const [width, setWidth] = useState(Infinity);
  const size = sizeFor(width, Math.min(useLayout().textScale, MOST_SCALE));

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => ref.current?.focus(), SHEET_GONE_MS);
      return () => clearTimeout(timer);
    }, [ref]),
  );

  // An open keyboard keeps its keys until its field is focused anew.
  const hadLetters = useRef(letters);
  useEffect(() => {
    if (hadLetters.current === letters) return;
    hadLetters.current = letters;
    ref.current.blur();
    ref.current.focus();
  }, [letters, ref]);

  function clear() {
    onChange({ text: '', caret: 0 });
    ref.current.focus();
  }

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
      <View style={styles.head} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <Text variant="section">{t('capture.manual.key')}</Text>
        {count !== null && <Text variant="caption">{`${count} / ${KEY_LENGTH}`}</Text>}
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
        maxFontSizeMultiplier={MOST_SCALE}
        style={atTextSize(
          [styles.input, size, !value.text && styles.blank, { color: colors.text }],
          { maxFontSizeMultiplier: MOST_SCALE },
        )}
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
          onPress={clear}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  // The card's edge shows the focus.
  input: {
    ...TYPE,
    padding: 0,
    fontFamily: monospace,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  blank: { fontSize: 16, lineHeight: 24 },
  clear: { position: 'absolute', right: 4, bottom: 4 },
});
