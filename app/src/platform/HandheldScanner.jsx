import { useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';

/** A USB or Bluetooth scanner types its code and Enter, so an unseen field holds the focus for it. */
export function HandheldScanner({ onText }) {
  const field = useRef(null);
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
      onSubmitEditing={({ nativeEvent: { text } }) => {
        field.current.clear();
        if (text) onText(text);
      }}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0 },
});
