import { useEffect, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';

const REFOCUS_MS = 300;

/** A USB or Bluetooth scanner types its code and Enter, so an unseen field holds the focus for it. */
export function HandheldScanner({ onText }) {
  const field = useRef(null);
  // The native field ignores clear() once the next code has begun, so it may still hold this text.
  const reported = useRef('');

  // No event tells that some other field has given the focus up, as a closing sheet's does.
  useEffect(() => {
    const timer = setInterval(() => {
      if (!TextInput.State.currentlyFocusedInput()) field.current?.focus();
    }, REFOCUS_MS);
    return () => clearInterval(timer);
  }, []);

  function onChangeText(text) {
    const wasKept = text.length > reported.current.length && text.startsWith(reported.current);
    if (!wasKept) reported.current = '';
  }

  function onSubmitEditing({ nativeEvent: { text } }) {
    const code = text.startsWith(reported.current) ? text.slice(reported.current.length) : text;
    reported.current = text;
    field.current.clear();
    if (code) onText(code);
  }

  return (
    <TextInput
      ref={field}
      testID="handheld-scanner"
      aria-hidden
      autoFocus
      caretHidden
      autoCorrect={false}
      autoCapitalize="none"
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      style={styles.unseen}
      onChangeText={onChangeText}
      onSubmitEditing={onSubmitEditing}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0 },
});
