import { Linking } from 'react-native';

/** Calls `onAddress` with each link that opens the app. Gives the function that stops it. */
export function followAddresses({ onAddress }) {
  const follow = url => url && onAddress(url.replace(/^\w+:\/\//, '/'));
  Linking.getInitialURL().then(follow);
  const links = Linking.addEventListener('url', ({ url }) => follow(url));
  return () => links.remove();
}

export const screenChanged = () => {};

/** On a phone, a Modal gets the back button by itself. */
export const holdBack = () => undefined;
