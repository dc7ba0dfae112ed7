import { useEffect, useEffectEvent } from 'react';
import { filesPasted } from './paste.web';

/** A pause this long ends a code that never got its Enter. */
const PAUSE_MS = 1500;

/** After fewer characters than this, Enter, Tab and Space come from someone using the keyboard. */
const SHORTEST_CODE = 4;

/** Hears a USB or Bluetooth scanner type its code and Enter, wherever the focus is. Pasting too. */
export function HandheldScanner({ onText }) {
  const report = useEffectEvent((text, how) => onText(text, how));

  useEffect(() => {
    let typed = '';
    let typedAt = 0;

    function onKeyDown(event) {
      if (event.timeStamp - typedAt > PAUSE_MS) typed = '';
      const isShortcut = event.metaKey || (event.ctrlKey && !event.altKey);
      const ends = event.key === 'Enter' || event.key === 'Tab';
      if (isShortcut || !(ends || event.key.length === 1)) return;
      if (typed.length >= SHORTEST_CODE) {
        // The button that has the focus must not take this key for a press.
        event.preventDefault();
        event.stopPropagation();
        if (ends) report(typed);
      }
      typed = ends ? '' : typed + event.key;
      typedAt = event.timeStamp;
    }

    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    window.addEventListener('keydown', onKeyDown, options);
    const onPaste = event =>
      filesPasted(event).length || report(event.clipboardData.getData('text'), { pasted: true });
    window.addEventListener('paste', onPaste, options);
    return () => listening.abort();
  }, []);

  return null;
}
