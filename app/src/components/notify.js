import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { describeError } from '../i18n/describeError';

let holds = 0;
let next = null;

function showNext() {
  if (holds || !next) return;
  Toast.show(next);
  // Only a browser reads out an alert by its role.
  AccessibilityInfo.announceForAccessibility(next.text1);
  next = null;
}

/** Keeps the latest toast back until the function that this gives is called. */
export function holdToasts() {
  holds++;
  return () => {
    holds--;
    showNext();
  };
}

const show = tone => (message, action) => {
  next = {
    type: 'card',
    text1: message,
    props: { tone, action },
    visibilityTime: action || tone === 'bad' ? 7000 : 3000,
  };
  showNext();
};

/** Toasts. `action` is `{ label, onPress }`. */
export const notify = {
  success: show('good'),
  info: show('accent'),
  problem: show('bad'),
  error: (error, action) => show('bad')(describeError(error), action),
};
