import Toast from 'react-native-toast-message';
import { describeError } from '../i18n/describeError';

const show = tone => (message, action) =>
  Toast.show({
    type: 'card',
    text1: message,
    props: { tone, action },
    visibilityTime: action || tone === 'bad' ? 7000 : 3000,
  });

/** Toasts. `action` is `{ label, onPress }`. */
export const notify = {
  success: show('good'),
  info: show('accent'),
  problem: show('bad'),
  error: (error, action) => show('bad')(describeError(error), action),
};
